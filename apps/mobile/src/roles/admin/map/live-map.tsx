import type { LiveTechnician } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, memo, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/badge';
import { Chip, Chips } from '@/components/chip';
import { DetailLine } from '@/components/detail-line';
import { surfaces, useIsDesk } from '@/components/layout';
import { CardList } from '@/components/lists/card-list';
import { ListCard } from '@/components/lists/list-card';
import { OutOfDateBanner } from '@/components/load-state';
import { colors, statusTones, widths } from '@/theme';
import type { HomeProps } from '@/navigation/routes';
import { MapView } from '@/components/map';
import { useNow } from '@/queries/session';
import { TechnicianFilter } from '../search/technician-filter';
import { ContactLine, technicianPins } from '../live/contact';
import { useLiveTechnicians } from '../queries/live';

const NOBODY = {
  icon: 'explore',
  title: 'No technicians on a visit',
  hint: 'A technician shows here from Start travel until the task is complete.',
} as const;
/** Beyond this, a searchable list is quicker than a line of chips. */
const MOST_CHIPS = 8;

interface PinsProps {
  rows?: LiveTechnician[];
  fitKey?: string;
  onOpenTask: (id: string) => void;
}

const Pins = memo(function Pins({ rows = [], fitKey, onOpenTask }: PinsProps): ReactElement {
  function openVisitOf(technicianId: string): void {
    const row = rows.find((candidate) => candidate.technicianId === technicianId);
    if (row) onOpenTask(row.taskId);
  }
  return (
    <MapView
      label="Technicians on a visit"
      pins={technicianPins(rows, useNow())}
      fitKey={fitKey}
      onPinPress={openVisitOf}
      style={styles.map}
    />
  );
});

function VisitCard({ row, onPress }: { row: LiveTechnician; onPress: () => void }): ReactElement {
  return (
    <ListCard
      testID={`visit-${row.technicianId}`}
      title={row.name}
      badge={<StatusBadge status={row.status} />}
      stripe={statusTones[row.status].solid}
      onPress={onPress}
    >
      <DetailLine isBrief icon="assignment">
        {row.taskTitle}
      </DetailLine>
      <ContactLine isBrief row={row} />
    </ListCard>
  );
}

export function LiveMap({ open }: HomeProps): ReactElement {
  const live = useLiveTechnicians(useIsFocused());
  const [pickedId, setPickedId] = useState<string>();
  const isDesk = useIsDesk();

  const everyone = live.data ?? [];
  const hasMap = everyone.length > 0;
  // A filter on someone who has finished would hide all the others, so it lapses.
  const picked = everyone.find((row) => row.technicianId === pickedId);
  const rows = useMemo(() => (picked ? [picked] : live.data), [picked, live.data]);

  // Hundreds of pins are redrawn after the list and in slices, between which the page still answers.
  const onMap = useDeferredValue(useMemo(() => ({ rows, fitKey: pickedId }), [rows, pickedId]));
  const openTask = useCallback((id: string) => open('Task', { id }), [open]);

  const renderVisit = useCallback(
    (row: LiveTechnician) => <VisitCard row={row} onPress={() => openTask(row.taskId)} />,
    [openTask],
  );

  const filter = (
    <Chips scrolls={!isDesk}>
      {everyone.length > MOST_CHIPS ? (
        <TechnicianFilter
          technicianId={picked?.technicianId}
          among={everyone.map((row) => row.technicianId)}
          onChange={setPickedId}
        />
      ) : (
        [undefined, ...everyone].map((row) => (
          <Chip
            key={row?.technicianId ?? 'all'}
            label={row?.name ?? 'Everyone'}
            isSelected={row === picked}
            onPress={() => setPickedId(row?.technicianId)}
          />
        ))
      )}
    </Chips>
  );
  return (
    <View style={[surfaces.page, isDesk && styles.sideBySide]}>
      {hasMap && <Pins {...onMap} onOpenTask={openTask} />}
      <View style={isDesk && hasMap ? styles.sideList : styles.lowerList}>
        <CardList
          items={rows}
          query={live}
          keyOf={(row) => row.technicianId}
          empty={NOBODY}
          header={
            <>
              {live.data && <OutOfDateBanner query={live} />}
              {everyone.length > 1 && filter}
            </>
          }
          renderItem={renderVisit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row-reverse' },
  map: { flex: 5 },
  lowerList: { flex: 4, borderTopWidth: 1, borderTopColor: colors.border },
  sideList: { width: widths.list, borderRightWidth: 1, borderRightColor: colors.border },
});
