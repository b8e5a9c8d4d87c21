import type { WorkState } from '@dispatch/client';
import type { ReactElement } from 'react';
import { Profile } from '@/account/profile';
import { SharingSettings } from './location/sharing-settings';
import { describeWaiting } from './sync/sync-marks';
import { VisitBar } from './location/visit-bar';
import { useWork } from './use-technician';

function signOutWarningFor(state: WorkState): string | null {
  const waiting = describeWaiting(state);
  const warnings = [
    waiting &&
      `Not sent yet: ${waiting}. It stays on this phone, and the admin will not see it until you sign in here again.`,
    state.visit &&
      `You are on a visit: ${state.visit.title}. It stays open, and this phone stops sharing your location.`,
    state.isOffline &&
      'The server cannot be reached. Until it can, you cannot sign in again or see your tasks.',
  ];
  return warnings.filter(Boolean).join('\n\n') || null;
}

export function MyProfile(): ReactElement {
  const signOutWarning = useWork(signOutWarningFor);
  return (
    <>
      <Profile signOutWarning={signOutWarning}>
        <SharingSettings />
      </Profile>
      <VisitBar />
    </>
  );
}
