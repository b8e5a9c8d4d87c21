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
const TECHNICIAN_WIDTH = { usual: 150, roomy: 240 };

function columnsWith(technicianWidth: number): Column<RowContent>[] {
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
      cell: ({ content }) => <StatusBadge status={content.task.status} />,
    },
    {
      title: 'Scheduled',
      width: 150,
      cell: ({ content }) => (
        <Text style={styles.when}>
          <When isStacked task={content.task} />
        </Text>
      ),
    },
    {
      title: 'Technician',
      width: technicianWidth,
      cell: ({ content: { task } }) => (
        <Cell detail={receiptWarning(task)}>{task.technician?.name}</Cell>
      ),
    },
    {
      title: 'Created',
      width: AGE_WIDTH,
      isNumber: true,
      cell: ({ content }) => (
        <Text style={styles.age}>
          <Age task={content.task} />
        </Text>
      ),
    },
  ];
}

export const COLUMNS = {
  usual: columnsWith(TECHNICIAN_WIDTH.usual),
  roomy: columnsWith(TECHNICIAN_WIDTH.roomy),
};

/** Lies over the empty technician's cell, since one button cannot hold another. */
export function AssignLink({
  look,
  onPress,
}: {
  look: keyof typeof COLUMNS;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} style={[styles.assign, { width: TECHNICIAN_WIDTH[look] }]}>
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
  link: { ...fonts.label, color: colors.primary },
});
