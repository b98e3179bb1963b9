import { z } from 'zod';
import { locationSchema, providerSchema, serviceSchema } from './catalog';
import { id } from './fields';
import { pageQuery } from './paging';
import { paymentSchema } from './payments';
import { mode } from './services';

export const visitStatus = z.enum([
  'held',
  'booked',
  'checked_in',
  'in_progress',
  'completed',
  'cancelled',
  'no_show',
]);
export type VisitStatus = z.infer<typeof visitStatus>;

/** A booking: service, provider, time, place, status and payment. It holds nothing of the chart. */
export const visitSchema = z.object({
  id: z.string(),
  status: visitStatus,
  service: serviceSchema.pick({ id: true, name: true, category: true }),
  provider: providerSchema.pick({
    id: true,
    name: true,
    shortName: true,
    title: true,
    pronouns: true,
  }),
  member: z.object({
    id: z.string(),
    name: z.string(),
    pronouns: z.string().nullable(),
    state: z.string().nullable(),
  }),
  mode,
  location: locationSchema.nullable(),
  start: z.string(),
  end: z.string(),
  /** Where the member will be during a virtual visit. */
  memberState: z.string().nullable(),
  /** The provider is not licensed in `memberState`. */
  licenseMismatch: z.boolean(),
  priceCents: z.number(),
  holdExpiresAt: z.string().nullable(),
  /** How late the provider has said that they are. */
  delayMinutes: z.number(),
  /** When the member reached the waiting room or said "I'm here". */
  arrivedAt: z.string().nullable(),
  /** Moved by a coordinator after free changes had ended. */
  nonRefundable: z.boolean(),
  /** Staff moved or cancelled it, and the member has not opened it since. */
  hasUnseenChange: z.boolean(),
  cancellation: z
    .object({
      at: z.string(),
      byStaff: z.boolean(),
      reason: z.string().nullable(),
    })
    .nullable(),
  payment: paymentSchema.nullable(),
});
export type Visit = z.infer<typeof visitSchema>;

export const visitListQuery = pageQuery.extend({
  when: z.enum(['upcoming', 'past']),
  /** For coordinators. A member's list is always their own. */
  memberId: id.optional(),
});
export type VisitListQuery = z.output<typeof visitListQuery>;
