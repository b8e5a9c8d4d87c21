import {
  isOnVisit,
  isOpen,
  isOverdue,
  machineOf,
  STATUS_LABELS,
  type Stop,
  type Task,
} from '@dispatch/domain';
import dayjs from 'dayjs';
import { memo, type ReactElement, useContext, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { formatClock, formatDay, formatTime, joinParts } from '@/components/format';
import { Icon } from '@/components/icon';
import { ProgressBar } from '@/components/tasks/stop-card';
import { Touchable } from '@/components/touchable';
import { colors, fonts, radii, statusTones } from '@/theme';
import { contentOfStop, contentOfTask, type TaskContent } from '../parts/task-content';
import { CheckMark } from '../selection/check-box';
import {
  SelectionContext,
  useChecked,
  useSelectingPress,
  useSelection,
} from '../selection/selection';
import { type DaySettings, useDaySettings } from './day-context';
import { TILE_GAP, TILE_HEIGHTS } from './density';
import { useDraggable, useTooltip } from './pointer';

/** Only a visit under way has its full tint, so that the eye finds it first. */
const PALE = '80';
const ICON_SIZE = 14;

/** The time, or why the task is in this day although it is not booked for it. */
function whenOf(task: Task, { date, today }: DaySettings): string {
  if (task.completedAt) return formatClock(task.completedAt);
  if (task.scheduledFor === date)
    return task.scheduledTime ? formatTime(task.scheduledTime) : 'Any time';
  if (isOverdue(task, today)) return 'Overdue';
  return task.scheduledFor ? formatDay(task.scheduledFor, dayjs(today).valueOf()) : 'No date';
}

/** What has no line of its own follows on the last one, as far as that reaches. */
function fitted(lines: string[], count: number): string[] {
  if (lines.length <= count) return lines;
  return [...lines.slice(0, count - 1), joinParts(...lines.slice(count - 1))];
}

interface FaceProps {
  content: TaskContent;
  tasks: readonly Task[];
  onOpen: () => void;
  /** The lines under the title, most needed first. */
  details: (string | null)[];
  stop?: Stop<Task>;
  isUnfolded?: boolean;
}

function Face({ content, tasks, onOpen, details, stop, isUnfolded }: FaceProps): ReactElement {
  const day = useDaySettings();
  const { task, pause } = content;
  const store = useContext(SelectionContext);
  const isSelecting = useSelection((selection) => selection.isSelecting);
  const checked = useChecked(tasks);
  const press = useSelectingPress(tasks, onOpen);
  const cell = useRef<View>(null);
  useDraggable(cell, () =>
    (checked === true ? [...store.getState().tasks.values()] : tasks).filter(({ status }) =>
      isOpen(status),
    ),
  );

  const tone = statusTones[task.status];
  const isDone = !isOpen(task.status);
  const isWaiting = !isDone && task.scheduledFor !== day.date && !isOnVisit(task.status);
  const when = whenOf(task, day);
  const isMoving = day.movingIds.has(task.id);
  const status = isMoving ? 'Moving…' : pause ? 'Paused' : STATUS_LABELS[task.status];
  const lines = details.filter((detail) => detail !== null);
  const label = joinParts(
    content.isUrgent && 'Urgent',
    content.title,
    ...lines,
    when,
    status,
    !stop && `#${task.number}`,
  );
  useTooltip(cell, label);
  const close = day.size === 'short' && styles.close;
  const isCurrent = !stop && task.id === day.currentId;

  const whenAndStatus = (
    <View style={styles.line}>
      <Text
        numberOfLines={1}
        style={[styles.when, close, isOverdue(task, day.today) && styles.late]}
      >
        {when}
      </Text>
      <Text style={[fonts.caption, close, { color: pause ? colors.warning : tone.text }]}>
        {status}
      </Text>
    </View>
  );

  return (
    <View
      ref={cell}
      testID={content.testID}
      style={[styles.cell, { width: `${100 / day.columns}%` }]}
    >
      <Touchable
        {...press}
        aria-label={label}
        aria-current={isCurrent}
        aria-expanded={isSelecting ? undefined : isUnfolded}
        isSelected={isSelecting ? checked === true : undefined}
        style={[
          styles.tile,
          {
            minHeight: TILE_HEIGHTS[day.size],
            backgroundColor: `${tone.tint}${PALE}`,
            borderLeftColor: tone.solid,
          },
          isOnVisit(task.status) && { backgroundColor: tone.tint, borderColor: tone.solid },
          isDone && styles.done,
          isWaiting && styles.waiting,
          isMoving && styles.moving,
          (checked === true || isCurrent) && styles.marked,
        ]}
      >
        {whenAndStatus}
        <View style={styles.line}>
          {isSelecting && <CheckMark checked={checked} size={ICON_SIZE} />}
          {content.isUrgent && <Icon name="priority-high" size={ICON_SIZE} color={colors.danger} />}
          <Text numberOfLines={1} style={[styles.title, close, isDone && styles.doneTitle]}>
            {content.title}
          </Text>
          {stop && (
            <Icon
              name={isUnfolded ? 'expand-less' : 'expand-more'}
              size={ICON_SIZE}
              color={colors.text}
            />
          )}
        </View>
        {fitted(lines, day.size === 'tall' ? 2 : 1).map((line, index) => (
          <Text
            key={index}
            numberOfLines={1}
            style={[fonts.caption, close, !!pause && line.startsWith(pause) && styles.paused]}
          >
            {line}
          </Text>
        ))}
        {stop && day.size === 'tall' && (
          <View style={styles.progress}>
            <ProgressBar done={stop.doneCount} total={stop.tasks.length} />
          </View>
        )}
      </Touchable>
    </View>
  );
}

export const TaskTile = memo(function TaskTile({
  task,
  isInStop,
}: {
  task: Task;
  isInStop: boolean;
}): ReactElement {
  const { onOpen, size } = useDaySettings();
  const content = contentOfTask(task);
  const [customer, machine] = [task.customer.name, machineOf(task)];
  // In a stop, only the machine tells one tile from the next.
  const facts = isInStop ? [machine, customer] : [customer, machine];
  if (content.pause) facts.splice(size === 'tall' ? 1 : 0, 0, content.pause);
  return <Face content={content} tasks={[task]} details={facts} onOpen={() => onOpen(task.id)} />;
});

export function StopTile({
  stop,
  isUnfolded,
}: {
  stop: Stop<Task>;
  isUnfolded: boolean;
}): ReactElement {
  const { onUnfold } = useDaySettings();
  const content = contentOfStop(stop);
  const { name } = content.task.customer;
  return (
    <Face
      content={{ ...content, title: name }}
      tasks={stop.tasks}
      details={[content.detail]}
      stop={stop}
      isUnfolded={isUnfolded}
      onOpen={() => onUnfold(stop.key)}
    />
  );
}

export function MoreTile({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { columns, size } = useDaySettings();
  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <Touchable
        onPress={onPress}
        style={[styles.tile, styles.done, { minHeight: TILE_HEIGHTS[size] }]}
      >
        <Text style={styles.more}>{label}</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: TILE_GAP / 2 },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: 'transparent',
    borderRadius: radii.small,
  },
  done: { backgroundColor: colors.fill },
  waiting: { backgroundColor: colors.card, borderColor: colors.borderStrong },
  moving: { opacity: 0.6 },
  marked: { boxShadow: `0 0 0 2px ${colors.primary}` },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  when: { ...fonts.caption, flex: 1, color: colors.text },
  late: { fontWeight: '600', color: colors.danger },
  title: { ...fonts.label, flex: 1, lineHeight: 16, color: colors.ink },
  doneTitle: { fontWeight: '400', color: colors.mutedOnFill },
  close: { fontSize: fonts.caption.fontSize, lineHeight: ICON_SIZE },
  paused: { color: colors.warning },
  progress: { paddingVertical: 6 },
  more: { ...fonts.label, textAlign: 'center', color: colors.primary },
});
