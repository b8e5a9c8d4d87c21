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
  /**
   * What fills the second pane at a desk until a row is picked. With `nothing`, the list has the
   * whole width until then. A tab without it does not split.
   */
  beside?: EmptyStateProps | 'nothing';
}

type ScreenPlans = {
  [Name in ScreenName]?: {
    title: string;
    path: string;
    /** Its own query parameters. All others in its address are the list's filters. */
    query?: string[];
    Screen: ComponentType<ScreenProps<Name>>;
  };
};

/** All that navigation needs to know about a role. The first tab lists its tasks. */
export interface RolePlan {
  tabs: [TabPlan & { path: 'tasks' }, ...TabPlan[]];
  screens: ScreenPlans;
  HeaderAction: ComponentType<Pick<HomeProps, 'open'>>;
  /** A hook for the number on the first tab's icon. */
  useTabCount?: () => number;
}
