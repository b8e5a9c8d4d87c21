import type { Task } from '@dispatch/domain';
import { type ReactElement, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { colors } from '@/theme';
import { type Checked, heldKeys, SelectionContext, useChecked } from './selection';

const MARKS = {
  true: 'check-box',
  mixed: 'indeterminate-check-box',
  false: 'check-box-outline-blank',
} as const;

export function CheckMark({ checked, size }: { checked: Checked; size?: number }): ReactElement {
  return (
    <Icon name={MARKS[`${checked}`]} size={size} color={checked ? colors.primary : colors.muted} />
  );
}

/** Ticks one task or several. */
export function CheckBox({
  label,
  tasks,
}: {
  label: string;
  tasks: readonly Task[];
}): ReactElement {
  const store = useContext(SelectionContext);
  const checked = useChecked(tasks);
  const toggle = (): void => store.getState().toggle(tasks);
  // In a browser, Pressable takes the space bar only for a button.
  const keys = {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      toggle();
    },
  };
  return (
    <Touchable
      isRepeatable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={(event) => (heldKeys(event).shiftKey ? store.getState().tickRange(tasks) : toggle())}
      style={styles.box}
      {...keys}
    >
      <CheckMark checked={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
