import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { linkPrefixes } from '@/platform/links';
import type { RolePlan, TabPlan } from './role-plan';
import type { ScreenName } from './routes';

/** A task is at /app/tasks/ID in its own tab, and at /app/map/tasks/ID when opened from the map. */
function pathsIn(tab: TabPlan, { screens }: RolePlan): Record<string, string> {
  const ownPrefix = new RegExp(`^${tab.path}/`);
  const paths = Object.entries(screens).map(([name, { path }]) => [
    name,
    path.replace(ownPrefix, ''),
  ]);
  return { Home: '', Notifications: 'notifications', ...Object.fromEntries(paths) };
}

type State = Parameters<typeof getPathFromState>[0];

/** The open tab's stack: its list first, and the screen in front last. */
function openStack(state: State): readonly { name: string; params?: object }[] {
  return state.routes[state.index ?? state.routes.length - 1]?.state?.routes ?? [];
}

/** The list's filters stay in the address while a record is open, so that a reload keeps them. */
const pathWithFilters: typeof getPathFromState = (state, options) => {
  const path = getPathFromState(state, options);
  const [list, ...above] = openStack(state);
  const filters = Object.entries(list?.params ?? {}).filter(([, value]) => value !== undefined);
  if (above.length === 0 || filters.length === 0) return path;
  return `${path}${path.includes('?') ? '&' : '?'}${new URLSearchParams(filters)}`;
};

function stateWithFilters({ screens }: RolePlan): typeof getStateFromPath {
  return (path, options) => {
    const state = getStateFromPath(path, options);
    const [list, front] = state ? openStack(state) : [];
    if (!list || !front) return state;
    const own = ['id', ...(screens[front.name as ScreenName]?.query ?? [])];
    const params = Object.entries(front.params ?? {});
    front.params = Object.fromEntries(params.filter(([name]) => own.includes(name)));
    list.params = Object.fromEntries(params.filter(([name]) => !own.includes(name)));
    return state;
  };
}

export function linkingFor(plan: RolePlan): LinkingOptions<ParamListBase> {
  const tabs = plan.tabs.map((tab) => [
    tab.path,
    { path: tab.path, initialRouteName: 'Home', screens: pathsIn(tab, plan) },
  ]);
  return {
    prefixes: linkPrefixes,
    config: { path: 'app', screens: Object.fromEntries(tabs) },
    getPathFromState: pathWithFilters,
    getStateFromPath: stateWithFilters(plan),
  };
}
