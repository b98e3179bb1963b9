import type {
  ChargeResult,
  PaymentGateway,
} from '../../server/src/payments/gateway';

/** `loses_reply` moves the money and then times out. `is_down` times out before it. */
type Behavior = 'works' | 'declines' | 'loses_reply' | 'is_down';

export interface LedgerEntry {
  kind: 'charge' | 'refund';
  key: string;
  amountCents: number;
}

interface FakeGateway extends PaymentGateway {
  behavior: Behavior;
  /** The money that has really moved. */
  ledger: LedgerEntry[];
}

export const DECLINED_CARD_ENDING = '0002';

export const createFakeGateway = (): FakeGateway => {
  const charges = new Map<string, ChargeResult>();
  const refunds = new Set<string>();

  const timeOutIf = (behavior: Behavior) => {
    if (gateway.behavior === behavior) {
      throw new Error('The gateway timed out');
    }
  };

  const gateway: FakeGateway = {
    billing: 'card',
    behavior: 'works',
    ledger: [],

    charge: async ({ idempotencyKey: key, amountCents, cardToken }) => {
      timeOutIf('is_down');
      let result = charges.get(key);
      if (!result) {
        const declines =
          gateway.behavior === 'declines' ||
          cardToken?.endsWith(DECLINED_CARD_ENDING);
        result = declines
          ? { approved: false }
          : { approved: true, reference: `charge:${key}` };
        charges.set(key, result);
        if (result.approved) {
          gateway.ledger.push({ kind: 'charge', key, amountCents });
        }
      }
      timeOutIf('loses_reply');
      return result;
    },

    refund: async ({ idempotencyKey: key, amountCents }) => {
      timeOutIf('is_down');
      if (!refunds.has(key)) {
        refunds.add(key);
        gateway.ledger.push({ kind: 'refund', key, amountCents });
      }
      timeOutIf('loses_reply');
    },
  };
  return gateway;
};
