import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fonts, tones } from '@/theme';
import { Text } from './text';
import type { TextPart } from './word-diff';

/** A text with its added and removed words marked. */
export function MarkedText({ parts }: { parts: TextPart[] }): ReactElement {
  return (
    <Text selectable style={fonts.body}>
      {parts.map(({ kind, text }, index) => (
        <Text key={index}>
          {index > 0 && /^\s*/.exec(text)?.[0]}
          <Text style={kind !== 'same' && styles[kind]}>{text.trimStart()}</Text>
        </Text>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  removed: {
    color: tones.danger.text,
    backgroundColor: tones.danger.tint,
    textDecorationLine: 'line-through',
  },
  added: { color: tones.good.text, backgroundColor: tones.good.tint, fontWeight: '600' },
});
