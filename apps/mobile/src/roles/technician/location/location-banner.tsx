import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { useAction } from '@/components/use-action';
import { openAppSettings } from '@/platform/links';
import type { LocationView } from '@/runtime/session';
import { useLocation, useTechnician, useWork } from '../use-technician';

const PROBLEMS = {
  elsewhere: {
    title: 'Another device tracks this visit',
    why: 'If you carry this one, take over. The other then stops.',
    fix: 'Track from this device',
  },
  toggle: {
    title: 'Location sharing is off',
    why: 'The admin sees “location off”.',
    fix: 'Turn on',
  },
  can_ask: {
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

function problemOf(view: LocationView): keyof typeof PROBLEMS | null {
  const { permission } = view;
  if (view.isPastLimit) return null;
  if (view.isTrackedElsewhere) return 'elsewhere';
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
  const saving = useAction();
  const problem = useLocation(problemOf);
  const isOnVisit = useWork(({ visit }) => visit !== null);
  if (!problem) return null;

  const { title, why, fix } = PROBLEMS[problem];
  // What one tap in the app can change is only worth a banner during a visit.
  if (fix && !isOnVisit) return null;
  function mend(): Promise<void> {
    if (problem === 'elsewhere') return takeOver();
    return problem === 'toggle' ? setSharing(true) : requestLocationPermission();
  }
  const action =
    !fix && openAppSettings
      ? { label: 'Open settings', onPress: openAppSettings }
      : { label: fix ?? 'Check again', onPress: () => saving.run(mend) };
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
                'Change it in this site’s settings, beside the browser’s address bar.',
              saving.error,
            ]
      }
      actions={[action]}
    />
  );
}
