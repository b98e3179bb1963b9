import { queueNotice } from '../../../test/builders/notices';
import { cancel } from '../../../test/support/booking';
import { signIn } from '../../../test/support/person';
import { openTab, see, tap } from '../../browser/openPhone';
import type { Stage } from '../stage';
import { shootCases } from './notLoaded';

const changeVisits = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('noa');
  await see(page, 'Ready to join');
  await shoot(page, 'home');
  await page.getByLabel('Get help now').scrollIntoViewIfNeeded();
  await shoot(page, 'home-end');

  await openTab(page, 'Visits');
  await shoot(page, 'upcoming');
  await tap(page, /^Period care, /);
  await shoot(page, 'visit-today');
  await tap(page, 'Cancel visit');
  await shoot(page, 'cancel-late');
  await tap(page, 'Keep my visit');
  await tap(page, 'Back');

  await tap(page, /^Birth control, /);
  await shoot(page, 'visit');
  await page.getByText(/^Ref\. /).scrollIntoViewIfNeeded();
  await shoot(page, 'visit-end');
  await tap(page, 'Reschedule');
  await tap(page, /^Wed, Jan 13 at 1:00 PM/, 'radio');
  await tap(page, 'Continue');
  await shoot(page, 'move');
  await page.context().setOffline(true);
  await shoot(page, 'move-offline');
  await page.context().setOffline(false);
  await tap(page, 'Move to this time');
  await see(page, 'has moved');
  await shoot(page, 'moved');

  await tap(page, 'Go to my visits');
  await tap(page, /^Birth control, /);
  await tap(page, 'Cancel visit');
  await shoot(page, 'cancel');
  await tap(page, 'Cancel with a full refund');
  await see(page, 'Refunded to');
  await shoot(page, 'visit-cancelled');
  await tap(page, 'Back');
  await openTab(page, 'Past');
  await shoot(page, 'past');
  await tap(page, /^Period care, /);
  await shoot(page, 'visit-completed');
};

const hearOfCancellation = async ({
  clinic,
  sample,
  phoneOf,
  shoot,
}: Stage) => {
  const provider = await signIn(clinic, await sample.user('okafor'));
  await cancel(provider, sample.visits.priyaNextWeek, {
    reason: 'I’m sorry, I have to be away that day.',
  });

  const page = await phoneOf('priya');
  await see(page, 'was cancelled');
  await shoot(page, 'home-cancelled');
  await tap(page, 'See details');
  await shoot(page, 'visit-cancelled-by-clinic');
};

const haveNothingToShow = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('wren');
  await see(page, 'Start wherever you are');
  await shoot(page, 'home-new-member');
  await openTab(page, 'Visits');
  await shoot(page, 'upcoming-empty');
  await openTab(page, 'Past');
  await shoot(page, 'past-empty');

  const unlucky = await phoneOf('ari');
  await see(unlucky, 'Your next visit');
  await unlucky.route('**/appointments?*', route => route.abort());
  await unlucky.reload();
  await see(unlucky, /try again/i);
  await shoot(unlucky, 'home-failed');
  await unlucky.context().setOffline(true);
  await shoot(unlucky, 'home-offline');
  await openTab(unlucky, 'Visits');
  await tap(unlucky, /^PCOS care, /);
  await shoot(unlucky, 'visit-offline');
};

const failToLoad = async (stage: Stage) => {
  const { clinic, sample } = stage;
  await queueNotice(clinic.context, await sample.user('noa'), {
    kind: 'visit_changed',
    visitId: sample.visits.noaToday.id,
  });

  await shootCases(stage, 'noa', [
    {
      screen: 'unsaved-visit',
      request: /\/appointments/,
      taps: [/^A visit has an update/],
    },
    {
      screen: 'summary',
      request: /\/summary/,
      taps: [/^Visits/, /^Past/, /^Period care, /, /^After-visit summary/],
    },
  ]);
};

export const scene = async (stage: Stage) => {
  await changeVisits(stage);
  await hearOfCancellation(stage);
  await haveNothingToShow(stage);
  await failToLoad(stage);
};
