import {
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportField,
  type ImportResult,
} from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Chip, Chips } from '@/components/chip';
import { joinParts } from '@/components/format';
import { Icon } from '@/components/icon';
import { Row, Section, surfaces } from '@/components/layout';
import { Sheet } from '@/components/sheets/sheet';
import { Touchable } from '@/components/touchable';
import { colors, fonts, space, tones } from '@/theme';
import type { Corrections } from './use-import';

const titleOf = ({ header }: ImportColumn, index: number): string =>
  header || `Column ${index + 1}`;

interface Props {
  result: ImportResult;
  /** Lists the columns that are not understood, and otherwise the rest. */
  isUnsure?: boolean;
  disabled: boolean;
  onCorrect: (corrections: Corrections) => void;
}

/** What each column of the file is taken for. A tap changes it. */
export function ColumnList({
  result,
  isUnsure = false,
  disabled,
  onCorrect,
}: Props): ReactElement | null {
  const { columns, headerRow, otherSheets } = result;
  const [chosenIndex, setChosenIndex] = useState(-1);
  const chosen = columns[chosenIndex];
  const fields = columns.map(({ field }) => field);

  function choose(field: ImportField): void {
    onCorrect({ columns: fields.map((old, index) => (index === chosenIndex ? field : old)) });
    setChosenIndex(-1);
  }

  // A contact list has dozens of columns that nobody filled in.
  const isListed = (column: ImportColumn): boolean =>
    column.isUnsure === isUnsure && column.examples.length > 0;
  if (isUnsure && !columns.some(isListed)) return null;

  return (
    <Section title={isUnsure ? 'What is in these columns?' : 'Columns'}>
      <Text style={fonts.detail}>
        {isUnsure
          ? 'Their headers are not known. Each is kept as shown, unless you tap it and choose.'
          : 'Tap a column to change what it is used for.'}
      </Text>
      <View style={[surfaces.card, styles.list, isUnsure && styles.question]}>
        {columns.map((column, index) => {
          const { field, examples } = column;
          const color = field === 'skip' ? colors.muted : colors.primary;
          if (!isListed(column)) return null;
          return (
            <Touchable
              key={index}
              aria-label={`${titleOf(column, index)}: ${IMPORT_FIELDS[field]}`}
              disabled={disabled}
              onPress={() => setChosenIndex(index)}
              style={styles.column}
            >
              <View style={surfaces.grow}>
                <Text numberOfLines={1} style={fonts.strong}>
                  {titleOf(column, index)}
                </Text>
                <Text numberOfLines={1} style={fonts.detail}>
                  {joinParts(...examples)}
                </Text>
              </View>
              <Text style={[fonts.label, styles.field, { color }]}>{IMPORT_FIELDS[field]}</Text>
              <Icon name="expand-more" color={color} />
            </Touchable>
          );
        })}
      </View>
      {!isUnsure && (
        <Row>
          <Text style={[fonts.detail, surfaces.grow]}>
            {headerRow > 0 ? `Row ${headerRow} is the header.` : 'Every row is a customer.'}
            {otherSheets.length > 0 && ` Sheets that are not read: ${otherSheets.join(', ')}.`}
          </Text>
          <Button
            isSmall
            look="quiet"
            label={headerRow > 0 ? 'There is no header' : 'There is a header'}
            disabled={disabled}
            onPress={() => onCorrect({ columns: fields, headerRow: headerRow > 0 ? 0 : undefined })}
          />
        </Row>
      )}
      {chosen && (
        <Sheet
          title={`What is in “${titleOf(chosen, chosenIndex)}”?`}
          onClose={() => setChosenIndex(-1)}
        >
          <Text numberOfLines={2} style={fonts.detail}>
            {joinParts(...chosen.examples)}
          </Text>
          <Chips>
            {(Object.keys(IMPORT_FIELDS) as ImportField[]).map((field) => (
              <Chip
                key={field}
                label={IMPORT_FIELDS[field]}
                isSelected={field === chosen.field}
                onPress={() => choose(field)}
              />
            ))}
          </Chips>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  question: { borderLeftWidth: space.xs, borderLeftColor: tones.warning.solid },
  column: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  field: { maxWidth: '45%', textAlign: 'right' },
});
