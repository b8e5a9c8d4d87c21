import { type Migration, runScript } from './migration';

export const taskFacts: Migration = (sql) => runScript(sql, '');
