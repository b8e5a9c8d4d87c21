import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, space } from '@/theme';
import { FoldToggle } from '../folded-text';
import { MarkedText } from '../marked-text';
import { Text } from '../text';
import { diffWords, foldParts } from '../word-diff';

/** The words that an edit changed, with a little of the text around them. */
export function TextChange({ before, after }: { before: string; after: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { parts, isFolded } = useMemo(() => foldParts(diffWords(before, after)), [before, after]);
  return (
    <View style={styles.box}>
      {isOpen ? (
        [
          [t`Before`, before],
          [t`After`, after],
        ].map(([title, text]) => (
          <View key={title} style={styles.version}>
            <Text style={fonts.label}>{title}</Text>
            <Text selectable style={fonts.body}>
              {text || t`None`}
            </Text>
          </View>
        ))
      ) : (
        <MarkedText parts={parts} />
      )}
      {isFolded && <FoldToggle isOpen={isOpen} onChange={setOpen} />}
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
});
