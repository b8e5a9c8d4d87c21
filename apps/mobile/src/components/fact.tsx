import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, space } from '@/theme';
import { FoldedText } from './folded-text';

interface Props {
  label: string;
  /** With nothing here, the line is left out. */
  children: ReactNode;
  color?: string;
}

/** One line of a record: a word, and its value beside it. */
export function Fact({ label, children, color }: Props): ReactElement | null {
  if (!children) return null;
  return (
    <View style={styles.fact}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.value}>
        {typeof children === 'string' ? (
          <FoldedText style={{ color: color ?? colors.ink }}>{children}</FoldedText>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.sm },
  label: { ...fonts.detail, width: 84, lineHeight: fonts.body.lineHeight },
  value: { flex: 1, minWidth: 0, gap: space.xs },
});
