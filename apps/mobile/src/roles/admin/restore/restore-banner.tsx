import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { formatMoment, joinParts } from '@/components/format';
import { useAction } from '@/components/use-action';
import { useNow, useSession } from '@/queries/session';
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
  });
  if (!notice) return null;
  return (
    <Banner
      icon="settings-backup-restore"
      title="The server was restored from a backup"
      lines={[
        joinParts(
          formatMoment(notice.noticedAt, now),
          `Noticed by the phone of ${notice.technicianNames.join(', ')}`,
        ),
        'Phones send their work again when they connect, but what admins did since the backup is gone. Check the team (is everyone disabled who should be?) and recent tasks.',
        action.error,
      ]}
      actions={[
        { label: 'I have checked', onPress: () => action.run(() => write('dismissRestoreNotice')) },
      ]}
    />
  );
}
