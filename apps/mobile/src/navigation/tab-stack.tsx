import {
  CommonActions,
  type NavigationAction,
  type StackNavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CrashBoundary } from '@/components/crash-boundary';
import { EmptyState } from '@/components/empty-state';
import { surfaces, useIsDesk } from '@/components/layout';
import { colors, widths } from '@/theme';
import { Header } from './header';
import { Layer, LAYER_PRESENTATION } from './layer';
import type { RolePlan, TabPlan } from './role-plan';
import type { HomeProps, ScreenName, StackParams } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

interface Props {
  tab: TabPlan;
  plan: RolePlan;
}

interface HomeFrameProps extends Props {
  dispatch: (action: NavigationAction) => void;
  state?: StackNavigationState<StackParams>;
}

function HomeFrame({ tab, plan, dispatch, state }: HomeFrameProps): ReactElement {
  const beside = state?.routes[1];
  const open: HomeProps['open'] = (...[name, params]) => {
    // Picking another row replaces what is open beside the list; a changed form still asks first.
    if (state && beside) {
      dispatch(
        CommonActions.reset({
          index: 1,
          routes: [...state.routes.slice(0, 1), { name, params }],
        } as never),
      );
    } else dispatch(CommonActions.navigate(name, params));
  };
  const selectedId = beside?.params && 'id' in beside.params ? beside.params.id : undefined;
  return (
    <>
      <Header title={tab.label} action={<plan.HeaderAction open={open} />} />
      <View style={[surfaces.grow, state && styles.divided]}>
        <CrashBoundary>
          <tab.Home open={open} selectedId={selectedId} />
        </CrashBoundary>
      </View>
    </>
  );
}

/** One tab: its list, and the screens opened from it. At a desk the two sit side by side. */
export function TabStack({ tab, plan }: Props): ReactElement {
  const placeholder = useIsDesk() ? tab.beside : undefined;

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, presentation: LAYER_PRESENTATION }}
      screenLayout={({ children, route, options, navigation }) => (
        <Layer>
          {route.name !== 'Home' && <Header title={options.title} onBack={navigation.goBack} />}
          <CrashBoundary>{children}</CrashBoundary>
        </Layer>
      )}
      layout={({ children, state, navigation }) => (
        <Layer style={styles.panes}>
          {placeholder && (
            <View style={styles.list}>
              <HomeFrame tab={tab} plan={plan} dispatch={navigation.dispatch} state={state} />
            </View>
          )}
          <View style={surfaces.grow}>{children}</View>
        </Layer>
      )}
    >
      <Stack.Screen name="Home" options={{ title: tab.label }}>
        {({ navigation }) =>
          placeholder ? (
            <>
              <Header />
              <EmptyState {...placeholder} />
            </>
          ) : (
            <HomeFrame tab={tab} plan={plan} dispatch={navigation.dispatch} />
          )
        }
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
  divided: { borderRightWidth: 1, borderRightColor: colors.border },
});
