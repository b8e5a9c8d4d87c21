import fc from 'fast-check';
import { customer, SIZE, technician } from '../../../../testing/map-sample';
import { toPoint } from '../camera';
import { groupPins } from '../groups';
import { overlaps, pinBox, placeLabels } from '../labels';
import type { MapPin } from '../types';

const near = (degrees: number) => fc.integer({ min: -300, max: 300 }).map((n) => degrees + n / 1e4);
const crowds = fc
  .array(fc.tuple(fc.constantFrom(customer, technician), near(48.1), near(11.5), fc.string()), {
    maxLength: 60,
    size: 'max',
  })
  .map((rows) =>
    rows.map(([pin, lat, lon, title], id): MapPin => ({
      ...pin,
      id: `${id}`,
      title,
      position: { lat, lon },
    })),
  );

test('in any crowd each pin can be chosen, and only a technician’s name covers anything', () => {
  fc.assert(
    fc.property(crowds, fc.constantFrom(10, 12.75, 13.5), (pins, zoom) => {
      const camera = { center: technician.position, zoom };
      const placed = groupPins(pins, zoom).map((group) => {
        const { x, y } = toPoint(group.position, camera, SIZE);
        return { group, point: { x: Math.round(x), y: Math.round(y) } };
      });
      const ids = (all: MapPin[]) => all.map(({ id }) => id).sort();
      expect(ids(placed.flatMap(({ group }) => group.choices))).toEqual(ids(pins));

      const labels = placeLabels(placed, { view: SIZE, reserved: [] });
      const boxOf = ({ group, point }: (typeof placed)[number]) => {
        const label = labels.get(group);
        return label && { ...label, x: label.x + point.x, y: label.y + point.y };
      };
      return placed.every((one) =>
        placed.every((other) => {
          const [box, otherBox] = [boxOf(one), boxOf(other)];
          const mayCover =
            [one, other].map(({ group }) => group.pins[0].kind).join() === 'technician,customer';
          if (box && !mayCover && overlaps(box, pinBox(other.point))) return false;
          if (one === other) return true;
          const apart = Math.hypot(one.point.x - other.point.x, one.point.y - other.point.y);
          return apart > 42 && !(box && otherBox && overlaps(box, otherBox));
        }),
      );
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a technician among many customers keeps a name', () => {
  const groupAt = (pin: MapPin, x: number, y: number) => ({
    group: groupPins([pin], 12)[0]!,
    point: { x: SIZE.width / 2 + 48 * x, y: SIZE.height / 2 + 48 * y },
  });
  const around = [-1, 0, 1].flatMap((x) =>
    [-1, 0, 1].flatMap((y) => (x || y ? groupAt(customer, x, y) : [])),
  );
  const own = groupAt(technician, 0, 0);
  const labels = placeLabels([own, ...around], { view: SIZE, reserved: [] });
  expect(labels.get(own.group)?.entries).toMatchObject([{ title: technician.title }]);
});

test('a technician and their own task are one choice, and "You" joins no group', () => {
  const there = { ...technician, position: customer.position };
  const choices = (...pins: MapPin[]) =>
    groupPins(pins, 16).map((group) => group.choices.map(({ id }) => id));

  expect(choices(customer, there)).toEqual([['a', 'c']]);
  expect(choices(customer, { ...there, destinationId: 'c' })).toEqual([['a']]);
  expect(choices(customer, { ...there, destinationId: 'c', isInert: true })).toEqual([[], ['c']]);
});
