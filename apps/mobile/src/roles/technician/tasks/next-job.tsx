import type { WorkTask } from '@dispatch/client';
import {
  describeProgress,
  groupIntoStops,
  isHeld,
  isSameStop,
  justCompleted,
  machineOf,
  nextJob,
  stepsToStartOnSite,
} from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { ErrorBanner } from '@/components/banner';
import { Button, type ButtonProps } from '@/components/button';
import { formatSchedule, joinParts, shopClock } from '@/components/format';
import { useAction } from '@/components/use-action';
import { useNow } from '@/queries/session';
import { fonts } from '@/theme';
import { requireStored, useWork } from '../use-technician';
import { useTakeSteps } from './use-steps';

type StartProps = Pick<ButtonProps, 'label' | 'look'> & { task: WorkTask; onStarted?: () => void };

/** One tap takes a task to On site, for a technician who is at its stop already. */
export function StartOnSiteButton({ task, onStarted, ...button }: StartProps): ReactElement {
  const takeSteps = useTakeSteps();
  const action = useAction();
  const taps = stepsToStartOnSite(task.status).map((step) => ({ ...step, taskId: task.id }));
  return (
    <>
      <ErrorBanner message={action.error} />
      <Button
        {...button}
        icon="build"
        onPress={() => action.run(() => takeSteps(taps).then(requireStored).then(onStarted))}
      />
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
  const completed = justCompleted(tasks, now);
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
  const now = useNow();
  const open = (): void => onOpenTask(next.id);
  const [stop] = groupIntoStops(tasks.filter((task) => isSameStop(task, next)));
  const isHere = isSameStop(completed, next);
  return (
    <>
      <View testID="next-job">
        <Text
          numberOfLines={1}
          style={fonts.strong}
        >{`Next: ${(isHere && machineOf(next)) || next.title}`}</Text>
        <Text numberOfLines={1} style={fonts.detail}>
          {isHere && stop
            ? joinParts(describeProgress(stop), next.title)
            : joinParts(next.scheduledFor && formatSchedule(next, now), next.customer.name)}
        </Text>
      </View>
      {isHere ? (
        <StartOnSiteButton task={next} label="Start next machine" onStarted={open} />
      ) : (
        <Button icon="arrow-forward" label="Open next job" onPress={open} />
      )}
    </>
  );
}
