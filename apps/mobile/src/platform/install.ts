import { createStore } from 'zustand/vanilla';

/** How the app gets onto the home screen: by the browser's dialog, or by hand in Safari. */
export type Installer = { prompt(): Promise<unknown> } | 'by_hand' | null;

/** A phone's app is there already. */
export const installer = createStore<Installer>(() => null);
