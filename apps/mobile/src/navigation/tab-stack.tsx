import { t } from '@lingui/core/macro';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { CrashBoundary } from '@/components/crash-boundary';
import { EmptyState } from '@/components/empty-state';
import { useIsDesk } from '@/components/layout';
import { NotificationsScreen } from '@/components/notifications';
import { Header, PaneHeader } from './header';
import { HomeFrame } from './home-frame';
import { Layer, LAYER_PRESENTATION } from './layer';
import type { RolePlan, TabPlan } from './role-plan';
import type { ScreenName, StackParams } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

/** One tab: its list, and the screens opened from it. At a desk they open in a pane. */
export function TabStack({ tab, plan }: { tab: TabPlan; plan: RolePlan }): ReactElement {
  const isDesk = useIsDesk();
  const ScreenHeader = isDesk ? PaneHeader : Header;

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, presentation: LAYER_PRESENTATION }}
      screenLayout={({ children, route, options, navigation }) => (
        <Layer>
          {route.name !== 'Home' && (
            <ScreenHeader
              title={options.title}
              onBack={navigation.goBack}
              isFirst={navigation.getState().routes[1]?.key === route.key}
            />
          )}
          <CrashBoundary>{children}</CrashBoundary>
        </Layer>
      )}
      layout={({ children, state, navigation }) => {
        const [list, ...above] = state.routes;
        // The stack keeps its place in the tree at any width, so that a form outlives a resize.
        return (
          <Layer>
            <HomeFrame {...{ tab, plan, navigation, above }} params={list?.params}>
              {children}
            </HomeFrame>
          </Layer>
        );
      }}
    >
      <Stack.Screen name="Home" options={{ title: tab.label }}>
        {({ navigation, route }) =>
          isDesk ? (
            tab.beside && <EmptyState {...tab.beside} />
          ) : (
            <HomeFrame {...{ tab, plan, navigation }} params={route.params} />
          )
        }
      </Stack.Screen>
      <Stack.Screen name="Notifications" options={{ title: t`Notifications` }}>
        {({ navigation }) => (
          <NotificationsScreen onOpenTask={(id) => navigation.navigate('Task', { id })} />
        )}
      </Stack.Screen>
      {Object.entries(plan.screens).map(([name, { title, Screen }]) => (
        <Stack.Screen
          key={name}
          name={name as ScreenName}
          component={Screen as ComponentType}
          options={{ title }}
        />
      ))}
    </Stack.Navigator>
  );
}
