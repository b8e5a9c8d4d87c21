import {
  type ReactElement,
  type ReactNode,
  useContext,
  useDeferredValue,
  useLayoutEffect,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { colors, fonts } from '@/theme';
import { ScrollTo } from '../scroll-to';
import { Text } from '../text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
  isOnDark?: boolean;
}

export function FieldError({ error, isOnDark }: Omit<FieldProps, 'label'>): ReactElement | null {
  if (!error) return null;
  return (
    <Text
      role="alert"
      style={[fonts.detail, { color: isOnDark ? colors.darkDanger : colors.danger }]}
    >
      {error}
    </Text>
  );
}

/** How many fields show each error. */
const useShownErrors = create<Record<string, number>>(() => ({}));

function countShown(error: string, change: number): void {
  useShownErrors.setState((shown) => ({ [error]: (shown[error] ?? 0) + change }));
}

/** The first of a form's errors that no field shows, because its field is not drawn. */
export function useUnmarkedError(errors: string[]): string | undefined {
  const unmarked = useShownErrors((shown) => errors.find((error) => !shown[error]));
  // A field can learn of its error a render later than its form does.
  return useDeferredValue(unmarked) === unmarked ? unmarked : undefined;
}

/** Each field that shows an error, and how to bring it into view. */
const markedFields = new Map<View, (field: View) => void>();

/** Scrolls to the topmost field with an error. One on a hidden screen has no height. */
export async function showMarkedField(): Promise<void> {
  const fields = await Promise.all(
    [...markedFields.keys()].map(
      (view) =>
        new Promise<{ view: View; top: number; height: number }>((resolve) =>
          view.measureInWindow((_left, top, _width, height) => resolve({ view, top, height })),
        ),
    ),
  );
  const [first] = fields.filter(({ height }) => height > 0).sort((a, b) => a.top - b.top);
  if (first) markedFields.get(first.view)?.(first.view);
}

/** A label above an input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  isOnDark,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const frame = useRef<View>(null);
  const scrollTo = useContext(ScrollTo);
  useLayoutEffect(() => {
    const view = frame.current;
    if (!error) return undefined;
    countShown(error, 1);
    if (view) markedFields.set(view, scrollTo);
    return () => {
      countShown(error, -1);
      if (view) markedFields.delete(view);
    };
  }, [error, scrollTo]);

  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      <Text style={[fonts.label, isOnDark && styles.onDark]}>{label}</Text>
      {children}
      <FieldError error={error} isOnDark={isOnDark} />
      {hint && !error && <Text style={[fonts.detail, isOnDark && styles.onDark]}>{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  onDark: { color: colors.darkMuted },
});
