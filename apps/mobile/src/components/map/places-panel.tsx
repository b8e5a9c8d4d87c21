import { distanceM, pinFor, formatPosition } from '@dispatch/domain';
import { plural, t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { colors, fonts, radii, sizes, space } from '@/theme';
import { formatDistance, joinParts } from '../format';
import { Text } from '../text';
import { ZOOM } from './camera';
import { groupOf, groupPins, type PinGroup } from './groups';
import { usePinChooser } from './pin-chooser';
import { PinFace } from './pin-face';
import type { MapPin, MapViewProps } from './types';

/** What a phone shows in place of the map when the app was built with no map key. */
export function PlacesPanel(props: MapViewProps): ReactNode {
  const { label, followedId, onPinPress, style } = props;
  const followed = props.pins.find(({ id }) => id === followedId);
  const pins = props.pins.filter(
    ({ id }) => !followed || id === followed.id || id === followed.destinationId,
  );
  const { openGroup, chooser } = usePinChooser(onPinPress);
  const technicians = pins.filter((pin) => pin.kind === 'technician');
  const customers = pins.filter((pin) => pin.kind === 'customer');
  const origin = technicians.length === 1 ? technicians[0] : undefined;
  const groups = [...technicians.map((pin) => groupOf([pin])), ...groupPins(customers, ZOOM.max)];
  return (
    <View role="group" aria-label={label} style={[styles.panel, style]}>
      <ScrollView nestedScrollEnabled contentContainerStyle={styles.list}>
        {groups.map((group) => (
          <Place
            key={group.pins[0].id}
            group={group}
            origin={origin}
            onPress={onPinPress && group.choices.length > 0 ? () => openGroup(group) : undefined}
          />
        ))}
        <Text style={styles.note}>{t`Streets need a map key, so places are listed here.`}</Text>
      </ScrollView>
      {chooser}
    </View>
  );
}

interface PlaceProps {
  group: PinGroup;
  origin: MapPin | undefined;
  onPress?: () => void;
}

function Place({ group: { pins }, origin, onPress }: PlaceProps): ReactNode {
  const [pin] = pins;
  const count = pins.length;
  const caption = joinParts(
    count > 1 && plural(count, { one: '# task', other: '# tasks' }),
    pin.caption,
  );
  const to = pinFor('distance', { ...pin.position, pinPrecision: pin.pinPrecision });
  const distance = origin && to ? formatDistance(distanceM(origin.position, to)) : '';
  return (
    <Pressable
      testID={pin.testID}
      role={onPress && 'button'}
      style={({ pressed }) => [styles.place, pressed && onPress && styles.pressed]}
      onPress={onPress}
    >
      <PinFace {...pin} />
      <View style={styles.words}>
        <Text style={fonts.strong}>{pin.title}</Text>
        {caption ? <Text style={fonts.detail}>{caption}</Text> : null}
        <Text style={fonts.detail}>{formatPosition(pin.position)}</Text>
      </View>
      {origin && origin !== pin && (
        <Text style={fonts.label}>
          {origin.isStale ? t`${distance} away, when last seen` : t`${distance} away`}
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
