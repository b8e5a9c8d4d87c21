import type { StepResult, WorkTask } from '@dispatch/client';
import { type Rule, rulesFrom, type TaskAction } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/banner';
import { Button, type ButtonProps } from '@/components/button';
import { useIsTextLarge } from '@/components/layout';
import { readyReasons } from '@/components/ready-reasons';
import { ReasonSheet, type ReasonWording } from '@/components/sheets/reason-sheet';
import { space } from '@/theme';
import { NavigateButton } from '../map/visit-place';
import { requireStored, useTechnician, useWork } from '../use-technician';
import { readyResolutions } from './ready-resolutions';
import { useTakeSteps } from './use-steps';

interface StepLook {
  button: Pick<ButtonProps, 'label' | 'look' | 'icon'>;
  /** The way out, drawn small and before the way on. */
  isAside?: boolean;
  sheet?: (tasks: WorkTask[]) => ReasonWording;
}

const looks = (): Partial<Record<TaskAction, StepLook>> => ({
  accept: { button: { label: t`Accept`, look: 'success', icon: 'check' } },
  start_travel: { button: { label: t`Start travel`, icon: 'directions-car' } },
  arrive: { button: { label: t`Arrived`, icon: 'place' } },
  complete: {
    button: { label: t`Mark complete`, look: 'success', icon: 'done-all' },
    sheet: (tasks) => ({
      title: t`What did you do?`,
      fieldLabel: t`Resolution note`,
      presets: readyResolutions(tasks),
      button: { label: t`Save`, look: 'success' },
    }),
  },
  decline: {
    button: { label: t`Decline`, look: 'danger' },
    isAside: true,
    sheet: () => ({
      title: t`Why are you declining?`,
      fieldLabel: t`Reason`,
      presets: readyReasons('decline'),
      button: { label: t`Decline task`, look: 'danger' },
    }),
  },
  pause: {
    button: { label: t`Pause`, look: 'quiet' },
    isAside: true,
    sheet: () => ({
      title: t`Pause this visit?`,
      fieldLabel: t`Reason (optional)`,
      presets: readyReasons('pause'),
      button: { label: t`Pause visit` },
    }),
  },
});

interface Props {
  task: WorkTask;
  onDeclined: () => void;
  onOpenTask: (id: string) => void;
}

/** The steps that the task rules allow next. */
export function StepButtons({ task, onDeclined, onOpenTask }: Props): ReactElement {
  const { work } = useTechnician();
  const takeSteps = useTakeSteps();
  const visit = useWork((state) => state.visit);
  const isTextLarge = useIsTextLarge();
  const [asking, setAsking] = useState<{ rule: Rule; wording: ReasonWording } | null>(null);
  const [result, setResult] = useState<StepResult>({ ok: true });

  const steps = rulesFrom(task.status, 'technician')
    .flatMap((rule) => {
      const look = looks()[rule.action];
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
          lines={[!isTextLarge && blockingVisit?.customer.name]}
          actions={[
            !!blockingVisit && {
              label: t`Go to that visit`,
              onPress: () => onOpenTask(blockingVisit.id),
            },
          ]}
        />
      )}
      <View style={[styles.buttons, isTextLarge && styles.wrapping]}>
        {isTextLarge && <NavigateButton task={task} isIconOnly={steps.length > 1} />}
        {steps.map(({ rule, button, isAside, sheet }) => (
          <Button
            key={isAside ? 'aside' : 'next'}
            {...button}
            isSmall={isAside && isTextLarge}
            style={isAside ? styles.aside : isTextLarge ? styles.ownLine : styles.next}
            onPress={() =>
              sheet
                ? setAsking({ rule, wording: sheet(work.store.getState().tasks) })
                : take(rule).then(setResult)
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
  wrapping: { flexWrap: 'wrap', gap: space.sm },
  aside: { flexGrow: 1, flexBasis: 'auto' },
  next: { flexGrow: 4, flexShrink: 1, flexBasis: 'auto' },
  ownLine: { width: '100%' },
});
