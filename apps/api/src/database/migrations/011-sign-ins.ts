import { type Migration, runScript } from './migration';

export const signIns: Migration = (sql) => runScript(sql, '');
