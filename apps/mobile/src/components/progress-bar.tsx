import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones } from '@/theme';

interface Props {
  fraction: number;
  /** Left out where the words beside it say the same. */
  label?: string;
}

export function ProgressBar({ fraction, label }: Props): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      {...(label && { role: 'progressbar', 'aria-label': label, 'aria-valuenow': percent })}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.xs,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  done: { height: '100%', backgroundColor: tones.good.solid },
});
