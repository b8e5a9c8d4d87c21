import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { linkPrefixes } from '@/platform/links';
import type { RolePlan, TabPlan } from './role-plan';

/** A task is at /app/tasks/ID in its own tab, and at /app/map/tasks/ID when opened from the map. */
function pathsIn(tab: TabPlan, { screens }: RolePlan): Record<string, string> {
  const ownPrefix = new RegExp(`^${tab.path}/`);
  const paths = Object.entries(screens).map(([name, { path }]) => [
    name,
    path.replace(ownPrefix, ''),
  ]);
  return { Home: '', ...Object.fromEntries(paths) };
}

export function linkingFor(plan: RolePlan): LinkingOptions<ParamListBase> {
  const tabs = plan.tabs.map((tab) => [
    tab.path,
    { path: tab.path, initialRouteName: 'Home', screens: pathsIn(tab, plan) },
  ]);
  return { prefixes: linkPrefixes, config: { path: 'app', screens: Object.fromEntries(tabs) } };
}
