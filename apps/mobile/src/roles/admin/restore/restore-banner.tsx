import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { formatMoment } from '@/components/format';
import { useAction } from '@/components/use-action';
import { useNow, useSession } from '@/queries/session';
import { MINUTE } from '@dispatch/domain';
import { useWrite } from '../queries/use-write';

const RESTORE_NOTICE_KEY = ['team', 'restore-notice'];

/** Tells the admins that phones have found the server to be older than it was. */
export function RestoreBanner(): ReactElement | null {
  const { api } = useSession();
  const write = useWrite();
  const action = useAction();
  const now = useNow();
  const { data: notice } = useQuery({
    queryKey: RESTORE_NOTICE_KEY,
    queryFn: async () => (await api.call('getRestoreNotice')).notice,
    // Restores are rare, and the long poll announces one.
    refetchInterval: MINUTE,
  });
  if (!notice) return null;
  return (
    <Banner
      icon="settings-backup-restore"
      title="The server was restored from a backup"
      lines={[
        `Noticed ${formatMoment(notice.noticedAt, now)}. Work is coming back from the phones of: ${notice.technicianNames.join(', ')}.`,
        'What admins did after the backup is gone. Check the team, also who is disabled, and recent tasks.',
        action.error,
      ]}
      actions={[
        { label: 'I have checked', onPress: () => action.run(() => write('dismissRestoreNotice')) },
      ]}
    />
  );
}
