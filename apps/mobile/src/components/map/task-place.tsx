import { distanceM, formatPosition, pinFor, positionOf, type Task } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '@/queries/session';
import { colors, fonts, space } from '@/theme';
import { type MapPin, MapView, useHasMapKey } from '.';
import { CallButton } from '../call-button';
import { DetailLine } from '../detail-line';
import { FoldedText } from '../folded-text';
import { formatAgo, formatDistance } from '../format';
import { Row, surfaces } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { taskPin } from './task-pin';
import type { TrailSegment } from './types';

interface PlaceProps {
  task: Task;
  technicianPin?: MapPin;
}

/** Always with its age: a distance that has stopped changing looks like one that is current. */
function DistanceLine({ task, technicianPin: from }: PlaceProps): ReactElement | null {
  const now = useNow();
  const to = pinFor('distance', task.customer);
  if (!to || !from?.seenAt || task.status !== 'en_route') return null;
  const distance = formatDistance(distanceM(from.position, to));
  const ago = formatAgo(from.seenAt, now);
  return (
    <DetailLine icon="straighten" color={from.isStale ? colors.warning : undefined}>
      {from.isApproximate || task.customer.isPinApproximate
        ? t`Very roughly ${distance} to go in a straight line, as of ${ago}`
        : t`${distance} to go in a straight line, as of ${ago}`}
    </DetailLine>
  );
}

function PinLines(place: PlaceProps): ReactElement {
  return (
    <>
      {place.task.customer.isPinApproximate && (
        <DetailLine icon="not-listed-location" color={colors.warning}>
          {t`The pin is approximate. Go by the address.`}
        </DetailLine>
      )}
      <DistanceLine {...place} />
    </>
  );
}

/** Who and where. The ways to reach them come before their notes, which can be long. */
export function CustomerLines({
  action,
  ...place
}: PlaceProps & { action?: ReactNode }): ReactElement {
  const { name, addressText, phone, notes } = place.task.customer;
  return (
    <>
      <View style={styles.who}>
        <Text selectable style={fonts.name}>
          {name}
        </Text>
        <Text selectable style={fonts.place}>
          {addressText}
        </Text>
      </View>
      {(action || phone) && (
        <Row>
          {action}
          <CallButton phone={phone} style={styles.wide} />
        </Row>
      )}
      <PinLines {...place} />
      {notes && <FoldedText lines={2}>{notes}</FoldedText>}
    </>
  );
}

interface MapProps extends PlaceProps {
  trail?: TrailSegment[];
  /** A map with no streets then waits behind a button. */
  foldsWithNoKey?: boolean;
}

/** The coordinates show as text until streets do. */
export function InsetMap({ task, technicianPin, trail, foldsWithNoKey }: MapProps): ReactElement {
  const { customer } = task;
  const position = positionOf(customer);
  const [hasTiles, setHasTiles] = useState(false);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isFoldable = !useHasMapKey() && foldsWithNoKey;
  const foldLabel = isUnfolded ? t`Hide map` : t`Show map`;
  const pins = taskPin(task);
  if (technicianPin) pins.push({ ...technicianPin, destinationId: task.id });
  const coordinates = position && !customer.isPinApproximate && !hasTiles && (
    <DetailLine isBrief icon="my-location">
      {formatPosition(position)}
    </DetailLine>
  );

  return (
    <>
      {isFoldable && (
        <Touchable
          aria-label={foldLabel}
          onPress={() => setIsUnfolded(!isUnfolded)}
          style={styles.fold}
        >
          {coordinates && <View style={styles.coordinates}>{coordinates}</View>}
          <Text style={[fonts.label, styles.link]}>{foldLabel}</Text>
        </Touchable>
      )}
      {(!isFoldable || isUnfolded) && (
        <View style={surfaces.insetMap}>
          <MapView
            label={t`Map of the task`}
            pins={pins}
            trail={trail}
            fitKey={position && formatPosition(position)}
            onTilesChange={setHasTiles}
            style={surfaces.grow}
          />
        </View>
      )}
      {trail?.some(({ isUncertain }) => isUncertain) && (
        // eslint-disable-next-line lingui/no-unlocalized-strings -- Only admins see a trail.
        <DetailLine icon="schedule">
          The times of the grey part are uncertain: the phone’s clock jumped.
        </DetailLine>
      )}
      {!isFoldable && coordinates}
    </>
  );
}

export function TaskMap(props: MapProps): ReactElement {
  return (
    <>
      <PinLines {...props} />
      <InsetMap {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 1 },
  who: { gap: space.xs },
  fold: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    marginVertical: -space.sm,
  },
  coordinates: { flexGrow: 1, maxWidth: '100%', minWidth: '65%' },
  link: { color: colors.primary },
});
