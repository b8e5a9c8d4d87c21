import { createStore } from 'zustand/vanilla';
import type { Installer } from './install';

// Only an iPhone or iPad has `standalone`, which is true once the page runs from the home screen.
const isInSafari =
  'standalone' in navigator && !navigator.standalone && navigator.maxTouchPoints > 0;

export const installer = createStore<Installer>(() => (isInSafari ? 'by_hand' : null));

// It comes once, soon after the page has loaded, and only where the app is not installed.
window.addEventListener('beforeinstallprompt', (event) => {
  event.preventDefault();
  const offer = event as Event & { prompt(): Promise<unknown> };
  installer.setState({ prompt: () => offer.prompt() }, true);
});
window.addEventListener('appinstalled', () => installer.setState(null, true));
