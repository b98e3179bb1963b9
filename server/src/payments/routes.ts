import {
  forMember,
  payInput,
  payResultSchema,
} from '@andante/contract/booking';
import { idParams } from '@andante/contract/fields';
import {
  billSchema,
  cardInput,
  paymentMethodSchema,
} from '@andante/contract/payments';
import type { Api } from '../api';
import type { Context } from '../context';
import { payForHold } from './payForHold';
import {
  addCard,
  chooseDefaultCard,
  listCards,
  removeCard,
} from './paymentMethods';
import { readBill } from './readBill';

const cards = { 200: paymentMethodSchema.array() };

export const paymentsRoutes = (api: Api, context: Context) => {
  api.post(
    '/holds/:id/pay',
    {
      config: { allow: ['member', 'coordinator'] },
      schema: {
        summary: 'Pay for a hold and book it. Safe to repeat',
        params: idParams,
        body: payInput,
        response: { 200: payResultSchema },
      },
    },
    ({ caller, params, body }) => payForHold(context, caller, params.id, body),
  );

  api.get(
    '/payment-methods',
    {
      config: { allow: ['member', 'coordinator'] },
      schema: {
        summary: 'A member’s saved cards, the default first',
        querystring: forMember,
        response: cards,
      },
    },
    ({ caller, query }) => listCards(context, caller, query.memberId),
  );

  api.post(
    '/payment-methods',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Save a card as the default',
        body: cardInput,
        response: cards,
      },
    },
    ({ caller, body }) => addCard(context, caller, body),
  );

  api.post(
    '/payment-methods/:id/default',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Choose the default card',
        params: idParams,
        response: cards,
      },
    },
    ({ caller, params }) => chooseDefaultCard(context, caller, params.id),
  );

  api.delete(
    '/payment-methods/:id',
    {
      config: { allow: ['member'] },
      schema: { summary: 'Remove a card', params: idParams, response: cards },
    },
    ({ caller, params }) => removeCard(context, caller, params.id),
  );

  api.get(
    '/bill',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'What the clinic has billed and credited',
        response: { 200: billSchema },
      },
    },
    ({ caller }) => readBill(context, caller),
  );
};
