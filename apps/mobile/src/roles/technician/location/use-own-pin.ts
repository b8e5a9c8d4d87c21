import type { MapPin } from '@/components/map';
import { useLocation, useWork } from '../use-technician';

export function useOwnPin(): MapPin | undefined {
  const position = useLocation((view) => view.position);
  const status = useWork(({ visit }) => visit?.status ?? 'accepted');
  if (!position) return undefined;
  return {
    id: 'own',
    testID: 'own-position',
    kind: 'technician',
    position,
    accuracyM: position.accuracyM,
    status,
    title: 'You',
  };
}
