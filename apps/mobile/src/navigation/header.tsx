import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/button';
import { colors, fonts, sizes, space } from '@/theme';

interface Props {
  title?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

/** The stock header is as low as 32 points and clips a title in large text. */
export function Header({ title, onBack, actions }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.side}>
        {onBack && (
          <IconButton label="Back" icon="arrow-back" color={colors.onDark} onPress={onBack} />
        )}
      </View>
      {title && (
        <Text role="heading" aria-level={1} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: colors.ink,
  },
  side: {
    width: 2 * sizes.touch,
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
  },
  actions: { justifyContent: 'flex-end' },
  title: { ...fonts.title, flex: 1, color: colors.onDark, textAlign: 'center' },
});
