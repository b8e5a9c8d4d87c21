import { LIMITS, type Repair } from '@dispatch/domain';
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import dayjs from 'dayjs';
import type { Session } from '@/runtime/session';

const HEADING = 'Earlier repairs of this machine:';
/** With less room than this, a line would hold little more than its date. */
const SHORTEST_LINE = 60;

/** The last three repairs of each of these machines, newest first. */
export function repairsQuery(
  api: Session['api'],
  customerId: string,
  machineIds: string[],
): UseQueryOptions<Repair[], Error, Repair[], (string | undefined)[]> {
  const machineId = machineIds.length === 1 ? machineIds[0] : undefined;
  return queryOptions({
    queryKey: ['tasks', 'last-repairs', customerId, machineId],
    queryFn: async () =>
      (await api.call('listRepairs', { id: customerId, query: { machineId } })).repairs,
    // A factory's list is long, and it changes only when a job there is completed.
    refetchInterval: false,
  });
}

/** With its year, since the text stays on the task for good. */
export function repairDate({ completedAt }: Repair): string {
  return dayjs(completedAt).format('D MMM YYYY');
}

export function withoutRepairs(description: string | null | undefined): string {
  return (description ?? '').split(HEADING)[0]?.trim() ?? '';
}

/** Appends the repairs to a description, each cut to its share of the room that is left. */
export function withRepairs(description: string | null, repairs: Repair[]): string | null {
  if (repairs.length === 0) return description;
  const top = `${withoutRepairs(description)}\n\n${HEADING}`.trim();
  const room = Math.floor((LIMITS.freeText - top.length) / repairs.length) - 1;
  if (room < SHORTEST_LINE)
    throw new Error('The description leaves no room for the earlier repairs. Untick them');

  const lines = repairs.map((repair) => {
    const line = `${repairDate(repair)}, ${repair.title}: ${repair.resolutionNote}`;
    // The cut must not leave half of an emoji, which the server refuses.
    return line.length > room
      ? `${line.slice(0, room - 1).replace(/[\ud800-\udbff]$/, '')}…`
      : line;
  });
  return [top, ...lines].join('\n');
}
