import { LIMITS } from '@dispatch/domain';
import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ErrorBanner } from '@/components/banner';
import { DetailLine } from '@/components/detail-line';
import { Card, Section } from '@/components/layout';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { i18n } from '@/i18n';
import { fonts } from '@/theme';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { useLocation, useTechnician } from '../use-technician';
import { LocationBanner } from './location-banner';
import { limitHours, useSharing } from './sharing';

const PERMISSIONS = {
  undetermined: msg`Location permission: not asked yet`,
  granted: msg`Location permission: allowed`,
  approximate: msg`Location permission: approximate only`,
  denied: msg`Location permission: denied`,
};

export function SharingSettings(): ReactElement {
  const { setSharing } = useTechnician();
  const location = useLocation((view) => view);
  const sharing = useSharing();
  const saving = useGuardedMutation(setSharing);
  const { pingDays } = LIMITS;
  return (
    <Section title={t`Location`}>
      <Card>
        <SwitchRow
          label={t`Share location during visits`}
          isOn={location.sharingEnabled}
          onChange={saving.mutate}
        />
        <Text style={fonts.detail}>
          {t`Recorded only from Start travel until you complete or pause, and for ${limitHours} hours at most. Admins see your trail for ${pingDays} days.`}
        </Text>
        <DetailLine icon="lock-outline">{i18n._(PERMISSIONS[location.permission])}</DetailLine>
        <DetailLine icon={sharing.icon}>{sharing.label}</DetailLine>
      </Card>
      <ErrorBanner message={saving.errorMessage} />
      <LocationBanner />
    </Section>
  );
}
