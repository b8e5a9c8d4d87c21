import {
  arrivalIn,
  arrivalPosition,
  distanceM,
  GOOD_FIX_M,
  type Position,
  positionOf,
  SECOND,
  type Task,
  type TaskEvent,
} from '@dispatch/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { formatDistance, messageOf } from '@/components/format';
import { useAction } from '@/components/use-action';
import { showToast } from '@/platform/toast';
import { useSession } from '@/queries/session';
import { useCustomer } from '../../queries/customers';
import { useWrite } from '../../queries/use-write';

/** Pings are uploaded after the step, so the fix may still come. */
const LOOK_AGAIN_MS = 15 * SECOND;

function useArrivalPosition(task: Task, arrival: TaskEvent): Position | null | undefined {
  const { api } = useSession();
  return useQuery({
    queryKey: ['arrival', arrival.id],
    queryFn: async () =>
      arrivalPosition(arrival, (await api.call('getTrail', { id: task.id })).points),
    refetchInterval: ({ state }) => !state.data && task.status === 'on_site' && LOOK_AGAIN_MS,
  }).data;
}

function Offer({ task, arrival }: { task: Task; arrival: TaskEvent }): ReactElement | null {
  const position = useArrivalPosition(task, arrival);
  const customer = useCustomer(position ? task.customerId : '').data;
  const saving = useAction();
  const write = useWrite();
  const pin = customer && positionOf(customer);
  // A closed task shows where the customer was then. They may have moved since.
  const isSamePlace = (['addressText', 'lat', 'lon'] as const).every(
    (key) => customer?.[key] === task.customer[key],
  );
  if (!position || !pin || !isSamePlace) return null;
  const { id, version, isPinApproximate } = customer;
  const metres = distanceM(pin, position);
  if (!isPinApproximate && metres <= GOOD_FIX_M) return null;

  async function movePin(): Promise<void> {
    const body = { ...position, isPinApproximate: false, version };
    const moved = await write('editCustomer', { id, body });
    const before = { ...pin, isPinApproximate, version: moved.version };
    const undo = (): void =>
      void write('editCustomer', { id, body: before }).catch((error: unknown) =>
        showToast('The pin was not put back', { description: messageOf(error) }),
      );
    showToast('Pin moved', { action: { label: 'Undo', onPress: undo } });
  }

  return (
    <Banner
      tone="info"
      icon="where-to-vote"
      title={`The technician arrived ${formatDistance(metres)} from the ${isPinApproximate ? 'approximate ' : ''}pin`}
      lines={[saving.error]}
      actions={[
        { label: 'Make that the pin', isBusy: saving.isBusy, onPress: () => saving.run(movePin) },
      ]}
    />
  );
}

/** Offers the place of a good fix at Arrived as the customer's pin, where that would improve it. */
export function ArrivalPin({
  task,
  events = [],
}: {
  task: Task;
  events: TaskEvent[] | undefined;
}): ReactElement | null {
  const arrival = arrivalIn(events);
  if (!arrival || task.customer.isDeleted) return null;
  const isAtPin = (arrival.distanceToPinM ?? Infinity) <= GOOD_FIX_M;
  return isAtPin && !task.customer.isPinApproximate ? null : (
    <Offer task={task} arrival={arrival} />
  );
}
