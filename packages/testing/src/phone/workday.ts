import { type Position, SECOND } from '@dispatch/domain';
import { onTestFinished } from 'vitest';
import { Phone } from './phone';
import { PIN } from '../shop/shop';
import { TimedShop } from './timed-shop';

/** A position so many metres north of the customer's pin. */
export const northOfPin = (metres: number): Position => ({
  lat: PIN.lat + metres / 111_195,
  lon: PIN.lon,
});

/** A fresh shop with one technician, whose phone shows one assigned task. */
export async function startWorkday({ skewMs = 0, listen = false } = {}) {
  const shop = await TimedShop.open({ listen });
  onTestFinished(() => shop.server.close());
  const phone = new Phone(shop, await shop.hire());
  const technicianId = phone.account.user.id;
  const { id: taskId } = await shop.addTask(technicianId);
  phone.skewMs = skewMs;
  await phone.startWithLocationAllowed();

  return {
    shop,
    phone,
    technicianId,
    taskId,
    time: shop.time,
    network: phone.network,

    /** The timeline after the assignment, each entry as "kind status". */
    async timeline(id = taskId) {
      const events = await shop.events(id);
      return events.slice(1).map(({ kind, toStatus }) => [kind, toStatus].join(' ').trim());
    },

    /** Another device of the same technician, which has refreshed once. */
    async secondDevice() {
      const device = new Phone(shop, phone.account);
      await device.signInAgain();
      await device.startWithLocationAllowed();
      return device;
    },

    async secondTask() {
      const { id } = await shop.addTask(technicianId, { title: 'Yearly service' });
      await phone.refresh();
      return id;
    },

    /** Gives the tracker a fix every 5 s, from so far north of the pin and heading north. */
    async travel(seconds: number, { fromM = 1000, speed = 15 } = {}) {
      for (let second = 0; second < seconds; second += 5) {
        await phone.app.tracker.record([phone.fixAt(northOfPin(fromM + speed * second))]);
        await shop.time.pass(5 * SECOND);
      }
    },
  };
}
