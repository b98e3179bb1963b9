import {
  currentPassword,
  type SignIn,
  signInCode,
} from '@andante/contract/auth';
import { deletionInput } from '@andante/contract/deletion';
import { email, requiredText } from '@andante/contract/fields';
import { z } from 'zod';
import { deleteAccount } from '../account/deleteAccount';
import { planDeletion } from '../account/planDeletion';
import { sendCode, verifyCodeOfAccount } from '../auth/codes';
import { identify } from '../auth/identify';
import { logIn } from '../auth/passwords';
import type { Caller, Context } from '../context';
import { Refusal } from '../errors';
import {
  deletedPage,
  reviewPage,
  signInPage,
  startPage,
} from './deletionPages';
import type { WebPage } from './renderPage';

const device = { name: 'Account deletion page', platform: 'Web' };

export const deletionStep = z.discriminatedUnion(
  'step',
  [
    z.object({ step: z.literal('email'), email }),
    z.object({ step: z.literal('code'), email, code: signInCode }),
    z.object({ step: z.literal('password'), email, password: currentPassword }),
    deletionInput.extend({
      step: z.literal('confirm'),
      token: requiredText(1000, 'Please start again.'),
    }),
  ],
  'Please start again.',
);

const refuseStaff = (caller: Caller) => {
  if (caller.role !== 'member') {
    throw new Refusal(
      403,
      'staff_account',
      'Only the clinic can close a staff account.',
    );
  }
};

const review = async (context: Context, { tokens, user }: SignIn) => {
  const { db, clock } = context;
  const { caller, validUntil } = await identify(context, tokens.accessToken);
  // The page never gets the refresh token, so its sign-in ends with the access token.
  await db
    .updateTable('sessions')
    .set({ expiresAt: validUntil })
    .where('id', '=', caller.sessionId)
    .execute();
  refuseStaff(caller);

  return reviewPage(await planDeletion(db, caller, clock.now()), {
    token: tokens.accessToken,
    zone: user.timezone,
  });
};

/** Does one step of deleting an account without the app, and gives the next page. */
export const takeDeletionStep = async (
  context: Context,
  input: z.output<typeof deletionStep>,
): Promise<WebPage> => {
  switch (input.step) {
    case 'email':
      await sendCode(context, input.email);
      return signInPage(input.email);
    case 'code':
      return review(
        context,
        await verifyCodeOfAccount(context, { ...input, device }),
      );
    case 'password':
      return review(context, await logIn(context, { ...input, device }));
    case 'confirm': {
      const { caller } = await identify(context, input.token);
      refuseStaff(caller);
      await deleteAccount(context, caller, input);
      return deletedPage;
    }
  }
};

const refusedForm = z
  .object({ step: z.string(), email: z.string() })
  .partial()
  .catch({});

/** The page on which a refused form can be tried again, with its address still filled in. */
export const pageToRetry = (body: unknown): WebPage => {
  const typed = refusedForm.parse(body);
  const wasSigningIn = typed.step === 'code' || typed.step === 'password';

  return wasSigningIn ? signInPage(typed.email) : startPage(typed.email);
};
