import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/icon';
import { surfaces, useIsTextLarge } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { fonts, radii, space, type Tone } from '@/theme';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  isOpen?: boolean;
  onPress: () => void;
  /** An icon button at the end of the line. */
  action?: ReactNode;
  /** What unfolds under the line. */
  children?: ReactNode;
}

/** A message no higher than a thumb, since it stays above the work. A tap tells the rest. */
export function NoticeLine(props: Props): ReactElement {
  const { tone, icon, title, detail, isOpen, onPress, action, children } = props;
  const color = { color: tone.text };
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.box, { backgroundColor: tone.tint, borderColor: `${tone.solid}55` }]}>
      <View style={styles.line}>
        <Touchable
          aria-expanded={isOpen}
          onPress={onPress}
          style={[surfaces.grow, styles.line, styles.target]}
        >
          {!isTextLarge && <Icon name={icon} color={tone.text} />}
          <View style={surfaces.grow}>
            <Text role="alert" style={[isTextLarge ? fonts.badge : fonts.label, color]}>
              {title}
            </Text>
            {detail && (isOpen !== undefined || !isTextLarge) ? (
              <Text numberOfLines={isOpen ? undefined : 1} style={[fonts.caption, color]}>
                {detail}
              </Text>
            ) : null}
          </View>
          {!action && <Icon name={isOpen ? 'expand-less' : 'chevron-right'} color={tone.text} />}
        </Touchable>
        {action}
      </View>
      {isOpen && children ? <View style={styles.details}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.card, borderWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  target: {
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  details: { gap: space.xs, padding: space.md, paddingTop: 0 },
});
