import type { QueuedStep, SenderState } from '@dispatch/client';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/badge';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { formatAgo, formatMoment, joinParts } from '@/components/format';
import { Card, Row, Section } from '@/components/layout';
import { Page } from '@/components/page';
import { stepName } from '@/components/timeline/wording';
import { useAction } from '@/components/use-action';
import { useNow } from '@/queries/session';
import { colors, fonts, tones } from '@/theme';
import { useTechnician, useWork } from '../use-technician';
import { describeWaiting, SYNC_MARKS } from './sync-marks';
import { useProblem } from './use-problem';

const OUT_OF_DATE = { label: 'Not up to date', icon: 'cloud-off', tone: tones.warning } as const;
const SENDING = { step: 'Sending your work', pings: 'Sending your position', refresh: null };

/** A refresh comes and goes too quickly to be worth a line. */
function describeSender(state: SenderState, hasWaiting: boolean): string | null {
  if (!hasWaiting) return null;
  if (state.phase === 'sending') return SENDING[state.kind] ?? 'Checking for changes first';
  if (state.phase === 'signed_out') return 'Waiting for you to sign in again';
  if (state.phase !== 'waiting') return null;
  return state.problem ? 'Waiting to try again' : 'Waiting to send the next positions together';
}

function WaitingStep({ step, blockedBy }: { step: QueuedStep; blockedBy?: string }): ReactElement {
  const { work } = useTechnician();
  const now = useNow();
  const action = useAction();
  return (
    <Card>
      <Text style={fonts.strong}>
        {joinParts(stepName(step.toStatus, step.fromStatus), step.taskTitle)}
      </Text>
      {step.note && <Text style={fonts.body}>{step.note}</Text>}
      <Text style={fonts.detail}>{formatMoment(step.at, now)}</Text>
      {blockedBy && (
        <DetailLine icon="error-outline" color={colors.warning}>
          {`Not getting through. ${blockedBy}`}
        </DetailLine>
      )}
      {blockedBy && step.kind === 'note' && (
        <Row>
          <Button
            isSmall
            look="tinted"
            label="Set this note aside"
            onPress={() => action.run(() => work.setAside(step.id))}
          />
        </Row>
      )}
      <ErrorBanner message={action.error} />
    </Card>
  );
}

export function SyncScreen(): ReactElement {
  const { work } = useTechnician();
  const state = useWork((all) => all);
  const problem = useProblem();
  const now = useNow();
  const retry = useAction();
  const waiting = describeWaiting(state);
  const doing = useStore(work.senderState, (sender) => describeSender(sender, waiting !== null));
  const { steps, blocked } = state;
  const isFirstOfTask = (step: QueuedStep): boolean =>
    steps.find(({ taskId }) => taskId === step.taskId) === step;
  // What blocks a step is said on its card.
  const otherError = Object.keys(blocked).length === 0 ? state.lastError : null;
  const trouble = problem ? [problem.title, problem.advice].filter(Boolean).join('. ') : otherError;

  return (
    <Page
      footer={
        <Button
          icon="sync"
          label="Retry"
          isBusy={retry.isBusy}
          onPress={() => retry.run(() => work.retryNow())}
        />
      }
    >
      <Card>
        <Row>
          <Badge {...(problem && state.sync === 'synced' ? OUT_OF_DATE : SYNC_MARKS[state.sync])} />
        </Row>
        <Text style={fonts.heading}>{waiting ? `${waiting} waiting` : 'Nothing is waiting'}</Text>
        {trouble && (
          <DetailLine icon="error-outline" color={colors.warning}>
            {trouble}
          </DetailLine>
        )}
        {doing && <DetailLine icon="schedule">{doing}</DetailLine>}
        <DetailLine icon="history">{`Last sync: ${state.lastSyncAt ? formatAgo(state.lastSyncAt, now) : 'never'}`}</DetailLine>
        <Text style={fonts.detail}>
          Your work stays here until the server has it, with the time at which you did it. Sending
          is tried again by itself.
        </Text>
      </Card>
      {steps.length > 0 && (
        <Section title="Waiting, oldest first">
          {steps.map((step) => (
            <WaitingStep
              key={step.id}
              step={step}
              blockedBy={!problem && isFirstOfTask(step) ? blocked[step.taskId] : undefined}
            />
          ))}
        </Section>
      )}
    </Page>
  );
}
