import { addEventListener } from 'expo-linking';
import { readPreference, writePreference } from './preferences';

export { useLinkingURL as useOpeningLink } from 'expo-linking';

export function onLinkOpened(listener: (link: string) => void): () => void {
  const subscription = addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

// Android hands the launch link back each time that it recreates the activity, even days later.
const SPENT_LINK = 'spent-link';

export const readSpentLink = (): Promise<string | null> => readPreference(SPENT_LINK);
export const rememberSpentLink = (link: string): Promise<void> => writePreference(SPENT_LINK, link);

/** A phone has no address bar to reset. */
export function resetPageAddress(): void {}
