import type { Problem } from '@dispatch/client';
import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { watchNoNetwork } from '@/platform/network-state';
import { useWork } from '../use-technician';

interface ProblemWords {
  title: string;
  /** What the technician can do about it. */
  advice?: string;
}

export function describeProblem(reason: Problem['reason']): ProblemWords {
  switch (reason) {
    case 'unreachable':
    case 'cancelled':
      return { title: t`Cannot reach the server` };
    case 'timeout':
      return { title: t`The server takes too long to answer` };
    case 'server_down':
    case 'server_error':
      return { title: t`The server is down` };
    case 'busy':
      return { title: t`The server is busy` };
    case 'not_the_api':
      return {
        title: t`Something other than the server answers`,
        advice: t`This Wi-Fi may need a sign-in.`,
      };
    case 'redirected':
      return {
        title: t`The server’s address leads somewhere else`,
        advice: t`This Wi-Fi may need a sign-in. If the server has moved, sign in at its new address.`,
      };
    case 'token_unreadable':
      return { title: t`Unlock the phone to reach the server` };
    case 'storage':
      return { title: t`This phone could not save`, advice: t`Free some storage space.` };
  }
}

/** What is wrong with the connection, in the technician's words; null if nothing is. */
export function useProblem(): ProblemWords | null {
  const reason = useWork(({ problem }) => problem?.reason);
  const [hasNoNetwork, setHasNoNetwork] = useState(false);
  useEffect(() => watchNoNetwork(setHasNoNetwork), [reason]);
  if (!reason) return null;
  return hasNoNetwork && reason !== 'storage'
    ? { title: t`You are offline` }
    : describeProblem(reason);
}
