import { dayIn, DAY, instantAt } from '@dispatch/domain';

const TIME_ZONE = 'UTC';
export const PHONE_NUMBER = '+1 202 555 0110';

const CUSTOMERS = [
  'Corner Alterations',
  'Harbour Sailmakers',
  'Northside Garments',
  'Quilt Barn',
  'Theatre Wardrobe',
  'Old Town Upholstery',
  'Bridal Studio',
  'Canvas and Awning Works',
];
const TITLES = [
  'Skipped stitches',
  'Motor hums, needle still',
  'Overlocker jams',
  'Yearly service',
  'Thread keeps breaking',
  'Bobbin case rattles',
  'Feed dogs do not rise',
];
const MACHINES = ['Juki DDL-8700', 'Brother S-7300A', 'Pfaff 1245', 'Bernina 770'];
const TIMES = ['08:00', '09:30', '11:00', '13:00', '14:30', '16:00', null];
/** How far each technician has got with their second job. */
const PROGRESS = ['on_site', 'en_route', 'accepted', 'on_site', 'accepted', 'en_route'];

export const dayAfter = (shop, days = 0) => dayIn(shop.now() + days * DAY, TIME_ZONE);

/** Moves the server's clock on to the next such time of day. */
export function passUntil(shop, time) {
  const wait = instantAt(dayAfter(shop), time, TIME_ZONE) - shop.now();
  shop.passTime(wait < 0 ? wait + DAY : wait);
}

/** Technicians with so many jobs each today, and one unassigned, one overdue and one undated job. */
export async function arrangeFullDay(shop, jobCounts = [5, 5, 4, 4, 5, 4]) {
  const customers = [];
  for (const name of CUSTOMERS)
    customers.push(await shop.addCustomer({ name, phone: PHONE_NUMBER }));
  const tasks = [];
  async function addJob(technician, fields) {
    const count = tasks.length;
    const task = await shop.addTask(technician, {
      customerId: customers[count % customers.length].id,
      title: TITLES[count % TITLES.length],
      machineText: MACHINES[count % MACHINES.length],
      scheduledFor: dayAfter(shop),
      ...fields,
    });
    tasks.push(task);
    return task;
  }

  const crew = [];
  for (const [index, jobCount] of jobCounts.entries()) {
    const technician = await shop.hire(`Technician ${'ABCDEF'[index]}`);
    const statuses = ['completed', PROGRESS[index], 'accepted', 'accepted'];
    const jobs = [];
    for (const [job, scheduledTime] of TIMES.slice(0, jobCount).entries())
      jobs.push(await addJob(technician, { scheduledTime, status: statuses[job] }));
    crew.push(Object.assign(technician, { jobs }));
  }

  const unassigned = await addJob(null, { priority: 'urgent' });
  const undated = await addJob(null, { scheduledFor: null });
  const overdue = await addJob(crew[2], { scheduledFor: dayAfter(shop, -2), status: 'accepted' });
  return { crew, customers, tasks, unassigned, undated, overdue };
}

/** A factory round: one task for each machine, with the first few done. */
export async function arrangeRound(shop, technician, { machines, done }) {
  const { id: customerId } = await shop.addCustomer({ name: 'Riverside Shirt Factory' });
  const round = Array.from({ length: machines }, (_, index) => ({
    customerId,
    technicianId: technician.id,
    type: 'maintenance',
    title: 'Maintenance round',
    machineText: `Line ${index + 1} lockstitch`,
    scheduledFor: dayAfter(shop),
  }));
  const { tasks } = await shop.admin.call('createTasks', { body: { tasks: round } });
  for (const task of tasks.slice(0, done))
    await technician.move(task, 'accepted', 'en_route', 'on_site', 'completed');
  return tasks;
}

export const LAPTOP = { viewport: { width: 1280, height: 800 }, timezoneId: TIME_ZONE };
export const lane = (page, owner) => page.getByTestId(`lane-${owner.id ?? owner}`);

/** The point of a lane that lies under a time on the ruler. */
export async function pointAt(page, owner, hours) {
  const hour = await page.getByTestId(`hour-${Math.floor(hours)}`).boundingBox();
  const { y } = await lane(page, owner).boundingBox();
  return { x: hour.x + (hours % 1) * hour.width + 2, y: y + 20 };
}

/** Takes hold of something just inside its left edge, and lets go of it at a point. */
export async function drag(page, source, { x, y }, { holdMs = 0 } = {}) {
  await source.hover({ position: { x: 3, y: 20 } });
  await page.mouse.down();
  if (holdMs) await page.waitForTimeout(holdMs);
  await page.mouse.move(x, y, { steps: 3 });
  await page.mouse.move(x, y + 1);
  await page.mouse.up();
}

export const tickBox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
export const attentionToggle = (page) => page.getByRole('button', { name: /^Needs attention/ });

/** How many tasks are wholly on the screen. */
export function countInView(page) {
  return page
    .getByTestId(/^task-/)
    .evaluateAll(
      (rows) => rows.filter((row) => row.getBoundingClientRect().bottom <= innerHeight).length,
    );
}
