import { insertProvider } from '../../../test/builders/people';
import { at, hold } from '../../../test/support/booking';
import { see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';
import { shootCases } from './notLoaded';

const FIRST_NAMES = 'Ada Bea Cleo Dana Elif Fay Gia Hana Iris Jo'.split(' ');
const LAST_NAMES = [
  ...'Abara Bell Cruz Dahl Egan Frost Gill Holt Ito Jung'.split(' '),
  ...'Kerr Lam Moss Nair Ortiz Peña Quinn Rao Sato Vega'.split(' '),
];

const failToHold = async ({ clinic, sample, phoneOf, shoot }: Stage) => {
  const page = await phoneOf('camille');
  await page.route('**/slots/next*', route => route.abort());
  await tap(page, 'Book a visit');
  await tap(page, /^Birth control/);
  await see(page, /^Try again$/);
  await shoot(page, 'service-openings-failed');

  await tap(page, 'See times');
  await tap(page, /^Today at 6:00\sPM/, 'radio');
  await page.route('**/holds', route => route.abort());
  await tap(page, 'Continue');
  await see(page, /^Try again$/);
  await shoot(page, 'confirm-failed');

  await page.unrouteAll();
  await hold(
    await clinic.member(),
    await sample.user('reyes'),
    at('18:00', sample.day(0)),
  );
  await tap(page, 'Try again');
  await see(page, 'This time was just taken');
  await shoot(page, 'confirm-taken');
};

const bookWhatWasWithdrawn = async ({ sample, phoneOf, shoot }: Stage) => {
  await sample.db
    .updateTable('services')
    .set({ offered: false })
    .where('id', '=', 'anxiety-depression')
    .execute();

  const page = await phoneOf('noa');
  await tap(page, /^Book again: Anxiety/);
  await see(page, 'No longer offered');
  await shoot(page, 'no-longer-offered');
};

const chooseAmongTwoHundred = async ({ clinic, phoneOf, shoot }: Stage) => {
  for (const first of FIRST_NAMES) {
    for (const last of LAST_NAMES) {
      await insertProvider(clinic.context, {
        preferredName: `Dr. ${first} ${last}`,
      });
    }
  }

  const page = await phoneOf('camille');
  await tap(page, 'Book a visit');
  await tap(page, /^Birth control/);
  await page.getByLabel('Show more providers').scrollIntoViewIfNeeded();
  await shoot(page, 'many-providers');

  await tap(page, 'See times');
  await tap(page, /^Provider: /);
  await shoot(page, 'many-providers-filter');
  await type(page, 'Search', 'hana pena');
  await shoot(page, 'many-providers-search');
  await type(page, 'Search', 'zzz');
  await shoot(page, 'many-providers-no-match');
};

export const scene = async (stage: Stage) => {
  await shootCases(stage, 'noa', [
    { screen: 'times', request: /\/catalog/, taps: [/^Book again: Anxiety/] },
  ]);
  await failToHold(stage);
  await bookWhatWasWithdrawn(stage);
  await chooseAmongTwoHundred(stage);
};
