import { z } from 'zod';
import { DAY_MINUTES } from './time';
import { MAX_REASON_LENGTH, SLOT_GRID_MINUTES } from './booking';
import { locationSchema } from './catalog';
import { day, id, requiredText, zone } from './fields';
import { visitSchema } from './visits';

const MAX_REST_MINUTES = 120;
/** How far ahead one-off hours and time off can be set. */
export const PLAN_AHEAD_DAYS = 365;

export const dayQuery = z.object({ day, zone });
export type DayQuery = z.output<typeof dayQuery>;

/** `topics` is empty once a visit is over. */
export const dayVisitSchema = visitSchema.extend({
  topics: z.array(z.string()),
});
export type DayVisit = z.infer<typeof dayVisitSchema>;

export const cancelReason = requiredText(
  MAX_REASON_LENGTH,
  'Say why, in a few words.',
);

export const cancelDayInput = dayQuery.extend({ reason: cancelReason });
export type CancelDayInput = z.output<typeof cancelDayInput>;

/** Wall-clock minutes after midnight. */
const minuteOfDay = z
  .int('Choose a time.')
  .min(0, 'Choose a time within the day.')
  .max(DAY_MINUTES, 'Choose a time within the day.')
  .multipleOf(SLOT_GRID_MINUTES, 'Choose a time on the quarter hour.');

const ENDS_TOO_EARLY = {
  path: ['endMinute'],
  error: 'End after the start.',
};

/** Without it, a change that would leave booked visits outside the hours is not saved. */
const keepsVisits = z.boolean().default(false);

/** Weekly hours on some weekdays, or a one-off block on one day. */
export const hoursInput = z
  .object({
    repeats: z.boolean(),
    /** Monday is 1. */
    weekdays: z.array(z.int().min(1).max(7)).max(7).default([]),
    day: day.optional(),
    /** By the location's clock if in person, and the provider's if virtual. */
    startMinute: minuteOfDay,
    endMinute: minuteOfDay,
    /** Null for virtual hours. */
    locationId: id.nullable().default(null),
    keepsVisits,
  })
  .refine(hours => hours.startMinute < hours.endMinute, ENDS_TOO_EARLY)
  .refine(hours => !hours.repeats || hours.weekdays.length > 0, {
    path: ['weekdays'],
    error: 'Choose at least one day.',
  })
  .refine(hours => hours.repeats || hours.day !== undefined, {
    path: ['day'],
    error: 'Choose a date.',
  });
export type HoursInput = z.output<typeof hoursInput>;

export const removeHoursQuery = z.object({
  keepsVisits: z.stringbool().default(false),
});

/** From a time on the first day to a time on the last, by the provider's clock. Whole days by default. */
export const timeOffInput = z
  .object({
    from: day,
    to: day,
    startMinute: minuteOfDay.default(0),
    endMinute: minuteOfDay.default(DAY_MINUTES),
    keepsVisits,
  })
  .refine(off => off.from <= off.to, {
    path: ['to'],
    error: 'The last day is before the first.',
  })
  .refine(
    off => off.from !== off.to || off.startMinute < off.endMinute,
    ENDS_TOO_EARLY,
  );
export type TimeOffInput = z.output<typeof timeOffInput>;

const REST_RANGE = `Rest for 0 to ${MAX_REST_MINUTES} whole minutes.`;
export const restInput = z.object({
  minutes: z
    .int(REST_RANGE)
    .min(0, REST_RANGE)
    .max(MAX_REST_MINUTES, REST_RANGE),
});

export const hoursOutcomeSchema = z.object({
  isSaved: z.boolean(),
  /** The booked visits that the change leaves, or would leave, outside the hours. */
  affected: z.array(visitSchema),
});
export type HoursOutcome = z.infer<typeof hoursOutcomeSchema>;

export const weekQuery = z.object({ from: day });

const period = z.object({ id: z.string(), start: z.string(), end: z.string() });
export type TimeOff = z.infer<typeof period>;

/** One time that hours come round, with the day and wall-clock times that they were set by. */
const shiftSchema = period.extend({
  repeats: z.boolean(),
  day: z.string(),
  startMinute: z.number(),
  endMinute: z.number(),
  locationId: z.string().nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

export const weekSchema = z.object({
  zone: z.string(),
  restMinutes: z.number(),
  /** Where the provider may work in person. */
  locations: z.array(locationSchema),
  shifts: z.array(shiftSchema),
  /** The week's hours, less its time off. */
  bookableMinutes: z.number(),
  /** All that falls in the week or is still to come. */
  timeOff: z.array(period),
  /** Every coming visit that is outside the hours, in any week. */
  outsideHours: z.array(visitSchema),
});
export type Week = z.infer<typeof weekSchema>;
