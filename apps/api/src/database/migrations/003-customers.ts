import type { Engine } from '../database';
import { keyType, type Migration, runScript } from './migration';

function schema(engine: Engine): string {
  const key = keyType(engine);
  return `
    alter table customers add column "isPinApproximate" integer not null default 0;
    alter table customers add column version integer not null default 1;
    alter table customers add column "importId" ${key};
    alter table machines add column "importId" ${key};

    create table imports (
      id ${key} primary key,
      written integer not null,
      total integer not null,
      "updatedAt" bigint not null,
      "finishedAt" bigint
    )
  `;
}

export const customers: Migration = (sql, engine) => runScript(sql, schema(engine));
