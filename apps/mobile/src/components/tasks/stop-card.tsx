import { describeProgress, type Stop, type Task } from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, statusTones } from '@/theme';
import { TaskBadges } from './task-summary';
import { DetailLine } from '../detail-line';
import { joinParts } from '../format';
import { Icon } from '../icon';
import { Row } from '../layout';
import { ListCard } from '../lists/list-card';
import { leadingTask } from './stops';
import { TaskDate } from './task-card';

export function ProgressBar({ done, total }: { done: number; total: number }): ReactElement {
  return (
    <View style={styles.track}>
      <View style={[styles.done, { width: `${(100 * done) / total}%` }]} />
    </View>
  );
}

interface Props {
  stop: Stop<Task>;
  isUnfolded: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  /** Replaces "12 of 44 done" where the list holds only some of the stop's tasks. */
  summary?: string;
  children?: ReactNode;
}

/** Several tasks at one customer, folded into one card. */
export function StopCard({ stop, isUnfolded, summary, children, ...card }: Props): ReactElement {
  const task = leadingTask(stop);
  return (
    <ListCard
      {...card}
      testID={`stop-${stop.tasks[0].id}`}
      isExpanded={isUnfolded}
      title={task.customer.name}
      stripe={statusTones[task.status].solid}
      badge={<Icon name={isUnfolded ? 'expand-less' : 'expand-more'} color={colors.primary} />}
      top={
        <Row style={styles.top}>
          <TaskDate task={task} />
          <TaskBadges task={task} />
        </Row>
      }
    >
      <DetailLine isBrief icon="layers">
        {joinParts(summary ?? describeProgress(stop), task.title)}
      </DetailLine>
      {children}
      {!summary && <ProgressBar done={stop.doneCount} total={stop.tasks.length} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  done: { height: '100%', backgroundColor: statusTones.completed.solid },
});
