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
  /** With no id, all of them. */
  dismiss(id?: string): void;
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
  display?.dismiss();
}

export function dismissToast(id: string | undefined): void {
  if (id) display?.dismiss(id);
}
