import { useEffect, useRef } from 'react';
import { messageOf } from '@/components/format';
import { type AsyncAction, useAction } from '@/components/use-action';
import { showToast } from '@/platform/toast';

interface SheetAction extends AsyncAction {
  /** False once the sheet is closed, which the admin may do before the server has answered. */
  isOpen: () => boolean;
}

/** Runs what a sheet does. A failure that comes after the sheet has closed is still told. */
export function useSheetAction(failureTitle: string): SheetAction {
  const action = useAction();
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return {
    ...action,
    isOpen: () => isMounted.current,
    run: (work) =>
      action.run(() =>
        work().catch((error: unknown) => {
          if (!isMounted.current) showFailure(failureTitle, messageOf(error));
          throw error;
        }),
      ),
  };
}

export function showFailure(title: string, description: string): void {
  showToast(title, { description, staysUntilClosed: true });
}
