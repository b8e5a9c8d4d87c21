import type { StepResult, WorkTask } from '@dispatch/client';
import { type TaskAction, type Rule, rulesFrom } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/banner';
import { Button, type ButtonProps } from '@/components/button';
import { ReasonSheet, type ReasonWording } from '@/components/sheets/reason-sheet';
import { space } from '@/theme';
import { requireStored, useWork } from '../use-technician';
import { useTakeSteps } from './use-steps';

interface StepLook {
  button: Pick<ButtonProps, 'label' | 'look' | 'icon'>;
  /** The way out, drawn small and to the left of the way on. */
  isAside?: boolean;
  sheet?: ReasonWording;
}

const LOOKS: Partial<Record<TaskAction, StepLook>> = {
  accept: { button: { label: 'Accept', look: 'success', icon: 'check' } },
  start_travel: { button: { label: 'Start travel', icon: 'directions-car' } },
  arrive: { button: { label: 'Arrived', icon: 'place' } },
  complete: {
    button: { label: 'Mark complete', look: 'success', icon: 'done-all' },
    sheet: {
      title: 'What did you do?',
      fieldLabel: 'Resolution note',
      placeholder: 'Replaced the belt and set the timing',
      button: { label: 'Save', look: 'success' },
    },
  },
  decline: {
    button: { label: 'Decline', look: 'danger' },
    isAside: true,
    sheet: {
      title: 'Why are you declining?',
      fieldLabel: 'Reason',
      presets: ['Out of area', 'Fully booked', 'Missing parts or tools', 'Not my kind of machine'],
      button: { label: 'Decline task', look: 'danger' },
    },
  },
  pause: {
    button: { label: 'Pause', look: 'quiet' },
    isAside: true,
    sheet: {
      title: 'Pause this visit?',
      fieldLabel: 'Reason (optional)',
      presets: ['Wrong task', 'Fetching parts', 'Customer not there'],
      button: { label: 'Pause visit' },
    },
  },
};

interface Props {
  task: WorkTask;
  onDeclined: () => void;
  onOpenTask: (id: string) => void;
}

/** The steps that the task rules allow next. */
export function StepButtons({ task, onDeclined, onOpenTask }: Props): ReactElement {
  const takeSteps = useTakeSteps();
  const visit = useWork((state) => state.visit);
  const [asking, setAsking] = useState<{ rule: Rule; wording: ReasonWording } | null>(null);
  const [result, setResult] = useState<StepResult>({ ok: true });

  const steps = rulesFrom(task.status, 'technician')
    .flatMap((rule) => {
      const look = LOOKS[rule.action];
      return look ? { rule, ...look } : [];
    })
    .sort((a, b) => Number(!a.isAside) - Number(!b.isAside));

  const take = (rule: Rule, note?: string): Promise<StepResult> =>
    takeSteps([{ taskId: task.id, from: task.status, toStatus: rule.to, note: note || undefined }]);

  async function submit(rule: Rule, note: string): Promise<void> {
    requireStored(await take(rule, note));
    if (rule.action === 'decline') onDeclined();
  }

  const problem = result.ok || result.code === 'already_moved' ? null : result;
  const blockingVisit = problem?.code === 'visit_in_progress' ? visit : undefined;
  return (
    <>
      {problem && blockingVisit !== null && (
        <Banner
          tone="danger"
          title={problem.message}
          lines={[blockingVisit?.title]}
          actions={[
            !!blockingVisit && {
              label: 'Go to that visit',
              onPress: () => onOpenTask(blockingVisit.id),
            },
          ]}
        />
      )}
      <View style={styles.buttons}>
        {steps.map(({ rule, button, isAside, sheet }) => (
          <Button
            key={isAside ? 'aside' : 'next'}
            {...button}
            style={isAside ? styles.aside : styles.next}
            onPress={() =>
              sheet ? setAsking({ rule, wording: sheet }) : take(rule).then(setResult)
            }
          />
        ))}
      </View>
      {asking && (
        <ReasonSheet
          {...asking.wording}
          taskId={task.id}
          rule={asking.rule}
          onSubmit={(note) => submit(asking.rule, note)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.md },
  aside: { flexGrow: 1, flexBasis: 'auto' },
  next: { flexGrow: 4, flexShrink: 1, flexBasis: 'auto' },
});
