import type { Notice } from '@dispatch/client';
import type { Task } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/banner';
import { formatMoment, joinParts } from '@/components/format';
import { useDraft } from '@/components/forms/use-draft';
import { ConfirmSheet } from '@/components/sheets/confirm-button';
import { changeSentence, relativeTo } from '@/components/timeline/edit-wording';
import { stepName } from '@/components/timeline/wording';
import { useAction } from '@/components/use-action';
import { useNow } from '@/queries/session';
import { requireStored, useTechnician, useWork, useWorkTask } from '../use-technician';

const OUTCOMES = {
  edited: 'Your progress is kept.',
  withdrawn: null,
  refused: 'The admin can see what you sent:',
  set_aside: 'The admin has not got this. Send it again, or tell them:',
};

function standingOf(task: Task | undefined): string | null {
  if (!task) return 'It is no longer on your list.';
  if (task.status === 'cancelled') return `It was cancelled: ${task.cancelReason}`;
  return task.status === 'assigned' ? 'It waits for your answer again.' : null;
}

/** What was being typed for a task that has been taken away, and has nowhere else to show. */
function useStrandedText({ kind, taskId }: Notice, task: Task | undefined): [string, () => void] {
  const [resolution, setResolution] = useDraft('complete', taskId);
  const [note, setNote] = useDraft('note', taskId);
  const isTakenAway = (kind === 'withdrawn' || kind === 'refused') && standingOf(task) !== null;
  const hasNoteField = task && task.status !== 'cancelled';

  function clear(): void {
    if (isTakenAway) setResolution('');
    if (isTakenAway && !hasNoteField) setNote('');
  }

  return [isTakenAway ? `${resolution}\n${hasNoteField ? '' : note}`.trim() : '', clear];
}

function NoticeBanner({ notice }: { notice: Notice }): ReactElement {
  const { id, kind, taskId, message } = notice;
  const { work } = useTechnician();
  const task = useWorkTask(taskId);
  const [stranded, clearStranded] = useStrandedText(notice, task);
  const now = useNow();
  const action = useAction();
  const [isDiscarding, setIsDiscarding] = useState(false);

  const isSetAside = kind === 'set_aside';
  const send = (): Promise<void> =>
    work.addNote(taskId, stranded).then(requireStored).then(clearStranded);
  const dismiss = (): Promise<void> => work.dismissNotice(id).then(clearStranded);
  return (
    <Banner
      tone={kind === 'edited' ? 'info' : 'danger'}
      title={isSetAside ? 'Needs attention' : message}
      lines={[
        notice.taskTitle,
        isSetAside ? message : kind !== 'edited' && standingOf(task),
        ...notice.changes.map((change) => changeSentence(change, relativeTo(now))),
        OUTCOMES[kind],
        ...notice.steps.map((step) =>
          joinParts(
            stepName(step.toStatus, step.fromStatus),
            formatMoment(step.at, now),
            step.note,
          ),
        ),
        stranded && `You had typed, and not sent: ${stranded}`,
        action.error,
      ]}
      actions={[
        stranded !== '' && { label: 'Send it to the admin', onPress: () => action.run(send) },
        isSetAside && { label: 'Send again', onPress: () => action.run(() => work.sendAgain(id)) },
        {
          label: stranded || isSetAside ? 'Discard it' : 'Dismiss',
          onPress: () => (isSetAside ? setIsDiscarding(true) : action.run(dismiss)),
        },
      ]}
    >
      {isDiscarding && (
        <ConfirmSheet
          title="Discard this work?"
          consequence="The server does not have it, so it will be gone for good."
          confirmLabel="Discard it"
          onConfirm={dismiss}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Banner>
  );
}

/** What went differently from how the technician left it. Each stays until dismissed. */
export function Notices({ about }: { about: (taskId: string) => boolean }): ReactElement[] {
  return useWork((state) => state.notices)
    .filter((notice) => about(notice.taskId))
    .map((notice) => <NoticeBanner key={notice.id} notice={notice} />);
}
