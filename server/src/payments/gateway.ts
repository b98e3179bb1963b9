import type { Billing } from '@andante/contract/catalog';

export interface Refund {
  /** A repeat with the same key returns the first result and moves no money. */
  idempotencyKey: string;
  memberId: string;
  amountCents: number;
}

export interface Charge extends Refund {
  /** Null when the clinic bills the member. */
  cardToken: string | null;
}

export type ChargeResult =
  { approved: true; reference: string } | { approved: false };

/** A call that throws or hangs has an unknown outcome, and is repeated under the same key. */
export interface PaymentGateway {
  billing: Billing;
  charge(charge: Charge): Promise<ChargeResult>;
  refund(refund: Refund): Promise<void>;
}
