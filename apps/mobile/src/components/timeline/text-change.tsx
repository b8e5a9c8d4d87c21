import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, space } from '@/theme';
import { MarkedText } from '../marked-text';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { diffWords, foldParts } from '../word-diff';

/** The words that an edit changed, with a little of the text around them. */
export function TextChange({ before, after }: { before: string; after: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { parts, isFolded } = useMemo(() => foldParts(diffWords(before, after)), [before, after]);
  return (
    <View style={styles.box}>
      {isOpen ? (
        Object.entries({ Before: before, After: after }).map(([title, text]) => (
          <View key={title} style={styles.version}>
            <Text style={fonts.label}>{title}</Text>
            <Text selectable style={fonts.body}>
              {text || 'None'}
            </Text>
          </View>
        ))
      ) : (
        <MarkedText parts={parts} />
      )}
      {isFolded && (
        <Touchable aria-expanded={isOpen} style={styles.toggle} onPress={() => setOpen(!isOpen)}>
          <Text style={[fonts.label, styles.link]}>{isOpen ? 'Show less' : 'Show all'}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.small,
    backgroundColor: colors.fill,
  },
  version: { paddingVertical: space.xs },
  toggle: { alignSelf: 'flex-start', justifyContent: 'center', marginVertical: -space.sm },
  link: { color: colors.primary },
});
