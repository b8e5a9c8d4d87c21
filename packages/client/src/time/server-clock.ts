import { CLOCK_TOLERANCE_MS, SECOND } from '@dispatch/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type DeviceClock, systemClock } from './device-clock';

const LONGEST_USEFUL_TRIP_MS = 10 * SECOND;

export interface ServerClock {
  /** The device's clock plus the learnt difference. */
  now(): number;
  device: DeviceClock;
  /** The server's clock minus the device's; null until learnt or restored. */
  offset: StoreApi<number | null>;
  /** Takes the Date header of a valid reply that has just come, to a request sent at `sentAt`. */
  learn(dateHeader: string, sentAt: number): void;
  /** Whether a reply has confirmed `offset` so lately that the clock cannot have jumped far since. */
  isConfirmed(): boolean;
}

export function createServerClock(device: DeviceClock = systemClock): ServerClock {
  const offset = createStore<number | null>(() => null);
  let learntAt = -Infinity;
  return {
    device,
    isConfirmed: () => Math.abs(device.now() - learntAt) <= CLOCK_TOLERANCE_MS,
    offset,
    now: () => device.now() + (offset.getState() ?? 0),
    learn(dateHeader, sentAt) {
      const receivedAt = device.now();
      const date = Date.parse(dateHeader);
      const trip = receivedAt - sentAt;
      if (Number.isNaN(date) || trip < 0 || trip > LONGEST_USEFUL_TRIP_MS) return;

      // The header has whole seconds and was written at some point of the trip, so it gives only a
      // range. A known difference within that range is kept.
      const least = date - receivedAt;
      const most = date + SECOND - sentAt;
      const fitting = [offset.getState() ?? 0, 0].find((ms) => ms >= least && ms <= most);
      learntAt = receivedAt;
      offset.setState(fitting ?? Math.round((least + most) / 2), true);
    },
  };
}
