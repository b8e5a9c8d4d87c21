import { type Migration, runScript } from './migration';

export const visits: Migration = (sql) => runScript(sql, '');
