import type { Notice, WorkTask } from '@dispatch/client';
import { ERRORS, messageOf } from '@dispatch/domain';
import { plural, t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useState } from 'react';
import { Button, IconButton } from '@/components/button';
import { formatMoment, joinParts } from '@/components/format';
import { FieldError } from '@/components/forms/field';
import { draftKey } from '@/components/forms/use-draft';
import { Row, useIsTextLarge } from '@/components/layout';
import { noteInWords } from '@/components/ready-reasons';
import { ConfirmButton } from '@/components/sheets/confirm-button';
import { Text } from '@/components/text';
import { changeSentence } from '@/components/timeline/edit-wording';
import { stepName } from '@/components/timeline/wording';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { reportCrash } from '@/platform/crash-reports';
import { useNow, useSession } from '@/queries/session';
import { storeText, useStoredTexts } from '@/queries/use-stored-text';
import { fonts, tones } from '@/theme';
import { requireStored, useTechnician, useWork } from '../use-technician';
import { groupNotices, isSettled, type NoticeGroup } from './notice-groups';
import { NoticeLine } from './notice-line';

/** What was being typed for a task that has been taken away, and has nowhere else to show. */
interface StrandedText {
  key: string;
  taskId: string;
  text: string;
}

function standingOf(task: WorkTask | undefined): string | null {
  if (!task) return t`It is no longer on your list.`;
  const reason = task.cancelReason ?? '';
  if (task.status === 'cancelled') return t`It was cancelled: ${reason}`;
  return task.status === 'assigned' ? t`It waits for your answer again.` : null;
}

function useFindTask(): (notice: Notice) => WorkTask | undefined {
  const tasks = useWork((state) => state.tasks);
  return ({ taskId }) => tasks.find(({ id }) => id === taskId);
}

function useStrandedTexts(notices: readonly Notice[]): StrandedText[] {
  const { user } = useSession();
  const findTask = useFindTask();
  const drafts = notices.flatMap((notice) => {
    const { kind, taskId } = notice;
    const task = findTask(notice);
    if ((kind !== 'withdrawn' && kind !== 'refused') || !standingOf(task)) return [];
    const hasNoteField = task && task.status !== 'cancelled';
    const purposes = hasNoteField ? (['complete'] as const) : (['complete', 'note'] as const);
    return purposes.map((purpose) => ({ taskId, key: draftKey(user.id, purpose, taskId) }));
  });
  const texts = useStoredTexts(drafts.map(({ key }) => key));
  return drafts.flatMap((draft, index) => {
    const text = texts[index]?.trim();
    return text ? { ...draft, text } : [];
  });
}

/** The first line is the one to read while the notice is folded. */
function linesOf(notice: Notice, task: WorkTask | undefined, now: number): (string | null)[] {
  const { kind, changes, steps } = notice;
  if (kind === 'edited') return changes.map((change) => changeSentence(change, now));
  if (kind === 'withdrawn') return [standingOf(task)];
  return [
    ...(kind === 'refused'
      ? [standingOf(task), t`The admin can see what you sent:`]
      : [t`The admin has not got this. Send it again, or tell them:`]),
    ...steps.map(({ toStatus, fromStatus, at, note }) =>
      joinParts(stepName(toStatus, fromStatus), formatMoment(at, now), note && noteInWords(note)),
    ),
  ];
}

