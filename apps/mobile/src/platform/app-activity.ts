import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** iOS is `inactive` under a permission dialog or the control centre, and still on screen. */
export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function onForegroundChange(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}

/** Only a prompt to try again: Android's network state can stick, so nothing waits for it. */
export function onNetworkChange(listener: (isConnected: boolean) => void): () => void {
  let last = '';
  const subscription = addNetworkStateListener(({ isConnected, isInternetReachable, type }) => {
    // Android repeats the same state whenever the signal's strength changes.
    const state = `${isConnected} ${isInternetReachable} ${type}`;
    if (state !== last) listener(isConnected === true);
    last = state;
  });
  return () => subscription.remove();
}

export function onReconnect(listener: () => void): () => void {
  return onNetworkChange((isConnected) => isConnected && listener());
}
