import { describeReason, type ErrorValues, type Problem, type Reason } from '../http/errors';
import { LIMITS } from '../limits';
import type { NotificationKind } from '../records/notification';
import type { Task } from '../records/task';
import type { Role } from '../records/user';
import {
  HELD_STATUSES,
  isHeld,
  isOnVisit,
  isOpen,
  OPEN_STATUSES,
  type Status,
  VISIT_STATUSES,
} from '../records/status';

export type TaskState = Pick<
  Task,
  | 'status'
  | 'technicianId'
  | 'version'
  | 'assignedVersion'
  | 'resolutionNote'
  | 'cancelReason'
  | 'declineReason'
  | 'pauseReason'
  | 'completedAt'
  | 'seenAt'
>;

export interface Actor {
  id: string;
  role: Role;
}

export interface Change {
  toStatus: Status;
  /** Who gets the task, for `assigned`. */
  technicianId?: string;
  note?: string | null;
  at: string;
  /** Whether the actor is on a visit for another task. */
  hasOtherVisit?: boolean;
}

export type TaskAction =
  | 'assign'
  | 'clear'
  | 'cancel'
  | 'reopen'
  | 'accept'
  | 'decline'
  | 'start_travel'
  | 'arrive'
  | 'pause'
  | 'complete';

export interface Rule {
  action: TaskAction;
  by: Role;
  from: readonly Status[];
  to: Status;
  /** The note that the action needs, and the field of the task that keeps it. */
  note?: {
    min: number;
    missing: Reason;
    keptAs: 'declineReason' | 'cancelReason' | 'resolutionNote';
  };
  tellAdmins?: NotificationKind;
}

const RULES: readonly Rule[] = [
  { action: 'assign', by: 'admin', from: OPEN_STATUSES, to: 'assigned' },
  { action: 'clear', by: 'admin', from: HELD_STATUSES, to: 'unassigned' },
  {
    action: 'cancel',
    by: 'admin',
    from: OPEN_STATUSES,
    to: 'cancelled',
    note: { min: 1, missing: 'no_cancel_reason', keptAs: 'cancelReason' },
  },
  { action: 'reopen', by: 'admin', from: ['cancelled'], to: 'unassigned' },
  {
    action: 'accept',
    by: 'technician',
    from: ['assigned'],
    to: 'accepted',
    tellAdmins: 'accepted',
  },
  {
    action: 'decline',
    by: 'technician',
    from: ['assigned'],
    to: 'unassigned',
    note: { min: 1, missing: 'no_decline_reason', keptAs: 'declineReason' },
    tellAdmins: 'declined',
  },
  { action: 'start_travel', by: 'technician', from: ['accepted'], to: 'en_route' },
  { action: 'arrive', by: 'technician', from: ['en_route'], to: 'on_site' },
  { action: 'pause', by: 'technician', from: VISIT_STATUSES, to: 'accepted' },
  {
    action: 'complete',
    by: 'technician',
    from: ['on_site'],
    to: 'completed',
    note: {
      min: LIMITS.resolutionNoteMin,
      missing: 'short_resolution',
      keptAs: 'resolutionNote',
    },
    tellAdmins: 'completed',
  },
];

/** `invalid_request` is always about the note. */
export interface RuleViolation extends Problem<
  'illegal_transition' | 'visit_in_progress' | 'invalid_request'
> {
  ok: false;
}

export interface NotificationToSend {
  kind: NotificationKind;
  to: 'admins' | { userId: string };
}

export type Outcome<T> =
  { ok: true; task: T; action: TaskAction; notify: NotificationToSend[] } | RuleViolation;

/** What a role can do from a status. */
export function rulesFrom(status: Status, role: Role): Rule[] {
  return RULES.filter((rule) => rule.by === role && rule.from.includes(status));
}

function lengthOf(note: string | null | undefined): number {
  return [...(note ?? '').trim()].length;
}

function noteFault(rule: Rule, note: Change['note']): { reason: Reason; min: number } | null {
  if (!rule.note || lengthOf(note) >= rule.note.min) return null;
  return { reason: rule.note.missing, min: rule.note.min };
}

export function noteProblem(rule: Rule, note: Change['note']): string | null {
  const fault = noteFault(rule, note);
  return fault && describeReason(fault);
}

export function isResolutionNote(note: string | null): boolean {
  return lengthOf(note) >= LIMITS.resolutionNoteMin;
}

function illegal(values: ErrorValues): RuleViolation {
  return { ok: false, code: 'illegal_transition', values };
}

function holderAfter(task: TaskState, change: Change): string | null {
  if (change.toStatus === 'unassigned') return null;
  return change.toStatus === 'assigned' ? (change.technicianId ?? null) : task.technicianId;
}

function pauseReasonAfter(task: TaskState, rule: Rule, change: Change): string | null {
  if (rule.action === 'pause') return change.note?.trim() || null;
  return isOnVisit(rule.to) || !isOpen(rule.to) ? null : task.pauseReason;
}

function notificationsFor(before: TaskState, after: TaskState, rule: Rule): NotificationToSend[] {
  if (rule.action === 'pause') return after.pauseReason ? [{ kind: 'paused', to: 'admins' }] : [];
  if (rule.by === 'technician')
    return rule.tellAdmins ? [{ kind: rule.tellAdmins, to: 'admins' }] : [];

  const former = isHeld(before.status) ? before.technicianId : null;
  const notify: NotificationToSend[] = [];
  if (former && rule.action === 'cancel')
    notify.push({ kind: 'cancelled', to: { userId: former } });
  if (former && former !== after.technicianId)
    notify.push({ kind: 'reassigned_away', to: { userId: former } });
  if (after.technicianId && rule.action === 'assign')
    notify.push({ kind: 'assigned', to: { userId: after.technicianId } });
  return notify;
}

/** The task rules: returns the task after the change, or the reason against it. */
export function applyChange<T extends TaskState>(
  task: T,
  actor: Actor,
  change: Change,
): Outcome<T> {
  const rule = rulesFrom(task.status, actor.role).find(({ to }) => to === change.toStatus);
  if (!rule)
    return illegal({
      reason: 'wrong_status',
      role: actor.role,
      from: task.status,
      to: change.toStatus,
    });
  if (actor.role === 'technician' && task.technicianId !== actor.id)
    return illegal({ reason: 'not_your_task' });
  if (rule.action === 'assign' && !change.technicianId) return illegal({ reason: 'no_technician' });
  if (rule.action === 'start_travel' && change.hasOtherVisit)
    return { ok: false, code: 'visit_in_progress' };
  const values = noteFault(rule, change.note);
  if (values) return { ok: false, code: 'invalid_request', values };

  const version = task.version + 1;
  const changesAssignment = rule.by === 'admin' || rule.action === 'decline';
  const next: T = {
    ...task,
    status: rule.to,
    technicianId: holderAfter(task, change),
    version,
    assignedVersion: changesAssignment ? version : task.assignedVersion,
    // A step by the technician proves that the assignment reached their phone.
    seenAt: changesAssignment ? null : (task.seenAt ?? change.at),
    completedAt: rule.to === 'completed' ? change.at : null,
    declineReason: null,
    cancelReason: null,
    pauseReason: pauseReasonAfter(task, rule, change),
    ...(rule.note && { [rule.note.keptAs]: change.note?.trim() }),
  };
  return { ok: true, task: next, action: rule.action, notify: notificationsFor(task, next, rule) };
}
