import { distanceIfFarM, type Position } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { formatDistance } from '@/components/format';
import { useShopArea } from '../../queries/customers';

interface Props {
  pin: Position;
  onKeep: () => void;
  onSwap: (swapped: Position) => void;
}

/** Draws nothing for a pin near the shop or another customer's. */
export function FarPinQuestion({ pin, onKeep, onSwap }: Props): ReactElement | null {
  const area = useShopArea();
  const metres = distanceIfFarM(pin, area);
  if (metres === null) return null;
  const swapped = { lat: pin.lon, lon: pin.lat };
  const looksSwapped = Math.abs(swapped.lat) <= 90 && distanceIfFarM(swapped, area) === null;
  return (
    <Banner
      icon="wrong-location"
      title={`This pin is ${formatDistance(metres)} from all your other customers and the shop`}
      lines={[looksSwapped ? 'Latitude and longitude may be swapped.' : 'Is it the right place?']}
      actions={[
        looksSwapped && { label: 'Swap them', onPress: () => onSwap(swapped) },
        { label: 'Keep this pin', onPress: onKeep },
      ]}
    />
  );
}
