import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationEventMap,
  type BottomTabNavigationOptions,
  type BottomTabNavigatorProps,
  BottomTabView,
  type createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  TabRouter,
  type TabRouterOptions,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/icon';
import { useIsDesk } from '@/components/layout';
import { useTextScale } from '@/components/text';
import { colors, fonts, sizes, space, widths } from '@/theme';
import { barTextSize } from '@/theme/text-size';

/**
 * When the browser's Back undoes one entry of the tab history, React Navigation closes the open
 * tab's screen instead of returning to the tab before. For any other distance it restores the
 * earlier state, which is right. So in a browser each change of tab counts twice.
 */
const BrowserTabRouter: typeof TabRouter = (routerOptions) => {
  const tabs = TabRouter(routerOptions);
  return {
    ...tabs,
    getStateForAction(state, action, options) {
      const next = tabs.getStateForAction(state, action, options);
      if (next?.stale !== false || next.history.length !== state.history.length + 1) return next;
      return { ...next, history: [...next.history, ...next.history.slice(-1)] };
    },
  };
};

function Rail({ insets, ...bar }: BottomTabBarProps): ReactElement {
  return (
    <View role="navigation" style={styles.rail}>
      <View style={[styles.corner, { paddingTop: insets.top, height: sizes.header + insets.top }]}>
        <Icon name="home-repair-service" size={sizes.tabIcon} color={colors.darkBrand} />
      </View>
      <BottomTabBar {...bar} insets={{ ...insets, top: 0 }} />
    </View>
  );
}

const RAIL: BottomTabNavigationOptions = {
  tabBarPosition: 'left',
  tabBarVariant: 'material',
  tabBarLabelPosition: 'below-icon',
  tabBarActiveBackgroundColor: colors.primaryTint,
  tabBarStyle: { flex: 1, minWidth: 0, paddingStart: space.xs, paddingEnd: space.xs },
  // The stock item's padding would cut "Customers" short.
  tabBarLabelStyle: {
    ...fonts.fixed,
    fontFamily: 'System',
    maxWidth: widths.rail,
    marginHorizontal: -space.sm,
  },
};

/** The stock bar has a fixed height, which large text would overflow. */
function useBottomBar(): BottomTabNavigationOptions {
  const fontSize = barTextSize(fonts.fixed.fontSize, useTextScale());
  return {
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: sizes.touch + 1.5 * fontSize + useSafeAreaInsets().bottom },
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { ...fonts.fixed, fontSize, fontFamily: 'System' },
  };
}

function TabNavigator({ children }: BottomTabNavigatorProps): ReactElement {
  const isDesk = useIsDesk();
  const bottomBar = useBottomBar();
  const { NavigationContent, state, descriptors, navigation } = useNavigationBuilder<
    TabNavigationState<ParamListBase>,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    BottomTabNavigationOptions,
    BottomTabNavigationEventMap
  >(Platform.OS === 'web' ? BrowserTabRouter : TabRouter, {
    children,
    backBehavior: 'fullHistory',
    screenOptions: {
      headerShown: false,
      tabBarBadgeStyle: { ...fonts.fixed, end: -space.md, fontFamily: 'System' },
      tabBarActiveTintColor: colors.primary,
      tabBarInactiveTintColor: colors.muted,
      ...(isDesk ? RAIL : bottomBar),
    },
  });
  return (
    <NavigationContent>
      <BottomTabView
        {...{ state, descriptors, navigation }}
        tabBar={isDesk ? (bar) => <Rail {...bar} /> : undefined}
      />
    </NavigationContent>
  );
}

/** A role's tabs: at the bottom of a phone, and in a rail at a desk. */
export const Tabs: ReturnType<typeof createBottomTabNavigator<ParamListBase>> =
  createNavigatorFactory(TabNavigator)();

const styles = StyleSheet.create({
  rail: { width: widths.rail },
  corner: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.ink },
});
