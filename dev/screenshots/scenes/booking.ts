import type { Page } from 'playwright-core';
import { openTab, pickDate, see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

const PAY = /^Confirm and pay/;

const openTimes = async (page: Page) => {
  await tap(page, 'Book a visit');
  await tap(page, /^Birth control/);
  await tap(page, 'See times');
};

const addCard = async (page: Page, number: string) => {
  await type(page, 'Card number', number);
  await type(page, 'Expiry', '0829');
  await type(page, 'Security code', '123');
  await tap(page, 'Save card');
};

const chooseAndPay = async ({ clinic, phoneOf, shoot }: Stage) => {
  const page = await phoneOf('camille');
  await openTimes(page);
  await see(page, 'Eastern Time');
  await shoot(page, 'times-virtual');
  await tap(page, 'About Dr. Amara Okafor');
  await shoot(page, 'provider');
  await tap(page, 'Close');
  await tap(page, /^Provider: /);
  await shoot(page, 'filter-provider');
  await tap(page, 'Close');
  await tap(page, /^Dates: /);
  await shoot(page, 'filter-dates');
  await tap(page, 'Next 14 days');

  await tap(page, /^Visit type: /);
  await tap(page, /^In person/, 'radio');
  await tap(page, 'Wednesday, January 13', 'radio');
  await tap(page, /^Wed, Jan 13 at 1:00 PM/, 'radio');
  await shoot(page, 'times-in-person');
  await tap(page, 'Continue');
  await see(page, 'holding this time');
  await type(
    page,
    'Reason for your visit',
    'I keep missing pills on late shifts and I’m curious about an IUD.',
  );
  await shoot(page, 'confirm');

  clinic.clock.advance({ minutes: 11 });
  await tap(page, PAY);
  await see(page, 'hold expired');
  await shoot(page, 'confirm-expired');
  await tap(page, 'Hold this time again');

  clinic.gateway.behavior = 'declines';
  await tap(page, PAY);
  await see(page, 'declined');
  await shoot(page, 'confirm-declined');
  await tap(page, 'Use another card');
  await shoot(page, 'choose-card');
  await tap(page, 'Add a card');
  await addCard(page, '5555555555554445');
  await shoot(page, 'add-card');
  await tap(page, 'Close');
  await shoot(page, 'add-card-closing');
  await tap(page, 'Keep editing');
  await addCard(page, '5555555555554444');

  clinic.gateway.behavior = 'loses_reply';
  await see(page, 'Mastercard');
  await tap(page, PAY);
  await see(page, 'still confirming');
  await shoot(page, 'confirm-waiting');
  clinic.gateway.behavior = 'works';
  await see(page, 'You’re booked');
  await shoot(page, 'booked');
};

const findNothing = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('wren');
  await page.route('**/slots?*', route => route.abort());
  await openTimes(page);
  await see(page, 'That didn’t load');
  await shoot(page, 'times-failed');
  await page.unrouteAll();

  await tap(page, /^Visit type: /);
  await tap(page, /^In person/, 'radio');
  await tap(page, /^Dates: /);
  await pickDate(page, 'First day', '2027-01-09');
  await pickDate(page, 'Last day', '2027-01-10');
  await tap(page, 'Show times');
  await see(page, 'No openings match');
  await shoot(page, 'no-openings');
  await tap(page, 'Tell me when one opens');
  await see(page, 'keeping watch');
  await shoot(page, 'no-openings-watched');

  await tap(page, /^Next at/);
  await tap(page, /^Mon, Jan 11 at/, 'radio');
  await tap(page, 'Continue');
  await see(page, 'holding this time');
  await shoot(page, 'confirm-no-card');
  await page.context().setOffline(true);
  await shoot(page, 'confirm-offline');

  const again = await phoneOf('wren');
  await openTab(again, 'Visits');
  await tap(again, /^Watching for/);
  await shoot(again, 'alerts');
  await tap(again, /^Stop watching/);
  await see(again, 'No alerts');
  await shoot(again, 'alerts-empty');
};

export const scene = async (stage: Stage) => {
  await chooseAndPay(stage);
  await findNothing(stage);
};
