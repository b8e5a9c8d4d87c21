import { useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { enableOfflineStart } from '@/platform/offline-start';
import { keys } from '@/queries/keys';
import { useSession } from '@/queries/session';
import { StorageProblemScreen } from './storage-problem-screen';
import { useTechnician } from './use-technician';

function KeepCurrent(): null {
  useEffect(enableOfflineStart, []);
  const { work } = useTechnician();
  // The screens read the store; this query only times its refresh.
  useQuery({ queryKey: keys.work, queryFn: () => work.refresh().then(() => null) });
  return null;
}

/** A technician works only where their taps can be stored. */
export function WorkGate({ children }: { children: ReactNode }): ReactElement {
  const { technician, storageProblem } = useSession();
  if (!technician) return <StorageProblemScreen problem={storageProblem ?? 'failed'} />;
  return (
    <>
      <KeepCurrent />
      {children}
    </>
  );
}
