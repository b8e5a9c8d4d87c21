import { formatPosition, type PinPrecision, type Place } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { FieldError } from '@/components/forms/field';
import { Option } from '@/components/lists/option';
import { useKnownPlaces } from '../../queries/customers';

const SHOWN = 3;
const WORTH: Record<PinPrecision, string> = {
  exact: 'Same address: use its pin',
  street: 'Nearby: use it as a rough pin',
  area: 'Same area: use it as a rough pin',
};

interface Props {
  address: string;
  onChoose: (place: Place) => void;
}

/** Other customers' pins at this address, or near enough to send a technician to. */
export function KnownPlaces({ address, onChoose }: Props): ReactElement {
  const { data: places = [], error, isPlaceholderData } = useKnownPlaces(address);
  return (
    <>
      <FieldError error={error?.message} />
      {places.slice(0, SHOWN).map((place) => (
        <Option
          key={`${place.addressText} ${formatPosition(place)} ${place.pinPrecision}`}
          title={place.addressText}
          detail={WORTH[place.pinPrecision]}
          icon={place.approximate ? 'not-listed-location' : 'place'}
          disabled={isPlaceholderData}
          onPress={() => onChoose(place)}
        />
      ))}
    </>
  );
}
