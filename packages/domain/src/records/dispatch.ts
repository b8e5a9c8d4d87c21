import * as z from 'zod';
import { statusSchema } from './status';
import { taskSchema } from './task';

/** One line of "Needs attention". */
export const attentionItemSchema = z.object({
  id: z.string(),
  kind: z.enum(['declined', 'refused', 'not_seen', 'urgent_not_accepted', 'technician_disabled']),
  task: taskSchema,
  /** Who declined, was refused, has not seen or accepted it, or is disabled. */
  technician: taskSchema.shape.technician,
  /** The decline reason, or the refused step's note. */
  note: z.string().nullable(),
  /** The status that a refused step asked for; null for a refused note and for other kinds. */
  refusedStatus: statusSchema.nullable(),
  since: z.string(),
});
export type AttentionItem = z.infer<typeof attentionItemSchema>;

/** One line of the technician picker. */
export const workloadSchema = z.object({
  id: z.string(),
  name: z.string(),
  openTaskCount: z.number(),
  /** Open tasks scheduled for the day asked about; null when no day was given. */
  tasksOnDay: z.number().nullable(),
  visit: z.object({ taskId: z.string(), title: z.string(), status: statusSchema }).nullable(),
  lastContactAt: z.string().nullable(),
  /** Why they last declined the task asked about, if they did. */
  declineReason: z.string().nullable(),
});
export type Workload = z.infer<typeof workloadSchema>;
