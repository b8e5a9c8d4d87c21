import { useEffect, useRef } from 'react';
import { messageOf } from '@/components/format';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { showFailure } from './batch';

interface SheetAction {
  run: (work: () => Promise<unknown>) => void;
  isBusy: boolean;
  error: string | null;
  /** False once the sheet is closed, which the admin may do before the server has answered. */
  isOpen: () => boolean;
}

/** Runs what a sheet does. A failure that comes after the sheet has closed is still told. */
export function useSheetAction(failureTitle: string): SheetAction {
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const { mutate, isPending, errorMessage } = useGuardedMutation(
    (work: () => Promise<unknown>) => work(),
    { onError: (error) => !isMounted.current && showFailure(failureTitle, messageOf(error)) },
  );
  return { run: mutate, isBusy: isPending, error: errorMessage, isOpen: () => isMounted.current };
}
