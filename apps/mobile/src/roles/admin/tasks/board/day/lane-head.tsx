import { isOnVisit, isOpen, STATUS_LABELS } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { counted, joinParts } from '@/components/format';
import { Icon } from '@/components/icon';
import { surfaces, useIsDesk } from '@/components/layout';
import { Menu } from '@/components/menu';
import { Touchable } from '@/components/touchable';
import { callPhone } from '@/platform/links';
import { useSession } from '@/queries/session';
import { colors, fonts, sizes, space, statusTones } from '@/theme';
import { formatAbsence } from '../../../cards/away';
import { CheckBox } from '../selection/check-box';
import { type DaySettings, useDaySettings } from './day-context';
import { isUnfinished, type Lane } from './lanes';

interface Line {
  words: string;
  color?: string;
}

/** Why the person cannot work, or on today what they are doing, and then how much work they have. */
function linesOf(
  { technicianId, person, stops, tiles }: Lane,
  { date, today }: DaySettings,
  nowMs: number,
): Line[] {
  const left = stops.filter(isUnfinished);
  if (!technicianId) {
    const color = statusTones.unassigned.text;
    return [
      left.length > 0
        ? { words: `${left.length} to assign`, color }
        : { words: tiles.length > 0 ? 'None for this day' : 'Nothing to assign' },
    ];
  }

  const doneCount = stops.length - left.length;
  const load =
    doneCount > 0 ? `${doneCount} of ${stops.length} done` : counted(stops.length, 'stop');
  const amount = { words: stops.length > 0 ? load : 'Free' };
  if (!person) return [{ words: 'Account disabled', color: colors.danger }, amount];
  if (person.isAway) {
    const away = { words: formatAbsence(person, nowMs) ?? 'Away', color: colors.warning };
    return stops.length > 0 ? [away, amount] : [away];
  }
  const visit = left.flatMap(({ tasks }) => tasks).find(({ status }) => isOnVisit(status));
  if (!visit || date !== today) return [amount];
  const words = joinParts(STATUS_LABELS[visit.status], visit.customer.name);
  return [{ words, color: statusTones[visit.status].text }, amount];
}

/** `isTall` gives its words two lines each. */
export function LaneHead({ lane, isTall }: { lane: Lane; isTall?: boolean }): ReactElement {
  const day = useDaySettings();
  const isDesk = useIsDesk();
  const { clock } = useSession();
  const { person, name } = lane;
  const open = lane.stops.flatMap(({ tasks }) => tasks).filter(({ status }) => isOpen(status));
  const lines = linesOf(lane, day, clock.now());
  const phone = person?.phone;

  const words = (
    <View style={surfaces.grow}>
      <Text numberOfLines={isTall ? 2 : 1} style={isDesk ? styles.name : fonts.title}>
        {name}
      </Text>
      {lines.map(({ words, color = colors.mutedOnFill }) => (
        <Text key={words} numberOfLines={isTall ? 2 : 1} style={[styles.line, { color }]}>
          {words}
        </Text>
      ))}
    </View>
  );
  return (
    <View style={styles.head}>
      <View style={styles.box}>
        {open.length > 0 && (
          <CheckBox
            tasks={open}
            label={
              lane.technicianId ? `Select the day of ${name}` : 'Select the day’s unassigned tasks'
            }
          />
        )}
      </View>
      <View style={surfaces.grow}>
        {person ? (
          <Menu
            label={name}
            items={[
              { label: 'New task', icon: 'add', onPress: () => day.onBook(person.id) },
              day.date >= day.today && {
                label: person.isAway ? 'Move their work' : 'Mark away',
                icon: 'event-busy',
                onPress: () => day.onAway(lane),
              },
              !!phone && { label: `Call ${phone}`, icon: 'call', onPress: () => callPhone(phone) },
            ]}
            trigger={(openMenu) => (
              <Touchable
                aria-label={joinParts(`More for ${name}`, ...lines.map((line) => line.words))}
                onPress={openMenu}
                style={styles.head}
              >
                {words}
                <Icon name="more-vert" size={space.lg} color={colors.muted} />
              </Touchable>
            )}
          />
        ) : (
          words
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touch },
  box: { width: sizes.touch },
  name: { ...fonts.label, fontWeight: '700', color: colors.ink },
  line: { ...fonts.caption, lineHeight: undefined },
});
