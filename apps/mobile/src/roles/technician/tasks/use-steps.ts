import type { StepResult, Tap } from '@dispatch/client';
import { isOnVisit } from '@dispatch/domain';
import { confirmByTouch } from '@/platform/haptics';
import { useTechnician } from '../use-technician';

/** Stores the steps of one tap, and asks for the location when a visit needs it. */
export function useTakeSteps(): (taps: readonly Tap[]) => Promise<StepResult> {
  const { work, askForLocationIfNeeded } = useTechnician();

  return async (taps) => {
    const result = await work.takeSteps(taps);
    if (!result.ok) return result;

    confirmByTouch();
    if (taps.some(({ toStatus }) => isOnVisit(toStatus))) void askForLocationIfNeeded();
    return result;
  };
}
