import { t } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { IconButton } from '@/components/button';
import { isStorageKept } from '@/platform/storage-keeping';
import { keys } from '@/queries/keys';
import { useStoredText } from '@/queries/use-stored-text';
import { tones } from '@/theme';
import { NoticeLine } from './notice-line';

export function useIsStorageAtRisk(): boolean {
  const asked = { queryKey: keys.storageKept, queryFn: isStorageKept };
  // A browser may change its mind, as it does once the app is installed.
  return useQuery({ ...asked, refetchInterval: false }).data === false;
}

/** Says that the browser has refused to keep the storage. Only the Sync screen says it for good. */
export function StorageWarning({ staysShown }: { staysShown?: boolean }): ReactElement | null {
  const [hidden, setHidden] = useStoredText('storage-warning-hidden');
  const [isOpen, setIsOpen] = useState(!!staysShown);
  if (!useIsStorageAtRisk() || (!staysShown && hidden !== '')) return null;
  return (
    <NoticeLine
      tone={tones.warning}
      icon="sd-storage"
      title={t`This browser may delete unsent work`}
      detail={t`It has refused to keep the storage if space runs short. Add the app to your home screen, and keep some space free.`}
      isOpen={isOpen}
      onPress={() => setIsOpen(!isOpen)}
      action={
        !staysShown && (
          <IconButton
            label={t`Hide this warning`}
            icon="close"
            color={tones.warning.text}
            onPress={() => setHidden('yes')}
          />
        )
      }
    />
  );
}
