import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { dayOf } from '@/components/format';
import { LargeText } from '@/components/text';
import { RoleNavigator } from '@/navigation/role-navigator';
import type { RolePlan } from '@/navigation/role-plan';
import { useNow } from '@/queries/session';
import { languageStore } from '@/runtime/language';
import { MyMap } from './map/my-map';
import { MyProfile, useLargeText } from './my-profile';
import { SyncButton } from './sync/sync-status';
import { SyncScreen } from './sync/sync-screen';
import { MyTasks } from './tasks/my-tasks';
import { countNewStops } from './tasks/sections';
import { TaskScreen } from './tasks/task-screen';
import { useWork } from './use-technician';
import { WorkGate } from './work-gate';

function useNewStopCount(): number {
  const today = dayOf(useNow());
  return useWork(({ tasks }) => countNewStops(tasks, today));
}

const createPlan = (): RolePlan => ({
  tabs: [
    {
      path: 'tasks',
      label: t`My tasks`,
      icon: 'assignment',
      Home: MyTasks,
      beside: {
        icon: 'assignment',
        title: t`Pick a task`,
        hint: t`Its address and next step show here.`,
      },
    },
    { path: 'map', label: t`Map`, icon: 'map', Home: MyMap },
    { path: 'profile', label: t`Profile`, icon: 'person', Home: MyProfile },
  ],
  screens: {
    Task: { title: t`Task`, path: 'tasks/:id', Screen: TaskScreen },
    Sync: { title: t`Sync`, path: 'sync', Screen: SyncScreen },
  },
  HeaderAction: SyncButton,
  useTabCount: useNewStopCount,
});

export function TechnicianApp(): ReactElement {
  const language = useStore(languageStore);
  const [isLarge] = useLargeText();
  return (
    <LargeText isOn={isLarge}>
      <WorkGate>
        <RoleNavigator plan={createPlan()} language={language} />
      </WorkGate>
    </LargeText>
  );
}
