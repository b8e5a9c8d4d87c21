import type { DeviceClock } from '@dispatch/client';
import { type Drive, endOf, movedBy } from './drives';
import { type Account, openSampleShop } from './sample-shop';
import { startSimulatedTechnician } from './simulated-technician';

const TOWN_CENTRE = { lat: 52.4797, lon: -1.9027 };
const SIMULATED = ['B', 'C', 'D'];

export interface Demo {
  admin: Account;
  /** Left for the visitor to sign in with. */
  technician: Account;
  stop(): Promise<void>;
}

/** Turns an empty server into a shop at work. With a recording, Technician B drives along it. */
export async function startDemo(options: {
  serverUrl: string;
  setupToken: string;
  device: DeviceClock;
  drive?: Drive;
}): Promise<Demo> {
  const { serverUrl, device, drive } = options;
  const centre = drive?.[0] ?? TOWN_CENTRE;
  const shop = await openSampleShop(serverUrl, options.setupToken, centre);

  const technician = await shop.hire('A');
  const technicianId = technician.user.id;
  await shop.addJob({ technicianId });
  await shop.addJob({ technicianId, priority: 'urgent' });
  await shop.addJob({ priority: 'low' });

  async function recordedJourney(along: Drive): Promise<{ customerId: string; drive: Drive }> {
    const { lat, lon } = endOf(along);
    const body = {
      name: 'Journey’s End Tailoring',
      addressText: 'Where the recording ends',
      lat,
      lon,
    };
    return { customerId: (await shop.api.call('createCustomer', { body })).id, drive: along };
  }

  const stops = await Promise.all(
    SIMULATED.map(async (letter, index) => {
      const account = await shop.hire(letter);
      const recording = drive && index === 0 ? await recordedJourney(drive) : undefined;
      const askForWork = (): ReturnType<typeof shop.addJob> =>
        shop.addJob({
          technicianId: account.user.id,
          ...(recording && { customerId: recording.customerId }),
        });
      await askForWork();
      const start = movedBy(centre, 0, 150 * index);
      return startSimulatedTechnician({ serverUrl, account, device, start, recording, askForWork });
    }),
  );

  return {
    admin: shop.admin,
    technician,
    stop: async () => void (await Promise.all(stops.map((stop) => stop()))),
  };
}
