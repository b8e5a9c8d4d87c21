import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { openAppSettings } from '@/platform/links';
import type { LocationView } from '@/runtime/session';
import { useLocation, useTechnician, useWork } from '../use-technician';

type Problem =
  'elsewhere' | 'came_back' | 'toggle' | 'can_ask' | 'denied' | 'services' | 'approximate';

/** `fix` names the one tap in the app that mends it, if there is one. */
const problems = (): Record<Problem, { title: string; why: string; fix: string | null }> => ({
  elsewhere: {
    title: t`Another device tracks this visit`,
    why: t`If you carry this one, take over. The other then stops.`,
    fix: t`Track from this device`,
  },
  came_back: {
    title: t`This visit had ended, and is open again`,
    why: t`Your location is not shared. Go on with the visit, or pause it.`,
    fix: t`Go on and share`,
  },
  toggle: {
    title: t`Location sharing is off`,
    why: t`The admin sees “location off”.`,
    fix: t`Turn on`,
  },
  can_ask: {
    title: t`Share your location during visits`,
    why: t`The admin sees where you are from Start travel until you finish, and at no other time.`,
    fix: t`Allow location`,
  },
  denied: {
    title: t`Location is not allowed`,
    why: t`The admin sees “location off”. Your tasks work as usual.`,
    fix: null,
  },
  services: {
    title: t`Location is switched off on this device`,
    why: t`The admin sees “location off”. Your tasks work as usual.`,
    fix: null,
  },
  approximate: {
    title: t`Location is only approximate`,
    why: t`Your dot can be kilometres off. Allow precise location.`,
    fix: null,
  },
});

function problemOf(view: LocationView): Problem | null {
  const { permission } = view;
  if (view.isPastLimit) return null;
  if (view.isTrackedElsewhere) return 'elsewhere';
  if (view.needsTap) return 'came_back';
  if (!view.sharingEnabled) return 'toggle';
  if (permission === 'undetermined') return 'can_ask';
  // Android's "Only this time" ends as a refusal that may be asked about again.
  if (permission === 'denied') return view.canAsk ? 'can_ask' : 'denied';
  if (!view.servicesEnabled) return 'services';
  return permission === 'approximate' ? 'approximate' : null;
}

/** Why the admin cannot follow this phone, and the way to change that. */
export function LocationBanner({ isBrief }: { isBrief?: boolean }): ReactElement | null {
  const { setSharing, takeOver, requestLocationPermission } = useTechnician();
  const problem = useLocation(problemOf);
  const isOnVisit = useWork(({ visit }) => visit !== null);
  const mending = useGuardedMutation(() => {
    if (problem === 'elsewhere' || problem === 'came_back') return takeOver();
    return problem === 'toggle' ? setSharing(true) : requestLocationPermission();
  });
  if (!problem) return null;

  const { title, why, fix } = problems()[problem];
  // What one tap in the app can change is only worth a banner during a visit.
  if (fix && !isOnVisit) return null;
  const action =
    !fix && openAppSettings
      ? { label: t`Open settings`, onPress: openAppSettings }
      : { label: fix ?? t`Check again`, onPress: () => mending.mutate() };
  return (
    <Banner
      icon={problem === 'elsewhere' ? 'devices' : 'location-off'}
      title={title}
      lines={
        isBrief && !fix
          ? []
          : [
              why,
              !fix &&
                !openAppSettings &&
                t`Change it in this site’s settings, beside the browser’s address bar.`,
              mending.errorMessage,
            ]
      }
      actions={[action]}
    />
  );
}
