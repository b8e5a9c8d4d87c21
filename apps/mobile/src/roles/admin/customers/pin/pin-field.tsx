import { formatPosition, mainArea, type Position, readPosition } from '@dispatch/domain';
import { type ReactElement, type Ref, useMemo, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { Button } from '@/components/button';
import { FieldError } from '@/components/forms/field';
import { Row, Section, surfaces } from '@/components/layout';
import { type MapPin, MapView } from '@/components/map';
import { useOnEnter } from '@/components/page';
import { useAction } from '@/components/use-action';
import { currentPosition } from '@/platform/location';
import { useShopArea } from '../../queries/customers';
import { FarPinQuestion } from './far-pin-question';
import { KnownPlaces, OpenAddressButton } from './known-places';
import { PositionInput } from './position-input';

const HINTS = {
  exact: 'Paste the place from any maps app. On a map, tap or drag to adjust it.',
  approximate: 'This pin is approximate, and technicians are told so. Move it to make it exact.',
};

interface Props {
  /** The pin is text that is typed or pasted. The map and the buttons only fill that text in. */
  text: string;
  isApproximate: boolean;
  address: string;
  error?: string;
  inputRef: Ref<TextInput>;
  onChange: (text: string, isApproximate: boolean) => void;
  /** Set while a pin far from all others would need the admin's word. */
  onKeepFarPin?: () => void;
}

export function PinField(props: Props): ReactElement {
  const { text, isApproximate, address, error, inputRef, onChange, onKeepFarPin } = props;
  const [isSearching, setIsSearching] = useState(false);
  const locating = useAction();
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
          title: 'Pin',
        },
      ]
    : [];
  // The view follows a pin that was typed or found, but not one that is being nudged on the map.
  const [placedByHand, setPlacedByHand] = useState({ text: '', fitKey: '' });
  const fitKey = text === placedByHand.text ? placedByHand.fitKey : text;

  function place(at: Position & { approximate?: boolean }): void {
    onChange(formatPosition(at), at.approximate ?? false);
    setIsSearching(false);
  }

  function placeByHand(at: Position): void {
    setPlacedByHand({ text: formatPosition(at), fitKey });
    place(at);
  }

  return (
    <Section title="Pin">
      <PositionInput
        ref={inputRef}
        value={text}
        error={error}
        hint={isApproximate ? HINTS.approximate : HINTS.exact}
        onChangeText={(typed) => onChange(typed, false)}
        onSubmitEditing={useOnEnter()}
      />
      {position && onKeepFarPin && (
        <FarPinQuestion pin={position} onKeep={onKeepFarPin} onSwap={place} />
      )}
      <Row>
        <Button
          isSmall
          look="tinted"
          icon="search"
          label="Search known places"
          onPress={() => setIsSearching(true)}
        />
        <OpenAddressButton address={address} />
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
      {isSearching && !address && <FieldError error="Type the address first" />}
      {isSearching && address ? <KnownPlaces address={address} onChoose={place} /> : null}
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
