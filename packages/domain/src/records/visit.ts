import * as z from 'zod';

const checkReasonSchema = z
  .enum(['later_start', 'too_long', 'time_uncertain'])
  .catch('time_uncertain');
/** Why a person should look at a visit before its minutes are paid. */
export type CheckReason = z.infer<typeof checkReasonSchema>;

export const CHECK_REASON_LABELS: Record<CheckReason, string> = {
  later_start: 'Still open when the next visit began',
  too_long: 'Cut off at 12 hours',
  time_uncertain: 'Time uncertain',
};

const visitEndSchema = z.enum(['completion', 'pause', 'later_start', 'admin']);
export type VisitEnd = z.infer<typeof visitEndSchema>;

/** One technician's trip for one task: from Start travel to their Pause or completion. */
export const visitSchema = z.object({
  technicianId: z.string(),
  technicianName: z.string(),
  startedAt: z.string(),
  arrivedAt: z.string().nullable(),
  /** Null while it is under way. Its minutes then count up to now. */
  endedAt: z.string().nullable(),
  endedBy: visitEndSchema.nullable().catch(null),
  travelMinutes: z.number(),
  onSiteMinutes: z.number(),
  checkReasons: z.array(checkReasonSchema),
  /** It was made before the task went to its present customer. */
  isForFormerCustomer: z.boolean(),
});
export type Visit = z.infer<typeof visitSchema>;
