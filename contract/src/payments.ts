import { z } from 'zod';
import { requiredText } from './fields';

export const paymentStatus = z.enum([
  'pending',
  'succeeded',
  'failed',
  'refund_due',
  'refunded',
]);
export type PaymentStatus = z.infer<typeof paymentStatus>;

export const paymentSchema = z.object({
  id: z.string(),
  status: paymentStatus,
  amountCents: z.number(),
  /** Null when the clinic bills the member. */
  card: z.object({ brand: z.string(), last4: z.string() }).nullable(),
  createdAt: z.string(),
  refundedAt: z.string().nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

/** All that the server learns of a card. */
export const cardInput = z.object({
  token: requiredText(200, 'Give the card’s token.'),
  brand: requiredText(30, 'Give the card’s brand.'),
  last4: z.string().regex(/^\d{4}$/, 'Give the card’s last four digits.'),
  expiryMonth: z.int().min(1).max(12),
  expiryYear: z.int().min(2000).max(2199),
});
export type CardInput = z.output<typeof cardInput>;

export const paymentMethodSchema = cardInput
  .omit({ token: true })
  .extend({ id: z.string(), isDefault: z.boolean() });
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const billSchema = z.object({
  totalCents: z.number(),
  /** Newest first. A credit has a negative amount. */
  entries: z.array(
    z.object({
      id: z.string(),
      amountCents: z.number(),
      serviceName: z.string(),
      visitId: z.string(),
      visitStart: z.string(),
      createdAt: z.string(),
    }),
  ),
});
export type Bill = z.infer<typeof billSchema>;
