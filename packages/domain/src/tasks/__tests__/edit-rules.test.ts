import { expect, test } from 'vitest';
import { messageOf } from '../../http/errors';
import { attentionItemSchema } from '../../records/dispatch';
import { eventSchema } from '../../records/event';
import { applyEdit } from '../edit-rules';

const TASK = {
  status: 'accepted',
  customerId: 'customer',
  technicianId: 'holder',
  machineId: 'listed',
  machineText: null,
  type: 'repair',
  title: 'Loud motor',
  description: null,
  priority: 'normal',
  scheduledFor: '2027-03-01',
  scheduledTime: '09:30',
};

test.each([
  [{}, { machineText: 'Typed' }, { machineId: null, machineText: 'Typed' }, false],
  [
    { machineId: null, machineText: 'Typed' },
    { machineId: 'listed' },
    { machineText: null },
    false,
  ],
  [{}, { machineText: null }, { machineId: 'listed' }, false],
  [{}, { scheduledFor: null }, { scheduledTime: null }, false],
  [{}, { scheduledFor: '2027-03-02' }, { scheduledTime: '09:30' }, false],
  [{}, { technicianId: 'holder', customerId: 'customer' }, { machineId: 'listed' }, false],
  [{}, { customerId: 'other' }, { machineId: null, technicianId: 'holder' }, true],
  [{}, { technicianId: null }, { technicianId: null }, true],
  [{ status: 'unassigned', technicianId: null }, { customerId: 'other' }, {}, false],
  [{ status: 'completed' }, { title: 'Noisy', technicianId: 'holder' }, { title: 'Noisy' }, false],
])('on %j the edit %j gives %j', (task, edit, details, changesAssignment) => {
  expect(applyEdit({ ...TASK, ...task }, edit)).toMatchObject({ details, changesAssignment });
});

test.each([
  [{ status: 'completed' }, { customerId: 'other' }, 'customerId', 'A completed task is final'],
  [{ status: 'cancelled' }, { technicianId: null }, 'technicianId', 'Reopen this task first'],
  [
    {},
    { scheduledFor: null, scheduledTime: '10:00' },
    'scheduledTime',
    'Choose a date for this time',
  ],
])('on %j the edit %j is refused at %s', (task, edit, field, message) => {
  const outcome = applyEdit({ ...TASK, ...task }, edit);
  expect(outcome).toMatchObject({ ok: false, field });
  expect(messageOf(outcome)).toBe(message);
});

test('kinds and fields that only a newer server knows read as "other"', () => {
  const entry = eventSchema.pick({ kind: true, toStatus: true, refusalCode: true, changes: true });
  expect(
    entry.parse({
      kind: 'photo',
      toStatus: 'invoiced',
      refusalCode: 'out_of_stock',
      changes: [{ field: 'price', from: 10, to: '12' }],
    }),
  ).toEqual({
    kind: 'other',
    toStatus: null,
    refusalCode: null,
    changes: [{ field: 'other', from: null, to: '12' }],
  });
  expect(attentionItemSchema.shape.kind.parse('unpaid')).toBe('other');
});
