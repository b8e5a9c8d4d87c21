import { type Customer, positionOf, type Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { joinParts } from '@/components/format';
import { Field } from '@/components/forms/field';
import { SearchField } from '@/components/forms/text-field';
import { Row } from '@/components/layout';
import { Option } from '@/components/lists/option';
import { NotLoaded } from '@/components/load-state';
import { fonts } from '@/theme';
import { PinRequest } from '../../customers/pin/pin-request';
import { useCustomers } from '../../queries/customers';
import { useSearch } from '../../search/use-search';

const SUGGESTIONS = 4;

interface Props {
  chosen: Customer | Task['customer'] | undefined;
  /** A closed task keeps its customer. */
  isFixed?: boolean;
  error?: string;
  onChange: (customer: Customer | null) => void;
  onCreate: (name: string) => void;
  onPlacePin: () => void;
}

function CustomerSearch({
  onChange,
  onCreate,
}: Pick<Props, 'onChange' | 'onCreate'>): ReactElement {
  const search = useSearch();
  const customers = useCustomers(search.q);
  const { items } = customers;
  return (
    <>
      <SearchField label="Find a customer" autoFocus {...search.field} />
      {!items && <NotLoaded query={customers} />}
      {items?.slice(0, SUGGESTIONS).map((customer) => (
        <Option
          key={customer.id}
          title={customer.name}
          detail={customer.addressText}
          onPress={() => onChange(customer)}
        />
      ))}
      {items?.length === 0 && (
        <Text style={fonts.detail}>{search.q ? 'No customer matches.' : 'No customers yet.'}</Text>
      )}
      {items && items.length > SUGGESTIONS && (
        <Text style={fonts.detail}>Type a name, street or phone number to find the others.</Text>
      )}
      <Row>
        <Button
          isSmall
          look="tinted"
          icon="add"
          label="New customer"
          onPress={() => onCreate(search.field.value)}
        />
      </Row>
    </>
  );
}

export function CustomerField({
  chosen,
  isFixed,
  error,
  onPlacePin,
  ...search
}: Props): ReactElement {
  return (
    <Field label="Customer" error={error}>
      {chosen ? (
        <Option
          label={`Change customer: ${chosen.name}`}
          title={chosen.name}
          detail={joinParts(chosen.addressText, chosen.isPinApproximate && 'approximate pin')}
          icon={isFixed ? undefined : 'swap-horiz'}
          disabled={isFixed}
          onPress={() => search.onChange(null)}
        />
      ) : (
        <CustomerSearch {...search} />
      )}
      {chosen && 'version' in chosen && !positionOf(chosen) && (
        <PinRequest
          key={chosen.id}
          customer={chosen}
          onSaved={search.onChange}
          onOpenMap={onPlacePin}
        />
      )}
    </Field>
  );
}
