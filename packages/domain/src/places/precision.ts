import { type Position, positionOf } from '../geometry';
import { type Pin, type PinPrecision, precisionOf } from '../records/customer';

/** `distance` includes the range of arrival, and `arriving` is "Arrived?" and "at the pin". */
type PinUse = 'distance' | 'arriving' | 'navigating';

const USES: Record<PinPrecision, PinUse[]> = {
  exact: ['distance', 'arriving', 'navigating'],
  street: ['distance'],
  area: [],
};

/** The pin, if it is precise enough for this use. */
export function pinFor(use: PinUse, pin: Pin): Position | null {
  const precision = precisionOf(pin);
  return precision && USES[precision].includes(use) ? positionOf(pin) : null;
}

export function navigationTarget(customer: Pin & { addressText: string }): Position | string {
  return pinFor('navigating', customer) ?? customer.addressText;
}
