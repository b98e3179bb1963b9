import { z } from 'zod';
import { day, id, instant, optionalText, requiredText, zone } from './fields';
import { mode, serviceId } from './services';
import { state } from './states';
import { daysBetween, MINUTE_MS } from './time';
import { visitSchema } from './visits';

export const SLOT_GRID_MINUTES = 15;
export const LEAD_HOURS = 2;
export const BOOK_AHEAD_DAYS = 90;
export const MAX_SEARCH_DAYS = 31;
export const HOLD_MINUTES = 10;
export const MAX_REASON_LENGTH = 500;

/** A coordinator names the member they act for. A member leaves it out. */
export const forMember = z.object({ memberId: id.optional() });

const slotFilters = z.object({
  serviceId,
  mode,
  providerId: id.optional(),
  locationId: id.optional(),
  /** Where the member will be during a virtual visit. */
  state,
  /** Whole days, inclusive: in `zone` if virtual, at each location if in person. */
  from: day,
  to: day,
  zone,
  /** The visit being moved, whose own time doesn't count as taken. */
  movingVisitId: id.optional(),
});

const endsAfterStart = (range: { from: string; to: string }) =>
  range.from <= range.to;
const ENDS_TOO_EARLY = {
  path: ['to'],
  error: 'The last day is before the first.',
};

export const slotQuery = slotFilters
  .extend(forMember.shape)
  .refine(endsAfterStart, ENDS_TOO_EARLY)
  .refine(range => daysBetween(range.from, range.to) < MAX_SEARCH_DAYS, {
    path: ['to'],
    error: `Search up to ${MAX_SEARCH_DAYS} days at a time.`,
  });
export type SlotQuery = z.output<typeof slotQuery>;

export const openingSchema = z.object({
  providerId: z.string(),
  mode,
  locationId: z.string().nullable(),
  start: z.string(),
});
export type Opening = z.infer<typeof openingSchema>;

export const slotsSchema = z.object({
  /** One entry for each provider and place with an opening, soonest first. */
  schedules: z.array(
    z.object({
      providerId: z.string(),
      locationId: z.string().nullable(),
      /** Minutes since 1970, ascending, as a search can return thousands. See `slotInstant`. */
      starts: z.array(z.number()),
    }),
  ),
  /** When nothing matches: the first opening with these filters on any date. */
  nextOpening: openingSchema.nullable(),
});
export type Slots = z.infer<typeof slotsSchema>;

export const slotInstant = (minutes: number): string =>
  new Date(minutes * MINUTE_MS).toISOString();

export const nextOpeningsQuery = forMember.extend({ state });

/** The soonest opening of each service in each of its modes, soonest first. */
export const nextOpeningsSchema = z.array(openingSchema.extend({ serviceId }));
export type NextOpenings = z.infer<typeof nextOpeningsSchema>;

const slotChoice = z.object({
  providerId: id,
  mode,
  locationId: id.nullable().default(null),
  start: instant,
  state,
});
export type SlotChoice = z.output<typeof slotChoice>;

export const holdInput = slotChoice.extend({
  ...forMember.shape,
  serviceId,
  /** Made by the app, so that a repeated request gets the same hold. */
  clientKey: id,
  /** The completed visit that this one follows up. */
  followUpOf: id.optional(),
});
export type HoldInput = z.output<typeof holdInput>;

export const payInput = z.object({
  /** Left out when the clinic bills the member. */
  paymentMethodId: id.optional(),
  /** A member's own words. Ignored from a coordinator, who has no part in the chart. */
  reason: optionalText(MAX_REASON_LENGTH),
  /** A coordinator states that the member agreed to the charge. */
  memberAgreed: z.boolean().default(false),
});
export type PayInput = z.output<typeof payInput>;

/** `pending` means that the gateway has not answered. Repeat the request until it has. */
export const payResultSchema = z.object({
  outcome: z.enum(['booked', 'pending']),
  visit: visitSchema,
});
export type PayResult = z.infer<typeof payResultSchema>;

export const rescheduleInput = slotChoice.extend({
  /** A coordinator's reason for keeping a late move refundable. */
  waiveReason: optionalText(MAX_REASON_LENGTH),
});
export type RescheduleInput = z.output<typeof rescheduleInput>;

export const cancelInput = z.object({
  /** Needed when there is no refund, so that nobody loses money unwarned. */
  acceptsNoRefund: z.boolean().default(false),
  /** Shown to the member. Required from a provider. */
  reason: optionalText(MAX_REASON_LENGTH),
  /** A coordinator's reason for refunding a late cancellation. */
  waiveReason: optionalText(MAX_REASON_LENGTH),
});
export type CancelInput = z.output<typeof cancelInput>;

export const waiveInput = z.object({
  reason: requiredText(MAX_REASON_LENGTH, 'Say why the fee is waived.'),
});

export const alertInput = slotFilters.refine(endsAfterStart, ENDS_TOO_EARLY);
export type AlertInput = z.output<typeof alertInput>;

/** "Tell me when one opens". With `movingVisitId`, only times before that visit count. */
export const alertSchema = z.object({
  id: z.string(),
  serviceId,
  mode,
  providerId: z.string().nullable(),
  locationId: z.string().nullable(),
  from: z.string(),
  to: z.string(),
  movingVisitId: z.string().nullable(),
});
export type OpeningAlert = z.infer<typeof alertSchema>;
