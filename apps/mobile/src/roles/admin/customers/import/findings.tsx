import type { ImportedCustomer, ImportProblem } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { counted, joinParts } from '@/components/format';
import { Card, Section } from '@/components/layout';
import { useShown } from '@/components/lists/use-shown';
import { colors, fonts } from '@/theme';

export function ProblemList({ problems }: { problems: ImportProblem[] }): ReactElement | null {
  const { shown, moreButton } = useShown(problems, { first: 5, label: 'Show more problems' });
  if (problems.length === 0) return null;
  return (
    <Section title={`Problems (${problems.length})`}>
      <Card>
        {shown.map(({ row, message }, index) => (
          <Text key={index} selectable style={fonts.body}>
            <Text style={[fonts.strong, { color: colors.warning }]}>{`Row ${row}: `}</Text>
            {message}
          </Text>
        ))}
        {moreButton}
      </Card>
    </Section>
  );
}

interface Props {
  title: string;
  hint?: string;
  /** The first of `total`. */
  customers: ImportedCustomer[];
  total: number;
}

export function CustomerSample({ title, hint, customers, total }: Props): ReactElement | null {
  const { shown, moreButton } = useShown(customers, { first: 3, label: 'Show more' });
  if (total === 0) return null;
  return (
    <Section title={`${title} (${total})`}>
      {hint && <Text style={fonts.detail}>{hint}</Text>}
      <Card>
        {shown.map(({ row, name, addressText, phone, hasPin, machinesAdded }) => (
          <View key={row}>
            <Text style={fonts.strong}>{name}</Text>
            <Text style={fonts.detail}>
              {joinParts(
                addressText,
                phone,
                machinesAdded > 0 && counted(machinesAdded, 'new machine'),
                !hasPin && 'no pin',
              )}
            </Text>
          </View>
        ))}
        {moreButton ??
          (total > shown.length && (
            <Text style={fonts.detail}>{`And ${total - shown.length} more.`}</Text>
          ))}
      </Card>
    </Section>
  );
}
