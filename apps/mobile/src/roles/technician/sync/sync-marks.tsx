import type { SyncMark, WorkState } from '@dispatch/client';
import type { ReactElement } from 'react';
import { Badge } from '@/components/badge';
import { Banner } from '@/components/banner';
import { IconButton } from '@/components/button';
import { counted } from '@/components/format';
import { colors, tones } from '@/theme';
import type { HomeProps } from '@/navigation/routes';
import { useWork } from '../use-technician';

export const SYNC_MARKS = {
  synced: { label: 'Synced', icon: 'cloud-done', tone: tones.good },
  saved: { label: 'Saved on this phone', icon: 'cloud-queue', tone: tones.warning },
  not_synced: { label: 'Not synced', icon: 'cloud-off', tone: tones.danger },
} as const;

export function describeWaiting({ steps, pingCount }: WorkState): string | null {
  const parts = [
    steps.length > 0 && counted(steps.length, 'step'),
    pingCount > 0 && counted(pingCount, 'position'),
  ];
  return parts.filter(Boolean).join(' and ') || null;
}

export function SyncBadge({ mark }: { mark: SyncMark }): ReactElement | null {
  return mark === 'synced' ? null : <Badge {...SYNC_MARKS[mark]} />;
}

export function SyncButton({ open }: Pick<HomeProps, 'open'>): ReactElement {
  const icon = useWork(({ sync, isOffline }) => (isOffline ? 'cloud-off' : SYNC_MARKS[sync].icon));
  return (
    <IconButton
      label="Sync status"
      icon={icon}
      color={colors.onDark}
      onPress={() => open('Sync')}
    />
  );
}

export function OfflineBanner({ onDetails }: { onDetails: () => void }): ReactElement | null {
  const isOffline = useWork((state) => state.isOffline);
  const isStuck = useWork(({ sync }) => sync === 'not_synced');
  if (!isOffline && !isStuck) return null;
  return (
    <Banner
      icon="cloud-off"
      title={isOffline ? 'You are offline' : 'The server is not taking your work'}
      lines={['Your work is kept and sent later.']}
      actions={[isStuck && { label: 'See what is waiting', onPress: onDetails }]}
    />
  );
}
