import * as z from 'zod';
import { eventSchema } from './event';
import { statusSchema } from './status';
import { taskSchema } from './task';

/** Weightiest first. A kind that only a newer server knows reads as "other". */
export const ATTENTION_KINDS = [
  'refused',
  'recovered',
  'technician_disabled',
  'declined',
  'paused',
  'long_visit',
  'overdue',
  'urgent_not_accepted',
  'not_seen',
  'other',
] as const;

const attentionReasonSchema = z.object({
  kind: z.enum(ATTENTION_KINDS).catch('other'),
  /** Who declined, paused, was refused, holds the task, or is disabled. */
  technician: taskSchema.shape.technician,
  /** The reason for declining or pausing, or the refused step's note. */
  note: z.string().nullable(),
  /** The status that a refused step asked for; null for a refused note and for other kinds. */
  refusedStatus: eventSchema.shape.toStatus,
  since: z.string(),
});
export type AttentionReason = z.infer<typeof attentionReasonSchema>;

/** A task's or a stop's one entry in "Needs attention". Its own fields repeat the weightiest reason. */
export const attentionItemSchema = attentionReasonSchema.extend({
  id: z.string(),
  /** The one with the weightiest reason. */
  task: taskSchema,
  /** How many tasks of its stop the entry stands for. */
  taskCount: z.number(),
  reasons: z.array(attentionReasonSchema),
  /** The latest few, oldest first. */
  refusedSteps: z.array(
    eventSchema.pick({
      id: true,
      fromStatus: true,
      toStatus: true,
      note: true,
      at: true,
      byUserId: true,
      byName: true,
    }),
  ),
  /** The refused completion that the admin can accept. */
  acceptableEventId: z.string().nullable(),
});
export type AttentionItem = z.infer<typeof attentionItemSchema>;

/** A technician as the picker and the day's lanes show them. */
export const workloadSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  awayFrom: z.string().nullable(),
  awayUntil: z.string().nullable(),
  /** On the day asked about, or else today. */
  isAway: z.boolean(),
  openTaskCount: z.number(),
  /** Open tasks scheduled for the day asked about; null when no day was given. */
  tasksOnDay: z.number().nullable(),
  /** The time of each of those tasks' stops, earliest first. Null is any time. */
  bookedTimes: z.array(z.string().nullable()),
  visit: z.object({ taskId: z.string(), title: z.string(), status: statusSchema }).nullable(),
  lastContactAt: z.string().nullable(),
  /** Why they last declined the task asked about, if they did. */
  declineReason: z.string().nullable(),
  /**
   * In a straight line to the customer asked about: from the live position or today's latest job,
   * or for a later day, from their nearest job on that day.
   */
  distance: z
    .object({
      metres: z.number(),
      source: z.enum(['live', 'job']),
      /** When the position was taken, or the job's visit began. Null for a job not yet visited. */
      at: z.string().nullable(),
      /** The job's customer. */
      customerName: z.string().nullable(),
    })
    .nullable(),
});
export type Workload = z.infer<typeof workloadSchema>;

export const daySchema = z.object({
  date: z.string(),
  today: z.string(),
  /** Open and scheduled for the date, or completed on it, then overdue, undated, unassigned and under way. */
  tasks: z.array(taskSchema),
  technicians: z.array(workloadSchema),
  isTruncated: z.boolean(),
});
export type Day = z.infer<typeof daySchema>;

/** A task that an action on several left alone, and why. */
export const refusedTaskSchema = z.object({
  id: z.string(),
  code: z.string(),
  message: z.string(),
});
export type RefusedTask = z.infer<typeof refusedTaskSchema>;

/** A completed task in a machine's history. */
export const repairSchema = taskSchema.pick({ number: true, type: true, title: true }).extend({
  taskId: z.string(),
  machineId: z.string(),
  completedAt: z.string(),
  resolutionNote: z.string(),
  technicianName: z.string(),
});
export type Repair = z.infer<typeof repairSchema>;
