export interface Toast {
  /** A toast with the same id takes this one's place. */
  id?: string;
  title: string;
  description?: string;
  /** For a failure whose screen has gone. */
  staysUntilClosed?: boolean;
  action?: { label: string; onPress(): void };
}

interface ToastDisplay {
  show(toast: Toast): void;
  dismissAll(): void;
}

let display: ToastDisplay | undefined;

/** The screens say how toasts are drawn, so that a background task loads no React. */
export function setToastDisplay(next: ToastDisplay): void {
  display = next;
}

export function showToast(title: string, details: Omit<Toast, 'title'> = {}): void {
  display?.show({ title, ...details });
}

export function dismissToasts(): void {
  display?.dismissAll();
}
