import type { TaskAction } from '@dispatch/domain';
import { useEffect } from 'react';
import { create } from 'zustand';
import { reportCrash } from '@/platform/crash-reports';
import { readPreference, writePreference } from '@/platform/preferences';
import { useSession } from '@/queries/session';

const useDrafts = create<Record<string, string>>(() => ({}));

/** Text that outlives its screen and a restart. Each user has their own. */
export function useDraft(
  purpose: TaskAction | 'note',
  taskId: string,
): [string, (text: string) => void] {
  const key = `draft:${useSession().user.id}:${purpose}:${taskId}`;
  const text = useDrafts((drafts) => drafts[key] ?? '');

  useEffect(() => {
    readPreference(key)
      .then((stored) => useDrafts.setState((drafts) => ({ [key]: drafts[key] ?? stored ?? '' })))
      .catch(reportCrash);
  }, [key]);

  function setText(next: string): void {
    useDrafts.setState({ [key]: next });
    writePreference(key, next || null).catch(reportCrash);
  }

  return [text, setText];
}
