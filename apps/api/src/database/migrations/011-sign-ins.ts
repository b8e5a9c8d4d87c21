import { randomBytes } from 'node:crypto';
import { type Migration, runScript } from './migration';

export const signIns: Migration = (sql) =>
  runScript(
    sql,
    `
    create table "restoreState" (
      "markKey" text not null,
      "confirmedAt" bigint,
      "isTeamChecked" integer not null,
      "skippedNumber" integer not null
    );
    insert into "restoreState" values ('${randomBytes(32).toString('hex')}', null, 1, 0);

    update events set kind = 'recovered', note = null, "toTechnicianId" = null
      where kind = 'note' and "toTechnicianId" is not null
    `,
  );
