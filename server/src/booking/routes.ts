import {
  cancelInput,
  holdInput,
  rescheduleInput,
  waiveInput,
} from '@andante/contract/booking';
import { idParams } from '@andante/contract/fields';
import { visitSchema } from '@andante/contract/visits';
import type { Api } from '../api';
import type { Context } from '../context';
import { cancelVisit } from './cancelVisit';
import { holdSlot } from './holdSlot';
import { markChangeSeen } from './markChangeSeen';
import { releaseHold } from './releaseHolds';
import { rescheduleVisit } from './rescheduleVisit';
import { waiveFee } from './waiveFee';

export const bookingRoutes = (api: Api, context: Context) => {
  api.post(
    '/holds',
    {
      config: { allow: ['member', 'coordinator'] },
      schema: {
        summary: 'Hold a time for ten minutes',
        body: holdInput,
        response: { 200: visitSchema },
      },
    },
    ({ caller, body }) => holdSlot(context, caller, body),
  );

  api.delete(
    '/holds/:id',
    {
      config: { allow: ['member', 'coordinator'] },
      schema: {
        summary: 'Release a hold, unless it is being paid for',
        params: idParams,
      },
    },
    ({ caller, params }) => releaseHold(context, caller, params.id),
  );

  api.post(
    '/appointments/:id/cancel',
    {
      schema: {
        summary: 'Cancel a visit',
        params: idParams,
        body: cancelInput,
        response: { 200: visitSchema },
      },
    },
    ({ caller, params, body }) => cancelVisit(context, caller, params.id, body),
  );

  api.post(
    '/appointments/:id/reschedule',
    {
      config: { allow: ['member', 'coordinator'] },
      schema: {
        summary: 'Move a visit, keeping its payment',
        params: idParams,
        body: rescheduleInput,
        response: { 200: visitSchema },
      },
    },
    ({ caller, params, body }) =>
      rescheduleVisit(context, caller, params.id, body),
  );

  api.post(
    '/appointments/:id/waive-fee',
    {
      config: { allow: ['coordinator'] },
      schema: {
        summary: 'Refund a visit that was cancelled late or missed',
        params: idParams,
        body: waiveInput,
        response: { 200: visitSchema },
      },
    },
    ({ caller, params, body }) =>
      waiveFee(context, caller, params.id, body.reason),
  );

  api.post(
    '/appointments/:id/change-seen',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Note that the member has seen what staff changed',
        params: idParams,
      },
    },
    ({ caller, params }) => markChangeSeen(context, caller, params.id),
  );
};
