import { onboardingInput, userSchema } from '@andante/contract/account';
import { deletionInput, deletionPlanSchema } from '@andante/contract/deletion';
import type { Api } from '../api';
import type { Context } from '../context';
import { deleteAccount } from './deleteAccount';
import { finishOnboarding } from './finishOnboarding';
import { planDeletion } from './planDeletion';
import { readMe } from './readMe';

export const accountRoutes = (api: Api, context: Context) => {
  api.get(
    '/me',
    {
      config: { allow: 'newcomers' },
      schema: { summary: 'The signed-in user', response: { 200: userSchema } },
    },
    ({ caller }) => readMe(context, caller),
  );

  api.post(
    '/me/onboarding',
    {
      config: { allow: 'newcomers' },
      schema: {
        summary: 'Save a new member’s profile and consent',
        body: onboardingInput,
        response: { 200: userSchema },
      },
    },
    ({ caller, body }) => finishOnboarding(context, caller, body),
  );

  api.get(
    '/me/deletion',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'What deleting the account would cancel and refund',
        response: { 200: deletionPlanSchema },
      },
    },
    ({ caller }) => planDeletion(context.db, caller, context.clock.now()),
  );

  api.delete(
    '/me',
    {
      config: { allow: ['member'] },
      schema: { summary: 'Delete the account', querystring: deletionInput },
    },
    ({ caller, query }) => deleteAccount(context, caller, query),
  );
};
