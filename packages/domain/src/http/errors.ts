import * as z from 'zod';
import { i18n } from '../i18n';
import { type Status, STATUS_LABELS } from '../records/status';
import { taskSchema } from '../records/task';

// Messages are ICU templates. Those that a technician can meet are marked for translation.
export const ERRORS = {
  invalid_request: { status: 400, message: /*i18n*/ 'Check the marked fields' },
  invalid_link: {
    status: 400,
    message: /*i18n*/ 'This link is unknown, used or expired. Ask for a new one',
  },
  unauthenticated: { status: 401, message: /*i18n*/ 'Sign in to continue' },
  invalid_credentials: { status: 401, message: /*i18n*/ 'Wrong e-mail or password' },
  account_disabled: { status: 403, message: /*i18n*/ 'Account disabled, contact your admin' },
  forbidden: { status: 403, message: /*i18n*/ 'Your role cannot do this' },
  not_found: { status: 404, message: /*i18n*/ 'Not found' },
  version_conflict: { status: 409, message: /*i18n*/ 'This task was changed by the admin' },
  illegal_transition: { status: 409, message: /*i18n*/ 'The task cannot move to that status now' },
  visit_in_progress: { status: 409, message: /*i18n*/ 'Finish or pause your current visit first' },
  task_lost: {
    status: 409,
    message: /*i18n*/ 'This task left your list when the server was restored',
  },
  server_restored: { status: 409, message: /*i18n*/ 'The server was restored from a backup' },
  restore_unconfirmed: {
    status: 409,
    message: /*i18n*/ 'This waits for an admin to confirm the restore',
  },
  id_reused: { status: 409, message: /*i18n*/ 'This id was already used for something else' },
  email_taken: { status: 409, message: 'Someone on the team already has this e-mail address' },
  member_has_open_tasks: {
    status: 409,
    message: 'Move this technician’s open tasks to someone else first',
  },
  member_has_joined: {
    status: 409,
    message: 'This person has already joined. Disable the account instead',
  },
  last_admin: { status: 409, message: 'At least one active admin must remain' },
  customer_has_no_pin: { status: 409, message: 'Place a pin for this customer first' },
  customer_has_open_tasks: { status: 409, message: 'This customer still has open tasks' },
  task_not_deletable: {
    status: 409,
    message: 'Only an unassigned or cancelled task can be deleted',
  },
  technician_not_active: { status: 409, message: 'Choose an active technician' },
  too_large: { status: 413, message: /*i18n*/ 'The request is too large' },
  rate_limited: { status: 429, message: /*i18n*/ 'Too many attempts. Wait a moment and try again' },
  internal: { status: 500, message: /*i18n*/ 'The server could not finish this. Try again' },
  unavailable: {
    status: 503,
    message: /*i18n*/ 'The server cannot use its database right now. Try again',
  },
} as const;
export type ErrorCode = keyof typeof ERRORS;

/** Closer causes than a code can give, since programs rely on the codes staying as they are. */
const REASONS = {
  task_deleted: /*i18n*/ 'This task was deleted',
  wrong_status: /*i18n*/ 'The {role} cannot move a task from {from} to {to}',
  not_your_task: /*i18n*/ 'This task is not assigned to you',
  step_outdated: /*i18n*/ 'This step no longer fits: the task is {status} by now',
  declined_elsewhere: /*i18n*/ 'You declined this task on another device',
  no_decline_reason: /*i18n*/ 'Give a reason for declining',
  short_resolution: /*i18n*/ 'Write a resolution note of at least {min} characters',
  wait_minutes: /*i18n*/ 'Too many attempts. Try again in {minutes} minutes',
  wrong_password: /*i18n*/ 'This is not your current password',
  more_than_a_phone: /*i18n*/ 'Enter only one phone number, with no extension',
  machine_changed: 'Someone else changed this machine',
  no_cancel_reason: 'Give a reason for cancelling',
  no_technician: 'Choose a technician to assign the task to',
  task_changed: 'This task has changed meanwhile',
  task_cancelled: 'Reopen this task first',
  task_completed: 'A completed task is final',
  time_without_date: 'Choose a date for this time',
  already_booked: 'Already booked for that day, as task {number}',
  unknown_task: 'This task does not exist',
  unknown_customer: 'This customer was deleted or does not exist',
  unknown_machine: "This machine is not on the customer's list. Choose another",
  unknown_event: "This is not an entry on the task's timeline",
  customer_changed: 'Someone else changed this customer',
  customer_deleted: 'This task cannot be reopened, since its customer was deleted',
  member_changed: 'Someone else changed this team member',
  absence_without_end: 'Choose the last day of the absence',
  absence_backwards: 'The last day cannot be before the first',
  member_disabled: 'Enable this account first',
  not_refused_work: 'Only a refused completion can be accepted',
  already_completed: 'This task is already completed',
  other_customer: 'The task has gone to another customer since this work was assigned',
  no_resolution: 'This completion has no resolution note',
} as const;
export type Reason = keyof typeof REASONS;

export type ErrorValues = { reason?: Reason } & Record<string, string | number>;

/** What a rule or the server has against a request. */
export interface Problem<Code extends ErrorCode = ErrorCode> {
  code: Code;
  values?: ErrorValues;
}

export function describeReason(values: ErrorValues & { reason: Reason }): string {
  const label = (status: unknown): unknown =>
    status && i18n._(STATUS_LABELS[status as Status] ?? status);
  const { from, to, status } = values;
  const labels = { from: label(from), to: label(to), status: label(status) };
  return i18n._(REASONS[values.reason], { ...values, ...labels });
}

/** A problem in the reader's language. A `message` that has no template here stays as it came. */
export function messageOf(
  problem: Pick<ErrorBody, 'code' | 'values'> & { message?: string },
): string {
  const { code, values, message } = problem;
  if (String(values?.reason) in REASONS) return describeReason(values as { reason: Reason });
  const usual = ERRORS[code as ErrorCode]?.message;
  return usual && usual === (message ?? usual) ? i18n._(usual) : (message ?? code);
}

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** What `message` was made from: a closer `reason` than the code, and the values in it. */
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  fields: z.record(z.string(), z.string()).optional(),
  /** On `version_conflict`: the same change may be sent again with the returned task's version. */
  resumable: z.boolean().optional(),
  /** On a refused step: the task as it stands, or null once it is no longer the caller's. */
  task: taskSchema.nullable().optional(),
  /** The id of the step that this is the verdict on. A gateway's error cannot name it. */
  stepId: z.string().optional(),
  /** As in a step's reply. */
  historyMark: z.string().nullable().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
