import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, space } from '@/theme';
import { surfaces } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch: the platform's own is too small for a thumb. */
export function SwitchRow({ label, isOn, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Text style={[fonts.strong, surfaces.grow]}>{label}</Text>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 52, padding: 3, borderRadius: radii.round, backgroundColor: colors.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radii.round, backgroundColor: colors.card },
});
