import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../limits';
import * as customer from '../records/customer';
import { attentionItemSchema, workloadSchema } from '../records/dispatch';
import { eventSchema } from '../records/event';
import { notificationSchema, topicSchema } from '../records/notification';
import * as ping from '../records/ping';
import * as task from '../records/task';
import * as user from '../records/user';
import { statusSchema } from '../tasks/status';
import * as query from './queries';

export interface Route {
  /** The method, a space and the path. */
  endpoint: `${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`;
  summary: string;
  /** `member` is either role; a technician is then held to their own scope. */
  access: 'public' | 'member' | user.Role;
  query?: z.ZodType;
  body?: z.ZodType;
  /** 200 unless given. A 204 has no reply. */
  status?: 201 | 204;
  reply?: z.ZodType;
}

const ok = z.object({ ok: z.literal(true) });
const nextCursor = z.string().nullable();
const link = z.object({ link: z.string(), mail: z.enum(['sent', 'failed', 'not_set_up']) });

/** The whole HTTP contract. The server, the typed client and the OpenAPI document all read it. */
export const routes = {
  health: {
    endpoint: 'GET /health',
    summary: 'Whether the database answers',
    access: 'public',
    reply: ok,
  },
  appSettings: {
    endpoint: 'GET /app/settings.json',
    summary: 'What the browser app reads at start',
    access: 'public',
    reply: z.object({ googleMapsWebKey: z.string().nullable(), sentryDsn: z.string().nullable() }),
  },

  setUp: {
    endpoint: 'POST /auth/setup',
    summary: 'Create the first admin',
    access: 'public',
    body: user.setUpInput,
    reply: user.signedInSchema,
  },
  signIn: {
    endpoint: 'POST /auth/login',
    summary: 'Sign in',
    access: 'public',
    body: user.signInInput,
    reply: user.signedInSchema,
  },
  acceptInvite: {
    endpoint: 'POST /auth/invite/accept',
    summary: 'Choose a password from an invite or reset link',
    access: 'public',
    body: user.acceptInviteInput,
    reply: user.signedInSchema,
  },
  signOut: {
    endpoint: 'POST /auth/logout',
    summary: 'End this token',
    access: 'member',
    reply: ok,
  },

  me: {
    endpoint: 'GET /me',
    summary: 'The signed-in user',
    access: 'member',
    reply: user.userSchema,
  },
  editProfile: {
    endpoint: 'PATCH /me',
    summary: 'Change your phone number or push token',
    access: 'member',
    body: user.profileInput,
    reply: user.userSchema,
  },
  changePassword: {
    endpoint: 'POST /me/password',
    summary: 'Change your password and end your other sign-ins',
    access: 'member',
    body: user.passwordChangeInput,
    reply: ok,
  },
  myWork: {
    endpoint: 'GET /me/work',
    summary: 'One snapshot of your open tasks and latest closed ones, with timelines',
    access: 'technician',
    query: query.workQuery,
    reply: z.object({
      tasks: z.array(task.taskSchema),
      events: z.array(eventSchema),
      hasOlderHistory: z.boolean(),
    }),
  },
  confirmSeen: {
    endpoint: 'POST /me/seen',
    summary: 'Confirm that these versions of your tasks are on the phone',
    access: 'technician',
    body: z.object({
      tasks: z.array(z.object({ id: field.id, version: field.version })).max(LIMITS.page.max),
    }),
    reply: ok,
  },

  listTeam: {
    endpoint: 'GET /team',
    summary: 'Everyone, by name',
    access: 'admin',
    reply: z.object({ members: z.array(user.memberSchema) }),
  },
  listWorkloads: {
    endpoint: 'GET /team/workload',
    summary: 'Active technicians, least busy first',
    access: 'admin',
    query: query.workloadQuery,
    reply: z.object({ technicians: z.array(workloadSchema) }),
  },
  invite: {
    endpoint: 'POST /team/invites',
    summary: 'Invite a technician or an admin',
    access: 'admin',
    body: user.inviteInput,
    status: 201,
    reply: link.extend({ user: user.userSchema }),
  },
  renewLink: {
    endpoint: 'POST /team/:id/link',
    summary: 'A new invite or password-reset link, voiding the last',
    access: 'admin',
    reply: link,
  },
  setMemberState: {
    endpoint: 'PATCH /team/:id',
    summary: 'Disable or enable an account',
    access: 'admin',
    body: user.memberStateInput,
    reply: user.userSchema,
  },

  listCustomers: {
    endpoint: 'GET /customers',
    summary: 'Customers, by name',
    access: 'admin',
    query: query.customersQuery,
    reply: z.object({ customers: z.array(customer.customerSchema), nextCursor }),
  },
  createCustomer: {
    endpoint: 'POST /customers',
    summary: 'Add a customer',
    access: 'admin',
    body: customer.newCustomerInput,
    status: 201,
    reply: customer.customerDetailSchema,
  },
  getCustomer: {
    endpoint: 'GET /customers/:id',
    summary: 'A customer with their machines',
    access: 'member',
    reply: customer.customerDetailSchema,
  },
  editCustomer: {
    endpoint: 'PATCH /customers/:id',
    summary: 'Change a customer; a pin can be moved, never cleared',
    access: 'admin',
    body: customer.customerEditInput,
    reply: customer.customerDetailSchema,
  },
  deleteCustomer: {
    endpoint: 'DELETE /customers/:id',
    summary: 'Delete a customer with no open tasks',
    access: 'admin',
    status: 204,
  },
  addMachine: {
    endpoint: 'POST /customers/:id/machines',
    summary: 'Add a machine',
    access: 'admin',
    body: customer.newMachineInput,
    status: 201,
    reply: customer.machineSchema,
  },
  editMachine: {
    endpoint: 'PATCH /machines/:id',
    summary: 'Change a machine',
    access: 'admin',
    body: customer.machineEditInput,
    reply: customer.machineSchema,
  },
  removeMachine: {
    endpoint: 'DELETE /machines/:id',
    summary: 'Remove a machine; its tasks keep showing it',
    access: 'admin',
    status: 204,
  },
  geocode: {
    endpoint: 'GET /geocode',
    summary: 'Search the stored addresses that have a pin',
    access: 'admin',
    query: query.geocodeQuery,
    reply: z.object({ results: z.array(customer.placeSchema) }),
  },

  listTasks: {
    endpoint: 'GET /tasks',
    summary: 'Tasks, newest first',
    access: 'member',
    query: query.tasksQuery,
    reply: z.object({ tasks: z.array(task.taskSchema), nextCursor }),
  },
  countTasks: {
    endpoint: 'GET /tasks/counts',
    summary: 'How many tasks have each status',
    access: 'admin',
    query: query.taskCountsQuery,
    reply: z.object({ counts: z.record(statusSchema, z.number()) }),
  },
  createTask: {
    endpoint: 'POST /tasks',
    summary: 'Create a task, assigned or not',
    access: 'admin',
    body: task.newTaskInput,
    status: 201,
    reply: task.taskSchema,
  },
  getTask: {
    endpoint: 'GET /tasks/:id',
    summary: 'A task',
    access: 'member',
    reply: task.taskSchema,
  },
  editTask: {
    endpoint: 'PATCH /tasks/:id',
    summary: 'Edit, assign, reassign or clear',
    access: 'admin',
    body: task.taskEditInput,
    reply: task.taskSchema,
  },
  deleteTask: {
    endpoint: 'DELETE /tasks/:id',
    summary: 'Delete an unassigned or cancelled task',
    access: 'admin',
    status: 204,
  },
  transition: {
    endpoint: 'POST /tasks/:id/transition',
    summary: 'Move a task to another status',
    access: 'member',
    body: task.transitionInput,
    reply: z.object({ task: task.taskSchema.nullable(), event: eventSchema }),
  },
  addNote: {
    endpoint: 'POST /tasks/:id/notes',
    summary: 'Add a work note',
    access: 'member',
    body: task.noteInput,
    reply: z.object({ event: eventSchema }),
  },
  listEvents: {
    endpoint: 'GET /tasks/:id/events',
    summary: 'The timeline, oldest first',
    access: 'member',
    reply: z.object({ events: z.array(eventSchema) }),
  },
  getTrail: {
    endpoint: 'GET /tasks/:id/trail',
    summary: 'The pings of a task, by time',
    access: 'member',
    reply: z.object({ points: z.array(ping.trailPointSchema) }),
  },

  listAttention: {
    endpoint: 'GET /attention',
    summary: 'What needs an admin, newest first',
    access: 'admin',
    reply: z.object({ items: z.array(attentionItemSchema) }),
  },
  dismissAttention: {
    endpoint: 'DELETE /attention/:id',
    summary: 'Dismiss an entry for every admin',
    access: 'admin',
    status: 204,
  },

  sendPings: {
    endpoint: 'POST /pings',
    summary: 'Store pings and report the location state',
    access: 'technician',
    body: ping.pingBatchInput,
    reply: ping.pingReceiptSchema,
  },
  listLive: {
    endpoint: 'GET /technicians/live',
    summary: 'Everyone on a visit',
    access: 'admin',
    reply: z.object({ technicians: z.array(ping.liveTechnicianSchema) }),
  },

  listNotifications: {
    endpoint: 'GET /notifications',
    summary: 'Your inbox, newest first',
    access: 'member',
    query: query.pageQuery,
    reply: z.object({ notifications: z.array(notificationSchema), nextCursor }),
  },
  waitForChanges: {
    endpoint: 'GET /changes',
    summary: 'Wait up to 25 s for a change in your scope; without `after`, answers at once',
    access: 'member',
    query: query.changesQuery,
    reply: z.object({ cursor: z.string(), topics: z.array(topicSchema) }),
  },
} as const satisfies Record<string, Route>;

export type Routes = typeof routes;
export type RouteName = keyof Routes;

export type Reply<Name extends RouteName> = Routes[Name] extends { reply: infer Schema }
  ? z.output<Schema>
  : undefined;
