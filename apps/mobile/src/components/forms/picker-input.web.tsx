import { type CSSProperties, type ReactNode, useEffect, useRef } from 'react';
import { colors, fonts, radii, sizes, space } from '@/theme';
import { useOnEnter } from '../page';
import type { PickerInputProps } from './picker-input';

/** Stands for a half-typed or impossible value, which the browser reports as an empty one. */
const UNFINISHED = 'unfinished';

function valueIn(input: HTMLInputElement): string | null {
  return input.validity.badInput ? UNFINISHED : input.value || null;
}

export function PickerInput({
  mode,
  label,
  value,
  isInvalid,
  onChange,
}: PickerInputProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const onEnter = useOnEnter();

  // Not a controlled input: writing the value back would wipe the parts typed so far.
  useEffect(() => {
    if (input.current && valueIn(input.current) !== value) input.current.value = value ?? '';
  }, [value]);

  function report({ currentTarget }: { currentTarget: HTMLInputElement }): void {
    if (valueIn(currentTarget) !== value) onChange(valueIn(currentTarget));
  }

  return (
    <input
      ref={input}
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      // Without it, the year takes six digits.
      max={mode === 'date' ? '9999-12-31' : undefined}
      style={{ ...INPUT, borderColor: isInvalid ? colors.danger : colors.borderStrong }}
      onChange={report}
      // Going from empty to half-typed, or back, is no change to the browser.
      onKeyUp={report}
      onBlur={report}
      onKeyDown={(event) => {
        if (event.key !== 'Enter' || !onEnter) return;
        event.preventDefault();
        report(event);
        onEnter();
      }}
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
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radii.card,
  outlineColor: colors.accent,
  background: colors.card,
};
