import type { Customer } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { AddButton, Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { Row, surfaces } from '@/components/layout';
import { ListCard } from '@/components/lists/list-card';
import { type Column, Table } from '@/components/lists/table';
import { tones } from '@/theme';
import type { HomeProps } from '@/navigation/routes';
import { useCustomers } from '../queries/customers';
import { ExportCustomersButton } from './export-buttons';

const NO_CUSTOMERS = {
  icon: 'storefront',
  title: 'No customers yet',
  hint: 'Add one, or bring them all in from a spreadsheet.',
} as const;
const NO_MATCH = {
  icon: 'search-off',
  title: 'No customer matches',
  hint: 'Try a name, a street or a phone number.',
} as const;

function pinBadge({ pinPrecision, isPinApproximate }: Customer): ReactElement | null {
  if (!pinPrecision) return <Badge label="No pin" tone={tones.neutral} />;
  return isPinApproximate ? <Badge label="Rough pin" tone={tones.neutral} /> : null;
}

const COLUMNS: Column<Customer>[] = [
  { title: 'Name', cell: ({ name }) => name, share: 3 },
  { title: 'Address', cell: ({ addressText }) => addressText, share: 4 },
  { title: 'Phone', cell: ({ phone }) => phone, width: 150 },
  { title: 'Notes', cell: ({ notes }) => notes?.split('\n')[0] ?? '', share: 3 },
  { title: 'Pin', cell: pinBadge, width: 96 },
];

export function CustomerList({ open, selectedId, params, isNarrow }: HomeProps): ReactElement {
  const { q = '' } = params;
  const customers = useCustomers(q);
  const openImport = (): void => open('ImportCustomers');
  const openCustomer = ({ id }: Customer): void => open('Customer', { id });
  return (
    <View style={surfaces.page}>
      <Table
        columns={COLUMNS}
        selectedKey={selectedId}
        onOpen={openCustomer}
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
        renderCard={(customer) => (
          <ListCard
            title={customer.name}
            badge={pinBadge(customer)}
            onPress={() => openCustomer(customer)}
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
