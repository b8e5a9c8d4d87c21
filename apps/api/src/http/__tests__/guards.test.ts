import { type RouteName, routes } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { onBothEngines, openShop } from '@dispatch/testing/engines';
import { Person } from '@dispatch/testing/shop/person';
import { sampleCalls } from '@dispatch/testing/sample-calls';

const SIGNED_OUT = ['unauthenticated', 'unauthenticated', 'account_disabled'];

// In order: nobody, a made-up token, a disabled account, another technician, the holder, an admin.
const ANYONE = Array(6).fill('ok');
const NEEDS_LINK = Array(6).fill('invalid_link');
const MEMBERS = [...SIGNED_OUT, 'ok', 'ok', 'ok'];
const TECHNICIANS = [...SIGNED_OUT, 'ok', 'ok', 'forbidden'];
const HOLDER_OR_ADMIN = [...SIGNED_OUT, 'not_found', 'ok', 'ok'];
const ADMINS = [...SIGNED_OUT, 'forbidden', 'forbidden', 'ok'];

// Written out, not derived from the route table, so that a slip there shows here. The rows run in
// order, with those that end something last.
const GUARDS: Record<RouteName, string[]> = {
  health: ANYONE,
  appSettings: ANYONE,
  signIn: ANYONE,
  setUp: NEEDS_LINK,
  acceptInvite: NEEDS_LINK,
  checkLink: NEEDS_LINK,
  readNotifications: MEMBERS,
  me: MEMBERS,
  getShop: MEMBERS,
  editProfile: MEMBERS,
  changePassword: MEMBERS,
  listTasks: MEMBERS,
  listNotifications: MEMBERS,
  waitForChanges: MEMBERS,
  myWork: TECHNICIANS,
  confirmSeen: TECHNICIANS,
  syncWork: TECHNICIANS,
  reportRestore: TECHNICIANS,
  recoverTask: TECHNICIANS,
  sendPings: TECHNICIANS,
  getTask: HOLDER_OR_ADMIN,
  getCustomer: HOLDER_OR_ADMIN,
  listEvents: HOLDER_OR_ADMIN,
  listVisits: HOLDER_OR_ADMIN,
  getTrail: HOLDER_OR_ADMIN,
  addNote: HOLDER_OR_ADMIN,
  editShop: ADMINS,
  listUnreadNotes: ADMINS,
  readNotes: ADMINS,
  listTeam: ADMINS,
  listWorkloads: ADMINS,
  invite: ADMINS,
  renewLink: ADMINS,
  setMemberState: ADMINS,
  listCustomers: ADMINS,
  createCustomer: ADMINS,
  editCustomer: ADMINS,
  geocode: ADMINS,
  countTasks: ADMINS,
  createTask: ADMINS,
  editTask: ADMINS,
  addMachine: ADMINS,
  editMachine: ADMINS,
  listAttention: ADMINS,
  dismissAttention: ADMINS,
  listLive: ADMINS,
  listSimilarCustomers: ADMINS,
  getShopArea: ADMINS,
  getRestoreNotice: ADMINS,
  dismissRestoreNotice: ADMINS,
  listWorkTotals: ADMINS,
  importCustomers: ADMINS,
  getImportProgress: ADMINS,
  exportCustomers: ADMINS,
  exportTasks: ADMINS,
  getDay: ADMINS,
  listUsualTitles: ADMINS,
  getWeek: ADMINS,
  countJobsBefore: ADMINS,
  listRepairs: ADMINS,
  createTasks: ADMINS,
  moveTasks: ADMINS,
  bookAgain: ADMINS,
  acceptWork: ADMINS,
  withdrawInvite: ADMINS,
  transition: [...SIGNED_OUT, 'not_found', 'ok', 'illegal_transition'],
  removeMachine: ADMINS,
  deleteTask: ADMINS,
  deleteCustomer: ADMINS,
  confirmRestore: ADMINS,
  signOut: [...SIGNED_OUT, 'unauthenticated', 'unauthenticated', 'ok'],
};
const NAMES = Object.keys(GUARDS) as RouteName[];

test('every route that the server has is in the table of guards', async () => {
  const { server } = await openShop();
  const tree =
    server.app.printRoutes({ method: 'GET' }) +
    ['POST', 'PATCH', 'PUT', 'DELETE'].map((method) => server.app.printRoutes({ method }));
  const served = tree.match(/\((GET|POST|PATCH|PUT|DELETE)\)/g)!;
  const outsideTable = ['/', '/app', '/openapi.json'];
  expect([...NAMES].sort()).toEqual(Object.keys(routes).sort());
  expect(served).toHaveLength(NAMES.length + outsideTable.length);
});

onBothEngines((open) => {
  test('every route lets in only those whom it is for', async () => {
    const shop = await open();
    await shop.admin.call('confirmRestore');
    const { holder, calls } = await sampleCalls(shop, shop.clock.ms);
    const disabled = await shop.hire('Disabled');
    await shop.setState(disabled, 'disabled');
    const people = [
      shop.nobody,
      new Person(shop.server.app, { token: 'made-up' }),
      disabled,
      await shop.hire('Other'),
      holder,
      shop.admin,
    ];

    for (const name of NAMES) {
      const outcomes = [];
      for (const person of people) outcomes.push(await person.outcome(name, calls[name]));
      expect(outcomes, name).toEqual(GUARDS[name]);
    }
  });

  test('an id that is malformed or unknown is not found', async () => {
    const shop = await open();
    const { calls } = await sampleCalls(shop, shop.clock.ms);
    const ids = ['42', '%00', '%E0%A4%A', 'x'.repeat(500), '00000000-0000-4000-8000-000000000000'];
    for (const name of NAMES.filter((name) => calls[name].id)) {
      // Dismissing what is already gone succeeds.
      for (const id of name === 'dismissAttention' ? ids.slice(0, -1) : ids)
        expect(await shop.admin.outcome(name, { ...calls[name], id }), `${name} ${id}`).toBe(
          'not_found',
        );
    }
  });
});
