import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Row, surfaces } from './layout';
import { fonts, radii, space, tones } from '@/theme';
import { Text } from './text';

type BannerAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isBusy'>;

interface Props {
  tone?: keyof typeof tones;
  icon?: IconName;
  title: string;
  lines?: (string | null | false | undefined)[];
  actions?: (BannerAction | null | false)[];
  children?: ReactNode;
}

/** A message that stays on the screen for as long as it is true. */
export function Banner({
  tone = 'warning',
  icon = 'error-outline',
  title,
  lines = [],
  actions = [],
  children,
}: Props): ReactElement {
  const { tint, text: color, solid } = tones[tone];
  const buttons = actions.filter((action) => !!action);
  return (
    <View style={[styles.banner, { backgroundColor: tint, borderColor: `${solid}55` }]}>
      <Icon name={icon} color={color} />
      <View style={[surfaces.grow, styles.body]}>
        <Text role="alert" style={[fonts.strong, { color }]}>
          {title}
        </Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} style={[fonts.detail, { color }]}>
            {line}
          </Text>
        ))}
        {children}
        {buttons.length > 0 && (
          <Row style={styles.actions}>
            {buttons.map((action) => (
              <Button key={action.label} isSmall look="onBanner" {...action} />
            ))}
          </Row>
        )}
      </View>
    </View>
  );
}

export function ErrorBanner({ message }: { message?: string | null }): ReactElement | null {
  return message ? <Banner tone="danger" title={message} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  body: { gap: space.xs },
  actions: { marginTop: space.xs },
});
