import {
  arrivalIn,
  type Customer,
  placeOfWork,
  distanceM,
  GOOD_FIX_M,
  type Position,
  positionOf,
  type Task,
  type TaskEvent,
} from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { formatDistance, messageOf } from '@/components/format';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { showToast } from '@/platform/toast';
import { useCustomer } from '../../queries/customers';
import { useTrailPoints } from '../../queries/live';
import { useWrite } from '../../queries/use-write';

function Offer({ task, events }: { task: Task; events: TaskEvent[] }): ReactElement | null {
  const position = placeOfWork(events, useTrailPoints(task.id) ?? []);
  const customer = useCustomer(position ? task.customerId : '').data;
  const write = useWrite();
  const saving = useGuardedMutation(async ({ from, to }: { from: Customer; to: Position }) => {
    const { id, version, lat, lon, pinPrecision } = from;
    const moved = await write('editCustomer', {
      id,
      body: { ...to, pinPrecision: 'exact', version },
    });
    const before = { lat, lon, pinPrecision, version: moved.version };
    const undo = (): void =>
      void write('editCustomer', { id, body: before }).catch((error: unknown) =>
        showToast('The pin was not put back', { description: messageOf(error) }),
      );
    showToast('Pin moved', { action: { label: 'Undo', onPress: undo } });
  });
  const pin = customer && positionOf(customer);
  // A closed task shows where the customer was then. They may have moved since.
  const isSamePlace = (['addressText', 'lat', 'lon'] as const).every(
    (key) => customer?.[key] === task.customer[key],
  );
  if (!position || !pin || !isSamePlace) return null;
  const { isPinApproximate } = customer;
  const metres = distanceM(pin, position);
  if (!isPinApproximate && metres <= GOOD_FIX_M) return null;

  return (
    <Banner
      tone="info"
      icon="where-to-vote"
      title={`The technician arrived ${formatDistance(metres)} from the ${isPinApproximate ? 'approximate ' : ''}pin`}
      lines={[saving.errorMessage]}
      actions={[
        {
          label: 'Make that the pin',
          isBusy: saving.isPending,
          onPress: () => saving.mutate({ from: customer, to: position }),
        },
      ]}
    />
  );
}

/** Offers the place of the work as the customer's pin, where that would improve it. */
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
  return isAtPin && !task.customer.isPinApproximate ? null : <Offer task={task} events={events} />;
}
