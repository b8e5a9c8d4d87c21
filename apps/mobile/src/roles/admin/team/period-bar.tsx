import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { IconButton } from '@/components/button';
import { Chip, Chips } from '@/components/chip';
import { dayOf } from '@/components/format';
import { Row } from '@/components/layout';
import type { HomeProps } from '@/navigation/routes';
import { useNow } from '@/queries/session';
import { fonts } from '@/theme';
import { formatPeriod, type Period, shiftPeriod } from './period';

const UNITS = { week: 'Week', month: 'Month' };

interface Props extends Pick<HomeProps, 'setParams'> {
  period: Period;
}

/** Chooses the week or month that the team's totals cover. */
export function PeriodBar({ period, setParams }: Props): ReactElement {
  const now = useNow();
  const { unit, from, to } = period;
  const isCurrent = to >= dayOf(now);
  const shift = (steps: number): void => setParams({ from: shiftPeriod(period, steps).from });
  return (
    <Row style={styles.bar}>
      <Chips>
        {Object.entries(UNITS).map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === unit}
            onPress={() => setParams({ period: value, from: isCurrent ? undefined : from })}
          />
        ))}
      </Chips>
      <View style={styles.stepper}>
        <IconButton
          isRepeatable
          icon="chevron-left"
          label={`Previous ${unit}`}
          onPress={() => shift(-1)}
        />
        <Text role="status" style={[fonts.strong, styles.label]}>
          {formatPeriod(period, now)}
        </Text>
        <IconButton
          isRepeatable
          icon="chevron-right"
          label={`Next ${unit}`}
          onPress={() => shift(1)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: 0, rowGap: 0, flexGrow: 1, maxWidth: 400 },
  // A fixed share of the line, so that the arrows stay under the finger as the label changes.
  stepper: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexBasis: 190 },
  label: { flex: 1, textAlign: 'center' },
});
