import { useEffect } from 'react';
import { create } from 'zustand';
import { reportCrash } from '@/platform/crash-reports';
import { readPreference, writePreference } from '@/platform/preferences';

const useTexts = create<Record<string, string>>(() => ({}));

/** Text that outlives its screen and a restart. It is undefined until read, and empty if not set. */
export function useStoredText(key: string): [string | undefined, (text: string) => void] {
  const text = useTexts((texts) => texts[key]);

  useEffect(() => {
    void readPreference(key)
      .catch(reportCrash)
      .then((stored) => useTexts.setState((texts) => ({ [key]: texts[key] ?? stored ?? '' })));
  }, [key]);

  function setText(next: string): void {
    useTexts.setState({ [key]: next });
    writePreference(key, next || null).catch(reportCrash);
  }

  return [text, setText];
}
