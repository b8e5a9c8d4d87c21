import type { DeviceClock } from '@dispatch/client';

/** The server's clock. The demo sets it, so that it opens in mid-morning whenever it is started. */
export interface ShopClock {
  now(): number;
  set(time: number): void;
  /** The instant of a local `HH:MM` on the day that the demo shows, or on a day near it. */
  at(time: string, daysLater?: number): number;
  day(daysLater?: number): string;
}

export function createShopClock(device: DeviceClock): ShopClock {
  const startedAt = device.now();
  const at = (time: string, daysLater = 0): number => {
    const date = new Date(startedAt);
    date.setDate(date.getDate() + daysLater);
    return date.setHours(Number(time.slice(0, 2)), Number(time.slice(3)), 0, 0);
  };
  let offsetMs = at('09:00', -2) - startedAt;
  return {
    now: () => device.now() + offsetMs,
    set: (time) => void (offsetMs = time - device.now()),
    at,
    // Sweden writes its days as the API does.
    day: (daysLater) => new Date(at('12:00', daysLater)).toLocaleDateString('sv'),
  };
}
