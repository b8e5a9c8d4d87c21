import { LIMITS } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ErrorBanner } from '@/components/banner';
import { DetailLine } from '@/components/detail-line';
import { Card, Section, surfaces } from '@/components/layout';
import { colors, fonts, radii, space } from '@/theme';
import { Touchable } from '@/components/touchable';
import { useAction } from '@/components/use-action';
import { useLocation, useTechnician } from '../use-technician';
import { LocationBanner } from './location-banner';
import { LIMIT_HOURS, useSharing } from './sharing';

const LABEL = 'Share location during visits';
const PERMISSIONS = {
  undetermined: 'not asked yet',
  granted: 'allowed',
  approximate: 'approximate only',
  denied: 'denied',
};

export function SharingSettings(): ReactElement {
  const { setSharing } = useTechnician();
  const location = useLocation((view) => view);
  const isOn = location.sharingEnabled;
  const sharing = useSharing();
  const action = useAction();
  return (
    <Section title="Location">
      <Card>
        {/* The whole row is the switch: the platform's own is too small for a thumb. */}
        <Touchable
          role="switch"
          aria-label={LABEL}
          aria-checked={isOn}
          onPress={() => action.run(() => setSharing(!isOn))}
          style={styles.row}
        >
          <Text style={[fonts.strong, surfaces.grow]}>{LABEL}</Text>
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        </Touchable>
        <Text style={fonts.detail}>
          {`Recorded only from Start travel until you complete or pause, and for ${LIMIT_HOURS} hours at most. Admins see your trail for ${LIMITS.pingDays} days.`}
        </Text>
        <DetailLine icon="lock-outline">{`Location permission: ${PERMISSIONS[location.permission]}`}</DetailLine>
        <DetailLine icon={sharing.icon}>{sharing.label}</DetailLine>
      </Card>
      <ErrorBanner message={action.error} />
      <LocationBanner />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 52, padding: 3, borderRadius: radii.round, backgroundColor: colors.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radii.round, backgroundColor: colors.card },
});
