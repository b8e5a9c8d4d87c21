import { useEffect, useRef } from 'react';
import type * as Phone from './use-pane-focus';

/** Takes the keyboard into a pane as it opens, and back to what opened it as it closes. */
export const usePaneFocus: typeof Phone.usePaneFocus = (ref, screenKey) => {
  const opener = useRef<HTMLElement>(null);
  useEffect(() => {
    const pane = ref.current as HTMLElement | null;
    const focused = document.activeElement as HTMLElement | null;
    if (!pane) return;
    const isOutside = focused !== document.body && !pane.contains(focused);
    if (screenKey && isOutside) opener.current = focused;
    if (screenKey && !pane.contains(focused)) pane.focus({ preventScroll: true });
    if (!screenKey && !isOutside) opener.current?.focus({ preventScroll: true });
  }, [ref, screenKey]);
};
