import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { SECOND } from '@dispatch/domain';
import { rateLimited } from './request-error';
import { limitConcurrency } from './concurrency-limit';

export interface HashCost {
  N: number;
  r: number;
  p: number;
}

/** 32 MB a hash. Less would cost more: the allocator keeps smaller blocks, one for each thread. */
const COST: HashCost = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY = 64 * 2 ** 20;
/** Node has four worker threads, and serving files needs one. */
const AT_ONCE = 3;
const MAX_WAITING = 250;

interface Hasher {
  hash(password: string): Promise<string>;
  /** Takes as long with no stored hash, so that timing does not tell who has an account. */
  matches(password: string, stored: string | null | undefined): Promise<boolean>;
}

export interface Passwords {
  /** Hashing is slow by design, so it takes turns, and a flood is refused instead of queued. */
  withHasher<T>(work: (hasher: Hasher) => Promise<T>): Promise<T>;
}

function derive(password: string, salt: string, cost: HashCost): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    // Keyboards differ in how they compose an accented letter.
    scrypt(password.normalize('NFKC'), salt, 32, { ...cost, maxmem: MAX_MEMORY }, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

export function createPasswords(cost = COST): Passwords {
  const turns = limitConcurrency(AT_ONCE);
  const hasher: Hasher = {
    async hash(password) {
      const salt = randomBytes(16).toString('base64url');
      const key = await derive(password, salt, cost);
      return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('base64url')].join('$');
    },
    async matches(password, stored) {
      if (!stored) return hasher.hash(password).then(() => false);
      const [, N, r, p, salt = '', key = ''] = stored.split('$');
      const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
      return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
    },
  };
  return {
    async withHasher(work) {
      if (turns.waiting() >= MAX_WAITING) throw rateLimited(5 * SECOND);
      return turns.run(() => work(hasher));
    },
  };
}
