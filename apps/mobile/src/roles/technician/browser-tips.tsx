import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/banner';
import { browserSharing } from '@/platform/browser-sharing';
import { reportCrash } from '@/platform/crash-reports';
import { installer } from '@/platform/install';
import { useStoredText } from '@/queries/use-stored-text';
import { useLocation, useWork } from './use-technician';

/** Whether this device has yet to be told something, and the function that says it has been. */
function useOnce(key: string): [boolean, () => void] {
  const [told, setTold] = useStoredText(key);
  return [told === '', () => setTold('yes')];
}

export function InstallOffer(): ReactElement | null {
  const [isNew, dismiss] = useOnce('told-install');
  const way = useStore(installer);
  // On an iPhone the installed app has a storage of its own, so unsent steps would stay behind.
  const isIdle = useWork(
    ({ visit, steps, notices, handIns }) =>
      !visit &&
      steps.length === 0 &&
      [...notices, ...handIns].every((kept) => kept.steps.length === 0),
  );
  if (!isNew || !way || !isIdle) return null;

  function install(): void {
    dismiss();
    if (way && way !== 'by_hand') way.prompt().catch(reportCrash);
  }
  return (
    <Banner
      tone="info"
      icon="add-to-home-screen"
      title={t`Put this app on your home screen`}
      lines={[way === 'by_hand' && t`Tap Share, then “Add to Home Screen”, and sign in there.`]}
      actions={[
        way !== 'by_hand' && { label: t`Install`, onPress: install },
        { label: way === 'by_hand' ? t`Got it` : t`No, thanks`, onPress: dismiss },
      ]}
    />
  );
}

export function NavigateTip(): ReactElement | null {
  const [isNew, dismiss] = useOnce('told-navigate');
  const isDriving = useWork(({ visit }) => visit?.status === 'en_route');
  const isTracking = useLocation((view) => view.isTracking);
  if (!browserSharing || !isNew || !isDriving || !isTracking) return null;
  return (
    <Banner
      tone="info"
      icon="info-outline"
      title={t`Navigate pauses location sharing`}
      lines={[t`A browser shares only while this page is on screen. The admin sees why.`]}
      actions={[{ label: t`Got it`, onPress: dismiss }]}
    />
  );
}
