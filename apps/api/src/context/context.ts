import type { Logger } from 'pino';
import type { Passwords } from '../foundation/passwords';
import type { Database } from '../database/database';
import type { HealthCheck } from '../database/health';
import type { Mailer } from '../foundation/mailer';
import type { ChangeFeed } from './change-feed';
import type { Settings } from '../foundation/settings';

/** What every handler and job works with. */
export interface Context {
  settings: Settings;
  db: Database;
  health: HealthCheck;
  feed: ChangeFeed;
  passwords: Passwords;
  mailer: Mailer | null;
  log: Logger;
  /** The one clock. SQL never tells the time. */
  now(): number;
  publicUrl(): string;
}
