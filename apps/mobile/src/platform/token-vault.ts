import * as SecureStore from 'expo-secure-store';

const KEY = 'token';

/** Rejects while the keychain is locked, which is not the same as having no token. */
export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

export async function writeToken(token: string | null): Promise<void> {
  // Overwriting an entry would keep its old accessibility.
  await SecureStore.deleteItemAsync(KEY);
  if (token === null) return;
  // With the default, a locked iPhone could not upload its pings.
  await SecureStore.setItemAsync(KEY, token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}
