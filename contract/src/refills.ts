import { z } from 'zod';
import type { Provider } from './catalog';
import { id, optionalText, requiredText } from './fields';
import { pageQuery } from './paging';
import { allergySchema } from './records';

export const MAX_REFILL_NOTE_LENGTH = 500;

export const refillStatus = z.enum([
  'new',
  'sent_to_provider',
  'approved',
  'declined',
]);
export type RefillStatus = z.infer<typeof refillStatus>;

export const UNDECIDED_STATUSES: RefillStatus[] = ['new', 'sent_to_provider'];

export const refillInput = z.object({
  medicationName: requiredText(120, 'Enter the medication’s name.'),
  pharmacy: requiredText(200, 'Enter your pharmacy.'),
});
export type RefillInput = z.output<typeof refillInput>;

export const refillSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  medicationName: z.string(),
  pharmacy: z.string(),
  status: refillStatus,
  /** The id of a photo of the label. */
  drugLabelRef: z.string().nullable(),
  /** Null while it is new, and if a coordinator closed it for want of a prescriber. */
  provider: z.object({ id: z.string(), shortName: z.string() }).nullable(),
  /** The provider's words to the member. After a decline, the next step. */
  note: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Refill = z.infer<typeof refillSchema>;

/** A refill as coordinators see it. */
export const inboxRefillSchema = refillSchema.extend({
  memberName: z.string(),
  memberState: z.string(),
  /** Of those who may decide it, the one with the member's latest visit. */
  usualPrescriberId: z.string().nullable(),
});
export type InboxRefill = z.infer<typeof inboxRefillSchema>;

/** A refill as the provider it was sent to sees it. */
export const queuedRefillSchema = refillSchema.extend({
  memberName: z.string(),
  dateOfBirth: z.string(),
  /** Null once the refill is decided, as they are no longer needed. */
  allergies: z.array(allergySchema).nullable(),
});
export type QueuedRefill = z.infer<typeof queuedRefillSchema>;

export const refillListQuery = pageQuery.extend({ status: refillStatus });
export type RefillListQuery = z.output<typeof refillListQuery>;

export const forwardInput = z.object({ providerId: id });

export const decisionInput = z.discriminatedUnion(
  'status',
  [
    z.object({
      status: z.literal('approved'),
      note: optionalText(MAX_REFILL_NOTE_LENGTH),
    }),
    z.object({
      status: z.literal('declined'),
      note: requiredText(
        MAX_REFILL_NOTE_LENGTH,
        'Tell the member what to do next.',
      ),
    }),
  ],
  'Choose approved or declined.',
);
export type DecisionInput = z.output<typeof decisionInput>;

export const canPrescribeIn = (
  provider: Pick<Provider, 'prescribes' | 'licensedStates'>,
  state: string,
): boolean => provider.prescribes && provider.licensedStates.includes(state);
