import { shorten } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';
import { colors, fonts, space } from '@/theme';
import { PhoneLinks } from './phone-links';
import { Text } from './text';
import { Touchable } from './touchable';

const LETTERS_PER_LINE = 60;

export function FoldToggle({
  isOpen,
  onChange,
}: {
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}): ReactElement {
  return (
    <Touchable aria-expanded={isOpen} style={styles.toggle} onPress={() => onChange(!isOpen)}>
      <Text style={styles.link}>{isOpen ? t`Show less` : t`Show all`}</Text>
    </Touchable>
  );
}

interface Props {
  children: string;
  /** About how many lines show while it is folded. */
  lines?: number;
  style?: StyleProp<TextStyle>;
}

/** What someone typed, folded when it is long. */
export function FoldedText({ children: text, lines = 4, style }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const firstLines = text.split('\n', lines).join('\n');
  const start = shorten(text, Math.min([...firstLines].length, lines * LETTERS_PER_LINE));
  return (
    <View>
      <Text selectable style={[fonts.body, style]}>
        <PhoneLinks text={isOpen ? text : start} whole={text} />
      </Text>
      {start !== text && <FoldToggle isOpen={isOpen} onChange={setIsOpen} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', justifyContent: 'center', marginVertical: -space.sm },
  link: { ...fonts.label, color: colors.primary },
});
