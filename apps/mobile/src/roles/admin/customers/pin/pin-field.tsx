import {
  formatPosition,
  mainArea,
  type PinPrecision,
  type Position,
  precisionOfFix,
  readPosition,
} from '@dispatch/domain';
import { type ReactElement, type Ref, useMemo, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { Button } from '@/components/button';
import { Row, Section, surfaces } from '@/components/layout';
import { type MapPin, MapView } from '@/components/map';
import { useOnEnter } from '@/components/page';
import { openInMaps } from '@/platform/links';
import { useShopArea } from '../../queries/customers';
import { FarPinQuestion } from './far-pin-question';
import { KnownPlaces } from './known-places';
import { LocateButton, PositionInput } from './position-input';

const HINTS = {
  exact: 'Paste the place from any maps app. On a map, tap or drag to adjust it.',
  street: 'This pin is rough, so technicians go by the address. Move it to make it exact.',
  area: 'This pin marks only the area, so technicians go by the address. Move it to make it exact.',
  leftBehind: 'If this is another house, place the pin anew. Otherwise it will count as rough.',
};

interface Props {
  /** The pin is text that is typed or pasted. The map and the buttons only fill that text in. */
  text: string;
  precision: PinPrecision;
  /** The address has been changed, and the pin has not. */
  isLeftBehind: boolean;
  address: string;
  error?: string;
  inputRef: Ref<TextInput>;
  onChange: (text: string, precision: PinPrecision) => void;
  /** Set while a pin far from all others would need the admin's word. */
  onKeepFarPin?: () => void;
}

export function PinField(props: Props): ReactElement {
  const { text, precision, isLeftBehind, address, error, inputRef, onChange, onKeepFarPin } = props;

  const area = useShopArea();
  const startNear = useMemo(() => mainArea(area), [area]);

  const reading = readPosition(text);
  const position = reading.ok ? reading.position : null;
  const pins: MapPin[] = position
    ? [
        {
          id: 'pin',
          testID: 'customer-pin',
          kind: 'customer',
          position,
          status: 'en_route',
          pinPrecision: precision,
          title: 'Pin',
        },
      ]
    : [];
  // The view follows a pin that was typed or found, but not one that is being nudged on the map.
  const [placedByHand, setPlacedByHand] = useState({ text: '', fitKey: '' });
  const fitKey = text === placedByHand.text ? placedByHand.fitKey : text;

  function place(at: Position & { pinPrecision?: PinPrecision }): void {
    onChange(formatPosition(at), at.pinPrecision ?? 'exact');
  }

  function placeByHand(at: Position): void {
    setPlacedByHand({ text: formatPosition(at), fitKey });
    place(at);
  }

  return (
    <Section title="Pin">
      {address !== '' && (!text || isLeftBehind || precision === 'area') && (
        <KnownPlaces address={address} onChoose={place} />
      )}
      <PositionInput
        ref={inputRef}
        value={text}
        error={error}
        hint={HINTS[isLeftBehind ? 'leftBehind' : precision]}
        onChangeText={(typed) => onChange(typed, 'exact')}
        onSubmitEditing={useOnEnter()}
      />
      {position && onKeepFarPin && (
        <FarPinQuestion pin={position} onKeep={onKeepFarPin} onSwap={place} />
      )}
      <Row>
        <Button
          isSmall
          look="tinted"
          icon="open-in-new"
          label="Open address in Maps"
          disabled={!address}
          onPress={() => openInMaps(address)}
        />
        <LocateButton
          onFix={(fix) => place({ ...fix, pinPrecision: precisionOfFix(fix.accuracyM) })}
        />
      </Row>
      <View style={surfaces.insetMap}>
        <MapView
          label="Customer’s pin"
          pins={pins}
          fitKey={fitKey}
          startNear={startNear}
          onPlace={placeByHand}
          style={surfaces.grow}
        />
      </View>
    </Section>
  );
}