function NoticeRow({
  group,
  isAboutOpenTask,
}: {
  group: NoticeGroup;
  isAboutOpenTask?: boolean;
}): ReactElement {
  const [{ kind, cause, customer, taskTitle }] = group;
  const { work } = useTechnician();
  const findTask = useFindTask();
  const now = useNow();
  const stranded = useStrandedTexts(group);
  const isSetAside = kind === 'set_aside';
  const needsAnswer = isSetAside || stranded.length > 0;
  const [wish, setWish] = useState<boolean>();
  const isOpen = wish ?? needsAnswer;

  async function dismiss(): Promise<void> {
    await work.dismissNotices(group.map(({ id }) => id));
    for (const { key } of stranded) storeText(key, '');
  }
  const dismissing = useGuardedMutation(dismiss);
  const sending = useGuardedMutation(async () => {
    if (isSetAside) for (const { id } of group) await work.sendAgain(id);
    for (const { key, taskId, text } of stranded) {
      requireStored(await work.addNote(taskId, text));
      storeText(key, '');
    }
  });

  const reason = cause && cause.code in ERRORS ? messageOf(cause) : null;
  const lines = new Set(group.flatMap((notice) => linesOf(notice, findTask(notice), now)));
  const [first, ...rest] = [...lines].filter(Boolean);
  const count = group.length;
  const subject = count > 1 ? plural(count, { one: '# task', other: '# tasks' }) : taskTitle;
  const hasNewAssignment = group.every((notice) => findTask(notice)?.status === 'assigned');
  const tone = kind === 'edited' || (hasNewAssignment && !isSetAside) ? tones.info : tones.danger;
  const details = [
    first,
    ...rest,
    kind === 'edited' && t`Your progress is kept.`,
    isSetAside && reason,
    ...stranded.map(({ text }) => t`You had typed, and not sent: ${text}`),
  ];
  return (
    <NoticeLine
      tone={tone}
      icon={kind === 'edited' ? 'edit' : 'error-outline'}
      title={(!isSetAside && reason) || t`Needs attention`}
      detail={joinParts(
        !isAboutOpenTask && customer?.name,
        (isOpen || count > 1) && subject,
        !isOpen && first,
      )}
      isOpen={isOpen}
      onPress={() => setWish(!isOpen)}
      action={
        !needsAnswer && (
          <IconButton
            label={t`Dismiss`}
            icon="close"
            color={tone.text}
            onPress={() => dismissing.mutate()}
          />
        )
      }
    >
      {details.filter(Boolean).map((line, index) => (
        <Text key={index} selectable style={[fonts.detail, { color: tone.text }]}>
          {line}
        </Text>
      ))}
      <FieldError error={sending.errorMessage ?? dismissing.errorMessage} />
      {needsAnswer && (
        <Row>
          <Button
            isSmall
            look="onBanner"
            label={isSetAside ? t`Send again` : t`Send it to the admin`}
            onPress={() => sending.mutate()}
          />
          <ConfirmButton
            look="onBanner"
            label={t`Discard it`}
            question={{
              title: t`Discard this work?`,
              consequence: t`The server does not have it, so it will be gone for good.`,
              confirmLabel: t`Discard it`,
              onConfirm: dismiss,
            }}
          />
        </Row>
      )}
    </NoticeLine>
  );
}

interface Props {
  about?: (notice: Notice) => boolean;
  isAboutOpenTask?: boolean;
}

/** What went differently from how the technician left it. Each stays until dismissed or settled. */
export function Notices({ about = Boolean, isAboutOpenTask }: Props): ReactElement {
  const { work } = useTechnician();
  const all = useWork((state) => state.notices);
  const tasks = useWork((state) => state.tasks);
  const [showsAll, setShowsAll] = useState(false);
  const notices = all.filter(about);
  const groups = groupNotices(notices);
  const stranded = useStrandedTexts(notices);
  // Work that the server does not have is never cleared along with the news.
  const news = notices.filter(
    ({ kind, taskId }) => kind !== 'set_aside' && !stranded.some((text) => text.taskId === taskId),
  );
  const clearing = useGuardedMutation(() => work.dismissNotices(news.map(({ id }) => id)));

  useEffect(() => {
    const settled = all.filter((notice) =>
      isSettled(
        notice,
        tasks.find(({ id }) => id === notice.taskId),
      ),
    );
    if (settled.length > 0) work.dismissNotices(settled.map(({ id }) => id)).catch(reportCrash);
  }, [work, all, tasks]);

  const mostShown = useIsTextLarge() ? 1 : 2;
  const shown = showsAll ? groups : groups.slice(0, mostShown);
  const count = groups.length - shown.length;
  return (
    <>
      {shown.map((group) => (
        <NoticeRow key={group[0].id} group={group} isAboutOpenTask={isAboutOpenTask} />
      ))}
      {groups.length > 1 && (count > 0 || news.length > 0) && (
        <Row>
          {count > 0 && (
            <Button
              isSmall
              look="quiet"
              label={plural(count, { one: '# more', other: '# more' })}
              onPress={() => setShowsAll(true)}
            />
          )}
          {news.length > 0 && (
            <Button
              isSmall
              look="quiet"
              icon="clear-all"
              label={t`Clear all`}
              onPress={() => clearing.mutate()}
            />
          )}
        </Row>
      )}
      <FieldError error={clearing.errorMessage} />
    </>
  );
}
