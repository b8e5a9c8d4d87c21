import { distanceM, formatPosition, positionOf, type Task } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { type MapPin, MapView } from '.';
import { CallButton } from '../call-button';
import { DetailLine } from '../detail-line';
import { formatDistance } from '../format';
import { Card, Row, Section, surfaces } from '../layout';
import { fonts } from '@/theme';

export function customerPin(task: Task): MapPin[] {
  const position = positionOf(task.customer);
  if (!position) return [];
  return [
    { id: task.id, kind: 'customer', position, status: task.status, title: task.customer.name },
  ];
}

interface Props {
  task: Task;
  technicianPin?: MapPin;
  trail?: ComponentProps<typeof MapView>['trail'];
  action?: ReactNode;
}

/** Where the job is. The address and coordinates are text, so they show when no map does. */
export function TaskPlace({ task, technicianPin, trail, action }: Props): ReactElement {
  const { customer } = task;
  const position = positionOf(customer);
  const pins = [...customerPin(task), ...(technicianPin ? [technicianPin] : [])];
  // Screens stay mounted under the one in front, and a native map is too heavy to keep there.
  const isFocused = useIsFocused();
  return (
    <Section title="Customer">
      <Card>
        <Text selectable style={fonts.title}>
          {customer.name}
        </Text>
        <DetailLine icon="place">{customer.addressText}</DetailLine>
        {position && <DetailLine icon="my-location">{formatPosition(position)}</DetailLine>}
        {customer.notes && <DetailLine icon="sticky-note-2">{customer.notes}</DetailLine>}
        {(action || customer.phone) && (
          <Row>
            {action}
            <CallButton phone={customer.phone} />
          </Row>
        )}
        <View style={surfaces.insetMap}>
          {isFocused && (
            <MapView
              label="Map of the task"
              pins={pins}
              trail={trail}
              fitKey={`${pins.length} ${position && formatPosition(position)}`}
              style={surfaces.grow}
            />
          )}
        </View>
        {position && technicianPin && task.status === 'en_route' && (
          <DetailLine icon="straighten">
            {`${formatDistance(distanceM(technicianPin.position, position))} to go in a straight line${technicianPin.isStale ? ', when last seen' : ''}`}
          </DetailLine>
        )}
      </Card>
    </Section>
  );
}
