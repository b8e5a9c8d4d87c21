import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, space } from '@/theme';
import { FoldedText } from './folded-text';

interface Props {
  label: string;
  /** With nothing here, the line is left out. */
  children: ReactNode;
  color?: string;
  /** Folds it, and lets its phone numbers be called. A serial or a position only looks like one. */
  isTyped?: boolean;
}

/** One line of a record: a word, and its value beside it. */
export function Fact({ label, children, color = colors.ink, isTyped }: Props): ReactElement | null {
  if (!children) return null;
  return (
    <View style={styles.fact}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.value}>
        {typeof children !== 'string' ? (
          children
        ) : isTyped ? (
          <FoldedText style={{ color }}>{children}</FoldedText>
        ) : (
          <Text selectable style={[fonts.body, { color }]}>
            {children}
          </Text>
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
