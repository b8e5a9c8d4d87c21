import type { ReactElement } from 'react';
import { RoleNavigator } from '@/navigation/role-navigator';
import type { RolePlan } from '@/navigation/role-plan';
import { MyMap } from './map/my-map';
import { MyProfile } from './my-profile';
import { SyncButton } from './sync/sync-marks';
import { SyncScreen } from './sync/sync-screen';
import { MyTasks } from './tasks/my-tasks';
import { TaskScreen } from './tasks/task-screen';
import { useWork } from './use-technician';
import { WorkGate } from './work-gate';

function useNewTaskCount(): number {
  return useWork(({ tasks }) => tasks.filter((task) => task.status === 'assigned').length);
}

const PLAN: RolePlan = {
  tabs: [
    {
      path: 'tasks',
      label: 'My tasks',
      icon: 'assignment',
      Home: MyTasks,
      beside: {
        icon: 'assignment',
        title: 'Pick a task',
        hint: 'Its address and next step show here.',
      },
    },
    { path: 'map', label: 'Map', icon: 'map', Home: MyMap },
    { path: 'profile', label: 'Profile', icon: 'person', Home: MyProfile },
  ],
  screens: {
    Task: { title: 'Task', path: 'tasks/:id', Screen: TaskScreen },
    Sync: { title: 'Sync', path: 'sync', Screen: SyncScreen },
  },
  HeaderAction: SyncButton,
  useTabCount: useNewTaskCount,
};

export function TechnicianApp(): ReactElement {
  return (
    <WorkGate>
      <RoleNavigator plan={PLAN} />
    </WorkGate>
  );
}
