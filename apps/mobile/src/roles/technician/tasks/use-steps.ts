import type { StepResult, Tap } from '@dispatch/client';
import { confirmByTouch } from '@/platform/haptics';
import { useTechnician } from '../use-technician';

/** Stores the steps of one tap, and asks for the location when the first visit starts. */
export function useTakeSteps(): (taps: readonly Tap[]) => Promise<StepResult> {
  const { work, location, requestLocationPermission } = useTechnician();

  return async (taps) => {
    const result = await work.takeSteps(taps);
    if (!result.ok) return result;

    confirmByTouch();
    const { sharingEnabled, permission } = location.getState();
    const startsVisit = taps.some(({ toStatus }) => toStatus === 'en_route');
    if (startsVisit && sharingEnabled && permission === 'undetermined')
      void requestLocationPermission();
    return result;
  };
}
