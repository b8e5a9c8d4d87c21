import { randomUUID } from 'node:crypto';
import type { RouteName } from '@dispatch/domain';
import type { Args } from './shop/person';
import { PASSWORD, PIN, pingOf, type Shop } from './shop/shop';

/** A repair that was finished while its task was being cancelled. */
async function addRefusedWork(shop: Shop) {
  const technician = await shop.hire('Too late');
  const onSite = await shop.addTask(technician, { status: 'on_site' });
  const task = (await shop.cancel(onSite))!;
  const eventId = randomUUID();
  await technician.step(onSite, 'completed', { id: eventId, note: 'Set the timing' });
  return { task, eventId };
}

/** A shop with something in every table, and a well-formed call of every route about one task. */
export async function sampleCalls(shop: Shop, nowMs: number) {
  const holder = await shop.hire('Holder');
  const task = await shop.addVisit(holder);
  const machine = await shop.admin.call('addMachine', {
    id: task.customerId,
    body: { brand: 'Juki' },
  });
  const spare = {
    task: await shop.addTask(undefined, { priority: 'urgent' }),
    customer: await shop.addCustomer(),
  };
  const { user: member } = await shop.admin.call('invite', {
    body: { name: 'Invited', email: 'invited@example.com' },
  });
  const refused = await addRefusedWork(shop);
  const withdrawn = await shop.invite('Withdrawn');
  const { cursor } = await shop.admin.call('waitForChanges');

  const at = new Date(nowMs).toISOString();
  const link = { token: 'an unknown token', password: PASSWORD };
  const customer = {
    name: 'Hem and Co',
    addressText: '3 Quay Road',
    phone: '5550100',
    notes: 'Side door',
    ...PIN,
  };
  const machineFields = { brand: 'Juki', model: 'DDL', serial: '42' };
  const details = {
    customerId: task.customerId,
    machineId: machine.id,
    machineText: 'Overlocker',
    type: 'repair',
    title: 'Loud motor',
    description: 'Since Monday',
    priority: 'low',
    scheduledFor: '2026-03-05',
    scheduledTime: '09:30',
    technicianId: holder.id,
  };
  const zone = { timeZone: 'Europe/Berlin' };
  const days = { from: '2026-03-01', to: '2026-03-05' };
  const filters = {
    q: 'mill',
    technicianId: holder.id,
    machineId: machine.id,
    due: 'open',
    ...days,
    ...zone,
  };
  const page = { limit: 5, cursor: '' };

  const calls: Record<RouteName, Args> = {
    health: {},
    appSettings: {},
    setUp: { body: { ...link, name: 'Admin B', email: 'b@example.com' } },
    signIn: { body: { email: holder.email, password: PASSWORD } },
    acceptInvite: { body: link },
    checkLink: { body: { token: link.token } },
    withdrawInvite: { id: withdrawn.id },
    listUnreadNotes: {},
    readNotes: { body: { ids: [randomUUID()] } },
    readNotifications: { body: { throughId: randomUUID() } },
    signOut: {},
    listSimilarCustomers: { query: { phone: '5550100', addressText: '12 Mill Lane' } },
    getShop: {},
    editShop: {
      body: { name: 'Bobbin Repairs', phone: '5550100', country: 'DE', ...zone, ...PIN },
    },
    getShopArea: {},
    syncWork: { body: { tags: '' } },
    reportRestore: { body: { stepIds: [randomUUID()], taskIds: [randomUUID()] } },
    recoverTask: { body: { id: randomUUID(), title: 'Lost job', type: 'repair', customer: null } },
    getRestoreNotice: {},
    confirmRestore: {},
    dismissRestoreNotice: {},
    listWorkTotals: { query: { ...days, ...zone } },
    importCustomers: {
      query: { preview: 'true' },
      body: Buffer.from('Name,Address\nHem,1 Quay Road'),
    },
    getImportProgress: {},
    exportCustomers: {},
    exportTasks: { query: { ...days, ...zone } },
    getWeek: { query: { from: '2026-03-01', ...zone } },
    getDay: { query: { date: '2026-03-05', ...zone } },
    listUsualTitles: {},
    listRepairs: { id: task.customerId, query: { machineId: machine.id, limit: 3 } },
    createTasks: { body: { tasks: [{ id: undefined, ...details }] } },
    moveTasks: {
      body: {
        tasks: [{ id: spare.task.id, version: 1 }],
        technicianId: null,
        scheduledFor: '2026-03-06',
      },
    },
    bookAgain: {
      body: {
        tasks: [{ id: task.id, newId: undefined }],
        scheduledFor: '2026-06-05',
        scheduledTime: '09:30',
        technicianId: null,
      },
    },
    acceptWork: {
      id: refused.task.id,
      body: { version: refused.task.version, eventId: refused.eventId },
    },
    me: {},
    editProfile: { body: { phone: '5550100', pushToken: 'device-1' } },
    changePassword: { body: { currentPassword: PASSWORD, newPassword: PASSWORD } },
    myWork: { query: { history: 5 } },
    confirmSeen: { body: { tasks: [{ id: task.id, version: task.version }] } },
    listTeam: {},
    listWorkloads: { query: { taskId: task.id, day: '2026-03-05' } },
    invite: {
      body: { name: 'New', email: 'new@example.com', role: 'technician', phone: '5550100' },
    },
    renewLink: { id: member.id },
    setMemberState: {
      id: member.id,
      body: {
        state: 'active',
        name: 'Invited',
        phone: '5550100',
        role: 'technician',
        awayUntil: '2026-03-09',
      },
    },
    listCustomers: { query: { ...page, q: 'mill' } },
    createCustomer: { body: { id: undefined, ...customer } },
    getCustomer: { id: task.customerId },
    editCustomer: { id: spare.task.customerId, body: customer },
    deleteCustomer: { id: spare.customer.id },
    addMachine: { id: task.customerId, body: { id: undefined, ...machineFields } },
    editMachine: { id: machine.id, body: machineFields },
    removeMachine: { id: machine.id },
    geocode: { query: { q: 'mill' } },
    listTasks: { query: { ...page, ...filters, status: 'en_route', customerId: task.customerId } },
    countTasks: { query: filters },
    createTask: { body: { id: undefined, ...details } },
    getTask: { id: task.id },
    editTask: { id: task.id, body: { version: task.version, ...details } },
    deleteTask: { id: spare.task.id },
    transition: {
      id: task.id,
      body: { toStatus: 'accepted', id: undefined, version: undefined, note: 'Lunch', at, ...PIN },
    },
    addNote: { id: task.id, body: { id: undefined, note: 'A note', at } },
    countJobsBefore: { id: task.id, query: zone },
    listEvents: { id: task.id },
    listVisits: { id: task.id },
    getTrail: { id: task.id },
    listAttention: { query: zone },
    dismissAttention: { id: randomUUID() },
    sendPings: { body: { pings: [pingOf(task, nowMs)], location: 'on' } },
    listLive: {},
    listNotifications: { query: page },
    // Never the present cursor, so the poll answers at once.
    waitForChanges: { query: { after: `9${cursor}` } },
  };
  return { holder, task, calls };
}
