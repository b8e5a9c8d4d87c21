import type { WorkState } from '@dispatch/client';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Profile } from '@/account/profile';
import { Card } from '@/components/layout';
import { SwitchRow } from '@/components/switch-row';
import { useStoredText } from '@/queries/use-stored-text';
import { SharingSettings } from './location/sharing-settings';
import { describeWaiting } from './sync/sync-status';
import { VisitBar } from './location/visit-bar';
import { useWork } from './use-technician';

function signOutWarningFor(state: WorkState): string | null {
  const waiting = describeWaiting(state);
  const title = state.visit?.title;
  const warnings = [
    waiting &&
      t`${waiting}. It stays on this phone, and the admin will not see it until you sign in here again.`,
    title &&
      t`You are on a visit: ${title}. It stays open, and this phone stops sharing your location.`,
    state.isOffline &&
      t`The server cannot be reached. Until it can, you cannot sign in again or see your tasks.`,
  ];
  return warnings.filter(Boolean).join('\n\n') || null;
}

/** A setting of this device. */
export function useLargeText(): [boolean, (isOn: boolean) => void] {
  const [stored, store] = useStoredText('large-text');
  return [!!stored, (isOn) => store(isOn ? 'on' : '')];
}

export function MyProfile(): ReactElement {
  const [isLarge, setIsLarge] = useLargeText();
  const signOutWarning = useWork(signOutWarningFor);
  return (
    <>
      <Profile signOutWarning={signOutWarning}>
        <Card>
          <SwitchRow label={t`Large text`} isOn={isLarge} onChange={setIsLarge} />
        </Card>
        <SharingSettings />
      </Profile>
      <VisitBar />
    </>
  );
}
