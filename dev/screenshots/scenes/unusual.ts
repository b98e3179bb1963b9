import { openTab, see, tap } from '../../browser/openPhone';
import type { Stage } from '../stage';

const LONG_NAME = 'Maximiliana-Guadalupe Oluwafunmilayo Featherstonehaugh';

const haveLongName = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('noa');
  await see(page, 'Your next visit');
  await shoot(page, 'long-name-home');
  await tap(page, 'Profile and settings');
  await shoot(page, 'long-name-profile');
  await tap(page, 'Back');
  await tap(page, /When is period pain/);
  await page.getByLabel('Delete my comment').scrollIntoViewIfNeeded();
  await shoot(page, 'long-name-comment');
};

const careForLongName = async ({ phoneOf, shoot }: Stage) => {
  const provider = await phoneOf('okafor');
  await see(provider, 'Later');
  await shoot(provider, 'long-name-day');
  await tap(provider, /3 topics/);
  await see(provider, 'you’ve read this');
  await shoot(provider, 'long-name-brief');
  await tap(provider, 'Open chart');
  await see(provider, 'Cramps woke me twice');
  await shoot(provider, 'long-name-chart');

  const coordinator = await phoneOf('tess');
  await tap(coordinator, 'Search or see all threads');
  await see(coordinator, LONG_NAME);
  await shoot(coordinator, 'long-name-threads');
  await tap(coordinator, /^Maximiliana/);
  await see(coordinator, 'Sleep management');
  await shoot(coordinator, 'long-name-thread');
};

const liveWhereNobodyIsLicensed = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('kit');
  await openTab(page, 'Chat');
  await see(page, 'A person will answer');
  await tap(page, 'Prescription refill');
  await shoot(page, 'unlicensed-refill');
  await tap(page, 'Close');

  await openTab(page, 'Home');
  await tap(page, 'Book a visit');
  await tap(page, /^Birth control/);
  await tap(page, 'See times');
  await tap(page, /^Dates: /);
  await tap(page, 'Next 30 days');
  await tap(page, /^Visit type: /);
  await tap(page, /^Virtual/, 'radio');
  await see(page, 'No openings match');
  await shoot(page, 'unlicensed-times');
  await tap(page, 'Go in person');
  await see(page, 'Eastern Time');
  await shoot(page, 'unlicensed-in-person');
};

export const scene = async (stage: Stage) => {
  const { db, idOf } = stage.sample;
  await db
    .updateTable('users')
    .set({ preferredName: LONG_NAME })
    .where('id', '=', await idOf('noa'))
    .execute();
  await db
    .updateTable('users')
    .set({ state: 'DC' })
    .where('id', '=', await idOf('kit'))
    .execute();

  await haveLongName(stage);
  await careForLongName(stage);
  await liveWhereNobodyIsLicensed(stage);
};
