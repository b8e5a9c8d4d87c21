import type { RouteName } from '@dispatch/domain';
import { dismissAttention, listAttention } from '../attention/list';
import { changePassword, editProfile, me } from '../auth/profile';
import { acceptInvite, setUp, signIn, signOut } from '../auth/sign-in';
import { createCustomer, deleteCustomer, editCustomer } from '../customers/editor';
import { geocode, getCustomer, listCustomers } from '../customers/lookup';
import { addMachine, editMachine, removeMachine } from '../customers/machines';
import { listNotifications } from '../notifications/inbox';
import { waitForChanges } from '../notifications/long-poll';
import { countTasks, getTask, listEvents, listTasks } from '../tasks/board';
import { createTask, deleteTask, editTask } from '../tasks/editor';
import { confirmSeen, myWork } from '../tasks/my-work';
import { addNote, transition } from '../tasks/steps';
import { invite, listTeam, renewLink, setMemberState } from '../team/members';
import { listWorkloads } from '../team/workload';
import { getTrail, listLive } from '../tracking/map';
import { sendPings } from '../tracking/pings';
import type { Handler } from './handler';

/** One handler for each entry of the domain's route table, under the same name. */
export const handlers: { [Name in RouteName]: Handler<Name> } = {
  async health({ db }) {
    await db.sql.selectFrom('users').select('id').limit(1).execute();
    return { ok: true };
  },
  async appSettings({ settings }) {
    return { googleMapsWebKey: settings.googleMapsWebKey, sentryDsn: settings.sentryDsn };
  },
  setUp,
  signIn,
  acceptInvite,
  signOut,
  me,
  editProfile,
  changePassword,
  myWork,
  confirmSeen,
  listTeam,
  listWorkloads,
  invite,
  renewLink,
  setMemberState,
  listCustomers,
  createCustomer,
  getCustomer,
  editCustomer,
  deleteCustomer,
  addMachine,
  editMachine,
  removeMachine,
  geocode,
  listTasks,
  countTasks,
  createTask,
  getTask,
  editTask,
  deleteTask,
  transition,
  addNote,
  listEvents,
  getTrail,
  listAttention,
  dismissAttention,
  sendPings,
  listLive,
  listNotifications,
  waitForChanges,
};
