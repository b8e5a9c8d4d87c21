import type {
  NavigationAction,
  ParamListBase,
  Router,
  TabNavigationState,
} from '@react-navigation/native';
import { Platform } from 'react-native';

/**
 * When the browser's Back undoes one entry of the tab history, React Navigation closes the open
 * tab's screen instead of returning to the tab before. For any other distance it restores the
 * earlier state, which is right. So in a browser each change of tab counts twice.
 */
export function withBrowserHistory<Action extends NavigationAction>(
  tabs: Router<TabNavigationState<ParamListBase>, Action>,
): Partial<typeof tabs> {
  if (Platform.OS !== 'web') return {};
  return {
    getStateForAction(state, action, options) {
      const next = tabs.getStateForAction(state, action, options);
      if (next?.stale !== false || next.history.length !== state.history.length + 1) return next;
      return { ...next, history: [...next.history, ...next.history.slice(-1)] };
    },
  };
}
