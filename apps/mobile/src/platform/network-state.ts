import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/**
 * Says now, and at each change, whether the device has no network at all. This only chooses the
 * words for a request that has failed: Android's state can stick, so nothing waits for it.
 */
export function watchNoNetwork(listener: (hasNone: boolean) => void): () => void {
  let isWatching = true;
  function tell({ isConnected }: { isConnected?: boolean }): void {
    if (isWatching) listener(isConnected === false);
  }
  getNetworkStateAsync().then(tell, () => undefined);
  const subscription = addNetworkStateListener(tell);
  return () => {
    isWatching = false;
    subscription.remove();
  };
}
