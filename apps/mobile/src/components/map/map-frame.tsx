import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentProps,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../icon';
import { colors, radii, shadows, sizes, space } from '@/theme';
import { fitCamera, type Camera, type Size } from './camera';
import type { MapViewProps, SurfaceHandle, SurfaceProps } from './types';

type Props = MapViewProps & { Surface: ComponentType<SurfaceProps> };

/** What every drawn map shares: its size, its controls, and when the view may move. */
export function MapFrame({ Surface, label, fitKey, style, ...content }: Props): ReactNode {
  const surface = useRef<SurfaceHandle>(null);
  const [size, setSize] = useState<Size | null>(null);
  const hasPins = content.pins.length > 0;
  const hasTrail = Boolean(content.trail?.length);

  const showingAll = (within: Size): Camera =>
    fitCamera(
      [
        ...content.pins.map((pin) => pin.position),
        ...(content.trail ?? []).flatMap((segment) => segment.points),
      ],
      within,
    );
  const fitAll = (): void => {
    if (size && hasPins) surface.current?.moveTo(showingAll(size));
  };
  const fitUnasked = useEffectEvent(fitAll);
  useEffect(() => fitUnasked(), [hasPins, hasTrail, fitKey]);

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab has no size, and should come back as it was left.
        if (layout.width && layout.height) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && (
        <View style={StyleSheet.absoluteFill}>
          <Surface ref={surface} size={size} initialCamera={showingAll(size)} {...content} />
        </View>
      )}
      <View style={styles.controls}>
        <Control label="Zoom in" icon="add" onPress={() => surface.current?.zoomBy(1)} />
        <Control label="Zoom out" icon="remove" onPress={() => surface.current?.zoomBy(-1)} />
        {hasPins && <Control label="Fit all" icon="center-focus-strong" onPress={fitAll} />}
      </View>
    </View>
  );
}

interface ControlProps {
  label: string;
  icon: ComponentProps<typeof Icon>['name'];
  onPress(): void;
}

function Control({ label, icon, onPress }: ControlProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.control, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={colors.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 180, overflow: 'hidden', backgroundColor: colors.fill },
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
  pressed: { backgroundColor: colors.fill },
});
