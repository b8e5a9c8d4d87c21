import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { openLocationSettings } from '@/platform/links';
import type { LocationView } from '@/runtime/session';
import { useLocation, useTechnician, useWork } from '../use-technician';

const PROBLEMS = {
  toggle: {
    title: 'Location sharing is off',
    why: 'The admin sees “location off”.',
    fix: 'Turn on',
  },
  undetermined: {
    title: 'Share your location during visits',
    why: 'The admin sees where you are from Start travel until you finish, and at no other time.',
    fix: 'Allow location',
  },
  denied: {
    title: 'Location is not allowed',
    why: 'The admin sees “location off”. Your tasks work as usual.',
    fix: null,
  },
  services: {
    title: 'Location is switched off on this device',
    why: 'The admin sees “location off”. Your tasks work as usual.',
    fix: null,
  },
  approximate: {
    title: 'Location is only approximate',
    why: 'Your dot can be kilometres off. Allow precise location.',
    fix: null,
  },
};

function problemOf({
  sharingEnabled,
  permission,
  servicesEnabled,
}: LocationView): keyof typeof PROBLEMS | null {
  if (!sharingEnabled) return 'toggle';
  if (permission === 'undetermined' || permission === 'denied') return permission;
  if (!servicesEnabled) return 'services';
  return permission === 'approximate' ? 'approximate' : null;
}

/** Why the admin cannot follow this phone, and the way to change that. */
export function LocationBanner({ isBrief }: { isBrief?: boolean }): ReactElement | null {
  const { setSharing, requestLocationPermission } = useTechnician();
  const problem = useLocation(problemOf);
  const isOnVisit = useWork(({ visit }) => visit !== null);
  if (!problem) return null;

  const { title, why, fix } = PROBLEMS[problem];
  // What one tap in the app can change is only worth a banner during a visit.
  if (fix && !isOnVisit) return null;
  const onPress = problem === 'toggle' ? () => setSharing(true) : requestLocationPermission;
  const action =
    !fix && openLocationSettings
      ? { label: 'Open settings', onPress: openLocationSettings }
      : { label: fix ?? 'Check again', onPress };
  return (
    <Banner
      icon="location-off"
      title={title}
      lines={
        isBrief && !fix
          ? []
          : [
              why,
              !fix &&
                !openLocationSettings &&
                'Change it in this site’s settings, beside the browser’s address bar.',
            ]
      }
      actions={[action]}
    />
  );
}
