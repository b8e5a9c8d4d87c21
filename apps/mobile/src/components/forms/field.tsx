import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts } from '@/theme';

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

/** A label above an input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  isOnDark,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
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
