import type { Notice } from '@dispatch/client';
import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { formatChange, formatMoment, joinParts } from '@/components/format';
import { stepName } from '@/components/timeline/wording';
import { useAction } from '@/components/use-action';
import { useNow } from '@/queries/session';
import { useTechnician, useWork } from '../use-technician';

const OUTCOMES = {
  edited: 'Your progress is kept.',
  refused: 'The admin can see what you sent:',
  set_aside: 'The server could not take this, so tell your admin:',
};

function NoticeBanner({ notice }: { notice: Notice }): ReactElement {
  const { work } = useTechnician();
  const now = useNow();
  const dismissal = useAction();
  const isSetAside = notice.kind === 'set_aside';
  return (
    <Banner
      tone={notice.kind === 'edited' ? 'info' : 'danger'}
      title={isSetAside ? 'Needs attention' : notice.message}
      lines={[
        notice.taskTitle,
        isSetAside && notice.message,
        ...notice.changes.map(formatChange),
        OUTCOMES[notice.kind],
        ...notice.steps.map((step) =>
          joinParts(stepName(step.toStatus), formatMoment(step.at, now), step.note),
        ),
        dismissal.error,
      ]}
      actions={[
        { label: 'Dismiss', onPress: () => dismissal.run(() => work.dismissNotice(notice.id)) },
      ]}
    />
  );
}

/** What went differently from how the technician left it. Each stays until dismissed. */
export function Notices({
  about = () => true,
}: {
  about?: (taskId: string) => boolean;
}): ReactElement[] {
  return useWork((state) => state.notices)
    .filter((notice) => about(notice.taskId))
    .map((notice) => <NoticeBanner key={notice.id} notice={notice} />);
}
