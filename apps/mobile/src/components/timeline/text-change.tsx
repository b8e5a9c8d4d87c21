import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, radii, space, tones } from '@/theme';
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
        <Text selectable style={fonts.body}>
          {parts.map(({ kind, text }, index) => (
            <Text key={index}>
              {index > 0 && /^\s/.test(text) && ' '}
              <Text style={kind !== 'same' && styles[kind]}>{text.trimStart()}</Text>
            </Text>
          ))}
        </Text>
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
  removed: {
    color: tones.danger.text,
    backgroundColor: tones.danger.tint,
    textDecorationLine: 'line-through',
  },
  added: { color: tones.good.text, backgroundColor: tones.good.tint, fontWeight: '600' },
  toggle: { alignSelf: 'flex-start', justifyContent: 'center', marginVertical: -space.sm },
  link: { color: colors.primary },
});
