import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { StatusBadge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Cell, type Column } from '@/components/lists/table';
import { Touchable } from '@/components/touchable';
import { colors, fonts, space } from '@/theme';
import { receiptWarning, type TaskContent } from '../../../cards/task-content';
import { Age, Details, Fault, When } from '../../../cards/task-marks';

export interface RowContent {
  content: TaskContent;
  /** Undefined for a row that is no stop. */
  isUnfolded: boolean | undefined;
  isInStop: boolean;
}

const AGE_WIDTH = 88;
const TECHNICIAN_WIDTH = { tight: 130, usual: 150, roomy: 240 };
type TableLook = keyof typeof TECHNICIAN_WIDTH;

function created({ content }: RowContent): ReactElement {
  return (
    <Text style={styles.age}>
      <Age task={content.task} />
    </Text>
  );
}

/** A tight table has the age under the status, in place of a column. */
function columnsOf(look: TableLook): Column<RowContent>[] {
  const isTight = look === 'tight';
  return [
    {
      title: 'Customer',
      share: 4,
      cell: ({ content: { task }, isInStop }) =>
        isInStop ? (
          <Icon name="subdirectory-arrow-right" size={16} />
        ) : (
          <Cell isStrong detail={task.customer.addressText}>
            {task.customer.name}
          </Cell>
        ),
    },
    {
      title: 'Task',
      share: 5,
      cell: ({ content, isUnfolded }) => (
        <>
          <Cell detail={<Details content={content} />}>
            <Fault content={content} />
          </Cell>
          {isUnfolded !== undefined && (
            <View style={styles.foldMark}>
              <Icon name={isUnfolded ? 'expand-less' : 'expand-more'} color={colors.primary} />
            </View>
          )}
        </>
      ),
    },
    {
      title: 'Status',
      width: 108,
      cell: (row) => (
        <>
          <StatusBadge status={row.content.task.status} />
          {isTight && created(row)}
        </>
      ),
    },
    {
      title: 'Scheduled',
      width: isTight ? 124 : 150,
      cell: ({ content }) => (
        <Text style={styles.when}>
          <When isStacked task={content.task} />
        </Text>
      ),
    },
    {
      title: 'Technician',
      width: TECHNICIAN_WIDTH[look],
      cell: ({ content: { task } }) => (
        <Cell detail={receiptWarning(task)}>{task.technician?.name}</Cell>
      ),
    },
    ...(isTight ? [] : [{ title: 'Created', width: AGE_WIDTH, isNumber: true, cell: created }]),
  ];
}

export const COLUMNS = {
  tight: columnsOf('tight'),
  usual: columnsOf('usual'),
  roomy: columnsOf('roomy'),
};

/** Lies over the empty technician's cell, since one button cannot hold another. */
export function AssignLink({
  look,
  onPress,
}: {
  look: TableLook;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      style={[styles.assign, { width: TECHNICIAN_WIDTH[look] }, look === 'tight' && styles.last]}
    >
      <Icon name="person-add" size={16} color={colors.primary} />
      <Text style={styles.link}>Assign</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  foldMark: { position: 'absolute', left: -space.xl, top: space.sm },
  when: { ...fonts.detail, color: colors.text },
  age: { ...fonts.caption, textAlign: 'right' },
  assign: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: AGE_WIDTH + 2 * space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    outlineOffset: -2,
  },
  last: { right: space.lg },
  link: { ...fonts.label, color: colors.primary },
});
