import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** What app.config.ts took from the environment of the build. */
interface BuildSettings {
  serverUrl?: string;
  sentryDsn?: string;
  hasMapKey?: Record<string, boolean>;
}

const settings = (): BuildSettings => Constants.expoConfig?.extra ?? {};

export const builtInServerUrl = (): string | null => settings().serverUrl ?? null;
export const builtInSentryDsn = (): string | null => settings().sentryDsn ?? null;
export const hasMapKey = (): boolean => settings().hasMapKey?.[Platform.OS] === true;
