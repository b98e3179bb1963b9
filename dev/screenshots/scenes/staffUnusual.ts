import { insertWeeklyHours } from '../../../test/builders/hours';
import { insertProvider } from '../../../test/builders/people';
import { signIn } from '../../../test/support/person';
import { choose, see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

const MORE_PROVIDERS = 200;

const workShortHours = async ({ clinic, sample, phoneOf, shoot }: Stage) => {
  const providerId = await sample.idOf('okafor');
  const locationId = await sample.locationId('Alder House');
  for (const hours of [
    { weekdays: [3], from: 9, to: 10 },
    { weekdays: [3], from: 10.5, to: 12.5, locationId },
    { weekdays: [5], from: 13, to: 13.5, locationId },
    { weekdays: [5], from: 14, to: 16 },
  ]) {
    await insertWeeklyHours(clinic.context, providerId, hours);
  }

  const page = await phoneOf('okafor');
  await tap(page, 'Availability', 'tab');
  await see(page, 'bookable hours');
  await shoot(page, 'short-hours');

  const onFirstBlock = { x: 60, y: 32 };
  await page
    .getByRole('button', { name: /^Wednesday/ })
    .click({ position: onFirstBlock });
  await shoot(page, 'short-hours-listed');
};

const loseVisits = async ({ clinic, sample, phoneOf, shoot }: Stage) => {
  const { ariLater, noaToday } = sample.visits;
  const coordinator = await signIn(clinic, await sample.user('tess'));
  const page = await phoneOf('okafor');

  await tap(page, /Ari/);
  await tap(page, 'Open chart');
  await see(page, 'Shared journal');
  await coordinator.post(`/appointments/${ariLater.id}/cancel`, {
    acceptsNoRefund: true,
  });
  await see(page, 'This chart is closed');
  await shoot(page, 'chart-closed');
  await tap(page, 'Back');
  await see(page, 'This visit was cancelled');
  await shoot(page, 'brief-cancelled');
  await tap(page, 'Back');

  const colleague = await clinic.provider({
    preferredName: 'Dr. Imani Cole',
    hours: {},
  });
  await tap(page, /3 topics/);
  await see(page, 'you’ve read this');
  await coordinator.post(`/appointments/${noaToday.id}/reschedule`, {
    providerId: colleague.id,
    mode: 'virtual',
    state: 'NY',
    start: sample.at(1, '10:00'),
  });
  await see(page, 'This visit has moved');
  await shoot(page, 'brief-moved');
};

const chooseAmongMany = async ({ clinic, phoneOf, shoot }: Stage) => {
  for (let number = 1; number <= MORE_PROVIDERS; number++) {
    await insertProvider(clinic.context, {
      preferredName: `Dr. Robin Sample ${number}`,
    });
  }

  const coordinator = await phoneOf('tess');
  await tap(coordinator, 'Choose another prescriber');
  await shoot(coordinator, 'many-prescribers');
  await type(coordinator, 'Search', 'nurse');
  await tap(coordinator, /Reyes/, 'radio');
  await shoot(coordinator, 'prescriber-found');

  const editor = await phoneOf('ines');
  await tap(editor, 'Write an article');
  await choose(editor, 'Byline', 'Sam Reyes, NP');
  await shoot(editor, 'byline-found');
};

const haveNoPrescriber = async ({ sample, phoneOf, shoot }: Stage) => {
  await sample.db
    .updateTable('users')
    .set({ state: 'DC' })
    .where('id', '=', await sample.idOf('camille'))
    .execute();

  const page = await phoneOf('tess');
  await tap(page, 'Send to a prescriber');
  await see(page, 'No prescriber here');
  await shoot(page, 'no-prescriber');
};

export const scene = async (stage: Stage) => {
  await workShortHours(stage);
  await loseVisits(stage);
  await chooseAmongMany(stage);
  await haveNoPrescriber(stage);
};
