import type { ComponentType, ReactNode } from 'react';
import type { EmptyStateProps } from '@/components/empty-state';
import type { IconName } from '@/components/icon';
import type { HomeProps, ScreenName, ScreenProps } from './routes';

export interface TabPlan {
  /** The tab's route name, and the first part of its addresses. */
  path: string;
  label: string;
  icon: IconName;
  Home: ComponentType<HomeProps>;
  /** Shown at a desk until a row is picked. A tab without it does not split. */
  beside?: EmptyStateProps;
}

type ScreenPlans = {
  [Name in ScreenName]?: { title: string; path: string; Screen: ComponentType<ScreenProps<Name>> };
};

/** All that navigation needs to know about a role. The first tab lists its tasks. */
export interface RolePlan {
  tabs: [TabPlan & { path: 'tasks' }, ...TabPlan[]];
  screens: ScreenPlans;
  HeaderAction: ComponentType<HomeProps>;
  /** Wraps the whole role. */
  Gate?: ComponentType<{ children: ReactNode }>;
  /** Shown over the first tab's icon. */
  TabCount?: ComponentType;
}
