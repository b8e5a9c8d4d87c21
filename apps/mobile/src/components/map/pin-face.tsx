import { isRough } from '@dispatch/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, statusTones } from '@/theme';
import { Icon } from '../icon';
import type { MapPin } from './types';

type Look = Pick<MapPin, 'kind' | 'status' | 'isStale' | 'pinPrecision' | 'isFaint'>;

/** A stale pin is grey, whatever its task's status. */
export const pinColor = ({ status, isStale }: Look): string =>
  statusTones[isStale ? 'cancelled' : status].solid;

/**
 * A customer is a disc with a white rim, or a dashed one with a question mark
 * when the pin is rough. A technician is a ring with a solid core.
 */
export const PinFace = memo(function PinFace(look: Look): ReactElement {
  const color = pinColor(look);
  const customer = [styles.face, styles.customer, look.isFaint && styles.faint];
  if (isRough(look.pinPrecision))
    return (
      <View testID="rough-pin" style={[customer, styles.rough, { borderColor: color }]}>
        <Icon name="question-mark" size={14} color={colors.ink} />
      </View>
    );
  return look.kind === 'customer' ? (
    <View style={[customer, { backgroundColor: color }]}>
      {look.status === 'unassigned' && <Icon name="add" size={16} color={colors.ink} />}
    </View>
  ) : (
    <View style={[styles.face, styles.technician, { borderColor: color }]}>
      <View style={[styles.core, { backgroundColor: color }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.round,
    boxShadow: `0 1px 3px ${colors.backdrop}`,
  },
  customer: { width: 28, height: 28, borderColor: colors.card },
  faint: { opacity: 0.35 },
  rough: { borderStyle: 'dashed', backgroundColor: colors.card },
  technician: { width: 32, height: 32, backgroundColor: colors.card },
  core: { width: 16, height: 16, borderRadius: radii.round },
});
