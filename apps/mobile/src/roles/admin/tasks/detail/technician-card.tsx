import { isOpen, type LiveTechnician, type Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { CallButton } from '@/components/call-button';
import { DetailLine } from '@/components/detail-line';
import { formatMoment } from '@/components/format';
import { Card, Row, Section } from '@/components/layout';
import { colors, fonts } from '@/components/theme';
import { useNow } from '@/queries/session';
import { ContactLine } from '../../map/contact';

export function TechnicianCard({
  task,
  live,
}: {
  task: Task;
  live?: LiveTechnician;
}): ReactElement | null {
  const now = useNow();
  const { technician, status, seenAt } = task;
  if (!technician) return null;

  const news = status === 'cancelled' ? 'The cancellation' : 'The assignment';
  return (
    <Section title="Technician">
      <Card>
        <Text style={fonts.title}>{technician.name}</Text>
        {technician.state === 'disabled' && isOpen(status) && (
          <DetailLine icon="block" color={colors.danger}>
            This account is disabled. Reassign the task.
          </DetailLine>
        )}
        {seenAt ? (
          <DetailLine icon="done-all">{`${news} reached their phone: ${formatMoment(seenAt, now)}`}</DetailLine>
        ) : (
          <DetailLine
            icon="hourglass-empty"
            color={colors.warning}
          >{`${news} has not reached their phone yet`}</DetailLine>
        )}
        {live && <ContactLine row={live} />}
        {technician.phone && (
          <Row>
            <CallButton phone={technician.phone} />
          </Row>
        )}
      </Card>
    </Section>
  );
}
