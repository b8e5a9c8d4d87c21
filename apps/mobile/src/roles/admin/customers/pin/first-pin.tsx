import { type Api, ApiError } from '@dispatch/client';
import { type Customer, type Place, positionOf } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { surfaces } from '@/components/layout';
import { keys } from '@/queries/keys';
import { colors, space } from '@/theme';
import { useRead } from '../../queries/use-read';

type FirstPin = Pick<Place, 'lat' | 'lon' | 'pinPrecision'> & { addressText?: string };

/** The closest known place, or else the shop's own, or else its busiest district. */
async function bestPinFor(api: Api, address: string): Promise<FirstPin | null> {
  const [known] = (await api.call('geocode', { query: { q: address } })).results;
  if (known) return known;
  const home = positionOf(await api.call('getShop')) ?? (await api.call('getShopArea')).places[0];
  return home ? { ...home, pinPrecision: 'area' } : null;
}

/** Saves a task. If that is refused for want of a pin, its customer gets the best one first. */
export async function withFirstPin<Saved>(
  api: Api,
  id: string,
  save: () => Promise<Saved>,
): Promise<Saved> {
  try {
    return await save();
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'customer_has_no_pin')) throw error;
    const customer = await api.call('getCustomer', { id });
    const pin = positionOf(customer) ? null : await bestPinFor(api, customer.addressText);
    if (pin) {
      const { lat, lon, pinPrecision } = pin;
      await api.call('editCustomer', {
        id,
        body: { lat, lon, pinPrecision, version: customer.version },
      });
    }
    return save();
  }
}

function describeFirstPin(pin: FirstPin | null | undefined): string {
  if (pin === undefined) return 'No pin yet.';
  if (pin === null) return 'This customer needs a pin, so that the technician finds them.';
  if (pin.pinPrecision === 'exact') return 'No pin yet. They get the one already at this address.';
  return `No pin yet. They get a rough one near ${pin.addressText ?? 'the shop'}, until the first visit.`;
}

/** Says which pin saving the task will give a customer who has none. */
export function FirstPinLine({
  customer,
  onPlace,
}: {
  customer: Pick<Customer, 'addressText'>;
  onPlace: () => void;
}): ReactElement {
  const { data } = useRead(
    keys.firstPin(customer.addressText),
    (api) => bestPinFor(api, customer.addressText),
    { refetchInterval: false },
  );
  return (
    <View style={styles.line}>
      <View style={surfaces.grow}>
        <DetailLine icon="not-listed-location" color={data === null ? colors.warning : undefined}>
          {describeFirstPin(data)}
        </DetailLine>
      </View>
      <Button isSmall look="tinted" label="Place a pin" onPress={onPlace} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
