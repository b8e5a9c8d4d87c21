import {
  type Notice,
  oneAtATime,
  type ServerClock,
  type Tracker,
  type TrackerState,
  type Work,
} from '@dispatch/client';
import { HOUR, VISIT_REMINDER_MS } from '@dispatch/domain';
import { isInForeground } from '@/platform/app-activity';
import { reportCrash } from '@/platform/crash-reports';
import { notify, withdrawNotification } from '@/platform/notifications';

const LONG_VISIT = 'long-visit';
const ARRIVAL = 'arrival';

/** What the screens say in a banner, for a technician whose app is in a pocket. */
export function runVisitReminders(
  tracker: Tracker,
  work: Work,
  clock: ServerClock,
): { stop(): Promise<void> } {
  const inTurn = oneAtATime();
  const run = (job: () => Promise<void>): Promise<void> => inTurn(job).catch(reportCrash);
  const visitTitle = (): string => work.store.getState().visit?.title ?? '';

  async function remindOfLongVisit(visit: TrackerState['visit']): Promise<void> {
    if (!visit) return withdrawNotification(LONG_VISIT);
    const delayMs = visit.startedAt + VISIT_REMINDER_MS - clock.now();
    if (delayMs <= 0) return;
    const body = `“${visitTitle()}” has been open for ${VISIT_REMINDER_MS / HOUR} hours. Complete or pause it.`;
    await notify(
      { id: LONG_VISIT, title: 'Still on a visit?', body, taskId: visit.taskId },
      delayMs,
    );
  }

  async function askIfArrived(taskId: string | null): Promise<void> {
    if (!taskId) return withdrawNotification(ARRIVAL);
    if (isInForeground()) return;
    await notify({ id: ARRIVAL, title: 'Arrived?', body: visitTitle(), taskId });
  }

  async function tellOfEdit({ id, message, taskId, taskTitle }: Notice): Promise<void> {
    if (!isInForeground()) await notify({ id, title: message, body: taskTitle, taskId });
  }

  const stopWatchingNotices = work.store.subscribe(({ notices }, before) => {
    // The other kinds come with a push of their own.
    const edits = notices.filter(
      (notice) => notice.kind === 'edited' && !before.notices.includes(notice),
    );
    for (const notice of edits) void run(() => tellOfEdit(notice));
  });
  void run(() => remindOfLongVisit(tracker.store.getState().visit));
  const unsubscribe = tracker.store.subscribe(({ visit, arrivalPromptTaskId }, before) => {
    if (visit?.id !== before.visit?.id) void run(() => remindOfLongVisit(visit));
    if (arrivalPromptTaskId !== before.arrivalPromptTaskId) {
      void run(() => askIfArrived(arrivalPromptTaskId));
    }
  });

  return {
    stop() {
      unsubscribe();
      stopWatchingNotices();
      return run(async () => undefined);
    },
  };
}
