import type { CSSProperties, ReactNode } from 'react';
import { colors, fonts, radii, sizes, space } from '@/theme';
import type { DayPickerProps } from './day-picker';

export function DayPicker({ label, value, onChange }: DayPickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      // Without it, the year takes six digits.
      max="9999-12-31"
      value={value ?? ''}
      style={INPUT}
      onChange={({ target }) => onChange(target.value || null)}
    />
  );
}

const INPUT: CSSProperties = {
  ...fonts.input,
  fontFamily: 'inherit',
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.touch + space.xs,
  paddingInline: space.md,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.card,
  background: colors.card,
};
