import type { Task } from '@dispatch/domain';
import { t } from '@lingui/core/macro';

const MOST_OFFERED = 4;

/** The last resolution, then those that were used most, then common ones while there is room. */
export function readyResolutions(
  tasks: readonly Pick<Task, 'resolutionNote' | 'completedAt'>[],
): string[] {
  const newestFirst = [...tasks]
    .sort((a, b) => (b.completedAt ?? '').localeCompare(a.completedAt ?? ''))
    .flatMap(({ resolutionNote }) => resolutionNote ?? []);
  const uses = new Map<string, number>();
  for (const note of newestFirst) uses.set(note, (uses.get(note) ?? 0) + 1);
  const mostUsed = [...uses]
    .filter(([, count]) => count > 1)
    .sort(([, a], [, b]) => b - a)
    .map(([note]) => note);
  const common = [
    t`Cleaned, oiled and tested`,
    t`Set the timing and the tension`,
    t`Replaced the needle and tested`,
    t`Replaced a worn part and tested`,
  ];
  return [...new Set([...newestFirst.slice(0, 1), ...mostUsed, ...common])].slice(0, MOST_OFFERED);
}
