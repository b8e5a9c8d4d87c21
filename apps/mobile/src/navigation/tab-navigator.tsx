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
import { Platform, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesk } from '@/components/layout';
import { colors, fonts, sizes, space, widths } from '@/theme';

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

function SideBar({ insets, ...bar }: BottomTabBarProps): ReactElement {
  return (
    <View role="navigation" style={styles.sideBar}>
      <View style={[styles.brand, { paddingTop: insets.top, height: sizes.header + insets.top }]}>
        <Text numberOfLines={1} style={fonts.brand}>
          Service Dispatch
        </Text>
      </View>
      <BottomTabBar {...bar} insets={{ ...insets, top: 0 }} />
    </View>
  );
}

const SIDE_BAR: BottomTabNavigationOptions = {
  tabBarPosition: 'left',
  tabBarLabelPosition: 'beside-icon',
  tabBarActiveBackgroundColor: colors.primaryTint,
  tabBarStyle: { flex: 1, minWidth: 0 },
  tabBarItemStyle: { marginBottom: space.xs },
  tabBarIconStyle: { height: sizes.touch - 14 },
  tabBarLabelStyle: {
    fontSize: fonts.strong.fontSize,
    fontWeight: fonts.strong.fontWeight,
    fontFamily: 'System',
  },
};

/** The stock bar has a fixed height, which large text would overflow. */
function useBottomBar(): BottomTabNavigationOptions {
  const labelHeight = 18 * useWindowDimensions().fontScale;
  return {
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: sizes.touch + labelHeight + useSafeAreaInsets().bottom },
    tabBarLabelStyle: { ...fonts.badge, fontFamily: 'System' },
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
      tabBarBadgeStyle: { ...fonts.badge, end: -space.md, fontFamily: 'System' },
      tabBarActiveTintColor: colors.primary,
      tabBarInactiveTintColor: colors.muted,
      ...(isDesk ? SIDE_BAR : bottomBar),
    },
  });
  return (
    <NavigationContent>
      <BottomTabView
        {...{ state, descriptors, navigation }}
        tabBar={isDesk ? (bar) => <SideBar {...bar} /> : undefined}
      />
    </NavigationContent>
  );
}

/** A role's tabs: at the bottom of a phone, and in a side bar at a desk. */
export const Tabs: ReturnType<typeof createBottomTabNavigator<ParamListBase>> =
  createNavigatorFactory(TabNavigator)();

const styles = StyleSheet.create({
  sideBar: { width: widths.sideBar },
  brand: { justifyContent: 'center', paddingHorizontal: space.lg, backgroundColor: colors.ink },
});
