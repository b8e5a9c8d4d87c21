import { type Customer, positionOf, type Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { joinParts } from '@/components/format';
import { Field } from '@/components/forms/field';
import { SearchField } from '@/components/forms/text-field';
import { Row } from '@/components/layout';
import { Option } from '@/components/lists/option';
import { NotLoaded } from '@/components/load-state';
import { PhoneLinks } from '@/components/phone-links';
import { fonts } from '@/theme';
import { FirstPinLine } from '../../customers/pin/first-pin';
import { useCustomers } from '../../queries/customers';
import { useSearch } from '../../search/use-search';
import { OpenTasks } from './open-tasks';

const SUGGESTIONS = 4;

interface Props {
  chosen: Customer | Task['customer'] | undefined;
  /** The task that is being edited. */
  taskId?: string;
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
  const hasMore = !!items && items.length > SUGGESTIONS;
  // Before anything is typed, only a list that is whole is worth showing.
  const shown = hasMore && (!search.q || customers.isOutdated) ? [] : items?.slice(0, SUGGESTIONS);
  return (
    <>
      <SearchField
        label="Find a customer"
        placeholder="Name, street or phone number"
        autoFocus
        {...search.field}
      />
      {!items && <NotLoaded query={customers} />}
      {shown?.map((customer) => (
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
      {hasMore && !!search.q && <Text style={fonts.detail}>Type more to find the others.</Text>}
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
  taskId,
  isFixed,
  error,
  onPlacePin,
  ...search
}: Props): ReactElement {
  const note = chosen?.notes?.split('\n')[0];
  return (
    <Field label="Customer" error={error}>
      {chosen ? (
        <Option
          label={`Change customer: ${chosen.name}`}
          title={chosen.name}
          detail={joinParts(chosen.addressText, chosen.isPinApproximate && 'rough pin')}
          icon={isFixed ? undefined : 'swap-horiz'}
          disabled={isFixed}
          onPress={() => search.onChange(null)}
        />
      ) : (
        <CustomerSearch {...search} />
      )}
      {note && (
        <DetailLine isBrief icon="sticky-note-2">
          <PhoneLinks text={note} />
        </DetailLine>
      )}
      {chosen && !isFixed && <OpenTasks customerId={chosen.id} exceptId={taskId} />}
      {chosen && !positionOf(chosen) && <FirstPinLine customer={chosen} onPlace={onPlacePin} />}
    </Field>
  );
}
