import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** What app.config.ts passes on from the build's settings. */
interface BuildSettings {
  serverUrl?: string;
  sentryDsn?: string;
  hasMapKey?: Record<string, boolean>;
}

function settings(): BuildSettings {
  const extra = Constants.expoConfig?.extra;
  // A native project's own record outranks settings that were read after it was generated.
  return extra?.[Platform.OS] ?? extra ?? {};
}

export const builtInServerUrl = (): string | null => settings().serverUrl ?? null;
export const builtInSentryDsn = (): string | null => settings().sentryDsn ?? null;
export const hasMapKey = (): boolean => settings().hasMapKey?.[Platform.OS] === true;
