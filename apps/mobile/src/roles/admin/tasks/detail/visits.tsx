import { CHECK_REASON_LABELS, paperView, type Task, type Visit } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { DetailLine } from '@/components/detail-line';
import { formatClock, formatMinutes, formatMoment, joinParts } from '@/components/format';
import { Card, Section } from '@/components/layout';
import { PrintPage } from '@/components/print-page';
import { useNow } from '@/queries/session';
import { colors, fonts } from '@/theme';
import { useVisits } from '../../queries/tasks';
import { VisitReport } from './visit-report';

function VisitLines({ visit }: { visit: Visit }): ReactElement {
  const { startedAt, arrivedAt, endedAt } = visit;
  const start = formatMoment(startedAt, useNow());
  return (
    <View>
      <Text style={fonts.strong}>
        {joinParts(
          visit.technicianName,
          endedAt ? `${start}–${formatClock(endedAt)}` : `${start}, under way`,
        )}
      </Text>
      <Text style={fonts.detail}>
        {joinParts(
          `${formatMinutes(visit.travelMinutes)} travelling`,
          arrivedAt && `${formatMinutes(visit.onSiteMinutes)} on site`,
          visit.endedBy === 'pause' && 'paused',
          visit.endedBy === 'admin' && 'ended by an admin',
          visit.isForFormerCustomer && 'for the former customer',
        )}
      </Text>
      {visit.checkReasons.map((reason) => (
        <DetailLine key={reason} icon="flag" color={colors.warning}>
          {`Check: ${CHECK_REASON_LABELS[reason]}`}
        </DetailLine>
      ))}
    </View>
  );
}

/** A task's visits on its screen, and its report on paper. */
export function Visits({ task }: { task: Task }): ReactElement {
  const { data: visits = [] } = useVisits(task);
  return (
    <>
      {visits.length > 0 && (
        <Section title="Visits">
          <Card>
            {visits.map((visit, index) => (
              <VisitLines key={index} visit={visit} />
            ))}
          </Card>
        </Section>
      )}
      <PrintPage>
        <VisitReport paper={paperView(task, visits)} />
      </PrintPage>
    </>
  );
}
