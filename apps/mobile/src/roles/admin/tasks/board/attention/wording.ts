import { type AttentionItem, type AttentionReason, inSentence, type Task } from '@dispatch/domain';
import {
  counted,
  dayOf,
  formatDay,
  formatDuration,
  formatMoment,
  joinParts,
} from '@/components/format';
import { stepName } from '@/components/timeline/wording';

type RefusedStep = AttentionItem['refusedSteps'][number];

const withNote = (words: string, note: string | null): string =>
  note ? `${words}: ${note}` : words;

function describeOverdue(day: string | null, nowMs: number): string {
  if (!day) return 'Overdue';
  return `Overdue since ${day === dayOf(nowMs, -1) ? 'yesterday' : formatDay(day, nowMs)}`;
}

function describeUrgent({ status }: Task, name: string): string {
  if (!name) return 'Urgent, with no technician';
  return status === 'assigned'
    ? `Urgent, not accepted by ${name}`
    : `Urgent, and ${name} has not set off`;
}

function describeReason(reason: AttentionReason, task: Task, nowMs: number): string {
  const name = inSentence(reason.technician?.name);
  const problems: Record<AttentionReason['kind'], string> = {
    refused: `“${stepName(reason.refusedStatus)}” by ${name} was refused`,
    recovered: `Recovered from the phone of ${name} after a restore`,
    technician_disabled: `The account of ${name} is disabled`,
    declined: `Declined by ${name}`,
    paused: `Paused by ${name}`,
    long_visit: `${name} has been on this visit for ${formatDuration(nowMs - Date.parse(reason.since))}`,
    overdue: joinParts(describeOverdue(task.scheduledFor, nowMs), name && `with ${name}`),
    urgent_not_accepted: describeUrgent(task, name),
    not_seen: `Has not reached the phone of ${name}`,
    other: 'Open the task to see what has happened',
  };
  return withNote(problems[reason.kind], reason.note);
}

/** Every reason of an entry, the weightiest first. */
export function describeReasons({ reasons, task }: AttentionItem, nowMs: number): string[] {
  return reasons.map((reason) => describeReason(reason, task, nowMs));
}

/** The entry in one line, which says when there is more to read. */
export function summarise(item: AttentionItem, nowMs: number): string {
  const steps = item.refusedSteps.length;
  return joinParts(
    ...describeReasons(item, nowMs),
    steps > 1 && `${counted(steps, 'step')} in all`,
  );
}

export function describeStep(step: RefusedStep, nowMs: number): string {
  const what = `${stepName(step.toStatus, step.fromStatus)} by ${inSentence(step.byName)}`;
  return joinParts(formatMoment(step.at, nowMs), withNote(what, step.note));
}
