import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../limits';
import { statusSchema } from './status';
import { machineSchema, taskCustomerSchema } from './customer';
import type { FieldThatIs } from './task-fields';
import { userSchema } from './user';
import { visitSchema } from './visit';

export { scheduledDay, timeOfDay } from '../input/fields';

const taskTypeSchema = z.enum(['repair', 'maintenance'], 'The type is repair or maintenance');
const prioritySchema = z.enum(['low', 'normal', 'urgent'], 'The priority is low, normal or urgent');
export type TaskType = z.infer<typeof taskTypeSchema>;
export type Priority = z.infer<typeof prioritySchema>;

export const USUAL_MINUTES = 60;

// A field with a default is one that a copy stored on a phone may lack.
export const taskSchema = z.object({
  id: z.string(),
  /** Short enough to say on the phone. */
  number: z.number(),
  customerId: z.string(),
  machineId: z.string().nullable(),
  machineText: z.string().nullable(),
  // A type or priority that only a newer server knows must not stop a phone's refresh.
  type: taskTypeSchema.catch('repair'),
  title: z.string(),
  description: z.string().nullable(),
  priority: prioritySchema.catch('normal'),
  scheduledFor: z.string().nullable(),
  /** HH:MM on the shop's wall clock. */
  scheduledTime: z.string().nullable(),
  /** How long its appointment is planned to take. Null is `USUAL_MINUTES`. */
  plannedMinutes: z.number().nullable().default(null),
  showsEarlierRepairs: z.boolean().default(false),
  /** Its machine's latest repairs, newest first. Empty when they are not shown. */
  earlierRepairs: z
    .array(z.object({ completedAt: z.string(), title: z.string(), resolutionNote: z.string() }))
    .default([]),
  /** The task that this one was booked from. */
  followsTaskId: z.string().nullable(),
  status: statusSchema,
  technicianId: z.string().nullable(),
  resolutionNote: z.string().nullable(),
  cancelReason: z.string().nullable(),
  declineReason: z.string().nullable(),
  /** Why the last visit was paused. Kept until the next visit starts or the task closes. */
  pauseReason: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
  completedAt: z.string().nullable(),
  version: z.number(),
  /** The version of the last decline, or of the admin's last status change. */
  assignedVersion: z.number(),
  /** New whenever `assignedVersion` moves. Unlike a version, it does not recur after a restore. */
  assignmentId: z.string(),
  /** The version of the last edit that was made while a technician held the task, or 0. */
  editedVersion: z.number(),
  /** When the technician's phone confirmed the latest assignment, edit or cancellation. */
  seenAt: z.string().nullable(),
  /** The visit that began last, whoever made it. */
  lastVisit: visitSchema
    .pick({ technicianId: true, startedAt: true, arrivedAt: true, endedAt: true })
    .nullable()
    .default(null),
  customer: taskCustomerSchema.extend({ isDeleted: z.boolean() }),
  machine: machineSchema.nullable(),
  technician: userSchema.pick({ id: true, name: true, phone: true, state: true }).nullable(),
});
export type Task = z.infer<typeof taskSchema>;

const { min, max } = LIMITS.title;
const TITLE_TOO_SHORT = `Enter a title of at least ${min} characters`;

const taskFields = z.strictObject({
  customerId: field.idField('Choose a customer'),
  machineId: field.id.nullish(),
  machineText: field.optionalText(LIMITS.address),
  type: taskTypeSchema,
  title: field.text(max, TITLE_TOO_SHORT).min(min, TITLE_TOO_SHORT),
  description: field.optionalText(LIMITS.freeText),
  priority: prioritySchema.optional(),
  scheduledFor: field.scheduledDay.nullish(),
  scheduledTime: field.timeOfDay.nullish(),
  plannedMinutes: field.plannedMinutes.nullish(),
  showsEarlierRepairs: z.boolean('Give true or false').optional(),
  technicianId: field.id.nullish(),
} satisfies Record<FieldThatIs<'edited'>, z.ZodType>);

export const newTaskInput = taskFields.extend({
  id: field.id.nullish(),
  followsTaskId: field.id.nullish(),
  priority: prioritySchema.nullish().transform((priority) => priority ?? 'normal'),
});
export type NewTask = z.output<typeof newTaskInput>;
export const taskEditInput = taskFields.partial().extend({ version: field.version });

/** How many tasks one request can move or book again, and how many it can create. */
export const BATCH_LIMITS = { selection: 200, creation: 500 } as const;

function taskList<T extends z.ZodType>(item: T, max: number): z.ZodArray<T> {
  const error = `Give 1 to ${max} tasks`;
  return z.array(item, error).min(1, error).max(max, error);
}

export const newTasksInput = z.strictObject({
  tasks: taskList(newTaskInput, BATCH_LIMITS.creation),
});

// An entry may carry other fields, so that a program can pass on the tasks that it has read.
export const moveInput = taskFields
  .pick({ technicianId: true, scheduledFor: true, scheduledTime: true, plannedMinutes: true })
  .extend({
    tasks: taskList(z.object({ id: field.id, version: field.version }), BATCH_LIMITS.selection),
  })
  .refine(({ tasks, ...to }) => Object.values(to).some((value) => value !== undefined), {
    path: ['technicianId'],
    error: 'Give a technician, a day, a time or a length',
  });

export const bookAgainInput = taskFields
  .pick({ technicianId: true, scheduledTime: true, plannedMinutes: true })
  .extend({
    tasks: taskList(z.object({ id: field.id, newId: field.id.nullish() }), BATCH_LIMITS.selection),
    scheduledFor: field.scheduledDay.nullable(),
  });

export const acceptWorkInput = z.strictObject({ version: field.version, eventId: field.id });
