import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../limits';
import { newCustomerInput } from './customer';
import { statusSchema } from './status';
import { newTaskInput } from './task';
import type { FieldThatIs } from './task-fields';

/** A tag stands for one state of one task and its timeline. Lists of them are sent joined. */
export const TAG_LENGTH = 6;

/** The `historyMark` of the caller's last reply, or null. A server that lacks it was restored. */
export const knownMark = field.text(LIMITS.address).nullish();

// Steps ignore fields they do not know: a phone newer than its server must still deliver its work.
const stepFields = {
  id: field.id.nullish(),
  at: field.instant.nullish(),
  /** The customer that was on screen. */
  customerId: field.id.nullish(),
};

const STEPS_FOLLOWED = 5;

const statusStep = z.object({
  toStatus: statusSchema,
  /** The status that was on screen. It tells Accept from Pause, and a repeat from a mistake. */
  fromStatus: statusSchema.nullish(),
  ...stepFields,
  /** The device that took the step, which then tracks the visit. */
  deviceId: field.id.nullish(),
  /** Ids of the technician's steps that the device had taken or shown. It counts as after them. */
  after: z.array(field.id).max(STEPS_FOLLOWED).nullish(),
  note: field.optionalText(LIMITS.freeText),
  lat: field.latitude.nullish(),
  lon: field.longitude.nullish(),
});

/** After Start travel come at most an arrival, and a completion or a pause. */
const STEPS_AFTER_START = 2;

export const transitionInput = statusStep
  .extend({
    version: field.version.nullish(),
    assignmentId: field.id.nullish(),
    knownMark,
    /** It is sent again after a restore, so it is no live tap, however recent. */
    isResent: z.boolean().nullish(),
    /** With a Start travel: those status steps of its visit that have already been tapped. */
    restOfVisit: z
      .array(statusStep.superRefine(field.requireWholePosition))
      .max(STEPS_AFTER_START)
      .nullish(),
  })
  .superRefine(field.requireWholePosition);

export const noteInput = z.object({
  note: field.requiredText(LIMITS.freeText, /*i18n*/ 'Write a note'),
  ...stepFields,
  knownMark,
});

const taskField = newTaskInput.shape;
const customerField = newCustomerInput.shape;

/** What a phone can tell of a task that the server no longer has, by the rules of the admin's forms. */
export const lostTaskInput = z.object({
  id: field.id,
  title: taskField.title,
  type: taskField.type,
  priority: taskField.priority,
  machineText: taskField.machineText,
  description: taskField.description,
  scheduledFor: taskField.scheduledFor,
  scheduledTime: taskField.scheduledTime,
  plannedMinutes: taskField.plannedMinutes,
  createdAt: field.instant.nullish(),
  customer: z
    .object({
      id: field.id,
      name: customerField.name,
      addressText: customerField.addressText,
      lat: field.latitude.nullable(),
      lon: field.longitude.nullable(),
    })
    .superRefine(field.requireWholePosition)
    .nullable(),
} satisfies Record<FieldThatIs<'recovered'>, z.ZodType>);
export type LostTask = z.input<typeof lostTaskInput>;

/** Shown to the admins from when a phone notices a restore until one of them confirms it. */
export const restoreNoticeSchema = z.object({
  noticedAt: z.string(),
  technicianNames: z.array(z.string()),
});
