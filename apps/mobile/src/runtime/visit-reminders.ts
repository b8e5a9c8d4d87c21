import {
  oneAtATime,
  type ServerClock,
  type Tracker,
  type TrackerState,
  type Work,
} from '@dispatch/client';
import { HOUR, TRACKING_LIMIT_MS, VISIT_REMINDER_MS } from '@dispatch/domain';
import { msg, t } from '@lingui/core/macro';
import { i18n } from '@/i18n';
import { isInForeground } from '@/platform/app-activity';
import { reportCrash } from '@/platform/crash-reports';
import { notify, withdrawNotification } from '@/platform/notifications';

const TIMED_REMINDERS = [
  { id: 'long-visit', title: msg`Still on a visit?`, afterMs: VISIT_REMINDER_MS },
  { id: 'tracking-limit', title: msg`Location sharing has stopped`, afterMs: TRACKING_LIMIT_MS },
];

const PROMPTS = [
  { id: 'arrival', title: msg`Arrived?`, key: 'arrivalPromptTaskId' },
  { id: 'departure', title: msg`Still on this visit?`, key: 'departurePromptTaskId' },
] as const;

/** What the screens say in a banner, for a technician whose app is in a pocket. */
export function runVisitReminders(
  tracker: Tracker,
  work: Work,
  clock: ServerClock,
): { stop(): Promise<void> } {
  const inTurn = oneAtATime();
  const run = (job: () => Promise<void>): Promise<void> => inTurn(job).catch(reportCrash);
  const visitTitle = (): string => work.store.getState().visit?.title ?? '';

  async function scheduleReminders(visit: TrackerState['visit']): Promise<void> {
    for (const { id, title, afterMs } of TIMED_REMINDERS) {
      const delayMs = visit ? visit.startedAt + afterMs - clock.now() : 0;
      const task = visitTitle();
      const hours = afterMs / HOUR;
      const body = t`“${task}” has been open for ${hours} hours. Complete or pause it.`;
      if (!visit) await withdrawNotification(id);
      else if (delayMs > 0)
        await notify({ id, title: i18n._(title), body, taskId: visit.taskId }, delayMs);
    }
  }

  async function ask(
    { id, title }: (typeof PROMPTS)[number],
    taskId: string | null,
  ): Promise<void> {
    if (!taskId) return withdrawNotification(id);
    if (!isInForeground()) await notify({ id, title: i18n._(title), body: visitTitle(), taskId });
  }

  void run(() => scheduleReminders(tracker.store.getState().visit));
  const unsubscribe = tracker.store.subscribe((state, before) => {
    if (state.visit?.id !== before.visit?.id) void run(() => scheduleReminders(state.visit));
    for (const prompt of PROMPTS)
      if (state[prompt.key] !== before[prompt.key]) void run(() => ask(prompt, state[prompt.key]));
  });

  return {
    stop() {
      unsubscribe();
      return run(async () => undefined);
    },
  };
}
