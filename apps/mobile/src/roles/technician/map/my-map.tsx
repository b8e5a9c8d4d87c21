import { isHeld } from '@dispatch/domain';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/banner';
import { surfaces } from '@/components/layout';
import { customerPin } from '@/components/map/task-place';
import type { HomeProps } from '@/navigation/routes';
import { MapView } from '@/components/map';
import { LocationBanner } from '../location/location-banner';
import { useOwnPin } from '../location/use-own-pin';
import { VisitBar } from '../location/visit-bar';
import { useLocation, useTechnician, useWork } from '../use-technician';

export function MyMap({ open }: HomeProps): ReactElement {
  const { locateOnce, requestLocationPermission } = useTechnician();
  const taskPins = useWork((state) => state.tasks)
    .filter((task) => isHeld(task.status))
    .flatMap(customerPin);
  const ownPin = useOwnPin();
  const isOnVisit = useWork(({ visit }) => visit !== null);
  const isUnasked = useLocation(({ permission }) => permission === 'undetermined');

  useFocusEffect(
    useCallback(() => {
      if (!isUnasked) void locateOnce();
    }, [isUnasked, locateOnce]),
  );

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
        {isUnasked && !isOnVisit && (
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
        pins={ownPin ? [...taskPins, ownPin] : taskPins}
        fitKey={`${taskPins.length} ${!!ownPin}`}
        onPinPress={(id) => id !== ownPin?.id && open('Task', { id })}
        style={surfaces.grow}
      />
      <VisitBar />
    </View>
  );
}
