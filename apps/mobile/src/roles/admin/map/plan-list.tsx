import { byWorkOrder, type Day, groupIntoStops, isWorkOn } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { counted, joinParts, shopClock } from '@/components/format';
import { CardList } from '@/components/lists/card-list';
import { Option } from '@/components/lists/option';
import { useNow } from '@/queries/session';
import type { Loadable } from '@/queries/use-paged';
import { colors, fonts, sizes, space } from '@/theme';
import { whenDue } from './task-pins';

const NOBODY = {
  icon: 'groups',
  title: 'No technicians yet',
  hint: 'Invite one under Team.',
} as const;

interface Props {
  query: Loadable;
  day: Day | undefined;
  pickedId: string | undefined;
  onPick: (technicianId: string | undefined) => void;
}

/** Each technician's stops on a day other than today. The one who is picked gets the pins that are tapped. */
export function PlanList({ query, day, pickedId, onPick }: Props): ReactElement {
  const now = shopClock(useNow());
  const tasks = day?.tasks.filter((task) => isWorkOn(day.date, task, now.day)) ?? [];
  const stops = groupIntoStops(tasks.sort(byWorkOrder(now))).map((stop) => stop.tasks[0]);
  const waiting = stops.filter(({ technicianId }) => !technicianId).length;
  const picked = day?.technicians.find(({ id }) => id === pickedId);
  const hint = picked
    ? `Tap unassigned pins to give them to ${picked.name}.`
    : 'Tap a pin, or pick a technician and then their pins.';

  return (
    <CardList
      items={day && [...day.technicians].sort((a, b) => a.name.localeCompare(b.name))}
      query={query}
      keyOf={({ id }) => id}
      empty={NOBODY}
      gap={space.sm}
      header={
        <Text role="status" style={[fonts.detail, styles.hint]}>
          {waiting > 0 ? `${waiting} to assign. ${hint}` : 'Nothing to assign.'}
        </Text>
      }
      renderItem={({ id, name, isAway }) => {
        const own = stops.filter(({ technicianId }) => technicianId === id);
        return (
          <View>
            <Option
              title={joinParts(
                name,
                isAway && 'Away',
                own.length > 0 ? counted(own.length, 'stop') : !isAway && 'Free',
              )}
              isSelected={id === pickedId}
              onPress={() => onPick(id === pickedId ? undefined : id)}
            >
              {own.map((task) => (
                <Text key={task.id} numberOfLines={1} style={[fonts.detail, styles.stop]}>
                  {joinParts(whenDue(task, now.day), task.customer.name)}
                </Text>
              ))}
            </Option>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  // Two lines whatever it says, so that the people below do not move under the pointer.
  hint: { minHeight: sizes.touch, color: colors.text },
  stop: { color: colors.mutedOnFill },
});
