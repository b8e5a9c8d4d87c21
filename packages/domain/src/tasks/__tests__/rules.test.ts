import { describe, expect, test } from 'vitest';
import { messageOf } from '../../http/errors';
import { applyChange } from '../rules';
import { STATUSES } from '../../records/status';

const AT = '2027-01-05T10:00:00.000Z';
const actors = {
  admin: { id: 'admin', role: 'admin' },
  holder: { id: 'holder', role: 'technician' },
  outsider: { id: 'outsider', role: 'technician' },
};

const taskIn = (status) => ({
  status,
  technicianId: status === 'unassigned' ? null : 'holder',
  version: 5,
  assignedVersion: 2,
  resolutionNote: null,
  cancelReason: status === 'cancelled' ? 'Old reason' : null,
  declineReason: status === 'unassigned' ? 'Old reason' : null,
  pauseReason: null,
  completedAt: null,
  seenAt: AT,
});

const change = (from, who, toStatus, extra = {}) =>
  applyChange(taskIn(from), actors[who], {
    toStatus,
    technicianId: 'next',
    note: 'A reason',
    at: AT,
    ...extra,
  });

const HELD = ['assigned', 'accepted', 'en_route', 'on_site'];
/** Each allowed move, with who holds the task after it and who is told. */
const ALLOWED = {
  'admin unassigned assigned': ['next', ['assigned:next']],
  'admin unassigned cancelled': [null, []],
  'admin cancelled unassigned': [null, []],
  ...Object.fromEntries(
    HELD.flatMap((from) => [
      [`admin ${from} assigned`, ['next', ['reassigned_away:holder', 'assigned:next']]],
      [`admin ${from} unassigned`, [null, ['reassigned_away:holder']]],
      [`admin ${from} cancelled`, ['holder', ['cancelled:holder']]],
    ]),
  ),
  'holder assigned accepted': ['holder', ['accepted:admins']],
  'holder assigned unassigned': [null, ['declined:admins']],
  'holder accepted en_route': ['holder', []],
  'holder en_route on_site': ['holder', []],
  'holder en_route accepted': ['holder', ['paused:admins']],
  'holder on_site accepted': ['holder', ['paused:admins']],
  'holder on_site completed': ['holder', ['completed:admins']],
};

describe.each(Object.keys(actors))('the %s', (who) => {
  test.each(STATUSES.flatMap((from) => STATUSES.map((to) => [from, to])))('%s → %s', (from, to) => {
    const outcome = change(from, who, to);
    const allowed = ALLOWED[`${who} ${from} ${to}`];
    if (!allowed) {
      expect(outcome).toMatchObject({ ok: false, code: 'illegal_transition' });
      return;
    }
    const [technicianId, told] = allowed;
    const isNewAssignment = who === 'admin' || to === 'unassigned';
    expect(outcome.task).toEqual({
      status: to,
      technicianId,
      version: 6,
      assignedVersion: isNewAssignment ? 6 : 2,
      seenAt: isNewAssignment ? null : AT,
      completedAt: to === 'completed' ? AT : null,
      resolutionNote: to === 'completed' ? 'A reason' : null,
      cancelReason: to === 'cancelled' ? 'A reason' : null,
      pauseReason: to === 'accepted' && from !== 'assigned' ? 'A reason' : null,
      declineReason: who === 'holder' && to === 'unassigned' ? 'A reason' : null,
    });
    expect(outcome.notify.map(({ kind, to }) => `${kind}:${to.userId ?? to}`)).toEqual(told);
  });
});

test.each([
  ['assigned', 'holder', 'unassigned', '  '],
  ['accepted', 'admin', 'cancelled', null],
  ['on_site', 'holder', 'completed', ' done '],
  ['on_site', 'holder', 'completed', '🧵🧵🧵'],
])('from %s the %s cannot reach %s with the note %j', (from, who, to, note) => {
  expect(change(from, who, to, { note })).toMatchObject({ ok: false, code: 'invalid_request' });
});

test('another visit blocks only Start travel', () => {
  const busy = { hasOtherVisit: true };
  const outcome = change('accepted', 'holder', 'en_route', busy);
  expect(outcome).toEqual({ ok: false, code: 'visit_in_progress' });
  expect(messageOf(outcome)).toBe('Finish or pause your current visit first');
  expect(change('assigned', 'holder', 'accepted', busy).ok).toBe(true);
});

test('assigning again to the same technician does not tell them that it was taken away', () => {
  expect(change('en_route', 'admin', 'assigned', { technicianId: 'holder' }).notify).toEqual([
    { kind: 'assigned', to: { userId: 'holder' } },
  ]);
});

test('assigning needs a technician', () => {
  expect(change('unassigned', 'admin', 'assigned', { technicianId: undefined }).ok).toBe(false);
});
