import {
  type Customer,
  distanceIfFarM,
  formatPosition,
  type Position,
  readPosition,
} from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { FieldError } from '@/components/forms/field';
import { Card, Row } from '@/components/layout';
import { useAction } from '@/components/use-action';
import { fonts } from '@/theme';
import { useShopArea } from '../../queries/customers';
import { useWrite } from '../../queries/use-write';
import { FarPinQuestion } from './far-pin-question';
import { KnownPlaces, OpenAddressButton } from './known-places';
import { PositionInput } from './position-input';

interface Props {
  customer: Customer;
  onSaved: (customer: Customer) => void;
  onOpenMap: () => void;
}

/** Asks for a missing pin without leaving the task that is being booked. */
export function PinRequest({ customer, onSaved, onOpenMap }: Props): ReactElement {
  const { id, version, addressText } = customer;
  const [text, setText] = useState('');
  const saving = useAction();
  const write = useWrite();
  const area = useShopArea();
  const reading = readPosition(text);
  const pasted = reading.ok ? reading.position : null;
  const isFar = pasted !== null && distanceIfFarM(pasted, area) !== null;

  function save({ lat, lon, approximate = false }: Position & { approximate?: boolean }): void {
    const body = { lat, lon, isPinApproximate: approximate, version };
    void saving.run(() => write('editCustomer', { id, body }).then(onSaved));
  }

  return (
    <Card>
      <Text role="alert" style={fonts.strong}>
        This customer needs a pin, so that the technician finds them
      </Text>
      <KnownPlaces address={addressText} onChoose={save} />
      <PositionInput
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => pasted && !isFar && save(pasted)}
        hint="Open the address, copy the place’s link or coordinates, and paste them here."
      />
      {pasted && (
        <FarPinQuestion
          pin={pasted}
          onKeep={() => save(pasted)}
          onSwap={(swapped) => setText(formatPosition(swapped))}
        />
      )}
      <FieldError error={saving.error} />
      <Row>
        {pasted && !isFar && (
          <Button
            isSmall
            icon="check"
            label="Use this pin"
            isBusy={saving.isBusy}
            onPress={() => save(pasted)}
          />
        )}
        <OpenAddressButton address={addressText} />
        <Button isSmall look="tinted" icon="map" label="Place a pin" onPress={onOpenMap} />
      </Row>
    </Card>
  );
}
