import { type Migration, runScript } from './migration';

export const accounts: Migration = (sql) => runScript(sql, '');
