import type { Logger } from 'pino';
import type { Passwords } from './auth/passwords';
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';
import type { ChangeFeed } from './notifications/change-feed';
import type { Settings } from './settings';

/** What every handler and job works with. */
export interface Context {
  settings: Settings;
  db: Database;
  feed: ChangeFeed;
  passwords: Passwords;
  mailer: Mailer | null;
  log: Logger;
  /** The one clock. SQL never tells the time. */
  now(): number;
  publicUrl(): string;
}
