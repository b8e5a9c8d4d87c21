import { type Migration, runScript } from './migration';

export const pins: Migration = (sql) => runScript(sql, '');
