import { isIos, phone, quiet } from '../../../testing/phone';
import { location } from '../../../testing/phone/location';
import type * as Links from '../links';

const links = (): typeof Links => require('../links');
const PIN = { lat: -33.8688, lon: 0.0000001 };

test("Navigate opens the phone's own maps app at the pin", async () => {
  await links().openDirections(PIN);
  expect(phone.openedLinks).toEqual([
    isIos ? 'https://maps.apple.com/?daddr=-33.868800,0.000000' : 'geo:0,0?q=-33.868800,0.000000',
  ]);
});

test('an address opens as a route or as a place, whatever it contains', async () => {
  await links().openDirections('Hof #2 & 3,\nKöln');
  await links().openInMaps('Hof #2 & 3,\nKöln');
  const address = 'Hof%20%232%20%26%203%2C%20K%C3%B6ln';
  expect(phone.openedLinks).toEqual(
    isIos
      ? [`https://maps.apple.com/?daddr=${address}`, `https://maps.apple.com/?q=${address}`]
      : [`geo:0,0?q=${address}`, `geo:0,0?q=${address}`],
  );
});

test('without a maps app it opens the browser, and without that it shows the coordinates', async () => {
  phone.unhandledLinks = /^geo:|apple/;
  await links().openDirections(PIN);
  expect(phone.openedLinks).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=-33.868800,0.000000',
  ]);

  phone.unhandledLinks = /./;
  await links().openDirections(PIN);
  expect(phone.process.toasts).toMatchObject([{ description: '-33.86880, 0.00000' }]);
});

test('Navigate waits for tracking to start, which it could not from behind the maps app', async () => {
  let finishStarting = () => {};
  jest
    .spyOn(location, 'startLocationUpdatesAsync')
    .mockReturnValueOnce(new Promise((resolve) => (finishStarting = resolve)));
  void require('../location').startFixes();
  const opening = links().openDirections(PIN);
  await quiet();
  expect(phone.openedLinks).toEqual([]);

  finishStarting();
  await opening;
  expect(phone.openedLinks).toHaveLength(1);
});

test('a call dials the digits alone, and a tablet says that it cannot', async () => {
  await links().callPhone('+49 89 1234567');
  expect(phone.openedLinks).toEqual(['tel:+49891234567']);

  phone.unhandledLinks = /^tel:/;
  await links().callPhone('+49 89 1234567');
  expect(phone.process.toasts).toMatchObject([{ title: 'This device cannot make calls' }]);
});

test('"Use my location" asks, and says what to do when it cannot answer', async () => {
  const { currentPosition } = require('../location');
  expect(await currentPosition()).toEqual({ ...phone.position, accuracyM: 8 });
  phone.isLocationOn = false;
  await expect(currentPosition()).rejects.toThrow('Check that location is switched on');
  phone.locationGrant = 'denied';
  await expect(currentPosition()).rejects.toThrow('settings');
});
