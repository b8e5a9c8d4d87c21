import { formatPosition, type Place, type Position, readPosition } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { FieldError } from '@/components/forms/field';
import { FormText } from '@/components/forms/form-fields';
import { Row, Section, surfaces } from '@/components/layout';
import { Option } from '@/components/lists/option';
import { useAction } from '@/components/use-action';
import { currentPosition } from '@/platform/location';
import { type MapPin, MapView } from '@/components/map';
import { useSession } from '@/queries/session';
import type { CustomerForm } from './use-customer-form';

export function PinField({ form }: { form: CustomerForm }): ReactElement {
  const { api } = useSession();
  const typed = useWatch({ control: form.control, name: 'pin' });
  const [places, setPlaces] = useState<Place[]>([]);
  const [placedByHand, setPlacedByHand] = useState({ text: '', fitKey: '' });
  const searching = useAction();
  const locating = useAction();

  const reading = readPosition(typed);
  const pins: MapPin[] = reading.ok
    ? [
        {
          id: 'pin',
          testID: 'customer-pin',
          kind: 'customer',
          position: reading.position,
          status: 'en_route',
          title: 'Pin',
          caption: formatPosition(reading.position),
        },
      ]
    : [];
  // The view follows a pin that was typed or found, but not one that is being nudged on the map.
  const fitKey = typed === placedByHand.text ? placedByHand.fitKey : typed;

  function place(position: Position): void {
    form.setValue('pin', formatPosition(position), { shouldDirty: true, shouldValidate: true });
    setPlaces([]);
  }

  function placeByHand(position: Position): void {
    setPlacedByHand({ text: formatPosition(position), fitKey });
    place(position);
  }

  async function searchAddress(): Promise<void> {
    const q = form.getValues('addressText').trim();
    if (!q) throw new Error('Type the address first');
    const { results } = await api.call('geocode', { query: { q } });
    setPlaces(results);
    if (results.length === 0)
      throw new Error(
        'None of your customers has such an address. Paste coordinates or a maps link instead',
      );
  }

  return (
    <Section title="Pin">
      <FormText
        control={form.control}
        name="pin"
        kind="code"
        label="Coordinates or maps link"
        placeholder="48.137, 11.575"
        hint="Paste the place from any maps app. On a map, tap or drag to adjust it."
      />
      <Row>
        <Button
          isSmall
          look="tinted"
          icon="search"
          label="Search known places"
          isBusy={searching.isBusy}
          onPress={() => searching.run(searchAddress)}
        />
        <Button
          isSmall
          look="tinted"
          icon="my-location"
          label="Use my location"
          isBusy={locating.isBusy}
          onPress={() => locating.run(() => currentPosition().then(place))}
        />
      </Row>
      <FieldError error={locating.error} />
      <FieldError error={searching.error} />
      {places.map((found) => (
        <Option
          key={`${found.addressText} ${formatPosition(found)}`}
          title={found.addressText}
          detail={formatPosition(found)}
          icon="place"
          onPress={() => place(found)}
        />
      ))}
      <View style={surfaces.insetMap}>
        <MapView
          label="Customer’s pin"
          pins={pins}
          fitKey={fitKey}
          onPlace={placeByHand}
          style={surfaces.grow}
        />
      </View>
    </Section>
  );
}
