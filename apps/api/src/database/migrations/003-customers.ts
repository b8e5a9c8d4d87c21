import { type Migration, runScript } from './migration';

export const customers: Migration = (sql) => runScript(sql, '');
