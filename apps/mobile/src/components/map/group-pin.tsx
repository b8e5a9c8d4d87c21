import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
// eslint-disable-next-line no-restricted-syntax -- A label's size is worked out before it is drawn.
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { colors, fonts, radii, shadows, sizes, space } from '@/theme';
import { Touchable } from '../touchable';
import type { Point } from './camera';
import type { PinGroup } from './groups';
import { type Label, LABEL_TEXT } from './labels';
import { PinFace } from './pin-face';
import type { MapPin } from './types';
import { useDrag } from './use-drag';

/** Larger labels would leave no room for each other. */
export const MAX_FONT_SCALE = 1.3;
const MOST_NAMED = 3;
/** Where the faces of a group's other members show from behind a technician. */
const BEHIND = [
  { left: -2, top: 2 },
  { left: -2, top: 12 },
];

interface Props {
  group: PinGroup;
  point: Point;
  label: Label | undefined;
  /** A destination that has joined the group, drawn where it is so that the line still ends on it. */
  ahead?: { pin: MapPin; point: Point };
  movingStyle?: ViewStyle;
  /** The keyboard and a screen reader can still press it. */
  letsTouchesThrough?: boolean;
  onFocus(): void;
  onPress?: () => void;
  onDrop?: (point: Point) => void;
}

const nameOf = ({ title, caption }: MapPin): string => (caption ? `${title}, ${caption}` : title);

function groupName({ pins, choices }: PinGroup): string {
  const names = [...new Set(pins.map(nameOf))].slice(0, MOST_NAMED).join('; ');
  const count = choices.length;
  return count > 1 ? t`${count} here: ${names}` : names;
}

/** One pin, or several at one place with their count. */
export function GroupPin(props: Props): ReactElement {
  const { group, point, label, ahead, movingStyle, onFocus, onPress, onDrop } = props;
  const [{ x, y }, dragging] = useDrag(point, onDrop);
  const [first, ...others] = group.pins;
  const customer =
    first.kind === 'technician' && !ahead && others.find(({ kind }) => kind === 'customer');
  const behind = [
    ...others.filter(({ kind }) => kind === 'technician'),
    ...(customer ? [customer] : []),
  ];
  const isLabelled = (pin: MapPin): boolean => !!label?.entries.some(({ id }) => id === pin.id);

  const content = (
    <>
      {ahead && (
        <View
          testID={isLabelled(ahead.pin) ? undefined : ahead.pin.testID}
          style={[
            styles.behind,
            movingStyle,
            { transform: [{ translateX: ahead.point.x - x }, { translateY: ahead.point.y - y }] },
          ]}
        >
          <PinFace
            kind="customer"
            status={ahead.pin.status}
            pinPrecision={ahead.pin.pinPrecision}
          />
        </View>
      )}
      {behind.map((pin, index) => (
        <View
          key={pin.id}
          testID={isLabelled(pin) ? undefined : pin.testID}
          style={[styles.behind, BEHIND[index] ?? styles.unseen]}
        >
          {BEHIND[index] && (
            <PinFace
              kind={pin.kind}
              status={pin.status}
              isStale={pin.isStale}
              pinPrecision={pin.pinPrecision}
            />
          )}
        </View>
      ))}
      <PinFace
        kind={first.kind}
        status={first.status}
        isStale={first.isStale}
        pinPrecision={first.pinPrecision}
        isFaint={first.isFaint}
      />
      {group.choices.length > 1 && (
        <View style={styles.count}>
          <Text allowFontScaling={false} style={styles.number}>
            {group.choices.length}
          </Text>
        </View>
      )}
      {label && <PinLabel label={label} first={first} />}
      {!label && first.shortCaption && (
        <View style={styles.tag}>
          <Text allowFontScaling={false} numberOfLines={1} style={styles.tagText}>
            {first.shortCaption}
          </Text>
        </View>
      )}
    </>
  );
  const shared = { testID: first.testID, 'aria-label': groupName(group) };
  return (
    <View
      style={[
        styles.place,
        first.kind === 'technician' && [!first.isInert && styles.onTop, movingStyle],
        { transform: [{ translateX: x }, { translateY: y }] },
      ]}
    >
      {onPress ? (
        <Touchable
          {...shared}
          onPress={onPress}
          onFocus={onFocus}
          style={[styles.target, props.letsTouchesThrough && styles.inert]}
        >
          {content}
        </Touchable>
      ) : (
        <View
          {...shared}
          {...dragging}
          accessible
          role="img"
          style={[styles.target, onDrop ? styles.draggable : styles.inert]}
        >
          {content}
        </View>
      )}
    </View>
  );
}

function PinLabel({ label, first }: { label: Label; first: MapPin }): ReactElement {
  const { x, y, width, height, entries } = label;
  const text = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View
      testID="pin-label"
      style={[
        styles.label,
        first.kind === 'technician' && styles.raised,
        { left: x + sizes.touch / 2, top: y + sizes.touch / 2, width, height },
      ]}
    >
      {entries.map(({ id, testID, title, caption }) => (
        <View key={id} testID={id === first.id ? undefined : testID}>
          <Text {...text} style={[styles.line, styles.title]}>
            {title}
          </Text>
          {caption ? (
            <Text {...text} style={styles.line}>
              {caption}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: -sizes.touch / 2,
    top: -sizes.touch / 2,
    pointerEvents: 'box-none',
  },
  onTop: { zIndex: 1 },
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    userSelect: 'none',
  },
  draggable: { cursor: 'pointer' },
  inert: { pointerEvents: 'none' },
  behind: { position: 'absolute' },
  unseen: { inset: space.sm },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.ink,
  },
  number: { ...fonts.fixed, lineHeight: 18, color: colors.onDark, textAlign: 'center' },
  tag: {
    position: 'absolute',
    bottom: -2,
    paddingHorizontal: 3,
    borderRadius: radii.small,
    backgroundColor: colors.card,
  },
  tagText: { fontSize: 11, lineHeight: 14, fontWeight: '600', color: colors.ink },
  label: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: LABEL_TEXT.paddingX,
    borderRadius: radii.small,
    backgroundColor: `${colors.card}CC`,
  },
  raised: { backgroundColor: colors.card, boxShadow: shadows.floating },
  line: {
    fontSize: LABEL_TEXT.fontSize,
    lineHeight: LABEL_TEXT.lineHeight,
    color: colors.mutedOnFill,
    textAlign: 'center',
  },
  title: { fontWeight: '600', color: colors.ink },
});
