import {
  nextOpeningsQuery,
  nextOpeningsSchema,
  slotQuery,
  slotsSchema,
} from '@andante/contract/booking';
import type { Api } from '../api';
import type { Context } from '../context';
import { findNextOpenings } from './findNextOpenings';
import { findSlots } from './findSlots';

export const slotsRoutes = (api: Api, context: Context) => {
  api.get(
    '/slots',
    {
      config: { allow: ['member', 'coordinator'] },
      schema: {
        summary: 'Open times for a service',
        querystring: slotQuery,
        response: { 200: slotsSchema },
      },
    },
    ({ caller, query }) => findSlots(context, caller, query),
  );

  api.get(
    '/slots/next',
    {
      config: { allow: ['member', 'coordinator'] },
      schema: {
        summary: 'The soonest opening of every service',
        querystring: nextOpeningsQuery,
        response: { 200: nextOpeningsSchema },
      },
    },
    ({ caller, query }) => findNextOpenings(context, caller, query),
  );
};
