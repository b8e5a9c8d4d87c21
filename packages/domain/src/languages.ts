/** What a technician can read the app in, each by its own name. */
export const LANGUAGES = {
  en: 'English',
  es: 'Español',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  vi: 'Tiếng Việt',
  tr: 'Türkçe',
} as const;
export type Language = keyof typeof LANGUAGES;

export function isLanguage(code: string | null): code is Language {
  return code !== null && Object.hasOwn(LANGUAGES, code);
}

/** Compiled from `locales` by the build. A browser downloads only the one that it asks for. */
export const CATALOGUES: Record<Exclude<Language, 'en'>, () => Promise<{ messages: object }>> = {
  es: () => import('../generated/es.json'),
  hi: () => import('../generated/hi.json'),
  bn: () => import('../generated/bn.json'),
  vi: () => import('../generated/vi.json'),
  tr: () => import('../generated/tr.json'),
};
