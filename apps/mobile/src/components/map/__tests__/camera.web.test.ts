import { distanceM } from '@dispatch/domain';
import { SIZE } from '../../../../testing/map-sample';
import { cameraNear, fitCamera, metersPerPixel, toPoint, toPosition } from '../camera';

const at = (lat: number, lon: number) => ({ lat, lon });

test.each([
  ['one place', [at(48.1, 11.5)], 16],
  ['two pins on one spot', [at(0, 0), at(0, 0)], 16],
  ['a town', [at(48.1, 11.5), at(48.2, 11.7), at(48.15, 11.4)], 10],
  ['both sides of the date line', [at(-16.8, 179.99), at(-16.8, -179.99)], 14],
])('fitting shows every pin of %s, as close as it can', (_name, places, zoom) => {
  const camera = fitCamera(places, SIZE);
  expect(Math.floor(camera.zoom)).toBe(zoom);
  for (const place of places) {
    const point = toPoint(place, camera, SIZE);
    expect(Math.abs(point.x - SIZE.width / 2)).toBeLessThan(SIZE.width / 2 - 44);
    expect(Math.abs(point.y - SIZE.height / 2)).toBeLessThan(SIZE.height / 2 - 44);
    expect(distanceM(toPosition(point, camera, SIZE), place)).toBeLessThan(0.01);
  }
});

test('a pin at the pole still gives a view', () => {
  expect(fitCamera([at(90, 0)], SIZE).center.lat).toBeCloseTo(85);
});

test('the scale bar and the accuracy circle are true to the ground', () => {
  const camera = { center: at(60, 10), zoom: 15 };
  const east = toPosition({ x: SIZE.width / 2 + 100, y: SIZE.height / 2 }, camera, SIZE);
  expect((100 * metersPerPixel(camera)) / distanceM(camera.center, east)).toBeCloseTo(1, 2);
});

test('a map with no pin starts near the first customer, however far the others are spread', () => {
  const town = [at(48.1, 11.5), at(48.12, 11.55), at(48.14, 11.52), at(48.11, 11.58)];
  const { center, zoom } = cameraNear([...town, at(25, -30)], SIZE);
  expect(distanceM(center, town[0]!)).toBeLessThan(6000);
  expect(zoom).toBeGreaterThanOrEqual(11);
});
