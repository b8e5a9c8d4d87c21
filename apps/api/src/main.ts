import path from 'node:path';
import { Command } from 'commander';
import { backup } from './cli/backup';
import { moveToPostgres } from './cli/move-to-postgres';
import { resetLink } from './cli/reset-link';
import { confirmOutsideRestore, restore } from './cli/restore';
import { serve } from './cli/serve';
import { readSettings, type Settings, VERSION } from './foundation/settings';
import { StartupError } from './foundation/startup-error';

const SETTINGS_HELP = `
Settings, from the environment:
  PORT, HOST           where to listen (4000, 127.0.0.1)
  DATA_DIR             the folder of the SQLite database (./data)
  DATABASE_URL         a postgres:// address, used in place of SQLite
  PUBLIC_URL           the base of set-up and invite links
  TRUST_PROXY          the addresses of your reverse proxies, such as loopback
  SMTP_URL, MAIL_FROM  your mail server and sender
  GOOGLE_MAPS_WEB_KEY  shows Google's map in the browser app
  SENTRY_DSN           where the browser app reports crashes
  REQUESTS_PER_MINUTE  for each account (3000; 0 turns the limit off)
  LOG_LEVEL            debug, info, warn, error or silent (info)`;

const settings = (): Settings => readSettings(process.env);

const program = new Command('technician-service-dispatch')
  .description('With no command, serves the API and the browser app.')
  .version(VERSION)
  .addHelpText('after', SETTINGS_HELP);

program
  .command('reset-link')
  .description('print a link with which that person chooses a new password')
  .argument('<email>')
  .action(async (email: string) => console.log(await resetLink(settings(), email)));

program
  .command('backup')
  .description('write a consistent copy of the SQLite database, also while it is in use')
  .argument('<file>')
  .action(async (file: string) => console.log(await backup(settings(), file)));

program
  .command('restore')
  .description('check a backup, put it in place of the SQLite database, and confirm the restore')
  .argument('<file>')
  .action(async (file: string) => console.log(await restore(settings(), file)));

program
  .command('confirm-restore')
  .description('confirm a restore that was made by other means, such as pg_restore')
  .action(async () => console.log(await confirmOutsideRestore(settings())));

program
  .command('move-to-postgres')
  .description('copy the shop in DATA_DIR into the empty database at DATABASE_URL')
  .action(async () => console.log(await moveToPostgres(settings())));

const run =
  process.argv.length > 2
    ? () => program.parseAsync()
    : async () => serve(settings(), path.join(import.meta.dirname, '../web'));

run().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
