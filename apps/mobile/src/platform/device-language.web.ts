export function deviceLanguages(): (string | null)[] {
  return navigator.languages.map((tag) => tag.split('-')[0] ?? null);
}

/** Screen readers, hyphens and capitals follow it. */
export function markPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
