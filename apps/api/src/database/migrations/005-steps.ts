import type { Engine } from '../database';
import { keyType, type Migration, runScript } from './migration';

function script(engine: Engine): string {
  const key = keyType(engine);
  return `
    create table "repeatedSteps" (
      id ${key} primary key,
      "toStatus" text not null,
      "eventId" ${key} not null references events (id)
    );

    create table "restoreReports" (
      "technicianId" ${key} primary key references users (id),
      at bigint not null
    );

    update events set lat = null, lon = null, "distanceToPinM" = null
      where kind = 'refused' and lat is not null
  `;
}

export const steps: Migration = (sql, engine) => runScript(sql, script(engine));
