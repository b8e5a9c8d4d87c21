import type { ReactElement } from 'react';
import { Profile } from '@/account/profile';
import { IconButton } from '@/components/button';
import { colors } from '@/theme';
import { RoleNavigator } from '@/navigation/role-navigator';
import type { RolePlan } from '@/navigation/role-plan';
import { type HomeProps, NEW_TASK_PARAMS, type ScreenProps } from '@/navigation/routes';
import { MoveSenderContext, useNewMoveSender } from './assign/use-move';
import { CustomerList } from './customers/customer-list';
import { EditCustomerScreen, NewCustomerScreen } from './customers/customer-editor';
import { CustomerScreen } from './customers/customer-screen';
import { ImportScreen } from './customers/import/import-screen';
import { LiveMap } from './map/live-map';
import { useLoadUnreadNotes } from './queries/notes';
import { RestoreBanner } from './restore/restore-banner';
import { ShopCard, ShopQuestion } from './shop/shop-card';
import { ShopScreen } from './shop/shop-screen';
import { Board, openNewTask } from './tasks/board/board';
import { TaskScreen } from './tasks/detail/task-screen';
import { EditTaskScreen } from './tasks/editor/edit-task-screen';
import { NewTaskScreen } from './tasks/editor/new-task-screen';
import { InviteScreen } from './team/invite-screen';
import { MemberScreen } from './team/member-screen';
import { TeamList } from './team/team-list';

function ProfileButton({ open }: Pick<HomeProps, 'open'>): ReactElement {
  return (
    <IconButton
      label="Profile"
      icon="account-circle"
      color={colors.onDark}
      onPress={() => open('Profile')}
    />
  );
}

function AdminProfile({ navigation }: ScreenProps<'Profile'>): ReactElement {
  return (
    <Profile>
      <ShopCard onEdit={() => navigation.navigate('Shop')} />
    </Profile>
  );
}

function Banners({ open }: Pick<HomeProps, 'open'>): ReactElement {
  return (
    <>
      <RestoreBanner />
      <ShopQuestion open={open} />
    </>
  );
}

const PLAN: RolePlan = {
  tabs: [
    {
      path: 'tasks',
      label: 'Tasks',
      icon: 'assignment',
      Home: Board,
      search: 'Search tasks',
      add: { label: 'New task', onPress: openNewTask },
    },
    { path: 'map', label: 'Map', icon: 'map', Home: LiveMap },
    {
      path: 'customers',
      label: 'Customers',
      icon: 'storefront',
      Home: CustomerList,
      search: 'Search customers',
      add: { label: 'New customer', onPress: ({ open }) => open('NewCustomer') },
    },
    {
      path: 'team',
      label: 'Team',
      icon: 'groups',
      Home: TeamList,
      add: { label: 'Invite', onPress: ({ open }) => open('Invite') },
    },
  ],
  screens: {
    Task: { title: 'Task', path: 'tasks/:id', Screen: TaskScreen },
    NewTask: {
      title: 'New task',
      path: 'tasks/new',
      query: [...NEW_TASK_PARAMS],
      Screen: NewTaskScreen,
    },
    EditTask: { title: 'Edit task', path: 'tasks/:id/edit', Screen: EditTaskScreen },
    Customer: { title: 'Customer', path: 'customers/:id', Screen: CustomerScreen },
    NewCustomer: { title: 'New customer', path: 'customers/new', Screen: NewCustomerScreen },
    EditCustomer: {
      title: 'Edit customer',
      path: 'customers/:id/edit',
      Screen: EditCustomerScreen,
    },
    ImportCustomers: {
      title: 'Import customers',
      path: 'customers/import',
      isWide: true,
      Screen: ImportScreen,
    },
    Member: { title: 'Team member', path: 'team/:id', Screen: MemberScreen },
    Invite: { title: 'Invite', path: 'team/invite', Screen: InviteScreen },
    Profile: { title: 'Profile', path: 'profile', Screen: AdminProfile },
    Shop: { title: 'Your shop', path: 'shop', Screen: ShopScreen },
  },
  Banner: Banners,
  HeaderAction: ProfileButton,
};

export function AdminApp(): ReactElement {
  useLoadUnreadNotes();
  return (
    <MoveSenderContext value={useNewMoveSender()}>
      <RoleNavigator plan={PLAN} />
    </MoveSenderContext>
  );
}
