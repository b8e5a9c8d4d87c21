import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, space } from '@/theme';
import { Icon, type IconName } from '../icon';
import type { Size } from './camera';
import type { Box } from './labels';

const COLUMN = { width: sizes.touch + space.md, height: 3 * (sizes.touch + space.xs) + space.sm };
/** For Google's logo, or for the grid's scale and note. */
export const FOOT_PX = 36;

/** The parts of a map that no label may cover. */
export function reservedBoxes({ width, height }: Size): Box[] {
  return [
    { x: width - COLUMN.width, y: 0, ...COLUMN },
    // The grid's link is as high as a touch target.
    { x: 0, y: height - sizes.touch, width, height: sizes.touch },
  ];
}

interface Props {
  isFollowingAll: boolean;
  onZoom(levels: number): void;
  onFitAll?: () => void;
}

export function MapControls({ isFollowingAll, onZoom, onFitAll }: Props): ReactElement {
  return (
    <View style={styles.controls}>
      <Control label={t`Zoom in`} icon="add" onPress={() => onZoom(1)} />
      <Control label={t`Zoom out`} icon="remove" onPress={() => onZoom(-1)} />
      {onFitAll && (
        <Control label={t`Fit all`} icon="fit-screen" isOn={isFollowingAll} onPress={onFitAll} />
      )}
    </View>
  );
}

interface ControlProps {
  label: string;
  icon: IconName;
  isOn?: boolean;
  onPress(): void;
}

function Control({ label, icon, isOn, onPress }: ControlProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      style={({ pressed }) => [styles.control, isOn && styles.on, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={isOn ? colors.primary : colors.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: space.md, right: space.md, gap: space.xs },
  control: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  on: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.fill },
});
