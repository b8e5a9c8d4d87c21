import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { surfaces } from '../layout';
import { colors, fonts, radii, space } from '@/theme';
import { Text, useTextScale } from '../text';
import { Touchable } from '../touchable';

interface Props {
  title: string;
  titleStyle?: TextStyle;
  onPress: () => void;
  onLongPress?: () => void;
  /** The line above the title. */
  top?: ReactNode;
  badge?: ReactNode;
  children?: ReactNode;
  /** A second control, kept outside the first so that neither swallows the other. */
  action?: ReactNode;
  stripe?: string;
  isSelected?: boolean;
  /** For a card that folds others away. */
  isExpanded?: boolean;
  testID?: string;
}

export function ListCard({
  title,
  titleStyle = fonts.title,
  onPress,
  onLongPress,
  top,
  badge,
  children,
  action,
  stripe,
  isSelected,
  isExpanded,
  testID,
}: Props): ReactElement {
  return (
    <View
      testID={testID}
      style={[
        surfaces.card,
        stripe !== undefined && { borderLeftWidth: 4, borderLeftColor: stripe },
        isSelected && styles.selected,
      ]}
    >
      <Touchable
        onPress={onPress}
        onLongPress={onLongPress}
        aria-current={isSelected}
        aria-expanded={isExpanded}
        style={styles.body}
      >
        {top}
        <View style={styles.titleLine}>
          <Text numberOfLines={2 * Math.ceil(useTextScale())} style={[titleStyle, surfaces.grow]}>
            {title}
          </Text>
          {badge}
        </View>
        {children}
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, gap: space.xs, borderRadius: radii.card },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  selected: { boxShadow: `0 0 0 2px ${colors.accent}` },
  action: { paddingHorizontal: space.lg, paddingBottom: space.md, marginTop: -space.xs },
});
