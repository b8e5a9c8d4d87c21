import { SECOND, shorten } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { setToastDisplay, type Toast } from '@/platform/toast';
import { toast } from './toaster';

const LONGEST_DESCRIPTION = 160;

const timers = new Map<string | number, ReturnType<typeof setTimeout>>();

function show({ id: replaces, title, description, action, staysUntilClosed }: Toast): void {
  if (staysUntilClosed) {
    const id = toast(title, {
      id: replaces,
      description,
      duration: Infinity,
      action: { label: t`Close`, onClick: () => toast.dismiss(id) },
    });
    return;
  }
  const duration = (action ? 6 : 3) * SECOND;
  const id = toast(title, {
    description: description && shorten(description, LONGEST_DESCRIPTION),
    id: replaces,
    duration,
    action: action && {
      label: action.label,
      onClick: () => {
        toast.dismiss(id);
        action.onPress();
      },
    },
  });
  // The library's own timer stops under a pointer, and a touch screen's pointer never leaves.
  clearTimeout(timers.get(id));
  timers.set(
    id,
    setTimeout(() => {
      timers.delete(id);
      toast.dismiss(id);
    }, 1.5 * duration),
  );
}

export function startShowingToasts(): void {
  setToastDisplay({ show, dismiss: (id) => void toast.dismiss(id) });
}
