import { useEffect, useEffectEvent } from 'react';
import { reportCrash } from '@/platform/crash-reports';
import { readPreference, writePreference } from '@/platform/preferences';
import { showToast } from '@/platform/toast';
import { sessionStore } from '@/runtime/session';

interface Keeper<Kept> {
  /** Null when there is nothing unsaved. */
  read: () => Kept | null;
  restore: (kept: Kept) => void;
}

/**
 * Stores a form's unsaved state when the sign-in is lost, and hands it back once, when the same
 * user opens the same form. Signing out on purpose keeps nothing.
 */
export function useKeptAcrossSignIn<Kept>(name: string | undefined, keeper: Keeper<Kept>): void {
  const read = useEffectEvent(keeper.read);
  const restore = useEffectEvent(keeper.restore);

  useEffect(() => {
    const opened = sessionStore.getState();
    if (!name || opened.phase !== 'signed_in') return undefined;
    const key = `form:${opened.session.user.id}:${name}`;
    let isOpen = true;

    readPreference(key)
      .then(async (stored) => {
        if (!stored || !isOpen) return;
        restore(JSON.parse(stored) as Kept);
        showToast('Your unsaved draft is back');
        await writePreference(key, null);
      })
      .catch(reportCrash);

    const stopListening = sessionStore.subscribe((state) => {
      const kept = state.phase === 'signed_out' && state.reason ? read() : null;
      if (kept) writePreference(key, JSON.stringify(kept)).catch(reportCrash);
    });
    return () => {
      isOpen = false;
      stopListening();
    };
  }, [name]);
}
