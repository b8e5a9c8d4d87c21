import { SECOND } from '@dispatch/domain';
import { setToastDisplay, type Toast } from '@/platform/toast';
import { toast } from './toaster';

const LONGEST_DESCRIPTION = 60;

const shortened = (text: string): string => {
  const letters = [...text];
  return letters.length > LONGEST_DESCRIPTION
    ? `${letters.slice(0, LONGEST_DESCRIPTION).join('')}…`
    : text;
};

function show({ title, description, action }: Toast): void {
  const duration = (action ? 6 : 3) * SECOND;
  const id = toast(title, {
    description: description && shortened(description),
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
  setTimeout(() => toast.dismiss(id), 1.5 * duration);
}

export function startShowingToasts(): void {
  setToastDisplay({ show, dismissAll: () => toast.dismiss() });
}
