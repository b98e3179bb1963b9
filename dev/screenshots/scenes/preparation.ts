import { addMinutes } from '@andante/contract/time';
import { signIn } from '../../../test/support/person';
import { openTab, pickDate, see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

const prepare = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('noa');
  await openTab(page, 'Visits');
  await tap(page, /^Birth control, /);
  await see(page, 'Comfort preferences');
  await shoot(page, 'visit');
  await tap(page, 'Edit Pain relief during placement');
  await shoot(page, 'edit-topic');
  await tap(page, 'Remove');
  await shoot(page, 'remove-topic');
  await tap(page, 'Close');

  await tap(page, 'Chaperone', 'checkbox');
  await see(page, 'For this visit only');
  await tap(page, 'More comfort preferences');
  await shoot(page, 'comfort');
  await type(page, 'Words I use for my body', 'Please say chest');
  await shoot(page, 'comfort-end');
  await tap(page, 'Save preferences');

  await tap(page, /^A few questions/);
  await tap(page, 'Switch', 'radio');
  await pickDate(page, 'If you have periods.*', '2027-01-04');
  await shoot(page, 'questions');
  await page.route('**/answers', route => route.abort());
  await tap(page, 'Save answers');
  await see(page, 'We couldn’t reach');
  await shoot(page, 'questions-failed');
  await page.unrouteAll();
  await page.context().setOffline(true);
  await shoot(page, 'questions-offline');
  await page.context().setOffline(false);
  await tap(page, 'Save answers');
  await see(page, '2 of 4 answered');
  await page.getByText('Reason for the visit').scrollIntoViewIfNeeded();
  await shoot(page, 'visit-end');

  await tap(page, /^My story/);
  await see(page, 'Say it once');
  await shoot(page, 'story');
  await page.context().setOffline(true);
  await type(page, 'Medicines I take', 'Iron, every other day');
  await tap(page, 'Save my story');
  await shoot(page, 'story-offline');
};

const startFromNothing = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('priya');
  await page.route('**/preparation', route => route.abort());
  await tap(page, 'Add topics');
  await see(page, 'Try again');
  await shoot(page, 'topics-failed');
  await page.unroute('**/preparation');
  await tap(page, 'Try again');
  await see(page, 'Comfort preferences');
  await shoot(page, 'topics-empty');
  await tap(page, 'Add a topic');
  await tap(page, 'Add to my list');
  await shoot(page, 'add-topic');
  await tap(page, 'Close');
  await tap(page, /^My story/);
  await see(page, 'Say it once');
  await shoot(page, 'story-empty');
};

const readWithoutSignal = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('ari');
  await see(page, '2 topics');
  await page.context().setOffline(true);
  await tap(page, '2 topics');
  await shoot(page, 'topics-offline');
};

const waitAtTheClinic = async ({ clinic, sample, phoneOf, shoot }: Stage) => {
  await clinic.bookedVisit({
    member: await signIn(clinic, await sample.user('robin')),
    provider: await signIn(clinic, await sample.user('reyes')),
    locationId: await sample.locationId('Alder House'),
    startsAt: addMinutes(sample.now, 8),
    delayMinutes: 20,
  });

  const page = await phoneOf('robin');
  await see(page, 'minutes late');
  await shoot(page, 'home-late');
  await tap(page, 'I’m here');
  await see(page, 'can see that you’re here');
  await shoot(page, 'home-arrived');
};

export const scene = async (stage: Stage) => {
  await prepare(stage);
  await startFromNothing(stage);
  await readWithoutSignal(stage);
  await waitAtTheClinic(stage);
};
