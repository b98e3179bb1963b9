import { onboardingInput, userSchema } from '@andante/contract/account';
import type { Api } from '../api';
import type { Context } from '../context';
import { finishOnboarding } from './finishOnboarding';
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
};
