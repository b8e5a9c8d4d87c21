export { useLinkingURL as useOpeningLink } from 'expo-linking';

/** A phone has no address bar to reset. */
export function resetPageAddress(): void {}
