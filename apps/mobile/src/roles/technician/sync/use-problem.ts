import type { Problem } from '@dispatch/client';
import { useEffect, useState } from 'react';
import { watchNoNetwork } from '@/platform/network-state';
import { useWork } from '../use-technician';

export interface ProblemWords {
  title: string;
  /** What the technician can do about it. */
  advice?: string;
}

const UNREACHABLE = { title: 'Cannot reach the server' };
const SERVER_DOWN = { title: 'The server is down' };

const WORDS: Record<Problem['reason'], ProblemWords> = {
  unreachable: UNREACHABLE,
  cancelled: UNREACHABLE,
  timeout: { title: 'The server takes too long to answer' },
  server_down: SERVER_DOWN,
  server_error: SERVER_DOWN,
  busy: { title: 'The server is busy' },
  not_the_api: {
    title: 'Something other than the server answers',
    advice: 'This Wi-Fi may need a sign-in.',
  },
  redirected: {
    title: 'The server’s address leads somewhere else',
    advice: 'This Wi-Fi may need a sign-in. If the server has moved, sign in at its new address.',
  },
  token_unreadable: { title: 'Unlock the phone to reach the server' },
  storage: { title: 'This phone could not save', advice: 'Free some storage space.' },
};

/** What is wrong with the connection, in the technician's words; null if nothing is. */
export function useProblem(): ProblemWords | null {
  const reason = useWork(({ problem }) => problem?.reason);
  const [hasNoNetwork, setHasNoNetwork] = useState(false);
  useEffect(() => watchNoNetwork(setHasNoNetwork), [reason]);
  if (!reason) return null;
  return hasNoNetwork && reason !== 'storage' ? { title: 'You are offline' } : WORDS[reason];
}
