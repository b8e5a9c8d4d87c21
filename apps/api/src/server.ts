import { HOUR, SECOND } from '@dispatch/domain';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import { forgetExpiredSignIns } from './auth/clean-up';
import { issueSetUpToken, linkTo } from './auth/links';
import { createPasswords, type HashCost } from './foundation/passwords';
import type { Context } from './context/context';
import { discardAbandonedImports } from './customers/import/write';
import type { Database } from './database/database';
import { createHealthCheck } from './database/health';
import { openDatabase } from './database/open';
import { fillDerivedColumns } from './derived-columns';
import { buildApp } from './http/app';
import { gracefulClose, listen } from './http/listener';
import { repeat } from './context/jobs';
import { createLog } from './foundation/log';
import { createMailer } from './foundation/mailer';
import { mailUnseenAssignments } from './mail/reminders';
import { createChangeFeed } from './context/change-feed';
import { localUrl, type Settings } from './foundation/settings';
import { deleteOldNotifications } from './notifications/clean-up';
import { deleteOldPings } from './tracking/clean-up';

const REMINDER_CHECK_MS = 20 * SECOND;

export interface ServerOptions {
  /** The exported browser app. Without it only the API is served. */
  webRoot?: string;
  now?: () => number;
  /** False leaves the port closed, for callers that use `app.inject`. */
  listen?: boolean;
  /** An open database, in place of the one that the settings name. */
  database?: Database;
  hashCost?: HashCost;
  logStream?: DestinationStream;
}

export interface Server {
  app: FastifyInstance;
  context: Context;
  url: string;
  /** Null once the shop has an admin. */
  setupToken: string | null;
  setupLink: string | null;
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  options: ServerOptions = {},
): Promise<Server> {
  const db = options.database ?? (await openDatabase(settings));
  const log = createLog(settings.logLevel, options.logStream);
  let url = localUrl(settings);
  const context: Context = {
    settings,
    db,
    log,
    health: createHealthCheck(db),
    feed: await createChangeFeed(db, log),
    passwords: createPasswords(options.hashCost),
    mailer: settings.mail && (await createMailer(settings.mail, log)),
    now: options.now ?? (() => Date.now()),
    publicUrl: () => settings.publicUrl ?? url,
  };
  const app = await buildApp(context, options.webRoot);
  app.addHook('onError', async (_, __, error) => {
    if (db.isOutage(error)) context.health.noteOutage();
  });
  const drain = gracefulClose(app);
  const stopJobs = [
    repeat(context, deleteOldPings, HOUR),
    repeat(context, deleteOldNotifications, HOUR),
    repeat(context, discardAbandonedImports, HOUR),
    repeat(context, forgetExpiredSignIns, HOUR),
    repeat(context, mailUnseenAssignments, REMINDER_CHECK_MS),
  ];

  async function close(): Promise<void> {
    await Promise.all([context.feed.close(), drain(), ...stopJobs.map((stop) => stop())]);
    await db.close();
  }

  try {
    await fillDerivedColumns(db);
    const setupToken = await issueSetUpToken(context);
    if (options.listen === false) await app.ready();
    else url = localUrl({ ...settings, port: await listen(app, settings) });
    const setupLink = setupToken && linkTo(context.publicUrl(), 'setup', setupToken);
    let closing: Promise<void> | undefined;
    return { app, context, url, setupToken, setupLink, close: () => (closing ??= close()) };
  } catch (error) {
    await close();
    throw error;
  }
}
