// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';

/** Codes such as "es", the preferred one first. */
export function deviceLanguages(): (string | null)[] {
  return getLocales().map(({ languageCode }) => languageCode);
}

export const markPageLanguage: (language: string) => void = () => undefined;
