import {
  arrivalSchema,
  memberStateInput,
  phoneRequestInput,
} from '@andante/contract/calls';
import { idParams } from '@andante/contract/fields';
import { visitSchema } from '@andante/contract/visits';
import type { Api } from '../api';
import type { Context } from '../context';
import {
  askForPhoneCall,
  correctMemberState,
  withdrawPhoneRequest,
} from './beforeJoining';
import { listArrivals } from './listArrivals';

export const callsRoutes = (api: Api, context: Context) => {
  api.get(
    '/calls/arrivals',
    {
      config: { allow: ['member', 'provider'] },
      schema: {
        summary: 'Who is in a waiting room, or has asked for a phone call',
        response: { 200: arrivalSchema.array() },
      },
    },
    ({ caller }) => listArrivals(context, caller),
  );

  api.put(
    '/appointments/:id/member-state',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Correct the state that the member is joining from',
        params: idParams,
        body: memberStateInput,
        response: { 200: visitSchema },
      },
    },
    ({ caller, params, body }) =>
      correctMemberState(context, caller, params.id, body.state),
  );

  api.put(
    '/appointments/:id/phone-request',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Ask the provider to phone instead',
        params: idParams,
        body: phoneRequestInput,
      },
    },
    ({ caller, params, body }) =>
      askForPhoneCall(context, caller, params.id, body.phone),
  );

  api.delete(
    '/appointments/:id/phone-request',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Withdraw a request for a phone call',
        params: idParams,
      },
    },
    ({ caller, params }) => withdrawPhoneRequest(context, caller, params.id),
  );
};
