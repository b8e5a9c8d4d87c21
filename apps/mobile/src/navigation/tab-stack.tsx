import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { CrashBoundary } from '@/components/crash-boundary';
import { EmptyState } from '@/components/empty-state';
import { surfaces, useIsDesk } from '@/components/layout';
import { NotificationsBell, NotificationsScreen } from '@/components/notifications';
import { colors, widths } from '@/theme';
import { Header } from './header';
import { Layer, LAYER_PRESENTATION } from './layer';
import type { RolePlan, TabPlan } from './role-plan';
import type { Filters, HomeProps, ScreenName, StackParams } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

interface Props {
  tab: TabPlan;
  plan: RolePlan;
}

interface HomeFrameProps extends Props {
  navigation: {
    dispatch(action: NavigationAction): void;
    getState(): NavigationState | undefined;
  };
  params: Filters | undefined;
  /** The screen that is open in the second pane. */
  beside?: { params?: object };
  isNarrow: boolean;
}

const NO_FILTERS: Filters = {};

function HomeFrame({
  tab,
  plan,
  navigation,
  params = NO_FILTERS,
  beside,
  isNarrow,
}: HomeFrameProps): ReactElement {
  const open = useCallback<HomeProps['open']>(
    (...[name, params]) => {
      const [list, other] = navigation.getState()?.routes ?? [];
      // Picking another row replaces what is open beside the list; a changed form still asks first.
      navigation.dispatch(
        other
          ? CommonActions.reset({ index: 1, routes: [list, { name, params }] } as never)
          : CommonActions.navigate(name, params),
      );
    },
    [navigation],
  );
  const setParams = useCallback(
    (filters: Filters) =>
      navigation.dispatch({
        ...CommonActions.setParams(filters),
        source: navigation.getState()?.routes[0]?.key,
      }),
    [navigation],
  );
  const isDesk = useIsDesk();
  const selectedId = (beside?.params as { id?: string } | undefined)?.id;
  return (
    <>
      <Header
        title={tab.label}
        actions={
          <>
            <NotificationsBell onPress={() => open('Notifications')} />
            <plan.HeaderAction open={open} />
          </>
        }
      />
      <View style={[surfaces.grow, isDesk && isNarrow && styles.divided]}>
        <CrashBoundary>
          <tab.Home {...{ open, selectedId, isNarrow, params, setParams }} />
        </CrashBoundary>
      </View>
    </>
  );
}

/** One tab: its list, and the screens opened from it. At a desk the two sit side by side. */
export function TabStack({ tab, plan }: Props): ReactElement {
  const isDesk = useIsDesk();
  const placeholder = isDesk ? tab.beside : undefined;

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, presentation: LAYER_PRESENTATION }}
      screenLayout={({ children, route, options, navigation }) => (
        <Layer>
          {route.name !== 'Home' && <Header title={options.title} onBack={navigation.goBack} />}
          <CrashBoundary>{children}</CrashBoundary>
        </Layer>
      )}
      layout={({
        children,
        state: {
          routes: [list, ...above],
        },
        navigation,
      }) => {
        const beside = above.findLast(({ name }) => name === above[0]?.name);
        const isListAlone = placeholder === 'nothing' && !beside;
        return (
          <Layer style={styles.panes}>
            {placeholder && (
              <View style={isListAlone ? surfaces.grow : styles.list}>
                <HomeFrame
                  {...{ tab, plan, navigation, beside }}
                  params={list?.params}
                  isNarrow={!isListAlone}
                />
              </View>
            )}
            <View style={isListAlone ? styles.closed : surfaces.grow}>{children}</View>
          </Layer>
        );
      }}
    >
      <Stack.Screen name="Home" options={{ title: tab.label }}>
        {({ navigation, route }) => {
          if (!placeholder)
            return (
              <HomeFrame {...{ tab, plan, navigation }} params={route.params} isNarrow={!isDesk} />
            );
          return (
            placeholder !== 'nothing' && (
              <>
                <Header />
                <EmptyState {...placeholder} />
              </>
            )
          );
        }}
      </Stack.Screen>
      <Stack.Screen name="Notifications" options={{ title: 'Notifications' }}>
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

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  list: { width: widths.list },
  closed: { width: 0, overflow: 'hidden' },
  divided: { borderRightWidth: 1, borderRightColor: colors.border },
});
