import {
  type ContactState,
  contactState,
  isApproximate,
  isStale,
  type LiveTechnician,
  HOUR,
  MINUTE,
  positionOf,
  STATUS_LABELS,
} from '@dispatch/domain';
import type { ReactElement } from 'react';
import { DetailLine } from '@/components/detail-line';
import { formatAgo, formatDistance, joinParts } from '@/components/format';
import type { IconName } from '@/components/icon';
import { colors } from '@/theme';
import type { MapPin } from '@/components/map';
import { useNow } from '@/queries/session';

const STATES: Record<ContactState, { words: string; icon: IconName }> = {
  live: { words: 'live', icon: 'gps-fixed' },
  approximate: { words: 'approximate location', icon: 'gps-not-fixed' },
  location_off: { words: 'location off', icon: 'location-off' },
  no_fix: { words: 'no GPS fix', icon: 'gps-off' },
  uploads_failing: { words: 'positions not arriving', icon: 'sync-problem' },
  past_limit: { words: 'sharing stopped after 12 hours', icon: 'timer-off' },
  page_hidden: { words: 'sharing paused by Navigate or another app', icon: 'visibility-off' },
  no_contact: { words: 'no contact', icon: 'cloud-off' },
};

function lastSeen({ lastSeenAt }: LiveTechnician, nowMs: number): string {
  return lastSeenAt ? `last seen ${formatAgo(lastSeenAt, nowMs)}` : 'no position yet';
}

function shortAge(ms: number): string {
  if (ms < MINUTE) return 'now';
  return ms < HOUR ? `${Math.floor(ms / MINUTE)} min` : `${Math.floor(ms / HOUR)} h`;
}

/** Ages by the clock rather than by the server's flag, so a pin also turns grey with no connection. */
export function technicianPins(rows: readonly LiveTechnician[], nowMs: number): MapPin[] {
  return rows.flatMap((row) => {
    const position = positionOf(row);
    if (!position || !row.lastSeenAt) return [];
    const isCoarse = isApproximate(row.accuracyM);
    return {
      id: row.technicianId,
      testID: `technician-${row.technicianId}`,
      kind: 'technician',
      position,
      accuracyM: row.accuracyM,
      status: row.status,
      isStale: isStale(Date.parse(row.lastSeenAt), nowMs),
      title: row.name,
      caption: `${lastSeen(row, nowMs)}${isCoarse ? `, ±${formatDistance(row.accuracyM ?? 0)}` : ''}`,
      shortCaption: shortAge(nowMs - Date.parse(row.lastSeenAt)),
      seenAt: row.lastSeenAt,
      isApproximate: isCoarse,
      destinationId: row.taskId,
      choice: {
        title: row.name,
        detail: joinParts(STATUS_LABELS[row.status], row.customerName, row.taskTitle),
      },
    };
  });
}

/** Why a technician's dot is, or is not, moving. */
export function ContactLine({
  row,
  isBrief,
}: {
  row: LiveTechnician;
  isBrief?: boolean;
}): ReactElement {
  const now = useNow();
  const state = contactState(row, now);
  const { words, icon } = STATES[state];
  return (
    <DetailLine
      isBrief={isBrief}
      icon={icon}
      color={state === 'live' ? colors.success : colors.warning}
    >
      {joinParts(words, lastSeen(row, now))}
    </DetailLine>
  );
}
