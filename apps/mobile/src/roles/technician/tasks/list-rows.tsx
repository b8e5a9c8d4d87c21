import type { WorkTask } from '@dispatch/client';
import { msg, plural, t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { formatDay } from '@/components/format';
import { FieldError } from '@/components/forms/field';
import { SearchField } from '@/components/forms/text-field';
import { Icon } from '@/components/icon';
import { Row, SectionLabel, surfaces } from '@/components/layout';
import { StopCard } from '@/components/tasks/stop-card';
import { TaskCard } from '@/components/tasks/task-card';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { i18n } from '@/i18n';
import { useNow } from '@/queries/session';
import { colors, fonts, radii, space, statusTones } from '@/theme';
import { requireStored } from '../use-technician';
import { MachineLine } from './machine-line';
import type { ListRow } from './sections';
import { TaskMarks } from './task-marks';
import { useTakeSteps } from './use-steps';

const TITLES = { new: msg`New`, active: msg`Active`, history: msg`Completed history` };

function Heading({
  toAccept,
  children,
}: {
  toAccept: WorkTask[];
  children: ReactNode;
}): ReactElement {
  const takeSteps = useTakeSteps();
  const taps = toAccept.map(({ id, status }) => ({
    taskId: id,
    from: status,
    toStatus: 'accepted' as const,
  }));
  const accepting = useGuardedMutation(() => takeSteps(taps).then(requireStored));
  return (
    <>
      <Row style={styles.spread}>
        {children}
        {taps.length > 1 && (
          <Button
            isSmall
            look="success"
            icon="done-all"
            label={t`Accept all`}
            onPress={() => accepting.mutate()}
          />
        )}
      </Row>
      <FieldError error={accepting.errorMessage} />
    </>
  );
}

function DayLabel({ day }: { day: string }): ReactElement {
  return <Text style={fonts.strong}>{formatDay(day, useNow())}</Text>;
}

interface Props {
  row: ListRow;
  selectedId?: string;
  onOpenTask: (id: string) => void;
  onToggle: (key: string) => void;
  onSearch: (key: string, query: string) => void;
}

export function MyTasksRow({
  row,
  selectedId,
  onOpenTask,
  onToggle,
  onSearch,
}: Props): ReactElement {
  switch (row.type) {
    case 'heading':
      return (
        <Heading toAccept={row.toAccept}>
          <SectionLabel>{i18n._(TITLES[row.section])}</SectionLabel>
        </Heading>
      );
    case 'day':
      return (
        <Heading toAccept={row.toAccept}>
          <DayLabel day={row.day} />
        </Heading>
      );
    case 'later': {
      const { tasks, newCount, isUnfolded } = row;
      const count = tasks.length;
      return (
        <Touchable
          aria-expanded={isUnfolded}
          onPress={() => onToggle(row.key)}
          style={styles.later}
        >
          <Row style={surfaces.grow}>
            <Text style={fonts.strong}>
              {plural(count, { one: 'Later · # task', other: 'Later · # tasks' })}
            </Text>
            {newCount > 0 && (
              <Badge
                tone={statusTones.assigned}
                label={plural(newCount, { one: '# to answer', other: '# to answer' })}
              />
            )}
            {!isUnfolded && <TaskMarks tasks={tasks} />}
          </Row>
          <Icon name={isUnfolded ? 'expand-less' : 'expand-more'} color={colors.primary} />
        </Touchable>
      );
    }
    case 'stop':
      return (
        <StopCard
          stop={row.stop}
          whole={row.whole}
          isUnfolded={row.isUnfolded}
          onPress={() => onToggle(row.foldKey)}
        >
          <TaskMarks tasks={row.stop.tasks} />
        </StopCard>
      );
    case 'search':
      return (
        <View style={styles.search}>
          <SearchField
            label={t`Find a machine`}
            value={row.query}
            onChangeText={(query) => onSearch(row.foldKey, query)}
          />
          {!row.hasMatches && (
            <Text
              style={fonts.detail}
            >{t`No machine matches. Try a part of its serial number.`}</Text>
          )}
        </View>
      );
    case 'machine':
    case 'task': {
      const { task, whole } = row;
      const opens = {
        task,
        isSelected: task.id === selectedId,
        onPress: () => onOpenTask(task.id),
      };
      return row.type === 'machine' ? (
        <MachineLine {...opens} whole={whole} />
      ) : (
        <TaskCard {...opens} stopTasks={whole.tasks}>
          <TaskMarks tasks={[task]} />
        </TaskCard>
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
    paddingVertical: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  search: { gap: space.sm, marginLeft: space.lg, marginTop: -space.xs, paddingBottom: space.xs },
});
