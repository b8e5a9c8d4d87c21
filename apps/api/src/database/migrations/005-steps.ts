import { type Migration, runScript } from './migration';

export const steps: Migration = (sql) => runScript(sql, '');
