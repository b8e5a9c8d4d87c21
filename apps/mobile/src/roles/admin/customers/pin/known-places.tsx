import { formatPosition, type Place } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { FieldError } from '@/components/forms/field';
import { Option } from '@/components/lists/option';
import { openInMaps } from '@/platform/links';
import { fonts } from '@/theme';
import { useKnownPlaces } from '../../queries/customers';

const SHOWN = 3;

interface Props {
  address: string;
  onChoose: (place: Place) => void;
}

/** Other customers' pins at this address, or near enough to send a technician to. */
export function KnownPlaces({ address, onChoose }: Props): ReactElement {
  const { data: places, error } = useKnownPlaces(address);
  if (!places)
    return error ? (
      <FieldError error={error.message} />
    ) : (
      <Text style={fonts.detail}>Looking…</Text>
    );
  return (
    <>
      {places.length === 0 && (
        <Text style={fonts.detail}>
          No other customer has a pin on this street or in this postcode.
        </Text>
      )}
      {places.slice(0, SHOWN).map((place) => (
        <Option
          key={`${place.addressText} ${formatPosition(place)} ${place.approximate}`}
          title={place.addressText}
          detail={place.approximate ? 'Approximate: use this place’s pin for now' : 'Same address'}
          icon={place.approximate ? 'not-listed-location' : 'place'}
          onPress={() => onChoose(place)}
        />
      ))}
    </>
  );
}

export function OpenAddressButton({ address }: { address: string }): ReactElement {
  return (
    <Button
      isSmall
      look="tinted"
      icon="open-in-new"
      label="Open address in Maps"
      disabled={!address}
      onPress={() => openInMaps(address)}
    />
  );
}
