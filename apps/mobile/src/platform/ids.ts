import { getRandomBytes } from 'expo-crypto';
import { v7 } from 'uuid';

export { getRandomBytes as randomBytes } from 'expo-crypto';

/** Browsers withhold `randomUUID` on plain HTTP, but not random bytes. */
export function newId(): string {
  return v7({ random: getRandomBytes(16) });
}
