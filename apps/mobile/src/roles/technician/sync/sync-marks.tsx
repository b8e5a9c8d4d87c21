import type { SyncMark, WorkState } from '@dispatch/client';
import type { ReactElement } from 'react';
import { Badge } from '@/components/badge';
import { Banner } from '@/components/banner';
import { IconButton } from '@/components/button';
import { counted } from '@/components/format';
import { useAction } from '@/components/use-action';
import { colors, tones } from '@/theme';
import type { HomeProps } from '@/navigation/routes';
import { useTechnician, useWork } from '../use-technician';
import { useProblem } from './use-problem';

const MOST_TITLES = 3;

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

function describeTitles(titles: string[]): string {
  return titles.length > MOST_TITLES ? counted(titles.length, 'task') : titles.join(', ');
}

function RestoreBanner(): ReactElement | null {
  const { work } = useTechnician();
  const restore = useWork((state) => state.restore);
  const waitingCount = useWork(({ handIns }) => handIns.length);
  const action = useAction();
  if (waitingCount > 0)
    return (
      <Banner
        icon="settings-backup-restore"
        title="Waiting for your admin to confirm a restore"
        lines={[
          `The server has lost ${counted(waitingCount, 'task')}. Your work is kept on this phone, and sent once the admin confirms.`,
        ]}
      />
    );
  if (!restore) return null;
  const { resentCount, lostTitles } = restore;
  return (
    <Banner
      tone="info"
      icon="settings-backup-restore"
      title="The server was restored from a backup"
      lines={[
        resentCount > 0 && 'Your work since then is sent again.',
        lostTitles.length > 0 && `Handed back to the admin: ${describeTitles(lostTitles)}.`,
        'Check your tasks: recent changes may be undone.',
        action.error,
      ]}
      actions={[{ label: 'Dismiss', onPress: () => action.run(work.dismissRestore) }]}
    />
  );
}

/** Says why the screen may be behind the server, or the server behind the screen. */
export function OfflineBanner({ onDetails }: { onDetails: () => void }): ReactElement {
  const problem = useProblem();
  const isStuck = useWork(({ sync }) => sync === 'not_synced');
  return (
    <>
      {(problem || isStuck) && (
        <Banner
          icon="cloud-off"
          title={problem?.title ?? 'Some of your work is not getting through'}
          lines={[problem?.advice, 'Your work is kept and sent later.']}
          actions={[isStuck && { label: 'See what is waiting', onPress: onDetails }]}
        />
      )}
      <RestoreBanner />
    </>
  );
}
