import type { Task } from '@dispatch/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Text, View } from 'react-native';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { counted, formatSchedule, joinParts } from '@/components/format';
import { Sheet } from '@/components/sheets/sheet';
import { confirmByTouch } from '@/platform/haptics';
import { useNow } from '@/queries/session';
import { fonts, space } from '@/theme';
import { type BatchResult, describeTasks, showRefusals, taskName } from './batch';
import { useSheetAction } from './use-sheet-action';

interface Batch {
  tasks: readonly Task[];
  verb: 'moved' | 'booked';
  onClose: () => void;
  run: (work: () => Promise<BatchResult>) => void;
  isBusy: boolean;
  error: string | null;
  /** Set when some tasks were refused: the sheet then stays, to name them. */
  report: BatchResult | undefined;
}

export function useBatch(tasks: readonly Task[], verb: Batch['verb'], onClose: () => void): Batch {
  const action = useSheetAction(`${describeTasks(tasks)} may not have been ${verb}`);
  const [report, setReport] = useState<BatchResult>();

  function finish(result: BatchResult): void {
    if (result.done.length > 0) confirmByTouch();
    if (!action.isOpen()) showRefusals(result, verb);
    else if (result.refused.length > 0) setReport(result);
    else onClose();
  }

  const run: Batch['run'] = (work) => action.run(() => work().then(finish));
  return { ...action, tasks, verb, onClose, report, run };
}

function Report({ done, refused, verb }: BatchResult & Pick<Batch, 'verb'>): ReactElement {
  return (
    <>
      <Banner
        title={`${counted(refused.length, 'task')} ${refused.length === 1 ? 'was' : 'were'} not ${verb}`}
        lines={[done.length > 0 && `${counted(done.length, 'other task')} ${verb}.`]}
      />
      <View role="list" aria-label={`Not ${verb}`} style={{ gap: space.md }}>
        {refused.map(({ task, message }) => (
          <View key={task.id} role="listitem">
            <Text style={fonts.strong}>{joinParts(taskName(task), task.customer.name)}</Text>
            <Text style={fonts.body}>{message}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

interface Props {
  title: string;
  batch: Batch;
  children: ReactNode;
}

/** Asks what to do with one task or many, and afterwards names those that were refused. */
export function BatchSheet({ title, batch, children }: Props): ReactElement {
  const { tasks, verb, report, error, onClose } = batch;
  const now = useNow();
  const only = tasks.length === 1 && tasks[0];
  return (
    <Sheet title={title} onClose={onClose}>
      {report ? (
        <>
          <Report {...report} verb={verb} />
          <Button look="quiet" label="Done" onPress={onClose} />
        </>
      ) : (
        <>
          <DetailLine icon="assignment">
            {only
              ? joinParts(taskName(only), only.customer.name, formatSchedule(only, now))
              : describeTasks(tasks)}
          </DetailLine>
          <ErrorBanner message={error} />
          {children}
        </>
      )}
    </Sheet>
  );
}
