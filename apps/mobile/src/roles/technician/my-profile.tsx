import type { ReactElement } from 'react';
import { Profile } from '@/account/profile';
import { SharingSettings } from './location/sharing-settings';
import { describeWaiting } from './sync/sync-marks';
import { VisitBar } from './location/visit-bar';
import { useWork } from './use-technician';

export function MyProfile(): ReactElement {
  const waiting = useWork(describeWaiting);
  return (
    <>
      <Profile
        signOutWarning={
          waiting &&
          `Not sent yet: ${waiting}. It stays on this phone, and the admin will not see it until you sign in here again.`
        }
      >
        <SharingSettings />
      </Profile>
      <VisitBar />
    </>
  );
}
