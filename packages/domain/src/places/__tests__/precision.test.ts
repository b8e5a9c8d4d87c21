import { expect, test } from 'vitest';
import { navigationTarget, pinFor } from '../precision';

const at = { lat: 48.1, lon: 11.5 };
const addressText = '12 Mill Lane';

test.each([
  [{ pinPrecision: 'exact' }, at, at, at],
  [{ pinPrecision: 'street' }, at, null, addressText],
  [{ pinPrecision: 'area' }, null, null, addressText],
  [{ isPinApproximate: true }, at, null, addressText],
  [{ lat: null, lon: null }, null, null, addressText],
] as const)('what a pin with %j gives', (fields, distance, arriving, target) => {
  const customer = { ...at, addressText, ...fields };
  expect(pinFor('distance', customer)).toEqual(distance);
  expect(pinFor('arriving', customer)).toEqual(arriving);
  expect(navigationTarget(customer)).toEqual(target);
});
