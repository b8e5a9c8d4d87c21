import { getRandomBytes } from 'expo-crypto';
import { v7 } from 'uuid';

/** Browsers withhold `randomUUID` on plain HTTP, but not random bytes. */
export function newId(): string {
  return v7({ random: getRandomBytes(16) });
}
