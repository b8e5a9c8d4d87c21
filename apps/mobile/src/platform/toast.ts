import { SECOND } from '@dispatch/domain';
import { toast } from './toaster';

interface ToastOptions {
  description?: string;
  action?: { label: string; onPress(): void };
}

export function showToast(message: string, { description, action }: ToastOptions = {}): void {
  const id = toast(message, {
    description,
    duration: (action ? 6 : 3) * SECOND,
    action: action && {
      label: action.label,
      onClick: () => {
        toast.dismiss(id);
        action.onPress();
      },
    },
  });
}

export function dismissToasts(): void {
  toast.dismiss();
}
