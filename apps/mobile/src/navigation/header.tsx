import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/button';
import { Text, useTextScale } from '@/components/text';
import { useShop } from '@/queries/session';
import { colors, fonts, sizes, space, widths } from '@/theme';
import { barTextSize } from '@/theme/text-size';

interface Props {
  title?: string;
  onBack?: () => void;
  actions?: ReactNode;
  search?: ReactNode;
}

/** The stock header is as low as 32 points and clips a title in large text. */
export function Header({ title, onBack, actions, search }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const side = [styles.side, !actions && { width: sizes.touch }];
  const fontSize = barTextSize(17, useTextScale());
  return (
    <View style={[styles.dark, { paddingTop: top }]}>
      <View style={styles.line}>
        <View style={side}>
          {onBack && (
            <IconButton label={t`Back`} icon="arrow-back" color={colors.onDark} onPress={onBack} />
          )}
        </View>
        <Text
          role="heading"
          aria-level={1}
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.title, { fontSize }]}
        >
          {title}
        </Text>
        <View style={[side, styles.actions]}>{actions}</View>
      </View>
      {search && <View style={styles.searchLine}>{search}</View>}
    </View>
  );
}

/** The top of the desk's frame, which is the same whatever is open under it. */
export function DeskHeader({ actions, search }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const { name } = useShop();
  return (
    <View style={[styles.dark, styles.line, { paddingTop: top }]}>
      <Text role="heading" aria-level={1} numberOfLines={1} style={styles.shop}>
        {name ?? 'Service Dispatch'}
      </Text>
      <View style={styles.search}>{search}</View>
      <View style={styles.deskActions}>{actions}</View>
    </View>
  );
}

export function PaneHeader({
  title,
  onBack,
  isFirst,
}: Props & { onBack: () => void; isFirst: boolean }): ReactElement {
  const back = (
    <IconButton label={t`Back`} icon={isFirst ? 'close' : 'arrow-back'} onPress={onBack} />
  );
  return (
    <View style={[styles.line, styles.pane]}>
      {!isFirst && back}
      <Text role="heading" aria-level={1} numberOfLines={2} style={styles.paneTitle}>
        {title}
      </Text>
      {isFirst && back}
    </View>
  );
}

const styles = StyleSheet.create({
  dark: { backgroundColor: colors.ink },
  line: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  side: {
    width: 2 * sizes.touch,
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
  },
  actions: { justifyContent: 'flex-end' },
  title: { ...fonts.title, flex: 1, color: colors.onDark, textAlign: 'center' },
  searchLine: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  shop: { ...fonts.title, flex: 1, paddingHorizontal: space.md, color: colors.onDark },
  search: { width: widths.search },
  deskActions: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  pane: {
    minHeight: sizes.header,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  paneTitle: { ...fonts.title, flex: 1, paddingHorizontal: space.md },
});
