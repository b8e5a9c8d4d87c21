import { type Migration, runScript } from './migration';

export const unreadNotes: Migration = (sql) => runScript(sql, '');
