import { type ReactNode, useEffect } from 'react';
import { enableOfflineStart } from '@/platform/offline-start';
import { useSession } from '@/queries/session';
import { StorageProblemScreen } from './storage-problem-screen';

/** A technician works only where their taps can be stored. */
export function WorkGate({ children }: { children: ReactNode }): ReactNode {
  const { technician, storageProblem } = useSession();
  const hasStorage = technician !== null;
  useEffect(() => {
    if (hasStorage) enableOfflineStart();
  }, [hasStorage]);
  return hasStorage ? children : <StorageProblemScreen problem={storageProblem ?? 'failed'} />;
}
