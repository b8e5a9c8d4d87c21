import type { Language } from '@dispatch/domain';
import {
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { joinParts } from '@/components/format';
import { Icon } from '@/components/icon';
import { colors, sizes } from '@/theme';
import { onOpenAlert } from '@/platform/alerts';
import { linkingFor } from './linking';
import type { RolePlan } from './role-plan';
import { showNotifications, showTask } from './routes';
import { Tabs } from './tab-navigator';
import { TabStack } from './tab-stack';

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    border: colors.border,
    notification: colors.danger,
  },
};

interface Props {
  plan: RolePlan;
  /** A change draws every screen anew, and leaves the same tab open. */
  language?: Language;
}

export function RoleNavigator({ plan, language }: Props): ReactElement {
  const linking = useMemo(() => linkingFor(plan), [plan]);
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  const count = plan.useTabCount?.() || undefined;

  useEffect(() => {
    if (!isReady) return undefined;
    return onOpenAlert((taskId) =>
      navigation.dispatch(taskId ? showTask(taskId) : showNotifications()),
    );
  }, [isReady, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={linking}
      onReady={() => setIsReady(true)}
      documentTitle={{
        formatter: (options) => joinParts(options?.title ?? plan.tabs[0].label, 'Service Dispatch'),
      }}
    >
      <Tabs.Navigator>
        {plan.tabs.map((tab, index) => (
          <Tabs.Screen
            key={tab.path}
            name={tab.path}
            options={{
              title: tab.label,
              tabBarAccessibilityLabel: tab.label,
              tabBarBadge: index === 0 ? count : undefined,
              tabBarIcon: ({ color }) => (
                <Icon name={tab.icon} size={sizes.tabIcon} color={String(color)} />
              ),
            }}
          >
            {() => <TabStack key={language} tab={tab} plan={plan} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
