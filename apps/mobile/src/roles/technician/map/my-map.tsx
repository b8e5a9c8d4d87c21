import { describeProgress, groupIntoStops, isFolded, isHeld, type Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/banner';
import { surfaces } from '@/components/layout';
import { formatSchedule } from '@/components/format';
import { taskPin } from '@/components/map/task-pin';
import type { HomeProps } from '@/navigation/routes';
import { type MapPin, MapView } from '@/components/map';
import { useNow } from '@/queries/session';
import { LocationBanner } from '../location/location-banner';
import { useOwnPin, useWatchOwnPosition } from '../location/use-own-pin';
import { VisitBar } from '../location/visit-bar';
import { useLocation, useTechnician, useWork } from '../use-technician';

function pinsOf(tasks: readonly Task[], now: number): MapPin[] {
  return groupIntoStops(tasks).flatMap((stop) =>
    stop.tasks
      .filter(({ status }) => isHeld(status))
      .flatMap((task) => {
        const when = task.scheduledFor ? formatSchedule(task, now) : undefined;
        return taskPin(task, isFolded(stop) ? describeProgress(stop) : when);
      }),
  );
}

export function MyMap({ open }: HomeProps): ReactElement {
  const { requestLocationPermission } = useTechnician();
  const now = useNow();
  const taskPins = pinsOf(
    useWork((state) => state.tasks),
    now,
  );
  const ownPin = useOwnPin();
  const visitId = useWork(({ visit }) => visit?.id);
  const isUnasked = useLocation(({ permission }) => permission === 'undetermined');
  useWatchOwnPosition();

  return (
    <View style={surfaces.page}>
      <View>
        {taskPins.length === 0 && (
          <Banner
            tone="neutral"
            icon="place"
            title="No active tasks"
            lines={['Their pins show here.']}
          />
        )}
        {isUnasked && !visitId && (
          <Banner
            tone="info"
            icon="my-location"
            title="See yourself on the map"
            lines={['Outside a visit, nobody else sees it.']}
            actions={[{ label: 'Allow location', onPress: requestLocationPermission }]}
          />
        )}
        <LocationBanner isBrief />
      </View>
      <MapView
        label="Your position and your tasks"
        pins={
          ownPin ? [...taskPins, { ...ownPin, isInert: true, destinationId: visitId }] : taskPins
        }
        onPinPress={(id) => open('Task', { id })}
        style={surfaces.grow}
      />
      <VisitBar />
    </View>
  );
}
