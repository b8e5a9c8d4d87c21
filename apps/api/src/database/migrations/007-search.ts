import { type Migration, runScript } from './migration';

export const search: Migration = (sql) => runScript(sql, '');
