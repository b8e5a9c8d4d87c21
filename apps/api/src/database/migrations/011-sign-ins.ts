import { hash, randomBytes } from 'node:crypto';
import { sql as raw } from 'kysely';
import { type Migration, runScript } from './migration';

const SCRIPT = `
  create table "restoreState" (
    "markKey" text not null,
    "confirmedAt" bigint,
    "isTeamChecked" integer not null,
    "skippedNumber" integer not null
  );

  update events set kind = 'recovered', note = null, "toTechnicianId" = null
    where kind = 'note' and "toTechnicianId" is not null;

  alter table users add column version integer not null default 1;
  alter table users add column language text;
  alter table sessions add column "hasSetPassword" integer not null default 0;

  alter table shop add column "isAskedFor" integer not null default 0;
  update shop set "isAskedFor" = 1 where "timeZone" is null and exists (select 1 from users)
`;

/** A database that a later release began ran its first two migrations within this time. */
const SAME_START_MS = 1000;

/**
 * Release 1.0 kept a lost phone's sign-in when its account was disabled and enabled again. A sign-in
 * does not say which release made it, so all end wherever 1.0 may have made one.
 */
const endFirstReleaseSignIns: Migration = async (sql, engine) => {
  const { rows } = await raw<{
    timestamp: string;
  }>`select timestamp from kysely_migration order by name limit 2`.execute(sql);
  const [first = 0, second = 0] = rows.map(({ timestamp }) => Date.parse(timestamp));
  const revoke = 'update sessions set "isRevoked" = 1';
  if (second - first > SAME_START_MS) await runScript(sql, revoke);
  // Accounts that are older than their database were moved there, and their history was not.
  else if (engine === 'postgres')
    await runScript(
      sql,
      `${revoke} where "userId" in (select id from users where "createdAt" < ${first})`,
    );
};

export const signIns: Migration = async (sql, engine) => {
  await runScript(sql, SCRIPT);
  // A secret that a backup from before the upgrade also holds, so that it gets the same key.
  const { rows } = await raw<{ secret: string }>`
    select "passwordHash" as secret from users where "passwordHash" is not null
    order by "createdAt", id limit 1`.execute(sql);
  const markKey = hash('sha256', rows[0]?.secret ?? randomBytes(32));
  await runScript(sql, `insert into "restoreState" values ('${markKey}', null, 1, 0)`);
  await endFirstReleaseSignIns(sql, engine);
};
