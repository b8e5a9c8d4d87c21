import { distanceM, formatPosition, pinFor, positionOf, type Task } from '@dispatch/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useNow } from '@/queries/session';
import { colors, fonts, space } from '@/theme';
import { type MapPin, MapView, useHasMapKey } from '.';
import { CallButton } from '../call-button';
import { DetailLine } from '../detail-line';
import { formatAgo, formatDistance } from '../format';
import { Card, Row, Section, surfaces } from '../layout';
import { Touchable } from '../touchable';
import { taskPin } from './task-pin';
import type { TrailSegment } from './types';

/** Always with its age: a distance that has stopped changing looks like one that is current. */
function DistanceLine({
  from,
  customer,
}: {
  from: MapPin;
  customer: Task['customer'];
}): ReactElement | null {
  const now = useNow();
  const to = pinFor('distance', customer);
  if (!to) return null;
  const isRough = from.isApproximate || customer.isPinApproximate;
  const distance = formatDistance(distanceM(from.position, to));
  const age = from.seenAt ? `, as of ${formatAgo(from.seenAt, now)}` : '';
  return (
    <DetailLine icon="straighten" color={from.isStale ? colors.warning : undefined}>
      {`${isRough ? 'Very roughly ' : ''}${distance} to go in a straight line${age}`}
    </DetailLine>
  );
}

interface Props {
  task: Task;
  technicianPin?: MapPin;
  trail?: TrailSegment[];
  action?: ReactNode;
  /** A map with no streets then waits behind a button. */
  foldsWithNoKey?: boolean;
}

/** Where the job is. The address is always text, and so are the coordinates until streets show. */
export function TaskPlace(props: Props): ReactElement {
  const { task, technicianPin, trail, action, foldsWithNoKey } = props;
  const { customer } = task;
  const position = positionOf(customer);
  const [hasTiles, setHasTiles] = useState(false);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isFoldable = !useHasMapKey() && foldsWithNoKey;
  const isShown = !isFoldable || isUnfolded;
  const pins = taskPin(task);
  if (technicianPin) pins.push({ ...technicianPin, destinationId: task.id });
  const coordinates = position && !customer.isPinApproximate && !hasTiles && (
    <DetailLine isBrief icon="my-location">
      {formatPosition(position)}
    </DetailLine>
  );

  return (
    <Section title="Customer">
      <Card>
        <Text selectable style={fonts.title}>
          {customer.name}
        </Text>
        <DetailLine icon="place">{customer.addressText}</DetailLine>
        {customer.isPinApproximate && (
          <DetailLine icon="not-listed-location" color={colors.warning}>
            The pin is approximate. Go by the address.
          </DetailLine>
        )}
        {customer.notes && <DetailLine icon="sticky-note-2">{customer.notes}</DetailLine>}
        {technicianPin && task.status === 'en_route' && (
          <DistanceLine from={technicianPin} customer={customer} />
        )}
        {(action || customer.phone) && (
          <Row>
            {action}
            <CallButton phone={customer.phone} />
          </Row>
        )}
        {isFoldable && (
          <Touchable
            aria-label={isUnfolded ? 'Hide map' : 'Show map'}
            onPress={() => setIsUnfolded(!isUnfolded)}
            style={styles.fold}
          >
            <View style={surfaces.grow}>{coordinates}</View>
            <Text style={[fonts.label, styles.link]}>{isUnfolded ? 'Hide map' : 'Show map'}</Text>
          </Touchable>
        )}
        {isShown && (
          <View style={surfaces.insetMap}>
            <MapView
              label="Map of the task"
              pins={pins}
              trail={trail}
              fitKey={position && formatPosition(position)}
              onTilesChange={setHasTiles}
              style={surfaces.grow}
            />
          </View>
        )}
        {trail?.some(({ isUncertain }) => isUncertain) && (
          <DetailLine icon="schedule">
            The times of the grey part are uncertain: the phone’s clock jumped.
          </DetailLine>
        )}
        {!isFoldable && coordinates}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  fold: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.sm },
  link: { color: colors.primary },
});
