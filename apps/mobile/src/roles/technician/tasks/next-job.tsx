import type { WorkTask } from '@dispatch/client';
import {
  groupIntoStops,
  isHeld,
  isSameStop,
  justCompleted,
  nextJob,
  stepsToStartOnSite,
} from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorBanner } from '@/components/banner';
import { Button, type ButtonProps } from '@/components/button';
import { joinParts, shopClock } from '@/components/format';
import { Row, useIsTextLarge } from '@/components/layout';
import { formatProgress, machineTag } from '@/components/tasks/stops';
import { describePause, TaskDate, UrgentBadge } from '@/components/tasks/task-card';
import { Text } from '@/components/text';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { useNow } from '@/queries/session';
import { fonts, space } from '@/theme';
import { requireStored, useWork } from '../use-technician';
import { useTakeSteps } from './use-steps';

type StartProps = Pick<ButtonProps, 'label' | 'look'> & { task: WorkTask; onStarted?: () => void };

/** One tap takes a task to On site, for a technician who is at its stop already. */
export function StartOnSiteButton({ task, onStarted, ...button }: StartProps): ReactElement {
  const takeSteps = useTakeSteps();
  const taps = stepsToStartOnSite(task.status).map((step) => ({ ...step, taskId: task.id }));
  const starting = useGuardedMutation(() => takeSteps(taps).then(requireStored).then(onStarted));
  return (
    <>
      <ErrorBanner message={starting.errorMessage} />
      <Button {...button} icon="build" onPress={() => starting.mutate()} />
    </>
  );
}

interface Offers {
  /** What to do after this task, which has just been completed. */
  next?: WorkTask;
  /** This task waits at the stop where the technician has just finished another. */
  canStartOnSite: boolean;
}

export function useOffers(task: WorkTask): Offers {
  const tasks = useWork((state) => state.tasks);
  const now = useNow();
  const lastTripTaskId = useWork((state) => state.lastTripTaskId);
  const completed = justCompleted(tasks, now, lastTripTaskId);
  return {
    next: completed === task ? nextJob(task, tasks, shopClock(now)) : undefined,
    canStartOnSite: !!completed && isHeld(task.status) && isSameStop(task, completed),
  };
}

interface Props {
  completed: WorkTask;
  next: WorkTask;
  onOpenTask: (id: string) => void;
}

export function NextJob({ completed, next, onOpenTask }: Props): ReactElement {
  const tasks = useWork((state) => state.tasks);
  const isTextLarge = useIsTextLarge();
  const open = (): void => onOpenTask(next.id);
  const stopTasks = tasks.filter((task) => isSameStop(task, next));
  const [stop] = groupIntoStops(stopTasks);
  const isHere = isSameStop(completed, next);
  const title = describePause(next) ?? (!isTextLarge && next.title);
  const detail =
    isHere && stop
      ? joinParts(formatProgress(stop), title)
      : !isTextLarge && joinParts(next.customer.addressText, title);
  const name = isHere ? machineTag(next) : next.customer.name;
  return (
    <>
      <View testID="next-job" style={{ gap: space.xs }}>
        <Text numberOfLines={2} style={fonts.title}>{t`Next: ${name}`}</Text>
        {detail && (
          <Text numberOfLines={1} style={fonts.body}>
            {detail}
          </Text>
        )}
        {!isHere && (
          <Row>
            <UrgentBadge task={next} />
            <TaskDate task={next} stopTasks={stopTasks} />
          </Row>
        )}
      </View>
      {isHere ? (
        <StartOnSiteButton task={next} label={t`Start next machine`} onStarted={open} />
      ) : (
        <Button icon="arrow-forward" label={t`Open next job`} onPress={open} />
      )}
    </>
  );
}
