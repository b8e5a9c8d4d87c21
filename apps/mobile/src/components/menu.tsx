import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, fonts, radii, shadows, sizes, space, widths } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface MenuItem {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDanger?: boolean;
  isSelected?: boolean;
}

interface Props {
  items: (MenuItem | null | false | undefined)[];
  label?: string;
  /** Draws the control that opens it, in place of the three dots. */
  trigger?: (open: () => void) => ReactElement;
}

function Item({ label, icon, isDanger, isSelected, onPress }: MenuItem): ReactElement {
  const color = isDanger ? colors.danger : colors.text;
  return (
    <Touchable isSelected={isSelected} onPress={onPress} style={styles.item}>
      {icon && <Icon name={icon} color={isDanger ? color : colors.muted} />}
      <Text style={[styles.label, { color }]}>{label}</Text>
      {isSelected && <Icon name="check" color={colors.primary} />}
    </Touchable>
  );
}

/** Rare and destructive actions, or a few choices, in a list that opens beside its button. */
export function Menu({ items: all, label = 'More', trigger }: Props): ReactElement | null {
  const anchor = useRef<View>(null);
  const window = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const [box, setBox] = useState({ left: 0, right: 0, top: 0, bottom: 0 });
  useLayoutEffect(() => {
    if (!isOpen) return;
    anchor.current?.measureInWindow((left, top, width, height) =>
      setBox({ left, right: left + width, top, bottom: top + height }),
    );
  }, [isOpen, window]);
  const items = all.filter((item) => !!item);
  if (items.length === 0) return null;

  const close = (): void => setIsOpen(false);
  const open = (): void => setIsOpen(true);

  const below = window.height - box.bottom;
  const place = {
    left:
      box.left + widths.menu < window.width
        ? box.left
        : Math.max(space.sm, box.right - widths.menu),
    ...(below > Math.min(box.top, (items.length + 1) * sizes.touch)
      ? { top: box.bottom + space.xs, maxHeight: below - space.lg }
      : { bottom: window.height - box.top + space.xs, maxHeight: box.top - space.lg }),
  };

  return (
    <View ref={anchor} collapsable={false}>
      {trigger?.(open) ?? (
        <Touchable aria-label={label} aria-expanded={isOpen} onPress={open} style={styles.dots}>
          <Icon name="more-horiz" size={24} color={colors.text} />
        </Touchable>
      )}
      {isOpen && (
        <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={close}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={close}
          />
          <ScrollView
            style={[styles.menu, place, box.bottom === 0 && styles.unplaced]}
            onAccessibilityEscape={close}
          >
            {items.map((item) => (
              <Item
                key={item.label}
                {...item}
                onPress={() => {
                  close();
                  // iOS opens no sheet while another layer is still closing.
                  requestAnimationFrame(() => item.onPress());
                }}
              />
            ))}
          </ScrollView>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  menu: {
    position: 'absolute',
    width: widths.menu,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  unplaced: { opacity: 0 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    outlineOffset: -2,
  },
  label: { ...fonts.body, flex: 1 },
});
