import type { Problem, QueuedStep, SenderState } from '@dispatch/client';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { formatAgo, formatMoment, joinParts } from '@/components/format';
import { Card, Row, Section } from '@/components/layout';
import { Page } from '@/components/page';
import { noteInWords } from '@/components/ready-reasons';
import { Text } from '@/components/text';
import { stepName } from '@/components/timeline/wording';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { useNow } from '@/queries/session';
import { colors, fonts } from '@/theme';
import { useTechnician, useWork } from '../use-technician';
import { Notices } from './notices';
import { StorageWarning } from './storage-warning';
import { describeWaiting, SyncStatusBadge, overallStatus, RestoreLine } from './sync-status';
import { describeProblem, useProblem } from './use-problem';

/** A refresh comes and goes too quickly to be worth a line. */
function describeSender(state: SenderState, hasWaiting: boolean): string | null {
  if (!hasWaiting) return null;
  if (state.phase === 'sending') {
    if (state.kind === 'refresh') return t`Checking for changes first`;
    return state.kind === 'step' ? t`Sending your work` : t`Sending your position`;
  }
  if (state.phase === 'signed_out') return t`Waiting for you to sign in again`;
  if (state.phase !== 'waiting') return null;
  return state.problem ? t`Waiting to try again` : t`Waiting to send the next positions together`;
}

function WaitingStep({
  step,
  blockedBy,
}: {
  step: QueuedStep;
  blockedBy?: Problem['reason'];
}): ReactElement {
  const { work } = useTechnician();
  const now = useNow();
  const settingAside = useGuardedMutation(() => work.setAside(step.id));
  const reason = blockedBy && describeProblem(blockedBy).title;
  return (
    <Card>
      <Text style={fonts.strong}>
        {joinParts(stepName(step.toStatus, step.fromStatus), step.taskTitle)}
      </Text>
      {step.note && <Text style={fonts.body}>{noteInWords(step.note)}</Text>}
      <Text style={fonts.detail}>{formatMoment(step.at, now)}</Text>
      {reason && (
        <DetailLine icon="error-outline" color={colors.warning}>
          {t`Not getting through. ${reason}`}
        </DetailLine>
      )}
      {blockedBy && step.kind === 'note' && (
        <Row>
          <Button
            isSmall
            look="tinted"
            label={t`Set this note aside`}
            onPress={() => settingAside.mutate()}
          />
        </Row>
      )}
      <ErrorBanner message={settingAside.errorMessage} />
    </Card>
  );
}

export function SyncScreen(): ReactElement {
  const { work } = useTechnician();
  const state = useWork((all) => all);
  const problem = useProblem();
  const now = useNow();
  const retry = useGuardedMutation(() => work.retryNow());
  const waiting = describeWaiting(state);
  const doing = useStore(work.senderState, (sender) => describeSender(sender, waiting !== null));
  const { steps, blocked } = state;
  const isFirstOfTask = (step: QueuedStep): boolean =>
    steps.find(({ taskId }) => taskId === step.taskId) === step;
  // What blocks a step is said on its card.
  const otherError =
    Object.keys(blocked).length === 0 && state.lastError && describeProblem(state.lastError).title;
  const ago = state.lastSyncAt && formatAgo(state.lastSyncAt, now);
  const trouble = problem ? [problem.title, problem.advice].filter(Boolean).join('. ') : otherError;

  return (
    <Page
      footer={
        <Button
          icon="sync"
          label={t`Retry`}
          isBusy={retry.isPending}
          onPress={() => retry.mutate()}
        />
      }
    >
      <Card>
        <Row>
          <SyncStatusBadge status={overallStatus(state)} />
        </Row>
        <Text style={fonts.name}>{waiting ?? t`Nothing is waiting`}</Text>
        {trouble && (
          <DetailLine icon="error-outline" color={colors.warning}>
            {trouble}
          </DetailLine>
        )}
        {doing && <DetailLine icon="schedule">{doing}</DetailLine>}
        <DetailLine icon="history">{ago ? t`Last sync: ${ago}` : t`Last sync: never`}</DetailLine>
        <Text style={fonts.detail}>
          {t`Your work stays here until the server has it, with the time at which you did it. Sending is tried again by itself.`}
        </Text>
      </Card>
      <RestoreLine />
      <Notices about={({ kind }) => kind === 'set_aside'} />
      <StorageWarning staysShown />
      {steps.length > 0 && (
        <Section title={t`Waiting, oldest first`}>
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
