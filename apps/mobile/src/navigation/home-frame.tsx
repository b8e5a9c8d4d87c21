import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/button';
import { CrashBoundary } from '@/components/crash-boundary';
import { surfaces, useIsDesk } from '@/components/layout';
import { NotificationsBell } from '@/components/notifications';
import { colors, shadows, widths } from '@/theme';
import { DeskHeader, Header } from './header';
import { HeaderSearch } from './header-search';
import type { RolePlan, TabPlan } from './role-plan';
import type { Filters, HomeProps, ScreenName } from './routes';
import { usePaneFocus } from './use-pane-focus';

interface Props {
  tab: TabPlan;
  plan: RolePlan;
  navigation: {
    dispatch(action: NavigationAction): void;
    getState(): NavigationState | undefined;
  };
  params: Filters | undefined;
  /** The screens that are open above the first, the one in front last. */
  above?: readonly { key: string; name: string; params?: object }[];
  /** The stack that draws them. On a phone it covers the frame, and draws the first one too. */
  children?: ReactNode;
}

const NO_FILTERS: Filters = {};

/** A tab's header and first screen, with the pane that opens over its right edge at a desk. */
export function HomeFrame({
  tab,
  plan,
  navigation,
  params = NO_FILTERS,
  above = [],
  children,
}: Props): ReactElement {
  const open = useCallback<HomeProps['open']>(
    (...[name, params]) => {
      const [list, other] = navigation.getState()?.routes ?? [];
      // Picking another row replaces what is open in the pane; a changed form still asks first.
      navigation.dispatch(
        other
          ? CommonActions.reset({ index: 1, routes: [list, { name, params }] } as never)
          : CommonActions.navigate(name, params),
      );
    },
    [navigation],
  );
  const openOrUpdate = useCallback<HomeProps['open']>(
    (...destination) => {
      const [name, params = {}] = destination;
      if (navigation.getState()?.routes.at(-1)?.name !== name) open(...destination);
      else navigation.dispatch(CommonActions.setParams(params));
    },
    [navigation, open],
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
  const isSplit = isDesk && !!tab.beside;
  const picked = above.findLast(({ name }) => name === above[0]?.name);
  const selectedId = (picked?.params as { id?: string } | undefined)?.id;
  const front = above.at(-1);
  const hasRoom = useWindowDimensions().width >= widths.roomy;
  const paneWidth = plan.screens[front?.name as ScreenName]?.isWide
    ? widths.widePane
    : hasRoom
      ? widths.form
      : widths.pane;
  const overlay = front ? [styles.pane, { width: paneWidth }] : styles.closed;
  const pane = useRef<View>(null);
  usePaneFocus(pane, isDesk ? front?.key : undefined);

  const { add } = tab;
  const TopBar = isDesk ? DeskHeader : Header;
  const hasHome = isDesk || !children;
  return (
    <>
      {hasHome && (
        <TopBar
          title={tab.label}
          search={
            tab.search && (
              <HeaderSearch label={tab.search} q={params.q} onSearch={(q) => setParams({ q })} />
            )
          }
          actions={
            <>
              {isDesk && add && (
                <Button
                  isSmall
                  icon="add"
                  label={add.label}
                  onPress={() => add.onPress({ open, params })}
                />
              )}
              <NotificationsBell onPress={() => open('Notifications')} />
              <plan.HeaderAction open={open} />
            </>
          }
        />
      )}
      {hasHome && plan.Banner && <plan.Banner open={open} />}
      <View style={styles.body}>
        {hasHome && (
          <View style={isSplit ? styles.list : surfaces.grow}>
            <CrashBoundary>
              <tab.Home
                {...{ open, openOrUpdate, selectedId, params, setParams }}
                coveredWidth={front && isDesk && !isSplit ? paneWidth : 0}
                isNarrow={isSplit || !isDesk}
              />
            </CrashBoundary>
          </View>
        )}
        {children && (
          <View
            ref={pane}
            tabIndex={isDesk ? -1 : undefined}
            style={[styles.stack, isSplit || !isDesk ? surfaces.grow : overlay]}
          >
            {children}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, minHeight: 0, flexDirection: 'row', overflow: 'hidden' },
  list: { width: widths.list, borderRightWidth: 1, borderRightColor: colors.border },
  pane: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    borderLeftWidth: 1,
    borderLeftColor: colors.borderStrong,
    boxShadow: shadows.pane,
  },
  stack: { outlineWidth: 0, outlineStyle: 'solid' },
  closed: { width: 0, overflow: 'hidden' },
});
