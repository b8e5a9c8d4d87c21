import { type Migration, runScript } from './migration';

export const tracking: Migration = (sql) => runScript(sql, '');
