import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { Fragment, type ReactElement, useEffect, useMemo, useState } from 'react';
import { useIsDesk } from '@/components/layout';
import { colors } from '@/theme';
import { onOpenTask } from '@/platform/alerts';
import { linkingFor } from './linking';
import type { RolePlan } from './role-plan';
import { showTask } from './routes';
import { TabBar } from './tab-bar';
import { withBrowserHistory } from './tab-history';
import { TabStack } from './tab-stack';

const Tabs = createBottomTabNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

export function RoleNavigator({ plan }: { plan: RolePlan }): ReactElement {
  const linking = useMemo(() => linkingFor(plan), [plan]);
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  const isDesk = useIsDesk();
  const Gate = plan.Gate ?? Fragment;

  useEffect(() => {
    if (!isReady) return undefined;
    return onOpenTask((id) => navigation.dispatch(showTask(id)));
  }, [isReady, navigation]);

  return (
    <Gate>
      <NavigationContainer
        ref={navigation}
        theme={THEME}
        linking={linking}
        onReady={() => setIsReady(true)}
        documentTitle={{
          formatter: (options) => `${options?.title ?? 'Tasks'} · Service Dispatch`,
        }}
      >
        <Tabs.Navigator
          backBehavior="fullHistory"
          UNSTABLE_router={withBrowserHistory}
          tabBar={(props) => <TabBar {...props} plan={plan} isSideBar={isDesk} />}
          screenOptions={{ headerShown: false, tabBarPosition: isDesk ? 'left' : 'bottom' }}
        >
          {plan.tabs.map((tab) => (
            <Tabs.Screen key={tab.path} name={tab.path} options={{ title: tab.label }}>
              {() => <TabStack tab={tab} plan={plan} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
      </NavigationContainer>
    </Gate>
  );
}
