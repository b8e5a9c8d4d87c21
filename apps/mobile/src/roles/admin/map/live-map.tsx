import {
  type Day,
  type LiveTechnician,
  mainArea,
  type Position,
  type Task,
} from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shopClock } from '@/components/format';
import { surfaces, useIsDesk } from '@/components/layout';
import { type MapPin, MapView } from '@/components/map';
import type { HomeProps } from '@/navigation/routes';
import { useNow } from '@/queries/session';
import { colors, space } from '@/theme';
import { showRefusals } from '../assign/batch';
import { MoveSheet } from '../assign/move-sheet';
import { useNeedsWarning } from '../assign/under-way-warning';
import { showMoveFailure, useMove } from '../assign/use-move';
import { DateRow } from '../days/date-row';
import { dayFromAddress } from '../days/day-from-address';
import { technicianPins } from '../live/contact';
import { useShopArea } from '../queries/customers';
import { useLiveTechnicians } from '../queries/live';
import { useDay } from '../queries/tasks';
import { PeopleList } from './people-list';
import { PlanList } from './plan-list';
import { assignedTogether, isOnMapOf, missingDestinations, taskPins } from './task-pins';

const NO_ROWS: LiveTechnician[] = [];

interface MapProps extends Pick<HomeProps, 'open'> {
  rows: LiveTechnician[];
  pins: MapPin[];
  day: Day | undefined;
  area: Position[];
  followedId: string | undefined;
  onUnfollow: () => void;
  onAssign: (tasks: Task[]) => void;
}

const DayMap = memo(function DayMap(props: MapProps): ReactElement {
  const { rows, pins, day, area, followedId, open, onUnfollow, onAssign } = props;
  const people = technicianPins(rows, useNow());
  const startNear = useMemo(() => mainArea(area), [area]);

  function openPin(id: string): void {
    const shown = day?.tasks.filter((task) => isOnMapOf(day.date, task, day.today));
    const unassigned = assignedTogether(id, shown ?? []);
    if (unassigned.length > 0) onAssign(unassigned);
    else open('Task', { id: rows.find((row) => row.technicianId === id)?.taskId ?? id });
  }

  return (
    <MapView
      label="Technicians and the day’s tasks"
      pins={[...people, ...missingDestinations(rows, pins), ...pins]}
      followedId={followedId}
      fitKey={day?.date}
      startNear={startNear}
      onFitAll={onUnfollow}
      onPinPress={openPin}
      style={styles.map}
    />
  );
});

/** Today is live. Any other day shows its plan. */
export function LiveMap({ open, params, setParams }: HomeProps): ReactElement {
  const { day: today, time } = shopClock(useNow());
  const date = dayFromAddress(params.date) ?? today;
  const isToday = date === today;
  const live = useLiveTechnicians(useIsFocused() && isToday);
  const dayQuery = useDay(date);
  const day = dayQuery.data?.date === date ? dayQuery.data : undefined;
  // Today's picked technician is followed. On another day, they get the pins that are tapped.
  const [pickedId, setPickedId] = useState<string>();
  const [toAssign, setToAssign] = useState<Task[]>([]);
  const move = useMove();
  const needsWarning = useNeedsWarning();
  const isDesk = useIsDesk();
  const area = useShopArea();

  const rows = (isToday && live.data) || NO_ROWS;
  const pins = useMemo(() => (day ? taskPins(day, { day: today, time }) : []), [day, today, time]);
  // At a desk the frame stays as it is, also for an empty day and while a day loads.
  const hasMap = rows.length + pins.length > 0 || (isDesk && area.length > 0);
  // Following someone ends with their visit, and must not come back with their next one.
  if (isToday && pickedId && !rows.some((row) => row.technicianId === pickedId))
    setPickedId(undefined);

  const unfollow = useCallback(() => isToday && setPickedId(undefined), [isToday]);
  const assign = useCallback(
    (tasks: Task[]) => {
      if (isToday || !pickedId || tasks.some(needsWarning)) return setToAssign(tasks);
      move(tasks, { technicianId: pickedId }).then(showRefusals, (error: unknown) =>
        showMoveFailure(tasks, error),
      );
    },
    [isToday, pickedId, move, needsWarning],
  );
  // Hundreds of pins are redrawn after the list and in slices, between which the page still answers.
  const onMap = useDeferredValue(useMemo(() => ({ rows, pins, day }), [rows, pins, day]));

  function showDay(chosen: string): void {
    setPickedId(undefined);
    setParams({ date: chosen === today ? undefined : chosen });
  }

  return (
    <View style={surfaces.page}>
      <View style={styles.days}>
        <DateRow date={date} onChange={showDay} />
      </View>
      <View style={[surfaces.page, isDesk && styles.sideBySide]}>
        {hasMap && (
          <DayMap
            {...onMap}
            area={area}
            followedId={isToday ? pickedId : undefined}
            open={open}
            onUnfollow={unfollow}
            onAssign={assign}
          />
        )}
        <View style={isDesk && hasMap ? styles.sideList : styles.lowerList}>
          {isToday ? (
            <PeopleList
              query={dayQuery.error ? dayQuery : live}
              rows={live.data}
              day={day}
              followedId={pickedId}
              open={open}
              onFollow={setPickedId}
            />
          ) : (
            <PlanList query={dayQuery} day={day} pickedId={pickedId} onPick={setPickedId} />
          )}
        </View>
      </View>
      {toAssign.length > 0 && (
        <MoveSheet tasks={toAssign} to="technician" onClose={() => setToAssign([])} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  days: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  sideBySide: { flexDirection: 'row-reverse' },
  map: { flex: 3 },
  lowerList: { flex: 2, borderTopWidth: 1, borderTopColor: colors.border },
  sideList: { width: '25%', minWidth: 340, borderRightWidth: 1, borderRightColor: colors.border },
});
