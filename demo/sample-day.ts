import type { Priority, TaskType } from '@dispatch/domain';

export const SHOP_NAME = 'Bobbin Repairs';
export const OPENING_TIME = '11:20';
export const LETTERS = ['A', 'B', 'C', 'D', 'E', 'F'] as const;
export type Letter = (typeof LETTERS)[number];

/** Name, address, machine brand and model, and metres north and east of the shop. */
export const CUSTOMERS = {
  corner: ['Corner Alterations', '12 Mill Lane, Old Town', 'Juki', 'DDL-8700', 900, -1100],
  sails: ['Harbour Sailmakers', '3 Quay Road, Quayside', 'Pfaff', '1245', -3900, 2700],
  school: [
    'Northgate School of Fashion',
    '88 College Street, Northgate',
    'Bernina',
    '335',
    4100,
    900,
  ],
  oak: ['Oak Street Upholstery', '41 Oak Street, Westfield', 'Consew', '206RB', -1300, -3900],
  patchwork: ['Patchwork Studio', '7 Market Square, Old Town', 'Janome', 'MC6700P', 500, 2000],
  bridal: ['Riverside Bridal', '150 River Walk, Quayside', 'Brother', 'PQ1500SL', -3500, -900],
  factory: ['Eastfield Workwear', '2 Foundry Way, Eastfield', 'Juki', 'DDL-9000C', 2100, 4300],
  theatre: ['Theatre Wardrobe', '19 Playhouse Yard, Old Town', 'Bernina', '1008', -900, 500],
  saddlery: ['Hilltop Saddlery', '5 Beacon Hill, Northgate', 'Adler', '205-370', 3800, -3600],
  curtains: ['Canal Curtains', '64 Towpath Road, Eastfield', 'Brother', 'S-7250A', -1500, 4200],
  laundry: ['Station Laundry', '9 Station Approach, Northgate', 'Singer', '191D', 2500, -700],
  kites: ['Meadow Kites', '27 Meadow Close, Westfield', 'Pfaff', '138', -4000, -3700],
  leather: ['Westgate Leather', '102 Westgate, Westfield', 'Seiko', 'STH-8BLD', 1300, -4200],
  hats: ['Felt and Feather', '6 Park Row, Northgate', 'Singer', '29K', 4400, -300],
  quilts: ['Quilt Barn', '31 Heath Road, Northgate', 'Janome', 'HD9', 4900, 500],
  dance: ['Dance Costumes', '14 Chapel Lane, Northgate', 'Brother', '1034D', 3600, 100],
  denim: ['Denim Menders', '52 Elm Grove, Northgate', 'Juki', 'MO-6814S', 4500, -1400],
  awnings: ['Bay Awnings', '8 Dock Street, Quayside', 'Adler', '867', -4300, 1900],
  flags: ['Pier Flags', '2 Ferry Road, Quayside', 'Juki', 'LU-2810', -3300, 1500],
  nets: ['Net and Tarp', '23 Rope Walk, Quayside', 'Consew', '226R', -4700, 3000],
  wetsuits: ['Wetsuit Works', '11 Slip Lane, Quayside', 'Pfaff', '335', -3100, 2900],
  shirts: ['Collar and Cuff', '70 Ash Road, Westfield', 'Juki', 'DDL-5550', -300, -4600],
  blinds: ['Valley Blinds', '18 Brook Way, Westfield', 'Brother', 'S-7100A', -2100, -4700],
  bags: ['Satchel Makers', '4 Tan Yard, Westfield', 'Seiko', 'LCW-8BL', 400, -3300],
  hotel: ['Grove Hotel Linen', '1 The Grove, Westfield', 'Bernina', '950', -2400, -3100],
} as const;
export type CustomerKey = keyof typeof CUSTOMERS;

/** Type, title, description and resolution. */
export const FAULTS = [
  ['repair', 'Skipped stitches', 'Worst on seams with four layers.', 'Set the hook timing'],
  [
    'maintenance',
    'Yearly service',
    'Clean, oil and check the timing.',
    'Cleaned, oiled and tested',
  ],
  ['repair', 'Upper thread breaks', 'Began after a needle broke.', 'Polished a burr off the hook'],
  ['repair', 'Motor only hums', 'The handwheel moves freely.', 'Replaced the capacitor'],
  ['maintenance', 'Replace the belt', 'The belt is on the workshop shelf.', 'Fitted a new belt'],
  ['repair', 'Fabric does not feed', 'The feed dog stays low.', 'Raised and levelled the feed dog'],
  ['repair', 'Loops under the seam', 'A new bobbin did not help.', 'Replaced the tension spring'],
] as const satisfies readonly (readonly [TaskType, string, string, string])[];

