import { toInstant } from '@dispatch/domain';

export function instantOrNull(ms: number | null): string | null {
  return ms === null ? null : toInstant(ms);
}

export function timeOrNull(instant: string | null | undefined): number | null {
  return instant ? Date.parse(instant) : null;
}
