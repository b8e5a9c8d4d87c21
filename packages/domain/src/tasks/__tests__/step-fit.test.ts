import { expect, test } from 'vitest';
import { fitOfStep, isOnAssignment } from '../step-fit';

const STATUSES = ['assigned', 'accepted', 'en_route', 'on_site', 'completed'] as const;

test.each([
  ['assigned', 'accepted', 'applies repeat repeat repeat repeat'],
  ['assigned', 'unassigned', 'applies overtaken overtaken overtaken overtaken'],
  ['accepted', 'en_route', 'overtaken applies repeat repeat repeat'],
  ['en_route', 'on_site', 'overtaken overtaken applies repeat repeat'],
  ['en_route', 'accepted', 'overtaken repeat applies applies repeat'],
  ['on_site', 'completed', 'overtaken overtaken overtaken applies repeat'],
] as const)('a step from %s to %s, in each status of its task', (fromStatus, toStatus, fits) => {
  expect(STATUSES.map((status) => fitOfStep({ fromStatus, toStatus }, status)).join(' ')).toBe(
    fits,
  );
});

test("an assignment's id decides where both sides know it, and otherwise the version", () => {
  const task = { assignmentId: 'second', assignedVersion: 3 };
  const steps = [
    { assignmentId: 'first', version: 3 },
    { assignmentId: 'second', version: 1 },
    { assignmentId: null, version: 2 },
    { assignmentId: null, version: 3 },
  ];
  expect(steps.map((step) => isOnAssignment(step, task))).toEqual([false, true, false, true]);
});
