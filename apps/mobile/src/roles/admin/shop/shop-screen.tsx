import {
  formatPosition,
  positionOf,
  readPosition,
  type Shop,
  shopEditInput,
} from '@dispatch/domain';
import {
  getAllCountries,
  getAllTimezones,
  getCountry,
  getCountryForTimezone,
  getTimezone,
} from 'countries-and-timezones';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { FormText } from '@/components/forms/form-fields';
import { SaveButton } from '@/components/forms/save-button';
import { useSavingForm } from '@/components/forms/use-saving-form';
import { Row } from '@/components/layout';
import { Page } from '@/components/page';
import { useLeaveGuard } from '@/components/sheets/use-leave-guard';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/platform/toast';
import { useShop } from '@/queries/session';
import { deviceZone, keepShop } from '@/runtime/shop';
import { LocateButton, PositionInput } from '../customers/pin/position-input';
import { useWrite } from '../queries/use-write';
import { SearchChoice } from './search-choice';

const { name, phone, timeZone, country } = shopEditInput.shape;
const place = z.string().transform((text, context) => {
  const reading = readPosition(text);
  if (reading.ok) return reading.position;
  if (text.trim()) context.addIssue(reading.reason);
  return { lat: null, lon: null };
});
const schema = z.object({ name, phone, place, timeZone, country });

/** What is not set yet starts as this device has it. */
function valuesOf(shop: Shop): z.input<typeof schema> {
  const position = positionOf(shop);
  const zone = shop.timeZone ?? deviceZone;
  return {
    name: shop.name ?? '',
    phone: shop.phone ?? '',
    place: position ? formatPosition(position) : '',
    timeZone: zone,
    country: shop.country ?? getCountryForTimezone(zone ?? '')?.id,
  };
}

function countryChoices(first: string | null | undefined): Record<string, string> {
  const all = Object.values(getAllCountries()).sort((a, b) => a.name.localeCompare(b.name));
  const ordered = [...all.filter(({ id }) => id === first), ...all];
  return Object.fromEntries(ordered.map((each) => [each.id, each.name]));
}

function zoneChoices(countryCode: string | null | undefined): Record<string, string> {
  const zones = [
    ...(getCountry(countryCode ?? '')?.timezones ?? []),
    ...Object.keys(getAllTimezones()),
  ];
  return Object.fromEntries(
    zones.map((zone) => [
      zone,
      `${zone.replaceAll('_', ' ')} (UTC${getTimezone(zone)?.utcOffsetStr})`,
    ]),
  );
}

function ShopForm({ shop, onSaved }: { shop: Shop; onSaved: () => void }): ReactElement {
  const write = useWrite();
  const [opened] = useState(shop);
  const form = useSavingForm({ schema, initial: valuesOf(opened), keepAs: 'shop' });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const placeField = useController({ control, name: 'place' });
  const zoneField = useController({ control, name: 'timeZone' });
  const countryField = useController({ control, name: 'country' });
  const guard = useLeaveGuard(isDirty);

  const save = form.saveWith(async ({ place: position, ...fields }) => {
    // Only what differs is sent, so that another admin's change to the rest stays.
    const changes = Object.entries(fields).filter(
      ([key, value]) => value !== opened[key as keyof Shop],
    );
    const body = { ...Object.fromEntries(changes), ...(dirtyFields.place && position) };
    await keepShop(await write('editShop', { body }));
    showToast('Shop saved');
    guard.leave(onSaved);
  });

  return (
    <Page onEnter={save} footer={<SaveButton form={form} onPress={save} />}>
      <FormText control={control} name="name" kind="name" label="Name" />
      <FormText
        control={control}
        name="phone"
        kind="phone"
        label="Phone"
        hint="The name and phone are printed on visit reports."
      />
      <PositionInput
        value={placeField.field.value}
        error={placeField.fieldState.error?.message}
        hint="Where the shop is. Maps start here."
        onChangeText={placeField.field.onChange}
      />
      <Row>
        <LocateButton onFix={(fix) => placeField.field.onChange(formatPosition(fix))} />
      </Row>
      <SearchChoice
        label="Country"
        hint="Gives kilometres or miles, and how phone numbers are read."
        choices={countryChoices(countryField.field.value)}
        value={countryField.field.value}
        onChange={countryField.field.onChange}
      />
      <SearchChoice
        label="Time zone"
        hint="“Today” and all times follow this clock, wherever they are read."
        error={zoneField.fieldState.error?.message}
        choices={zoneChoices(countryField.field.value)}
        value={zoneField.field.value}
        onChange={zoneField.field.onChange}
      />
      {guard.question}
    </Page>
  );
}

export function ShopScreen({ navigation }: ScreenProps<'Shop'>): ReactElement | null {
  const shop = useShop();
  return shop.isKnown ? <ShopForm shop={shop} onSaved={navigation.goBack} /> : null;
}
