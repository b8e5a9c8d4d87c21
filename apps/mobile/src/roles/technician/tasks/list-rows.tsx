import type { WorkTask } from '@dispatch/client';
import { describeProgress, isOpen } from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { counted, formatDay } from '@/components/format';
import { FieldError } from '@/components/forms/field';
import { Icon } from '@/components/icon';
import { Row, SectionLabel, surfaces } from '@/components/layout';
import { ListCard } from '@/components/lists/list-card';
import { TaskCard, TaskDate } from '@/components/tasks/task-card';
import { Touchable } from '@/components/touchable';
import { useAction } from '@/components/use-action';
import { useNow } from '@/queries/session';
import { colors, fonts, radii, space, statusTones, tones } from '@/theme';
import { SyncBadge } from '../sync/sync-marks';
import { requireStored } from '../use-technician';
import type { ListRow } from './sections';
import { useTakeSteps } from './use-steps';

type RowOf<Type> = Extract<ListRow, { type: Type }>;

function Heading({
  toAccept,
  children,
}: {
  toAccept: WorkTask[];
  children: ReactNode;
}): ReactElement {
  const takeSteps = useTakeSteps();
  const action = useAction();
  const taps = toAccept.map(({ id, status }) => ({
    taskId: id,
    from: status,
    toStatus: 'accepted' as const,
  }));
  return (
    <>
      <Row style={styles.spread}>
        {children}
        {taps.length > 1 && (
          <Button
            isSmall
            look="success"
            icon="done-all"
            label="Accept all"
            onPress={() => action.run(() => takeSteps(taps).then(requireStored))}
          />
        )}
      </Row>
      <FieldError error={action.error} />
    </>
  );
}

function DayLabel({ day }: { day: string }): ReactElement {
  return <Text style={fonts.strong}>{formatDay(day, useNow())}</Text>;
}

function FoldIcon({ isUnfolded }: { isUnfolded: boolean }): ReactElement {
  return (
    <Icon name={isUnfolded ? 'expand-less' : 'expand-more'} size={24} color={colors.primary} />
  );
}

function StopCard({
  row: { stop, tasks, isUnfolded },
  onPress,
}: {
  row: RowOf<'stop'>;
  onPress: () => void;
}): ReactElement {
  const [first = stop.tasks[0]] = tasks;
  const waiting = tasks.find(({ sync }) => sync !== 'synced');
  const isUrgent = tasks.some(({ priority, status }) => priority === 'urgent' && isOpen(status));
  return (
    <ListCard
      testID={`stop-${first.id}`}
      title={first.customer.name}
      stripe={statusTones[first.status].solid}
      badge={<FoldIcon isUnfolded={isUnfolded} />}
      top={
        <Row style={styles.spread}>
          <TaskDate task={first} />
          <Row>
            {isUrgent && <Badge label="Urgent" icon="priority-high" tone={tones.danger} />}
            <Badge label={describeProgress(stop)} icon="layers" tone={tones.info} />
          </Row>
        </Row>
      }
      onPress={onPress}
    >
      <DetailLine
        isBrief
        icon="precision-manufacturing"
      >{`${counted(tasks.length, 'task')} · ${first.title}`}</DetailLine>
      <DetailLine isBrief icon="place">
        {first.customer.addressText}
      </DetailLine>
      {waiting && (
        <Row>
          <SyncBadge mark={waiting.sync} />
        </Row>
      )}
    </ListCard>
  );
}

interface Props {
  row: ListRow;
  selectedId?: string;
  onOpenTask: (id: string) => void;
  onToggle: (key: string) => void;
}

export function MyTasksRow({ row, selectedId, onOpenTask, onToggle }: Props): ReactElement {
  switch (row.type) {
    case 'heading':
      return (
        <Heading toAccept={row.toAccept}>
          <SectionLabel>{row.title}</SectionLabel>
        </Heading>
      );
    case 'day':
      return (
        <Heading toAccept={row.toAccept}>
          <DayLabel day={row.day} />
        </Heading>
      );
    case 'later':
      return (
        <Touchable
          aria-expanded={row.isUnfolded}
          onPress={() => onToggle(row.key)}
          style={styles.later}
        >
          <Text
            style={[fonts.strong, surfaces.grow]}
          >{`Later · ${counted(row.count, 'task')}`}</Text>
          <FoldIcon isUnfolded={row.isUnfolded} />
        </Touchable>
      );
    case 'stop':
      return <StopCard row={row} onPress={() => onToggle(row.key)} />;
    case 'task': {
      const { task } = row;
      return (
        <View style={row.isInStop && styles.inStop}>
          <TaskCard
            task={task}
            isSelected={task.id === selectedId}
            onPress={() => onOpenTask(task.id)}
          >
            {!row.isInStop && (
              <DetailLine isBrief icon="place">
                {task.customer.addressText}
              </DetailLine>
            )}
            {task.sync !== 'synced' && (
              <Row>
                <SyncBadge mark={task.sync} />
              </Row>
            )}
          </TaskCard>
        </View>
      );
    }
  }
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  later: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  inStop: { marginLeft: space.lg },
});
