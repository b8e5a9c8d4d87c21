import { distanceM, formatPosition } from '@dispatch/domain';
import type { ReactNode } from 'react';
import { Image, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { formatDistance } from '../format';
import { colors, fonts, radii, sizes, space } from '@/theme';
import { PIN_IMAGES } from './pin-images';
import { shownStatus } from './pin-look';
import type { MapPin, MapViewProps } from './types';

/** What a phone shows in place of the map when the app was built with no map key. */
export function PlacesPanel({ label, pins, onPinPress, style }: MapViewProps): ReactNode {
  const technicians = pins.filter((pin) => pin.kind === 'technician');
  const origin = technicians.length === 1 ? technicians[0] : undefined;
  return (
    <View role="group" aria-label={label} style={[styles.panel, style]}>
      <ScrollView nestedScrollEnabled contentContainerStyle={styles.list}>
        {pins.map((pin) => (
          <Place key={pin.id} pin={pin} origin={origin} onPinPress={onPinPress} />
        ))}
        <Text style={styles.note}>This version of the app lists places instead of a map.</Text>
      </ScrollView>
    </View>
  );
}

type PlaceProps = Pick<MapViewProps, 'onPinPress'> & { pin: MapPin; origin: MapPin | undefined };

function Place({ pin, origin, onPinPress }: PlaceProps): ReactNode {
  return (
    <Pressable
      testID={pin.testID}
      role={onPinPress && 'button'}
      style={({ pressed }) => [styles.place, pressed && onPinPress && styles.pressed]}
      onPress={() => onPinPress?.(pin.id)}
    >
      <Image source={PIN_IMAGES[pin.kind][shownStatus(pin)]} />
      <View style={styles.words}>
        <Text style={fonts.strong}>{pin.title}</Text>
        {pin.caption ? <Text style={fonts.detail}>{pin.caption}</Text> : null}
        <Text style={fonts.detail}>{formatPosition(pin.position)}</Text>
      </View>
      {origin && origin !== pin && (
        <Text style={fonts.label}>
          {formatDistance(distanceM(origin.position, pin.position))} away
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', backgroundColor: colors.fill },
  list: { padding: space.md, gap: space.sm },
  place: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.primaryTint },
  words: { flex: 1 },
  note: { ...fonts.detail, color: colors.mutedOnFill, textAlign: 'center' },
});
