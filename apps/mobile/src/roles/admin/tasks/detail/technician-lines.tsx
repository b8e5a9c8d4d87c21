import { isOpen, receiptOf, type Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { CallButton } from '@/components/call-button';
import { DetailLine } from '@/components/detail-line';
import { formatMoment } from '@/components/format';
import { Row } from '@/components/layout';
import { useNow } from '@/queries/session';
import { colors, fonts } from '@/theme';
import { ArrivalLine } from '../../live/arrival';
import { ContactLine } from '../../live/contact';
import { useLiveRow } from '../../queries/live';
import { useTeam } from '../../queries/team';
import { textAction } from '../text-technician';

const SUBJECTS = { assignment: 'Assignment', edit: 'The edit', cancellation: 'Cancellation' };

function Receipt({ task }: { task: Task }): ReactElement | null {
  const now = useNow();
  const receipt = receiptOf(task);
  if (!receipt) return null;
  const subject = SUBJECTS[receipt.about];
  return receipt.seenAt ? (
    <DetailLine icon="done-all">{`${subject} reached their phone: ${formatMoment(receipt.seenAt, now)}`}</DetailLine>
  ) : (
    <DetailLine
      icon="hourglass-empty"
      color={colors.warning}
    >{`${subject} has not reached their phone yet`}</DetailLine>
  );
}

/** Who has the task, and whether their phone knows. */
export function TechnicianLines({ task }: { task: Task }): ReactElement {
  const live = useLiveRow(task);
  const member = useTeam().data?.find(({ id }) => id === task.technicianId);
  const { technician, status } = task;
  if (!technician) return <Text style={fonts.body}>No technician</Text>;
  const text = textAction(task);

  return (
    <>
      <Text style={fonts.strong}>{technician.name}</Text>
      {technician.state === 'disabled' && isOpen(status) && (
        <DetailLine icon="block" color={colors.danger}>
          This account is disabled. Reassign the task.
        </DetailLine>
      )}
      <Receipt task={task} />
      {text && (
        <Row>
          <CallButton phone={technician.phone} label="Call" />
          <Button isSmall look="tinted" {...text} />
        </Row>
      )}
      {status === 'assigned' && member?.hasAlerts === false && (
        <DetailLine icon="notifications-off" color={colors.warning}>
          Their phone does not ring for new tasks. Call if it is urgent.
        </DetailLine>
      )}
      <ArrivalLine task={task} />
      {live && <ContactLine row={live} />}
    </>
  );
}
