import * as z from 'zod';
import { taskSchema } from '../records/task';

export const ERRORS = {
  invalid_request: { status: 400, message: 'Check the marked fields' },
  invalid_link: {
    status: 400,
    message: 'This link is unknown, used or expired. Ask for a new one',
  },
  unauthenticated: { status: 401, message: 'Sign in to continue' },
  invalid_credentials: { status: 401, message: 'Wrong e-mail or password' },
  account_disabled: { status: 403, message: 'Account disabled, contact your admin' },
  forbidden: { status: 403, message: 'Your role cannot do this' },
  not_found: { status: 404, message: 'Not found' },
  version_conflict: { status: 409, message: 'This task was changed by the admin' },
  illegal_transition: { status: 409, message: 'The task cannot move to that status now' },
  visit_in_progress: { status: 409, message: 'Finish or pause your current visit first' },
  task_lost: { status: 409, message: 'This task left your list when the server was restored' },
  server_restored: { status: 409, message: 'The server was restored from a backup' },
  restore_unconfirmed: { status: 409, message: 'This waits for an admin to confirm the restore' },
  id_reused: { status: 409, message: 'This id was already used for something else' },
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
  too_large: { status: 413, message: 'The request is too large' },
  rate_limited: { status: 429, message: 'Too many attempts. Wait a moment and try again' },
  internal: { status: 500, message: 'The server could not finish this. Try again' },
  unavailable: { status: 503, message: 'The server cannot use its database right now. Try again' },
} as const;
export type ErrorCode = keyof typeof ERRORS;

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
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
