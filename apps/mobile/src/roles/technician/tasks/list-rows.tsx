import type { WorkTask } from '@dispatch/client';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { counted, formatDay } from '@/components/format';
import { FieldError } from '@/components/forms/field';
import { Icon } from '@/components/icon';
import { Row, SectionLabel, surfaces } from '@/components/layout';
import { StopCard } from '@/components/tasks/stop-card';
import { TaskCard } from '@/components/tasks/task-card';
import { Touchable } from '@/components/touchable';
import { useAction } from '@/components/use-action';
import { useNow } from '@/queries/session';
import { colors, fonts, radii, space } from '@/theme';
import { SyncBadge } from '../sync/sync-marks';
import { requireStored } from '../use-technician';
import type { ListRow } from './sections';
import { useTakeSteps } from './use-steps';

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

function TaskLines({
  tasks,
  hasAddress,
}: {
  tasks: WorkTask[];
  hasAddress: boolean;
}): ReactElement {
  const waiting = tasks.find(({ sync }) => sync !== 'synced');
  return (
    <>
      {hasAddress && tasks[0] && (
        <DetailLine isBrief icon="place">
          {tasks[0].customer.addressText}
        </DetailLine>
      )}
      {waiting && (
        <Row>
          <SyncBadge mark={waiting.sync} />
        </Row>
      )}
    </>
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
          <Icon name={row.isUnfolded ? 'expand-less' : 'expand-more'} color={colors.primary} />
        </Touchable>
      );
    case 'stop':
      return (
        <StopCard
          stop={row.stop}
          summary={row.progress}
          isUnfolded={row.isUnfolded}
          onPress={() => onToggle(row.key)}
        >
          <TaskLines hasAddress tasks={row.stop.tasks} />
        </StopCard>
      );
    case 'task': {
      const { task } = row;
      return (
        <View style={row.isInStop && styles.inStop}>
          <TaskCard
            task={task}
            isSelected={task.id === selectedId}
            onPress={() => onOpenTask(task.id)}
          >
            <TaskLines tasks={[task]} hasAddress={!row.isInStop} />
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
