import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/button';
import { Icon, type IconName } from '@/components/icon';
import { Row, surfaces } from '@/components/layout';
import { colors, fonts, space, tones } from '@/theme';

interface Props {
  tone?: keyof typeof tones;
  icon: IconName;
  title: string;
  detail: string;
  actions: Pick<ButtonProps, 'label' | 'onPress'>[];
}

/** Runs across the top of every tab, with its buttons beside it where there is room. */
export function TopBanner({ tone = 'warning', icon, title, detail, actions }: Props): ReactElement {
  const { tint: backgroundColor, text: color } = tones[tone];
  return (
    <Row style={[styles.banner, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon name={icon} color={color} />
        <View style={surfaces.grow}>
          <Text role="alert" style={[fonts.strong, { color }]}>
            {title}
          </Text>
          <Text style={[fonts.detail, { color }]}>{detail}</Text>
        </View>
      </View>
      <Row>
        {actions.map((action) => (
          <Button key={action.label} isSmall look="onBanner" {...action} />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  message: { flexDirection: 'row', gap: space.sm, flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
