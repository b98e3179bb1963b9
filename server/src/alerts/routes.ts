import { alertInput, alertSchema } from '@andante/contract/booking';
import { idParams } from '@andante/contract/fields';
import type { Api } from '../api';
import type { Context } from '../context';
import { createAlert, listAlerts, stopAlert } from './alerts';

export const alertsRoutes = (api: Api, context: Context) => {
  api.get(
    '/alerts',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'The openings being watched for',
        response: { 200: alertSchema.array() },
      },
    },
    ({ caller }) => listAlerts(context, caller),
  );

  api.post(
    '/alerts',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Ask to be told once when a time opens',
        body: alertInput,
        response: { 200: alertSchema },
      },
    },
    ({ caller, body }) => createAlert(context, caller, body),
  );

  api.delete(
    '/alerts/:id',
    {
      config: { allow: ['member'] },
      schema: { summary: 'Stop watching', params: idParams },
    },
    ({ caller, params }) => stopAlert(context, caller, params.id),
  );
};
