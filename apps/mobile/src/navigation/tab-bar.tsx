import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/components/icon';
import { colors, fonts, radii, sizes, space, widths } from '@/theme';
import { Touchable } from '@/components/touchable';
import type { RolePlan } from './role-plan';

interface Props extends BottomTabBarProps {
  plan: RolePlan;
  isSideBar: boolean;
}

/** Unlike the stock bar, this one grows with large text and becomes a side bar at a desk. */
export function TabBar({ state, navigation, insets, plan, isSideBar }: Props): ReactElement {
  function select(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    // On the open tab, this event is what takes its stack back to the list.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <View
      role="navigation"
      style={isSideBar ? styles.sideBar : [styles.bottomBar, { paddingBottom: insets.bottom }]}
    >
      {isSideBar && (
        <View style={[styles.brand, { paddingTop: insets.top, height: sizes.header + insets.top }]}>
          <Text numberOfLines={1} style={fonts.brand}>
            Service Dispatch
          </Text>
        </View>
      )}
      <View role="tablist" style={isSideBar ? styles.sideTabs : styles.bottomTabs}>
        {plan.tabs.map(({ label, icon }, index) => {
          const isOpen = index === state.index;
          const color = isOpen ? colors.primary : colors.muted;
          return (
            <Touchable
              key={label}
              role="tab"
              aria-label={label}
              aria-selected={isOpen}
              onPress={() => select(index)}
              style={isSideBar ? [styles.sideTab, isOpen && styles.openSideTab] : styles.bottomTab}
            >
              <View>
                <Icon name={icon} size={sizes.tabIcon} color={color} />
                {index === 0 && plan.TabCount && <plan.TabCount />}
              </View>
              <Text numberOfLines={1} style={[isSideBar ? fonts.strong : fonts.badge, { color }]}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  bottomTabs: { flexDirection: 'row' },
  bottomTab: { flex: 1, alignItems: 'center', paddingVertical: space.sm },
  sideBar: { width: widths.sideBar, backgroundColor: colors.card },
  brand: { justifyContent: 'center', paddingHorizontal: space.lg, backgroundColor: colors.ink },
  sideTabs: {
    flex: 1,
    gap: space.xs,
    padding: space.sm,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.card,
  },
  openSideTab: { backgroundColor: colors.primaryTint },
});
