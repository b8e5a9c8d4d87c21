import { positionOf } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { AddButton } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { SearchField } from '@/components/forms/text-field';
import { surfaces } from '@/components/layout';
import { CardList } from '@/components/lists/card-list';
import { ListCard } from '@/components/lists/list-card';
import { OutOfDateBanner } from '@/components/load-state';
import { tones } from '@/theme';
import type { HomeProps } from '@/navigation/routes';
import { useSearch } from '../search/use-search';
import { useCustomers } from '../queries/customers';

const NO_CUSTOMERS = {
  icon: 'storefront',
  title: 'No customers yet',
  hint: 'Tap + to add one, with a pin where their machines are.',
} as const;
const NO_MATCH = {
  icon: 'search-off',
  title: 'No customer matches',
  hint: 'Try a name, a street or a phone number.',
} as const;

export function CustomerList({ open, selectedId }: HomeProps): ReactElement {
  const search = useSearch();
  const customers = useCustomers(search.q);
  return (
    <View style={surfaces.page}>
      <CardList
        items={customers.items}
        query={customers}
        keyOf={(customer) => customer.id}
        onEndReached={customers.loadMore}
        empty={search.q ? NO_MATCH : NO_CUSTOMERS}
        header={
          <>
            {customers.items && <OutOfDateBanner query={customers} />}
            <SearchField label="Search customers" {...search.field} />
          </>
        }
        renderItem={(customer) => (
          <ListCard
            title={customer.name}
            badge={!positionOf(customer) && <Badge label="No pin" tone={tones.warning} />}
            isSelected={customer.id === selectedId}
            onPress={() => open('Customer', { id: customer.id })}
          >
            <DetailLine isBrief icon="place">
              {customer.addressText}
            </DetailLine>
            {customer.phone && (
              <DetailLine isBrief icon="call">
                {customer.phone}
              </DetailLine>
            )}
          </ListCard>
        )}
      />
      <AddButton label="New customer" onPress={() => open('NewCustomer')} />
    </View>
  );
}
