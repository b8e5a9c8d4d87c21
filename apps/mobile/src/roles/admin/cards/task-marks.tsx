import { isOverdue, isSameStop, type Task } from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import {
  counted,
  dayOf,
  formatAgo,
  formatLate,
  formatMoment,
  formatSchedule,
} from '@/components/format';
import { useNow } from '@/queries/session';
import { colors } from '@/theme';
import { useUnreadNoteIds } from '../queries/notes';
import { useDay } from '../queries/tasks';
import type { TaskContent } from './task-content';

// Each goes inside a Text. They follow the clock by themselves, so that its tick redraws no row.

/** A stop is not late once someone has arrived for any of its tasks, which a filter may hide. */
function LateStop({ task, before }: { task: Task; before: string }): ReactNode {
  const now = useNow();
  const others = useDay(dayOf(now)).data?.tasks.filter((other) => isSameStop(other, task));
  const late = others && formatLate([task, ...others], now);
  return late && <Text style={styles.alarm}>{`${before}${late}`}</Text>;
}

/** "Today 14:30 · Late 25 min", or when it was finished. */
export function When({ task, isStacked }: { task: Task; isStacked?: boolean }): ReactNode {
  const now = useNow();
  if (task.completedAt) return `Finished ${formatMoment(task.completedAt, now)}`;
  const before = isStacked ? '\n' : ' · ';
  return (
    <>
      {formatSchedule(task, now)}
      {isOverdue(task, dayOf(now)) && <Text style={styles.alarm}>{`${before}Overdue`}</Text>}
      {formatLate([task], now) && <LateStop task={task} before={before} />}
    </>
  );
}

export function Age({ task }: { task: Task }): string {
  return formatAgo(task.createdAt, useNow());
}

/** The fault, after "Urgent" if it is. */
export function Fault({ content }: { content: TaskContent }): ReactElement {
  return (
    <>
      {content.isUrgent && <Text style={styles.alarm}>{'Urgent · '}</Text>}
      {content.title}
    </>
  );
}

/** The number and the machine, after whatever needs a look. */
export function Details({ content }: { content: TaskContent }): ReactElement {
  const unread = useUnreadNoteIds(content.tasks).length;
  return (
    <>
      {unread > 0 && <Text style={styles.unread}>{`${counted(unread, 'unread note')} · `}</Text>}
      {content.pause && <Text style={styles.paused}>{`Paused: ${content.pause} · `}</Text>}
      {content.detail}
    </>
  );
}

const styles = StyleSheet.create({
  alarm: { fontWeight: '600', color: colors.danger },
  unread: { fontWeight: '600', color: colors.primary },
  paused: { color: colors.warning },
});
