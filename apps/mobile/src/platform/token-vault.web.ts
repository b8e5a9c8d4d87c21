import { readPreference, writePreference } from './preferences';

// A browser has no keychain. The server's content security policy guards its local storage.
const KEY = 'token';

export const readToken = (): Promise<string | null> => readPreference(KEY);
export const writeToken = (token: string | null): Promise<void> => writePreference(KEY, token);
