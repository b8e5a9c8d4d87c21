const openingLink = window.location.href;

// A link that differs from the open one only in its token would not load the page by itself.
window.addEventListener('hashchange', () => window.location.reload());

export function useOpeningLink(): string | null {
  return openingLink;
}

// In a browser each link loads the page anew, and a used one leaves the address bar.
export const onLinkOpened = (): (() => void) => () => undefined;
export const readSpentLink = async (): Promise<string | null> => null;
export const rememberSpentLink = async (): Promise<void> => undefined;

/** Keeps a used link, or the last person's page, from greeting whoever signs in next. */
export function resetPageAddress(): void {
  window.history.replaceState(null, '', '/app/');
}
