import type { SyncStatus, WorkState } from '@dispatch/client';
import { msg, plural, t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Badge } from '@/components/badge';
import { IconButton } from '@/components/button';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { i18n } from '@/i18n';
import type { HomeProps } from '@/navigation/routes';
import { colors, tones } from '@/theme';
import { useTechnician, useWork } from '../use-technician';
import { NoticeLine } from './notice-line';
import { useIsStorageAtRisk } from './storage-warning';
import { useProblem } from './use-problem';

const MOST_TITLES = 3;

const SYNC_BADGES = {
  synced: { label: msg`Synced`, icon: 'cloud-done', tone: tones.good },
  out_of_date: { label: msg`Not up to date`, icon: 'cloud-off', tone: tones.warning },
  saved: { label: msg`Saved on this phone`, icon: 'cloud-queue', tone: tones.warning },
  not_synced: { label: msg`Not synced`, icon: 'cloud-off', tone: tones.danger },
} as const;

const setAsideCount = ({ notices }: WorkState): number =>
  notices.flatMap(({ kind, steps }) => (kind === 'set_aside' ? steps : [])).length;

/** How the phone stands as a whole. A step that was set aside has not arrived either. */
export function overallStatus(state: WorkState): keyof typeof SYNC_BADGES {
  if (setAsideCount(state) > 0) return 'not_synced';
  if (state.sync !== 'synced') return state.sync;
  if (state.handIns.length > 0) return 'saved';
  return state.problem ? 'out_of_date' : 'synced';
}

export function describeWaiting(state: WorkState): string | null {
  const stepCount = state.steps.length + setAsideCount(state);
  const { pingCount } = state;
  const taskCount = state.handIns.length;
  const waiting = [
    taskCount > 0 && plural(taskCount, { one: '# task', other: '# tasks' }),
    stepCount > 0 && plural(stepCount, { one: '# step', other: '# steps' }),
    pingCount > 0 && plural(pingCount, { one: '# position', other: '# positions' }),
  ]
    .filter(Boolean)
    .join(', ');
  return waiting ? t`Not sent yet: ${waiting}` : null;
}

export function SyncStatusBadge({ status }: { status: keyof typeof SYNC_BADGES }): ReactElement {
  return <Badge {...SYNC_BADGES[status]} label={i18n._(SYNC_BADGES[status].label)} />;
}

export function SyncBadge({ status }: { status: SyncStatus }): ReactElement | null {
  return status === 'synced' ? null : <SyncStatusBadge status={status} />;
}

export function SyncButton({ open }: Pick<HomeProps, 'open'>): ReactElement {
  const icon = useWork((state) =>
    state.isOffline ? 'cloud-off' : SYNC_BADGES[overallStatus(state)].icon,
  );
  return (
    <IconButton
      label={t`Sync status`}
      icon={icon}
      color={colors.onDark}
      onPress={() => open('Sync')}
    />
  );
}

export function RestoreLine(): ReactElement | null {
  const { work } = useTechnician();
  const restore = useWork((state) => state.restore);
  const lostCount = useWork(({ handIns }) => handIns.length);
  const dismissing = useGuardedMutation(() => work.dismissRestore());
  const [isOpen, setIsOpen] = useState(false);
  const line = {
    icon: 'settings-backup-restore',
    isOpen,
    onPress: () => setIsOpen(!isOpen),
  } as const;
  if (lostCount > 0)
    return (
      <NoticeLine
        {...line}
        tone={tones.warning}
        title={t`Waiting for your admin to confirm a restore`}
        detail={plural(lostCount, {
          one: 'The server has lost # task. Your work is kept on this phone, and sent once the admin confirms.',
          other:
            'The server has lost # tasks. Your work is kept on this phone, and sent once the admin confirms.',
        })}
      />
    );
  if (!restore) return null;

  const count = restore.lostTitles.length;
  const lost =
    count > MOST_TITLES
      ? plural(count, { one: '# task', other: '# tasks' })
      : restore.lostTitles.join(', ');
  const sentences = [
    restore.resentCount > 0 && t`Your work since then is sent again.`,
    count > 0 && t`Handed back to the admin: ${lost}.`,
    t`Check your tasks: recent changes may be undone.`,
  ];
  return (
    <NoticeLine
      {...line}
      tone={tones.info}
      title={t`The server was restored from a backup`}
      detail={dismissing.errorMessage ?? sentences.filter(Boolean).join(' ')}
      action={
        <IconButton
          label={t`Dismiss`}
          icon="close"
          color={tones.info.text}
          onPress={() => dismissing.mutate()}
        />
      }
    />
  );
}

/** Says why the screen may be behind the server, or the server behind the screen. */
export function OfflineBanner({ onDetails }: { onDetails: () => void }): ReactElement {
  const problem = useProblem();
  const isStuck = useWork(({ sync }) => sync === 'not_synced');
  const promise = useIsStorageAtRisk()
    ? t`Your work is sent later. Keep this page open.`
    : t`Your work is kept and sent later.`;
  return (
    <>
      {(problem || isStuck) && (
        <NoticeLine
          tone={tones.warning}
          icon="cloud-off"
          title={problem?.title ?? t`Some of your work is not getting through`}
          detail={problem?.advice ?? promise}
          onPress={onDetails}
        />
      )}
      <RestoreLine />
    </>
  );
}
