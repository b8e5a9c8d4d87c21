import { HOUR, isCurrentPosition, VISIT_REMINDER_MS } from '@dispatch/domain';
import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { DetailLine } from '@/components/detail-line';
import { useNow } from '@/queries/session';
import { colors } from '@/theme';
import { useLocation, useTechnician } from '../use-technician';
import { LocationBanner } from './location-banner';
import { limitHours, useSharing } from './sharing';

type Question = 'arrival' | 'departure';

export function askQuestion(question: Question): string {
  return question === 'arrival' ? t`Arrived?` : t`Still on this visit?`;
}

/** The question that the technician's position raises, if any. */
export function useQuestion(): Question | null {
  const now = useNow();
  return useLocation(({ arrivalPromptTaskId, departurePromptTaskId, position }) => {
    if (departurePromptTaskId) return 'departure';
    const isNear = arrivalPromptTaskId && position && isCurrentPosition(position.at, now);
    return isNear ? 'arrival' : null;
  });
}

/** A reminder, once the visit has been open for so long that it was probably forgotten. */
export function useLongVisitReminder(): string | null {
  const now = useNow();
  const openForMs = now - (useLocation(({ visit }) => visit?.startedAt) ?? now);
  const hours = Math.floor(openForMs / HOUR);
  return openForMs >= VISIT_REMINDER_MS
    ? plural(hours, {
        one: 'This visit has been open for # hour',
        other: 'This visit has been open for # hours',
      })
    : null;
}

/** For the top of the current visit's task: what keeps the admin from following it. */
export function VisitBanners(): ReactElement {
  const reminder = useLongVisitReminder();
  const isPastLimit = useLocation((view) => view.isPastLimit);
  const advice = isPastLimit
    ? t`Sharing stops after ${limitHours} hours. Complete the task, or pause it and start travel again.`
    : t`If you have left, complete or pause it. That also stops sharing your location.`;
  return (
    <>
      {reminder && <Banner icon="schedule" title={reminder} lines={[advice]} />}
      <LocationBanner />
    </>
  );
}

/** For above the current visit's buttons. */
export function VisitStatus(): ReactElement {
  const { dismissArrivalPrompt, dismissDeparturePrompt } = useTechnician();
  const question = useQuestion();
  const { state, icon, label } = useSharing();
  const isFine = state === 'sharing' || state === 'starting' || state === 'elsewhere';
  return (
    <>
      {question === 'arrival' && (
        <Banner
          tone="info"
          icon="place"
          title={askQuestion(question)}
          lines={[t`You are near the customer’s pin.`]}
          actions={[{ label: t`Not yet`, onPress: dismissArrivalPrompt }]}
        />
      )}
      {question === 'departure' && (
        <Banner
          icon="directions-car"
          title={askQuestion(question)}
          lines={[t`You have left the site. Complete or pause to stop sharing.`]}
          actions={[{ label: t`I am coming back`, onPress: dismissDeparturePrompt }]}
        />
      )}
      <DetailLine isBrief icon={icon} color={isFine ? undefined : colors.warning}>
        {state === 'no_fix' ? t`No GPS fix. Move outside or near a window` : label}
      </DetailLine>
    </>
  );
}
