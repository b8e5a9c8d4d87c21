import type { SimilarRow } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Chip, Chips } from '@/components/chip';
import { joinParts } from '@/components/format';
import { Card, Section } from '@/components/layout';
import { useShown } from '@/components/lists/use-shown';
import { fonts } from '@/theme';

interface Props {
  rows: SimilarRow[];
  onDecide: (row: number, isSame: boolean) => void;
}

const describe = ({ name, addressText, phone }: SimilarRow['stored']): string =>
  joinParts(name, addressText, phone);

/** The rows that are much like a stored customer, each for the admin to decide. */
export function SimilarRows({ rows, onDecide }: Props): ReactElement | null {
  const { shown, moreButton } = useShown(rows, { first: 5 });
  if (rows.length === 0) return null;
  return (
    <Section title={`Probably there already (${rows.length})`}>
      <Card>
        {shown.map(({ row, stored, isSame, ...file }) => (
          <View key={row} role="group" aria-label={`Row ${row}`}>
            <Text style={fonts.strong}>{`Row ${row}: ${describe(file)}`}</Text>
            <Text style={fonts.detail}>{`You have ${describe(stored)}`}</Text>
            <Chips>
              <Chip label="Same customer" isSelected={isSame} onPress={() => onDecide(row, true)} />
              <Chip label="Add as new" isSelected={!isSame} onPress={() => onDecide(row, false)} />
            </Chips>
          </View>
        ))}
        {moreButton}
      </Card>
    </Section>
  );
}
