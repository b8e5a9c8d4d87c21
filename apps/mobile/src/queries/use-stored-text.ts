import { useEffect } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { reportCrash } from '@/platform/crash-reports';
import { readPreference, writePreference } from '@/platform/preferences';
import { sessionStore } from '@/runtime/session';

const useTexts = create<Record<string, string>>(() => ({}));

// Signing out removes some of them from storage.
sessionStore.subscribe(({ phase }) => phase === 'signed_out' && useTexts.setState({}, true));

export function storeText(key: string, text: string): void {
  useTexts.setState({ [key]: text });
  writePreference(key, text || null).catch(reportCrash);
}

/** What `useStoredText` has read so far, for code outside a component. */
export const storedText = (key: string): string | undefined => useTexts.getState()[key];

/** Texts that outlive their screen and a restart. Each is undefined until read, and empty if not set. */
export function useStoredTexts(keys: readonly string[]): (string | undefined)[] {
  const allKeys = keys.join('\n');
  useEffect(() => {
    for (const key of allKeys.split('\n').filter(Boolean))
      void readPreference(key)
        .catch(reportCrash)
        .then((stored) => useTexts.setState((texts) => ({ [key]: texts[key] ?? stored ?? '' })));
  }, [allKeys]);
  return useTexts(useShallow((texts) => keys.map((key) => texts[key])));
}

export function useStoredText(key: string): [string | undefined, (text: string) => void] {
  const [text] = useStoredTexts([key]);
  return [text, (next) => storeText(key, next)];
}