export interface Job {
  customer: CustomerKey;
  technician?: Letter;
  time?: string;
  /** Null for a job with no date. */
  daysLater?: number | null;
  priority?: Priority;
  /** How far it has come when the demo opens. */
  state?: 'accepted' | 'en_route' | 'on_site' | 'paused' | 'completed';
}

const lane = (technician: Letter, ...jobs: Job[]): Job[] =>
  jobs.map((job) => ({ technician, ...job }));

/** Each technician's jobs are in the order in which they are done. */
export const JOBS: Job[] = [
  ...lane(
    'A',
    { customer: 'curtains', time: '08:30', state: 'completed' },
    { customer: 'laundry', daysLater: -1, state: 'accepted' },
    { customer: 'corner', time: '12:00', priority: 'urgent' },
    { customer: 'patchwork', time: '14:00' },
    { customer: 'oak', time: '16:00', state: 'accepted' },
  ),
  ...lane(
    'B',
    { customer: 'corner', time: '08:30', state: 'completed' },
    { customer: 'laundry', time: '10:00', state: 'completed' },
    { customer: 'school', time: '11:30', state: 'en_route' },
    { customer: 'saddlery', time: '13:30', state: 'accepted' },
    { customer: 'leather', time: '15:30', state: 'accepted' },
  ),
  ...lane(
    'C',
    { customer: 'curtains', time: '15:00', state: 'accepted' },
    { customer: 'patchwork', time: '16:30', state: 'accepted' },
    { customer: 'school', time: '09:00', daysLater: 1, state: 'accepted' },
  ),
  ...lane(
    'D',
    { customer: 'leather', time: '08:30', state: 'completed' },
    { customer: 'oak', time: '10:00', state: 'paused' },
    { customer: 'bridal', time: '11:30', state: 'en_route', priority: 'urgent' },
    { customer: 'kites', time: '14:30', state: 'accepted' },
    { customer: 'sails', time: '16:30', state: 'accepted' },
  ),
  ...lane(
    'E',
    { customer: 'school', time: '08:00', state: 'completed' },
    { customer: 'saddlery', time: '09:30', state: 'completed' },
    { customer: 'leather', time: '11:00', state: 'on_site' },
    { customer: 'corner', time: '15:00', state: 'accepted' },
  ),
  ...lane(
    'F',
    { customer: 'kites', time: '08:30', state: 'completed' },
    { customer: 'patchwork', time: '10:00', state: 'completed' },
    { customer: 'sails', time: '11:30', state: 'en_route' },
    { customer: 'curtains', time: '13:00', state: 'accepted' },
    { customer: 'bridal', time: '15:30', state: 'accepted' },
  ),
  { customer: 'theatre', time: '13:00', priority: 'urgent' },
  { customer: 'kites', daysLater: -1 },
  { customer: 'saddlery', daysLater: null, priority: 'low' },

  // Tomorrow is half planned: twelve calls in three districts wait for a technician.
  { technician: 'D', customer: 'sails', time: '08:30', daysLater: 1, state: 'accepted' },
  { technician: 'E', customer: 'oak', time: '15:00', daysLater: 1, state: 'accepted' },
  { technician: 'F', customer: 'theatre', time: '10:00', daysLater: 1, state: 'accepted' },
  { technician: 'F', customer: 'patchwork', time: '13:00', daysLater: 1, state: 'accepted' },
  { customer: 'hats', time: '11:00', daysLater: 1 },
  { customer: 'awnings', time: '14:00', daysLater: 1 },
  ...(
    [
      'shirts',
      'quilts',
      'flags',
      'blinds',
      'dance',
      'nets',
      'bags',
      'denim',
      'wetsuits',
      'hotel',
    ] as const
  ).map((customer) => ({ customer, daysLater: 1 })),
  { technician: 'B', customer: 'corner', time: '09:00', daysLater: 2, state: 'accepted' },
  { technician: 'E', customer: 'bridal', time: '11:00', daysLater: 2, state: 'accepted' },
  { customer: 'laundry', daysLater: 2 },
  { customer: 'leather', daysLater: 5 },
];

/** One technician's morning: a task for each machine. */
export const FACTORY_ROUND = {
  technician: 'C',
  customer: 'factory',
  time: '09:00',
  machines: 12,
  done: 5,
} as const;
export const PAUSE_REASON = 'Needs a new hook';
