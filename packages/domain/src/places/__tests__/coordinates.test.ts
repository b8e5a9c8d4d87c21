import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPosition } from '../../geometry';
import { readPosition } from '../read-position';
import { distanceIfFarM, mainArea } from '../shop-area';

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
  ['48.137, 11.575.', 48.137, 11.575],
  ['geo:45,123,9,187', 45.123, 9.187],
  ['geo:48.137,11.575,520;u=10', 48.137, 11.575],
  ['We are at https://maps.google.com/?q=48.137,11.575. Ring twice', 48.137, 11.575],
  ['(https://www.google.com/maps?q=48.137, 11.575).', 48.137, 11.575],
  ['https://www.google.com/maps/search/48.137,+11.575?entry=tts', 48.137, 11.575],
  [`google.com/maps/place/48%C2%B008'15.0%22N+11%C2%B034'30.0%22E/@48.1,11.5,17z`, 48.1375, 11.575],
  ['https://www.google.com/maps/dir/48.2,11.6/48.137,11.575/@48.1,11.5,12z', 48.137, 11.575],
  ['https://www.google.com/maps/dir//48.137,11.575/', 48.137, 11.575],
  [
    'https://www.google.com/maps/dir/Here/There/@48.1,11.5,12z/data=!4m13!4m12!1m5!1m1!1s0x1:0x2!2m2!1d11.6!2d48.2!1m5!1m1!1s0x3:0x4!2m2!1d11.575!2d48.137',
    48.137,
    11.575,
  ],
  [
    'https://www.google.com/maps/dir//There/@48.1,11.5,12z/data=!4m8!4m7!1m0!1m5!1m1!1s0x3:0x4!2m2!1d11.575!2d48.137',
    48.137,
    11.575,
  ],
  ['google.com/maps/dir/?api=1&origin=48.2,11.6&destination=48.137,11.575', 48.137, 11.575],
  ['https://maps.apple.com/place?name=Shop&coordinate=48.137%2C11.575', 48.137, 11.575],
  ['https://www.openstreetmap.org/#map=19/48.137/11.575', 48.137, 11.575],
  ['osm.org/directions?route=48.2%2C11.6%3B48.137%2C11.575#map=12/48.1/11.5', 48.137, 11.575],
  ['https://waze.com/ul?ll=48.137%2C11.575&navigate=yes', 48.137, 11.575],
  ['waze.com/live-map/directions?from=ll.48.2%2C11.6&to=ll.48.137%2C11.575', 48.137, 11.575],
  ['https://waze.com/ul/hu4pruydqqvj', 57.649111, 10.40744],
  ['https://www.bing.com/maps?cp=48.137%7E11.575&lvl=16.0', 48.137, 11.575],
  ['https://bing.com/maps?cp=48.1~11.5&sp=point.48.137_11.575_Shop', 48.137, 11.575],
  ['https://bing.com/maps?cp=48.1~11.5&rtp=pos.48.2_11.6~pos.48.137_11.575_Shop', 48.137, 11.575],
  ['8FWH4HPG+R2', 48.1370625, 11.5750625],
  ['8fwh4hpg+r2 Munich', 48.1370625, 11.5750625],
  ['https://plus.codes/8FWH4HPG+R2.', 48.1370625, 11.5750625],
  ['https://www.google.com/maps/place/8FWH4HPG%2BR2+Munich/@48.1,11.5,17z', 48.1370625, 11.5750625],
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
  ['https://www.google.com/maps/dir/Here/There/@48.1,11.5,12z', /exactly where/],
  ['https://www.google.com/maps/dir/48.2,11.6/There/@48.1,11.5,12z', /exactly where/],
  ['https://www.google.com/maps/dir/48.2,11.6//@48.1,11.5,12z', /exactly where/],
  ['google.com/maps/dir/Here/There/data=!4m7!1m5!1m1!1s0x1!2m2!1d11.6!2d48.2!1m0', /exactly where/],
  ['https://www.google.com/maps/search/22,+5th+Main+Rd/@12.97,77.59,17z', /exactly where/],
  ['https://maps.google.com/?q=22,+5+Main+Rd', /no coordinates/],
  ['https://maps.google.com/?saddr=Here&daddr=There&ll=48.1,11.5', /exactly where/],
  ['https://maps.apple.com/?daddr=There&ll=48.1,11.5', /exactly where/],
  ['https://www.openstreetmap.org/directions?from=A&to=B#map=12/48.1/11.5', /exactly where/],
  ['https://waze.com/live-map/directions?from=ll.48.2%2C11.6&to=place.abc', /exactly where/],
  ['https://bing.com/maps?cp=48.1~11.5&rtp=pos.48.2_11.6~adr.There', /exactly where/],
  ['geo:45,123,9', /exactly where/],
  ['4HPG+R2 Munich', /plus code is shortened/],
  ['8FWH0000+', /plus code is shortened/],
  ['https://yandex.com/maps/?ll=11.575,48.137&utm_source=google.com', /this service/],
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

test('a pin is questioned only when it is far from every other', () => {
  const munich = { lat: 48.137, lon: 11.575 };
  const [augsburg, swapped] = [
    { lat: 48.37, lon: 10.9 },
    { lat: 11.575, lon: 48.137 },
  ];
  expect(distanceIfFarM(swapped, [])).toBeNull();
  expect(distanceIfFarM(augsburg, [swapped, munich])).toBeNull();
  expect(distanceIfFarM(swapped, [augsburg, munich])).toBeGreaterThan(5_000_000);
  expect(mainArea([munich, swapped, augsburg])).toEqual([munich, augsburg]);
});
