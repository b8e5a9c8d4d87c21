import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { formatAgo, formatMoment, joinParts } from '@/components/format';
import { Card, Row, Section } from '@/components/layout';
import { Page } from '@/components/page';
import { colors, fonts } from '@/theme';
import { stepName } from '@/components/timeline/wording';
import { useAction } from '@/components/use-action';
import { useNow } from '@/queries/session';
import { useTechnician, useWork } from '../use-technician';
import { describeWaiting, SYNC_MARKS } from './sync-marks';

export function SyncScreen(): ReactElement {
  const { work } = useTechnician();
  const state = useWork((all) => all);
  const now = useNow();
  const retry = useAction();
  const waiting = describeWaiting(state);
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
          <Badge {...SYNC_MARKS[state.sync]} />
        </Row>
        <Text style={fonts.heading}>{waiting ? `${waiting} waiting` : 'Nothing is waiting'}</Text>
        <DetailLine icon="history">{`Last sync: ${state.lastSyncAt ? formatAgo(state.lastSyncAt, now) : 'never'}`}</DetailLine>
        {state.lastError && (
          <DetailLine icon="error-outline" color={colors.warning}>
            {state.lastError}
          </DetailLine>
        )}
        <Text style={fonts.detail}>
          Your work stays here until the server has it, with the time at which you did it. Sending
          is tried again by itself.
        </Text>
      </Card>
      {state.steps.length > 0 && (
        <Section title="Waiting, oldest first">
          {state.steps.map((step) => (
            <Card key={step.id}>
              <Text style={fonts.strong}>{joinParts(stepName(step.toStatus), step.taskTitle)}</Text>
              {step.note && <Text style={fonts.body}>{step.note}</Text>}
              <Text style={fonts.detail}>{formatMoment(step.at, now)}</Text>
            </Card>
          ))}
        </Section>
      )}
    </Page>
  );
}
