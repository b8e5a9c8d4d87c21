const openingLink = window.location.href;

export function useOpeningLink(): string | null {
  return openingLink;
}

/** Keeps a used link, or the last person's page, from greeting whoever signs in next. */
export function resetPageAddress(): void {
  window.history.replaceState(null, '', '/app/');
}
