import { ACCOUNT_TABLES, type AccountTables } from './account-tables';
import { CUSTOMER_TABLES, type CustomerTables } from './customer-tables';
import { NOTIFICATION_TABLES, type NotificationTables } from './notification-tables';
import { STEP_TABLES, type StepTables } from './step-tables';
import { TASK_TABLES, type TaskTables } from './task-tables';
import { TRACKING_TABLES, type TrackingTables } from './tracking-tables';

export interface Tables
  extends
    AccountTables,
    CustomerTables,
    TaskTables,
    NotificationTables,
    TrackingTables,
    StepTables {}

/** Every table, each after those that it refers to. */
export const TABLE_ORDER: (keyof Tables)[] = [
  ...ACCOUNT_TABLES,
  ...CUSTOMER_TABLES,
  ...TASK_TABLES,
  ...NOTIFICATION_TABLES,
  ...TRACKING_TABLES,
  ...STEP_TABLES,
];
