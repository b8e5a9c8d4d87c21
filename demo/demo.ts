import type { DeviceClock } from '@dispatch/client';
import { type Drive, endOf } from './drives';
import { playMorning } from './morning';
import { type CustomerKey, CUSTOMERS, FACTORY_ROUND, LETTERS } from './sample-day';
import { type Account, openSampleShop, type SampleShop } from './sample-shop';
import type { ShopClock } from './shop-clock';
import { startSimulatedTechnician } from './simulated-technician';

export const TOWN_CENTRE = { lat: 52.4797, lon: -1.9027 };
const CALLERS = (Object.keys(CUSTOMERS) as CustomerKey[]).filter(
  (key) => key !== FACTORY_ROUND.customer,
);

export interface Demo {
  admin: Account;
  /** Left for the visitor to sign in with. */
  technician: Account;
  stop(): Promise<void>;
}

async function addJourneysEnd({ admin }: SampleShop, drive: Drive): Promise<string> {
  const { lat, lon } = endOf(drive);
  const body = {
    name: 'Journey’s End Tailoring',
    addressText: 'Where the recording ends',
    lat,
    lon,
  };
  return (await admin.api.call('createCustomer', { body })).id;
}

/** Turns an empty server into a shop at work. With a recording, Technician B drives along it. */
export async function startDemo(options: {
  serverUrl: string;
  setupToken: string;
  /** The one that the server runs on. */
  clock: ShopClock;
  device: DeviceClock;
  drive?: Drive;
}): Promise<Demo> {
  const { serverUrl, clock, device, drive } = options;
  const centre = drive?.[0] ?? TOWN_CENTRE;
  const shop = await openSampleShop(serverUrl, options.setupToken, centre);
  const recording = drive && { customerId: await addJourneysEnd(shop, drive), drive };
  const whereabouts = await playMorning({ shop, clock, centre, recording });

  let callCount = 0;
  const [visitor, ...simulated] = LETTERS;
  const stops = await Promise.all(
    simulated.map((letter) => {
      const account = shop.technicians[letter];
      return startSimulatedTechnician({
        serverUrl,
        account,
        device,
        today: clock.day(),
        start: whereabouts[letter],
        askForWork() {
          const job = shop.jobFor(CALLERS[callCount++ % CALLERS.length] ?? 'corner');
          const body = { ...job, technicianId: account.user.id, scheduledFor: clock.day() };
          return shop.admin.api.call('createTask', { body });
        },
      });
    }),
  );

  return {
    admin: shop.admin,
    technician: shop.technicians[visitor],
    stop: async () => void (await Promise.all(stops.map((stop) => stop()))),
  };
}
