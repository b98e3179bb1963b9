import { cancel } from '../../../test/support/booking';
import { callOn, IN_FIVE_MINUTES } from '../../../test/support/calls';
import { signIn } from '../../../test/support/person';
import { enterWaitingRoom } from '../../browser/calls';
import { see, tap } from '../../browser/openPhone';
import type { Stage } from '../stage';
import { shootCases } from './notLoaded';

const bookForRobin = async ({ clinic, sample }: Stage) =>
  clinic.bookedVisit({
    ...IN_FIVE_MINUTES,
    member: await signIn(clinic, await sample.user('robin')),
    provider: await signIn(clinic, await sample.user('reyes')),
  });

const findItCancelled = async (stage: Stage) => {
  const { provider, visit } = await bookForRobin(stage);
  const page = await stage.phoneOf('robin');
  await tap(page, 'Join');
  await page.locator('video').waitFor();

  await cancel(provider, visit, { reason: 'I’m sorry, I’m unwell.' });
  await see(page, 'This call isn’t open');
  await stage.shoot(page, 'not-open');
};

/** The provider takes a seat and never makes an offer. */
const failToConnect = async (stage: Stage) => {
  const { provider, visit } = await bookForRobin(stage);
  const page = await stage.phoneOf('robin');
  await enterWaitingRoom(page);

  await callOn(await provider.connect(), visit).join();
  await see(page, 'Connecting to');
  await stage.shoot(page, 'connecting');
  await see(page, 'Prefer to talk by phone?');
  await stage.shoot(page, 'phone-offer');
};

export const scene = async (stage: Stage) => {
  await shootCases(stage, 'okafor', [
    {
      screen: 'call',
      request: /\/appointments\/[\w-]+$/,
      taps: [/^Start call/],
    },
  ]);
  await findItCancelled(stage);
  await failToConnect(stage);
};
