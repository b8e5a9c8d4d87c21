import { HOUR, isCurrentPosition, VISIT_REMINDER_MS } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { DetailLine } from '@/components/detail-line';
import { useNow } from '@/queries/session';
import { colors } from '@/theme';
import { useLocation, useTechnician } from '../use-technician';
import { LocationBanner } from './location-banner';
import { LIMIT_HOURS, useSharing } from './sharing';

export const QUESTIONS = { arrival: 'Arrived?', departure: 'Still on this visit?' };

/** The question that the technician's position raises, if any. */
export function useQuestion(): keyof typeof QUESTIONS | null {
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
  return openForMs >= VISIT_REMINDER_MS
    ? `This visit has been open for ${Math.floor(openForMs / HOUR)} hours`
    : null;
}

/** For the top of the current visit's task: what keeps the admin from following it. */
export function VisitBanners(): ReactElement {
  const reminder = useLongVisitReminder();
  const isPastLimit = useLocation((view) => view.isPastLimit);
  const advice = isPastLimit
    ? `Sharing stops after ${LIMIT_HOURS} hours. Complete the task, or pause it and start travel again.`
    : 'If you have left, complete or pause it. That also stops sharing your location.';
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
          title={QUESTIONS.arrival}
          lines={['You are near the customer’s pin.']}
          actions={[{ label: 'Not yet', onPress: dismissArrivalPrompt }]}
        />
      )}
      {question === 'departure' && (
        <Banner
          icon="directions-car"
          title={QUESTIONS.departure}
          lines={['You have left the site. Complete or pause to stop sharing.']}
          actions={[{ label: 'I am coming back', onPress: dismissDeparturePrompt }]}
        />
      )}
      <DetailLine isBrief icon={icon} color={isFine ? undefined : colors.warning}>
        {state === 'no_fix' ? `${label}. Move outside or near a window` : label}
      </DetailLine>
    </>
  );
}
