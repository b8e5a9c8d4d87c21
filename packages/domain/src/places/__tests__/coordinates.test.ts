import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPosition } from '../../geometry';
import { readPosition } from '../coordinates';

test.each([
  ['48.137, 11.575', 48.137, 11.575],
  ['  (48.137,11.575) ', 48.137, 11.575],
  ['48.137\t11.575', 48.137, 11.575],
  ['−33.86 / +151.2', -33.86, 151.2],
  ['48,137; 11,575', 48.137, 11.575],
  ['48,137, 11,575', 48.137, 11.575],
  ['48,137 11,575', 48.137, 11.575],
  ['48,137,11,575', 48.137, 11.575],
  ['-33,86,-70,65', -33.86, -70.65],
  ['48, 11', 48, 11],
  ['Lat: 48,137, Long: 11,575', 48.137, 11.575],
  ['٤٨٫١٣٧، ١١٫٥٧٥', 48.137, 11.575],
  ['４８．１３７，１１．５７５', 48.137, 11.575],
  ['48.137° N, 11.575° W', 48.137, -11.575],
  [`48°08'15.0"N 11°34'30.0"E`, 48.1375, 11.575],
  ['48º 8′ 15″ s, 11º 34′ 30″ w', -48.1375, -11.575],
  ['N 48° 8,25 E 11° 34,5', 48.1375, 11.575],
  ['48 8.25 N 11 34.5 E', 48.1375, 11.575],
  [`-0°30', -0°15'`, -0.5, -0.25],
  ['11.575E 48.137N', 48.137, 11.575],
  [
    'https://www.google.com/maps/place/Shop/@48.1,11.5,17z/data=!3m1!8m2!3d48.137!4d11.575',
    48.137,
    11.575,
  ],
  ['google.de/maps/@48.137,11.575,15z', 48.137, 11.575],
  ['https://www.google.com/maps/search/?api=1&query=48.137%2C-11.575', 48.137, -11.575],
  ['Shop https://maps.apple.com/?ll=48.137,11.575&q=Shop', 48.137, 11.575],
  ['https://www.openstreetmap.org/?mlat=48.137&mlon=11.575#map=12/48.0/11.0', 48.137, 11.575],
  ['geo:0,0?q=48.137,11.575(Shop)', 48.137, 11.575],
])('%s is read', (typed, lat, lon) => {
  expect(readPosition(typed)).toEqual({
    ok: true,
    position: { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) },
  });
});

test.each([
  ['48,137', /latitude, then longitude/],
  ['48.137', /latitude, then longitude/],
  ['48 8 11 34', /latitude, then longitude/],
  [`48°61'N 11°E`, /latitude, then longitude/],
  ['-48.1 S, 11.5 E', /latitude, then longitude/],
  ['12 Mill Road', /latitude, then longitude/],
  ['48.1 N, 11.5 S', /E or W/],
  ['151.2, -33.86', /Latitude is a number/],
  ['48.1, 190', /Longitude is a number/],
  ['https://maps.app.goo.gl/abc123', /no coordinates/],
  ['https://www.google.com/maps/dir/Here/There/@48.1,11.5,12z', /no coordinates/],
  ['https://yandex.com/maps/?ll=11.575,48.137', /no coordinates/],
  ['geo:0,0?q=Mill+Road', /no coordinates/],
])('%s is refused with the reason', (typed, reason) => {
  expect(readPosition(typed)).toEqual({ ok: false, reason: expect.stringMatching(reason) });
});

test('whatever the app prints as a position, it reads back', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      expect(readPosition(formatPosition({ lat, lon }))).toEqual({
        ok: true,
        position: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
      });
    }),
    { seed: 1 },
  );
});
