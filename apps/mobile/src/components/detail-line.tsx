import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { colors, fonts, space } from '@/theme';

interface Props {
  icon: IconName;
  children: string;
  color?: string;
  /** Small and cut to one line, for a list card. */
  isBrief?: boolean;
}

export const DetailLine = memo(function DetailLine({
  icon,
  children,
  color,
  isBrief,
}: Props): ReactElement {
  const font = isBrief ? fonts.detail : fonts.body;
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: font.lineHeight }]}>
        <Icon name={icon} size={isBrief ? 16 : 18} color={color ?? colors.muted} />
      </View>
      <Text
        numberOfLines={isBrief ? 1 : undefined}
        style={[font, styles.text, color !== undefined && { color }]}
      >
        {children}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  icon: { justifyContent: 'center', minWidth: 16 },
  text: { flex: 1, minWidth: 0 },
});
