/** A problem that whoever runs the command can mend. It is printed as one line, with no stack. */
export class StartupError extends Error {}

export function reasonOf(error: unknown): string {
  const { message, code } = error as { message?: string; code?: string };
  return (message || code || 'unknown error').replace(/\s+/g, ' ');
}
