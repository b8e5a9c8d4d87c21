import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { colors, fonts, space } from '@/theme';
import { Text } from './text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.box}>
      <Icon name={icon} size={48} color={colors.borderStrong} />
      <Text style={[fonts.empty, styles.centred]}>{title}</Text>
      {hint && <Text style={[fonts.body, styles.centred, styles.hint]}>{hint}</Text>}
      {action && <Button isSmall look="tinted" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: 2 * space.xl,
  },
  centred: { textAlign: 'center', maxWidth: 360 },
  hint: { color: colors.muted },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
