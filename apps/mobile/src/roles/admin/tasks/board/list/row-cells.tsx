import type { Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { StatusBadge } from '@/components/badge';
import { formatAgo, joinParts } from '@/components/format';
import { Icon } from '@/components/icon';
import { TaskDate } from '@/components/tasks/task-card';
import { Touchable } from '@/components/touchable';
import { useNow } from '@/queries/session';
import { colors, fonts, radii, space } from '@/theme';
import { receiptWarning } from '../../../cards/admin-task-card';
import type { TaskContent } from '../parts/task-content';
import { CheckBox } from '../selection/check-box';

export const COLUMN_GAP = space.md;
const TECHNICIAN_WIDTH = 148;

interface Props {
  content: TaskContent;
  /** Undefined for a row that is no stop. */
  isUnfolded: boolean | undefined;
  isInStop: boolean;
  /** "Assign" then lies over the technician's place. */
  canAssign: boolean;
}

/** Only this follows the clock, so that its tick does not redraw every row. */
function Age({ task }: { task: Task }): string {
  return formatAgo(task.createdAt, useNow());
}

function Title({
  content,
  isIndented,
}: Pick<Props, 'content'> & { isIndented?: boolean }): ReactElement {
  return (
    <Text numberOfLines={1} style={[styles.title, isIndented && styles.indented]}>
      {content.isUrgent && <Text style={styles.urgent}>{'Urgent · '}</Text>}
      {content.title}
    </Text>
  );
}

function FoldMark({ isUnfolded }: Pick<Props, 'isUnfolded'>): ReactElement | null {
  if (isUnfolded === undefined) return null;
  return <Icon name={isUnfolded ? 'expand-less' : 'expand-more'} color={colors.primary} />;
}

export function TableHead({ tasks }: { tasks: readonly Task[] }): ReactElement {
  return (
    <View style={styles.head}>
      <CheckBox label="Select all listed tasks" tasks={tasks} />
      <View style={[styles.cells, styles.fill]}>
        <Text style={[styles.heading, styles.task]}>Task</Text>
        <Text style={[styles.heading, styles.customer]}>Customer</Text>
        <Text style={[styles.heading, styles.technician]}>Technician</Text>
        <Text style={[styles.heading, styles.status]}>Status</Text>
        <Text style={[styles.heading, styles.date]}>Scheduled</Text>
        <Text style={[styles.heading, styles.age]}>Created</Text>
      </View>
    </View>
  );
}

export function TableCells({ content, isUnfolded, isInStop, canAssign }: Props): ReactElement {
  const { task, pause } = content;
  const receipt = receiptWarning(task);
  return (
    <>
      <View style={styles.task}>
        <Title content={content} isIndented={isInStop} />
        <Text numberOfLines={1} style={[styles.caption, isInStop && styles.indented]}>
          {pause && <Text style={styles.warning}>{`Paused: ${pause} · `}</Text>}
          {content.detail}
        </Text>
        {isUnfolded !== undefined && (
          <View style={styles.foldMark}>
            <FoldMark isUnfolded={isUnfolded} />
          </View>
        )}
      </View>
      <Text numberOfLines={1} style={[styles.text, styles.customer]}>
        {task.customer.name}
      </Text>
      <View style={styles.technician}>
        {!canAssign && (
          <Text numberOfLines={1} style={styles.text}>
            {task.technician?.name ?? 'No technician'}
          </Text>
        )}
        {receipt && (
          <Text numberOfLines={1} style={styles.caption}>
            {receipt}
          </Text>
        )}
      </View>
      <View style={styles.status}>
        <StatusBadge status={task.status} />
      </View>
      <View style={styles.date}>
        <TaskDate task={task} />
      </View>
      <Text style={[styles.caption, styles.age]}>
        <Age task={task} />
      </Text>
    </>
  );
}

/** The same facts in three lines, for the list beside an open task. */
export function CompactCells({ content, isUnfolded, isInStop, canAssign }: Props): ReactElement {
  const { task, pause } = content;
  return (
    <View style={[styles.compact, isInStop && styles.compactIndented]}>
      <View style={styles.line}>
        <View style={styles.fill}>
          <Title content={content} />
        </View>
        <FoldMark isUnfolded={isUnfolded} />
        <StatusBadge status={task.status} />
      </View>
      <Text numberOfLines={1} style={[styles.caption, canAssign && styles.besideAssign]}>
        {pause && <Text style={styles.warning}>{`Paused: ${pause} · `}</Text>}
        {joinParts(task.customer.name, content.detail)}
      </Text>
      <Text numberOfLines={1} style={[styles.caption, canAssign && styles.besideAssign]}>
        <TaskDate task={task} />
        {` · ${joinParts(task.technician?.name, receiptWarning(task), 'created')} `}
        <Age task={task} />
      </Text>
    </View>
  );
}

export function AssignLink({
  isInTable,
  onPress,
}: {
  isInTable: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      style={[styles.assign, isInTable ? styles.assignInTable : styles.assignInCorner]}
    >
      <Icon name="person-add" size={16} color={colors.primary} />
      <Text style={styles.link}>Assign</Text>
    </Touchable>
  );
}

const STATUS_WIDTH = 104;
const DATE_WIDTH = 164;
const AGE_WIDTH = 84;

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    // Closes the gap that a list leaves under its header.
    marginBottom: -space.sm,
    paddingLeft: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.fill,
  },
  caption: fonts.caption,
  foldMark: { position: 'absolute', right: 0, top: space.sm },
  heading: { ...fonts.caption, fontWeight: '600' },
  cells: { flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP, paddingRight: COLUMN_GAP },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1, minWidth: 0 },
  indented: { paddingLeft: space.lg },
  task: { flex: 6, minWidth: 0, paddingRight: space.xl },
  customer: { flex: 4, minWidth: 0 },
  technician: { width: TECHNICIAN_WIDTH },
  status: { width: STATUS_WIDTH, alignItems: 'flex-start' },
  date: { width: DATE_WIDTH },
  age: { width: AGE_WIDTH, textAlign: 'right' },
  title: { ...fonts.detail, fontSize: 14, fontWeight: '600', color: colors.ink },
  text: { ...fonts.detail, color: colors.text },
  urgent: { color: colors.danger },
  warning: { color: colors.warning },
  compact: { gap: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
  compactIndented: { paddingLeft: space.xl },
  besideAssign: { paddingRight: 80 },
  assign: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    outlineOffset: -2,
  },
  assignInTable: {
    width: TECHNICIAN_WIDTH / 2,
    right: TECHNICIAN_WIDTH / 2 + STATUS_WIDTH + DATE_WIDTH + AGE_WIDTH + 4 * COLUMN_GAP,
  },
  assignInCorner: { right: 0, bottom: 0, paddingHorizontal: space.md },
  link: { ...fonts.label, color: colors.primary },
});
