import { LIMITS, newTaskInput, type Repair } from '@dispatch/domain';
import { withoutRepairs, withRepairs } from '../earlier-repairs';

const repair = (resolutionNote: string) =>
  ({ completedAt: '2026-03-03T12:00:00', title: 'Jams', resolutionNote }) as Repair;

test('earlier repairs follow the description, and replace ones that it already holds', () => {
  const once = withRepairs('Ring twice', [repair('Set the timing')]);
  expect(once).toBe(
    'Ring twice\n\nEarlier repairs of this machine:\n3 Mar 2026, Jams: Set the timing',
  );
  expect(withRepairs(once, [repair('Set the timing')])).toBe(once);
  expect(withoutRepairs(once)).toBe('Ring twice');
});

test.each(['', 'a'])(
  'the longest resolutions are cut to a description that can be saved',
  (lead) => {
    const long = repair(lead + '🧵'.repeat(LIMITS.freeText / 2 - 1));
    const description = withRepairs('Ring twice', [long, long, long]);
    expect(description?.match(/…/g)).toHaveLength(3);
    expect(newTaskInput.shape.description.parse(description)).toBe(description);
  },
);

test('a description that leaves no room is not cut', () => {
  expect(() => withRepairs('a'.repeat(LIMITS.freeText), [repair('Oiled')])).toThrow('Untick');
});
