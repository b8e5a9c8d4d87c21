import { byWorkOrder, groupIntoStops, isFolded, isHeld, type Task } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/banner';
import { surfaces } from '@/components/layout';
import { dayOf, formatLate, formatSchedule, shopClock } from '@/components/format';
import { taskPin } from '@/components/map/task-pin';
import { FixedBanners } from '@/components/page';
import { formatProgress, isLater } from '@/components/tasks/stops';
import type { HomeProps } from '@/navigation/routes';
import { type MapPin, MapView } from '@/components/map';
import { useNow } from '@/queries/session';
import { LocationBanner } from '../location/location-banner';
import { useOwnPin, useWatchOwnPosition } from '../location/use-own-pin';
import { VisitBar } from '../location/visit-bar';
import { Notices } from '../sync/notices';
import { OfflineBanner } from '../sync/sync-status';
import { useLocation, useTechnician, useWork } from '../use-technician';

function pinsOf(tasks: readonly Task[], now: number): MapPin[] {
  // Where pins meet, the first one is drawn: it should be the task that comes next.
  return groupIntoStops([...tasks].sort(byWorkOrder(shopClock(now)))).flatMap((stop) =>
    stop.tasks
      .filter(({ status }) => isHeld(status))
      .flatMap((task) => {
        const when = task.scheduledFor && formatSchedule(task, now);
        const isFaint = isLater(task, dayOf(now));
        const state = isFolded(stop) && !isFaint ? formatProgress(stop) : when;
        const caption = formatLate(stop.tasks, now) ?? state ?? undefined;
        return taskPin(task, caption).map((pin) => ({ ...pin, isFaint }));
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
      <FixedBanners>
        <OfflineBanner onDetails={() => open('Sync')} />
        <Notices />
        {taskPins.length === 0 && (
          <Banner
            tone="neutral"
            icon="place"
            title={t`No active tasks`}
            lines={[t`Their pins show here.`]}
          />
        )}
        {isUnasked && !visitId && (
          <Banner
            tone="info"
            icon="my-location"
            title={t`See yourself on the map`}
            lines={[t`Outside a visit, nobody else sees it.`]}
            actions={[{ label: t`Allow location`, onPress: requestLocationPermission }]}
          />
        )}
        <LocationBanner isBrief />
      </FixedBanners>
      <MapView
        label={t`Your position and your tasks`}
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
