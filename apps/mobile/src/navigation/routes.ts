import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Every tab holds a stack with these screens, so that Back always leads to where one came from. */
export type StackParams = {
  Home: undefined;
  Task: { id: string };
  NewTask: { customerId?: string } | undefined;
  EditTask: { id: string };
  Customer: { id: string };
  NewCustomer: undefined;
  Member: { id: string };
  Invite: undefined;
  Profile: undefined;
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

/** A tab's first screen. At a desk it may sit beside the stack, so it is told how to navigate. */
export interface HomeProps {
  open: (...destination: Destination) => void;
  /** The record that is open beside it. */
  selectedId?: string;
}
