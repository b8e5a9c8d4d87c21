import {
  isOnVisit,
  isOpen,
  isOverdue,
  machineOf,
  STATUS_LABELS,
  type Task,
} from '@dispatch/domain';
import { counted, formatClock, formatDate, formatTime } from '@/components/format';
import { formatProgress, leadingTask, machineTag } from '@/components/tasks/stops';
import { colors, statusTones, type Tone, tones } from '@/theme';
import type { DaySettings } from './day-context';
import type { Tile } from './lanes';

interface Mark {
  text: string;
  color: string;
}

/** What a tile says, most needed first. */
export interface TileWords {
  /** Short words: what needs a person, then when, then how far it has come. */
  marks: Mark[];
  /** Who it is for. In an unfolded stop, which machine. */
  name: string;
  place: string;
  details: string[];
  /** It is going to plan, so its marks may give way to the rest. */
  isQuiet: boolean;
  stripe: string;
  /** Only a visit under way, and work that needs a person, are tinted. */
  tone: Tone | null;
}

function whenOf(task: Task, { date, today }: DaySettings): string | null {
  const time = task.scheduledTime && formatTime(task.scheduledTime);
  if (task.completedAt) return null;
  if (task.scheduledFor === date) return time;
  if (!task.scheduledFor) return 'No date';
  if (isOverdue(task, today)) return null;
  return formatDate(task.scheduledFor, { weekday: 'short', day: 'numeric', month: 'short' });
}

export function wordsOf(
  tile: Tile,
  day: DaySettings,
  { isInStop, hasNote }: Record<'isInStop' | 'hasNote', boolean>,
): TileWords {
  const task = (!tile.isFolded && tile.tasks[0]) || leadingTask(tile.stop);
  const open = tile.tasks.filter(({ status }) => isOpen(status));
  const paused = open.filter(({ pauseReason }) => pauseReason);
  // Where a technician is now says nothing about another day.
  const status = isOnVisit(task.status) && day.date !== day.today ? 'accepted' : task.status;
  const marked = (color: string, ...texts: (string | null | false)[]): Mark[] =>
    texts.flatMap((text) => (text ? { text, color } : []));

  const alarms = marked(
    colors.danger,
    tile.late,
    open.some(({ priority }) => priority === 'urgent') && 'Urgent',
    isOverdue(task, day.today) && 'Overdue',
  );
  const pause = paused.length > 0 && (tile.isFolded ? `${paused.length} paused` : 'Paused');
  const warnings = marked(colors.warning, tile.clash, pause, hasNote && 'New note');
  const isUnassigned = status === 'unassigned';
  const progress = isUnassigned ? counted(tile.tasks.length, 'task') : formatProgress(tile.stop);
  const own = statusTones[status];
  const when = marked(colors.text, !isInStop && whenOf(task, day), tile.isFolded && progress);
  const state = marked(
    own.text,
    !isUnassigned && (tile.isFolded || !pause) && STATUS_LABELS[status],
  );
  const name = isInStop ? machineTag(task) : task.customer.name;
  const calm = isUnassigned || isOnVisit(status) ? own : null;
  return {
    marks: [
      ...alarms,
      ...warnings,
      ...(isOnVisit(status) ? [...state, ...when] : [...when, ...state]),
      ...marked(colors.mutedOnFill, task.completedAt && formatClock(task.completedAt)),
    ],
    name,
    place: isInStop ? (paused[0]?.pauseReason ?? task.title) : task.customer.addressText,
    details: [
      !isInStop && paused[0]?.pauseReason,
      !isInStop && task.title,
      !tile.isFolded && machineOf(task) !== name && machineOf(task),
    ].filter((detail): detail is string => !!detail),
    isQuiet: ['accepted', 'completed'].includes(status) && alarms.length + warnings.length === 0,
    stripe: own.solid,
    tone: tile.clash
      ? tones.warning
      : alarms.length > 0 && !isOnVisit(status)
        ? tones.danger
        : calm,
  };
}
