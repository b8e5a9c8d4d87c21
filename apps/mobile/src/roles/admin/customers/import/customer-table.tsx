import type { ImportedCustomer } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { joinParts } from '@/components/format';
import { Card, Section, useIsDesk } from '@/components/layout';
import { Cells, type Column, TableHead, tableStyles } from '@/components/lists/table';
import { useShown } from '@/components/lists/use-shown';
import { fonts, space } from '@/theme';

function machinesOf({ machines, machinesAdded }: ImportedCustomer): string {
  const more = machinesAdded - machines.length;
  return [...machines, ...(more > 0 ? [`and ${more} more`] : [])].join('\n');
}

/** These wrap, since the end of an address or a note is what must be checked. */
const wrapped = (text: string | null): ReactElement => <Text style={fonts.caption}>{text}</Text>;

const COLUMNS: Column<ImportedCustomer>[] = [
  { title: 'Name', share: 3, cell: ({ name }) => <Text style={fonts.label}>{name}</Text> },
  { title: 'Address', share: 4, cell: ({ addressText }) => wrapped(addressText) },
  { title: 'Pin', width: 24, cell: ({ hasPin }) => wrapped(hasPin ? 'Yes' : 'No') },
  { title: 'Phone', width: 104, cell: ({ phone }) => wrapped(phone) },
  { title: 'New machines', share: 4, cell: (customer) => wrapped(machinesOf(customer)) },
  { title: 'Notes', share: 4, cell: ({ notes }) => wrapped(notes) },
];

interface Props {
  title: string;
  hint?: string;
  /** The first of `total`. */
  customers: ImportedCustomer[];
  total: number;
}

/** The customers as they will be: a table at a desk, and a card on a phone. */
export function CustomerTable({ title, hint, customers, total }: Props): ReactElement | null {
  const { shown, moreButton } = useShown(customers, { first: 8 });
  const isDesk = useIsDesk();
  if (total === 0) return null;
  return (
    <Section title={`${title} (${total})`}>
      {hint && <Text style={fonts.detail}>{hint}</Text>}
      {isDesk ? (
        <View>
          <TableHead columns={COLUMNS} />
          {shown.map((customer) => (
            <View key={customer.row} style={tableStyles.row}>
              <View style={[tableStyles.cells, styles.cells]}>
                <Cells columns={COLUMNS} item={customer} />
              </View>
            </View>
          ))}
        </View>
      ) : (
        <Card>
          {shown.map((customer) => {
            const { row, name, addressText, phone, hasPin, notes } = customer;
            const contact = joinParts(addressText, phone, !hasPin && 'no pin');
            return (
              <View key={row}>
                <Text style={fonts.strong}>{name}</Text>
                <Text style={fonts.detail}>
                  {[contact, machinesOf(customer), notes].filter(Boolean).join('\n')}
                </Text>
              </View>
            );
          })}
        </Card>
      )}
      {moreButton ??
        (total > shown.length && (
          <Text style={fonts.detail}>{`And ${total - shown.length} more.`}</Text>
        ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  cells: { alignItems: 'flex-start', paddingLeft: space.lg, paddingVertical: space.sm },
});
