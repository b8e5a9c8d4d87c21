import { ACCOUNT_TABLES, type AccountTables } from './account-tables';
import { CUSTOMER_TABLES, type CustomerTables } from './customer-tables';
import { TASK_TABLES, type TaskTables } from './task-tables';
import { TRACKING_TABLES, type TrackingTables } from './tracking-tables';

export interface Tables extends AccountTables, CustomerTables, TaskTables, TrackingTables {}

/** Every table, each after those that it refers to. */
export const TABLE_ORDER: (keyof Tables)[] = [
  ...ACCOUNT_TABLES,
  ...CUSTOMER_TABLES,
  ...TASK_TABLES,
  ...TRACKING_TABLES,
];
