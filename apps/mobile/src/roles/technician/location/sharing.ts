import { HOUR, isApproximate, isCurrentPosition, TRACKING_LIMIT_MS } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import type { IconName } from '@/components/icon';
import { useNow } from '@/queries/session';
import type { LocationView } from '@/runtime/session';
import { useLocation } from '../use-technician';

export const limitHours = TRACKING_LIMIT_MS / HOUR;

type SharingState =
  | 'sharing'
  | 'starting'
  | 'approximate'
  | 'no_fix'
  | 'uploads_failing'
  | 'elsewhere'
  | 'past_limit'
  | 'off';

const wording = (): Record<SharingState, { icon: IconName; label: string }> => ({
  sharing: { icon: 'near-me', label: t`Sharing your location` },
  starting: { icon: 'location-searching', label: t`Finding your position` },
  approximate: { icon: 'gps-not-fixed', label: t`Sharing an approximate location` },
  no_fix: { icon: 'gps-off', label: t`No GPS fix` },
  uploads_failing: { icon: 'cloud-off', label: t`Your position is not reaching the admin` },
  elsewhere: { icon: 'devices', label: t`Tracked on your other device` },
  past_limit: { icon: 'location-off', label: t`Sharing stopped after ${limitHours} hours` },
  off: { icon: 'location-off', label: t`Not sharing your location` },
});

function sharingStateOf(view: LocationView, nowMs: number): SharingState {
  const { visitPosition: position } = view;
  if (view.isPastLimit) return 'past_limit';
  if (view.isTrackedElsewhere) return 'elsewhere';
  if (!view.isTracking) return 'off';
  if (view.areUploadsFailing) return 'uploads_failing';
  if (view.isStartUnsent) return 'starting';
  if (view.permission === 'approximate') return 'approximate';
  if (position && isCurrentPosition(position.at, nowMs))
    return isApproximate(position.accuracyM) ? 'approximate' : 'sharing';
  return isCurrentPosition(view.trackingSince, nowMs) ? 'starting' : 'no_fix';
}

/** What the admin is getting from this device, in the technician's words. */
export function useSharing(): { state: SharingState; icon: IconName; label: string } {
  const now = useNow();
  const state = useLocation((view) => sharingStateOf(view, now));
  return { state, ...wording()[state] };
}
