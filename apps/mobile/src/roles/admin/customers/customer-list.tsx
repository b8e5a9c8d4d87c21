import { positionOf } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { AddButton, Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { Row, surfaces } from '@/components/layout';
import { CardList } from '@/components/lists/card-list';
import { ListCard } from '@/components/lists/list-card';
import { tones } from '@/theme';
import type { HomeProps } from '@/navigation/routes';
import { useCustomers } from '../queries/customers';
import { ExportCustomersButton } from './export-buttons';

const NO_CUSTOMERS = {
  icon: 'storefront',
  title: 'No customers yet',
  hint: 'Tap + to add one, or bring them all in from a spreadsheet.',
} as const;
const NO_MATCH = {
  icon: 'search-off',
  title: 'No customer matches',
  hint: 'Try a name, a street or a phone number.',
} as const;

export function CustomerList({ open, selectedId, params, isNarrow }: HomeProps): ReactElement {
  const { q = '' } = params;
  const customers = useCustomers(q);
  const openImport = (): void => open('ImportCustomers');
  return (
    <View style={surfaces.page}>
      <CardList
        items={customers.items}
        query={customers}
        keyOf={(customer) => customer.id}
        onEndReached={customers.loadMore}
        empty={q ? NO_MATCH : { ...NO_CUSTOMERS, action: { label: 'Import', onPress: openImport } }}
        header={
          <>
            {!!customers.items?.length && !q && (
              <Row>
                <Button
                  isSmall
                  look="tinted"
                  icon="upload-file"
                  label="Import"
                  onPress={openImport}
                />
                <ExportCustomersButton />
              </Row>
            )}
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
      {isNarrow && <AddButton label="New customer" onPress={() => open('NewCustomer')} />}
    </View>
  );
}
