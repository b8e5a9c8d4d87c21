import type { Day, LiveTechnician, Task } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shopClock } from '@/components/format';
import { surfaces, useIsDesk } from '@/components/layout';
import { type MapPin, MapView } from '@/components/map';
import type { HomeProps } from '@/navigation/routes';
import { useNow } from '@/queries/session';
import { colors } from '@/theme';
import { MoveSheet } from '../assign/move-sheet';
import { technicianPins } from '../live/contact';
import { useLiveTechnicians } from '../queries/live';
import { useDay } from '../queries/tasks';
import { assignedTogether, jobPins, missingDestinations } from './job-pins';
import { PeopleList } from './people-list';

const NO_ROWS: LiveTechnician[] = [];
const SIDE_LIST_WIDTH = 340;

interface MapProps extends Pick<HomeProps, 'open'> {
  rows: LiveTechnician[];
  jobs: MapPin[];
  day: Day | undefined;
  followedId: string | undefined;
  onFollow: (technicianId: undefined) => void;
  onAssign: (tasks: Task[]) => void;
}

const DayMap = memo(function DayMap(props: MapProps): ReactElement {
  const { rows, jobs, day, followedId, open, onFollow, onAssign } = props;
  const pins = [...technicianPins(rows, useNow()), ...missingDestinations(rows, jobs), ...jobs];

  function openPin(id: string): void {
    const unassigned = assignedTogether(id, day?.tasks ?? []);
    if (unassigned.length > 0) onAssign(unassigned);
    else open('Task', { id: rows.find((row) => row.technicianId === id)?.taskId ?? id });
  }

  return (
    <MapView
      label="Technicians and today’s jobs"
      pins={pins}
      followedId={followedId}
      onFitAll={() => onFollow(undefined)}
      onPinPress={openPin}
      style={styles.map}
    />
  );
});

export function LiveMap({ open }: HomeProps): ReactElement {
  const live = useLiveTechnicians(useIsFocused());
  const { day: today, time } = shopClock(useNow());
  const dayQuery = useDay(today);
  const day = dayQuery.data;
  const [pickedId, setPickedId] = useState<string>();
  const [toAssign, setToAssign] = useState<Task[]>([]);
  const isDesk = useIsDesk();

  const rows = live.data ?? NO_ROWS;
  const jobs = useMemo(
    () => (day ? jobPins(day.tasks, { day: day.today, time }) : []),
    [day, time],
  );
  const hasMap = rows.length + jobs.length > 0;
  // Following someone ends with their visit, and must not come back with their next one.
  if (pickedId && !rows.some((row) => row.technicianId === pickedId)) setPickedId(undefined);

  // Hundreds of pins are redrawn after the list and in slices, between which the page still answers.
  const onMap = useDeferredValue(useMemo(() => ({ rows, jobs, day }), [rows, jobs, day]));
  const closeSheet = (): void => setToAssign([]);

  return (
    <View style={[surfaces.page, isDesk && styles.sideBySide]}>
      {hasMap && (
        <DayMap
          {...onMap}
          followedId={pickedId}
          open={open}
          onFollow={setPickedId}
          onAssign={setToAssign}
        />
      )}
      <View style={isDesk && hasMap ? styles.sideList : styles.lowerList}>
        <PeopleList
          query={dayQuery.error ? dayQuery : live}
          rows={live.data}
          day={day}
          followedId={pickedId}
          open={open}
          onFollow={setPickedId}
        />
      </View>
      {toAssign.length > 0 && <MoveSheet tasks={toAssign} to="technician" onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row-reverse' },
  map: { flex: 3 },
  lowerList: { flex: 2, borderTopWidth: 1, borderTopColor: colors.border },
  sideList: { width: SIDE_LIST_WIDTH, borderRightWidth: 1, borderRightColor: colors.border },
});
