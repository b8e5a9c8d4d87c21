import { isApproximate, isCurrentPosition, isStale, toInstant } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { useFocusEffect } from '@react-navigation/native';
import { formatAgo } from '@/components/format';
import type { MapPin } from '@/components/map';
import { useNow } from '@/queries/session';
import { useLocation, useTechnician, useWork } from '../use-technician';

/** Keeps the dot moving while this screen is in front. Off a visit, nothing is stored or sent. */
export function useWatchOwnPosition(): void {
  useFocusEffect(useTechnician().watchOwnPosition);
}

export function useOwnPin(): MapPin | undefined {
  const position = useLocation((view) => view.position);
  const status = useWork(({ visit }) => visit?.status ?? 'accepted');
  const now = useNow();
  if (!position) return undefined;
  const seenAt = toInstant(position.at);
  return {
    id: 'own',
    testID: 'own-position',
    kind: 'technician',
    position,
    accuracyM: position.accuracyM,
    isApproximate: isApproximate(position.accuracyM),
    seenAt,
    isStale: isStale(position.at, now),
    status,
    title: t`You`,
    caption: isCurrentPosition(position.at, now) ? undefined : formatAgo(seenAt, now),
  };
}
