import { z } from 'zod';
import { visitSchema } from './visits';

const MAX_CENTS = 100_000_000;
const CENTS_MESSAGE = 'Give the amount in whole cents.';

export const ERASED_WITH_ACCOUNT = [
  'Your phone number and password',
  'Your email, unless you have a clinic bill',
  'Every sign-in, on every device',
  'Saved cards, alerts and notifications',
  'Journal entries you didn’t share',
  'Your comments and likes',
];

export const KEPT_BY_CLINIC = [
  'Your name, birth date and chart',
  'Visits, summaries and shared journal entries',
  'Messages, photos and refill requests',
  'Payments, and any clinic bill with your email',
  'The log of who opened your chart',
];

export const WHY_RECORDS_ARE_KEPT =
  'The law requires the clinic to keep medical and payment records. They no longer show in the app, to you or to staff.';

export const AFTER_DELETION =
  'Every device is signed out, and any refund is on its way. You’re welcome back at any time.';

export const deletionPlanSchema = z.object({
  /** The visits that deleting cancels. A held one has a payment that is still being confirmed. */
  visits: z.array(visitSchema.extend({ isRefunded: z.boolean() })),
  refundedCents: z.number(),
  forfeitedCents: z.number(),
  openRefills: z.number(),
});
export type DeletionPlan = z.infer<typeof deletionPlanSchema>;

export const deletionInput = z.object({
  /** The `forfeitedCents` that the member was shown. Deleting is refused if they would lose more. */
  forfeitedCents: z.coerce
    .number(CENTS_MESSAGE)
    .int(CENTS_MESSAGE)
    .min(0, CENTS_MESSAGE)
    .max(MAX_CENTS, CENTS_MESSAGE)
    .default(0),
});
export type DeletionInput = z.output<typeof deletionInput>;
