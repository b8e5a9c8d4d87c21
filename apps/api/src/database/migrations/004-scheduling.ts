import { type Migration, runScript } from './migration';

export const scheduling: Migration = (sql) => runScript(sql, '');
