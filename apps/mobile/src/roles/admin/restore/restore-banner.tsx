import { MINUTE } from '@dispatch/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { formatMoment } from '@/components/format';
import { ConfirmSheet } from '@/components/sheets/confirm-button';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { keys } from '@/queries/keys';
import { useNow } from '@/queries/session';
import { useRead } from '../queries/use-read';
import { useWrite } from '../queries/use-write';
import { TopBanner } from '../top-banner';

const CONSEQUENCE = [
  'Confirm only if the server really was put back from a backup. Then:',
  'Everyone else signs in again, and open invite and reset links stop working, since the backup may hold some that you had ended.',
  'Task numbers jump ahead, so that none is given out twice.',
  'Phones hand in the tasks that the backup lacks. You will find them under Needs attention.',
].join('\n\n');

/** Asks for a restore to be confirmed, and then for the team to be checked. */
export function RestoreBanner(): ReactElement | null {
  const navigation = useNavigation();
  const write = useWrite();
  const now = useNow();
  const [isAsking, setIsAsking] = useState(false);
  const dismissing = useGuardedMutation(() => write('dismissRestoreNotice'));
  const { data } = useRead(keys.restoreNotice, (api) => api.call('getRestoreNotice'), {
    // The long poll brings it at once, and an idle desk need not ask every few seconds.
    refetchInterval: MINUTE,
  });
  const showTeam = (): void => navigation.dispatch(CommonActions.navigate('team'));
  const { notice, confirmedAt } = data ?? {};

  return (
    <>
      {notice && (
        <TopBanner
          icon="settings-backup-restore"
          title="The server was restored from a backup"
          detail={`Noticed by the phone of ${notice.technicianNames.join(', ')} (${formatMoment(notice.noticedAt, now)}). Work on lost tasks waits on the phones until you confirm.`}
          actions={[{ label: 'Confirm the restore', onPress: () => setIsAsking(true) }]}
        />
      )}
      {!notice && confirmedAt && (
        <TopBanner
          icon="settings-backup-restore"
          title="Check the team after the restore"
          detail={
            dismissing.errorMessage ??
            'Accounts and passwords are as they were at the backup. Disable anyone who has left since, and invite anyone who has joined.'
          }
          actions={[
            { label: 'Show the team', onPress: showTeam },
            { label: 'I have checked', onPress: () => dismissing.mutate() },
          ]}
        />
      )}
      {isAsking && (
        <ConfirmSheet
          title="Confirm the restore?"
          consequence={CONSEQUENCE}
          confirmLabel="Confirm and sign others out"
          onConfirm={() => write('confirmRestore').then(showTeam)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
