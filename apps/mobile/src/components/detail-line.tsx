import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { colors, fonts, space } from '@/theme';
import { Text, useTextScale } from './text';

interface Props {
  icon: IconName;
  children: ReactNode;
  color?: string;
  /** Small and cut short, for a list card. */
  isBrief?: boolean;
}

export const DetailLine = memo(function DetailLine({
  icon,
  children,
  color,
  isBrief,
}: Props): ReactElement {
  const font = isBrief ? fonts.detail : fonts.body;
  const scale = useTextScale();
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: (isBrief ? 18 : 21) * scale }]}>
        <Icon
          name={icon}
          size={(isBrief ? 16 : 18) * Math.sqrt(scale)}
          color={color ?? colors.muted}
        />
      </View>
      <Text
        numberOfLines={isBrief ? Math.ceil(scale) : undefined}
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
