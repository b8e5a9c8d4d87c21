import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useLeaveWarning } from '@/platform/leave-warning';
import { DiscardQuestion, Sheet } from './sheet';

interface LeaveGuard {
  question: ReactElement | null;
  /** Navigates without the question, for when the changes have just been saved. */
  leave: (navigate: () => void) => void;
}

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  const mayLeave = useRef(false);

  useLeaveWarning(hasChanges);
  usePreventRemove(hasChanges, ({ data }) => {
    if (mayLeave.current) navigation.dispatch(data.action);
    else setHeldBack(data.action);
  });

  const stay = (): void => setHeldBack(null);
  return {
    question: heldBack && (
      <Sheet title="Leave without saving?" onClose={stay}>
        <DiscardQuestion
          onKeep={stay}
          onDiscard={() => {
            stay();
            navigation.dispatch(heldBack);
          }}
        />
      </Sheet>
    ),
    leave: (navigate) => {
      mayLeave.current = true;
      navigate();
    },
  };
}
