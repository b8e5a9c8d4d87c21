import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** What a tab's first screen keeps in the address. */
export type Filters = Partial<Record<string, string>>;

/** What a new task can start with. */
export const NEW_TASK_PARAMS = [
  'customerId',
  'machineId',
  'scheduledFor',
  'scheduledTime',
  'technicianId',
] as const;
type NewTaskParam = (typeof NEW_TASK_PARAMS)[number];

/** Every tab holds a stack with these screens, so that Back always leads to where one came from. */
export type StackParams = {
  Home: Filters | undefined;
  Task: { id: string };
  NewTask: Partial<Record<NewTaskParam, string>> | undefined;
  EditTask: { id: string };
  Customer: { id: string };
  NewCustomer: undefined;
  EditCustomer: { id: string };
  ImportCustomers: undefined;
  Member: { id: string };
  Invite: undefined;
  Profile: undefined;
  Shop: undefined;
  Notifications: undefined;
  Sync: undefined;
};

export type ScreenName = keyof StackParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;

type Destination = {
  [Name in ScreenName]: undefined extends StackParams[Name]
    ? [Name, StackParams[Name]?]
    : [Name, StackParams[Name]];
}[ScreenName];

/** Opens a task above the task list, from any tab. */
export function showTask(id: string): NavigationAction {
  return CommonActions.navigate('tasks', { screen: 'Task', params: { id }, initial: false });
}

export function showNotifications(): NavigationAction {
  return CommonActions.navigate('tasks', { screen: 'Notifications', initial: false });
}

/** A tab's first screen. At a desk it sits outside the stack, so it is told how to navigate. */
export interface HomeProps {
  open: (...destination: Destination) => void;
  /** Like `open`, but if that screen is already in front, it keeps what it holds and gets the params. */
  openOrUpdate: HomeProps['open'];
  /** How much of the right side is under the pane. */
  coveredWidth: number;
  /** The record that is open in the pane. */
  selectedId?: string;
  /** On a phone, and in the first half of a split tab. */
  isNarrow: boolean;
  params: Filters;
  /** Merges into `params`. Undefined removes a filter. */
  setParams: (params: Filters) => void;
}
