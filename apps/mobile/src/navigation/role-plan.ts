import type { ComponentType } from 'react';
import type { EmptyStateProps } from '@/components/empty-state';
import type { IconName } from '@/components/icon';
import type { HomeProps, ScreenName, ScreenProps } from './routes';

export interface TabPlan {
  /** The tab's route name, and the first part of its addresses. */
  path: string;
  label: string;
  icon: IconName;
  Home: ComponentType<HomeProps>;
  /** Splits the tab at a desk, and fills its second half until a row is picked. */
  beside?: EmptyStateProps;
  /** Names the header's search field, whose words reach `Home` as `params.q`. */
  search?: string;
  /** The header's main button at a desk. On a phone, `Home` floats its own "+". */
  add?: { label: string; onPress: (home: Pick<HomeProps, 'open' | 'params'>) => void };
}

type ScreenPlans = {
  [Name in ScreenName]?: {
    title: string;
    path: string;
    /** Its own query parameters. All others in its address are the list's filters. */
    query?: string[];
    /** Its pane is wider than the others. */
    isWide?: boolean;
    Screen: ComponentType<ScreenProps<Name>>;
  };
};

/** All that navigation needs to know about a role. The first tab lists its tasks. */
export interface RolePlan {
  tabs: [TabPlan & { path: 'tasks' }, ...TabPlan[]];
  screens: ScreenPlans;
  HeaderAction: ComponentType<Pick<HomeProps, 'open'>>;
  /** Shown under the header of every tab. */
  Banner?: ComponentType<Pick<HomeProps, 'open'>>;
  /** A hook for the number on the first tab's icon. */
  useTabCount?: () => number;
}
