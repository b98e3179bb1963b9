import type { Page } from 'playwright-core';
import { pickDate, see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

const scrollTo = (page: Page, text: string) =>
  page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));

/** The middle of a day's row may lie under one of its blocks. */
const tapDate = (page: Page, weekday: string) =>
  page.getByText(weekday, { exact: true }).click();

const shootDay = async (page: Page, { shoot }: Stage) => {
  await see(page, 'Later');
  await shoot(page, 'today');
  await scrollTo(page, 'Cancel this day');
  await shoot(page, 'today-end');

  await tap(page, 'Cancel this day');
  await type(page, 'Reason', 'I’m unwell today. I’m sorry.');
  await shoot(page, 'cancel-day');
  await tap(page, 'Keep the day');

  await tap(page, /Ari/);
  await tap(page, 'Cancel visit');
  await tap(page, 'Cancel and refund');
  await shoot(page, 'cancel-visit');
  await tap(page, 'Keep the visit');
  await tap(page, 'Back');

  await tap(page, 'Next day');
  await see(page, 'No visits on this day');
  await scrollTo(page, 'Availability');
  await shoot(page, 'day-empty');
};

const shootHours = async (page: Page, { shoot }: Stage) => {
  await tap(page, 'Availability', 'tab');
  await see(page, 'bookable hours');
  await shoot(page, 'week');

  await tap(page, 'Next week');
  await tapDate(page, 'Tue');
  await shoot(page, 'day-hours');
  await tap(page, /Alder House · Weekly/);
  await shoot(page, 'change-hours');
  await tap(page, /^From: /);
  await tap(page, '11', 'radio');
  await shoot(page, 'pick-time');
  await tap(page, 'Use 11 AM');
  await tap(page, 'Save hours');
  await see(page, 'Before you save');
  await shoot(page, 'affected-visits');
  await tap(page, 'Keep editing');
  await tap(page, 'Remove these hours');
  await shoot(page, 'remove-hours');
  await tap(page, 'Remove hours');
  await tap(page, 'Remove and keep the visits');

  await tap(page, 'Add hours');
  await tap(page, 'One day only', 'tab');
  await tap(page, 'Save hours');
  await see(page, 'This overlaps');
  await shoot(page, 'hours-overlap');
  await pickDate(page, 'Day', '2027-01-16');
  await tap(page, 'Save hours');
};

const shootTimeOff = async (page: Page, { shoot }: Stage) => {
  await tap(page, 'Add time off');
  await shoot(page, 'time-off');
  await tap(page, 'Part of a day', 'tab');
  await tap(page, /^From: /);
  await tap(page, '4', 'radio');
  await tap(page, 'Use 4 PM');
  await shoot(page, 'time-off-part');
  await tap(page, 'Save time off');

  await see(page, 'Booked outside your hours');
  await scrollTo(page, 'Availability');
  await shoot(page, 'week-changed');
  await tapDate(page, 'Mon');
  await shoot(page, 'day-with-time-off');
  await tap(page, 'Close');
  await scrollTo(page, 'Remove');
  await shoot(page, 'week-end');
  await tap(page, /^Remove time off/);
  await shoot(page, 'remove-time-off');
  await tap(page, 'Keep my time off');
  await tap(page, /^Rest between visits/);
  await shoot(page, 'rest');
  await tap(page, 'Close');
};

const shootArrivals = async ({ clinic, sample, phoneOf, shoot }: Stage) => {
  clinic.clock.set(sample.at(0, '14:50'));
  const page = await phoneOf('okafor');
  await tap(page, 'Change status or cancel');
  await shoot(page, 'status-actions');
  await tap(page, 'No-show');
  await shoot(page, 'no-show');

  const { noaBirthControl } = sample.visits;
  clinic.clock.set(noaBirthControl.start);
  const onTuesday = await phoneOf('okafor');
  await tap(onTuesday, 'Change status or cancel');
  await tap(onTuesday, 'Check in');
  await tap(onTuesday, 'Change status or cancel');
  await see(onTuesday, /^Here$/);
  await shoot(onTuesday, 'member-here');
  await tap(onTuesday, /3 topics/);
  await see(onTuesday, 'has been here since');
  await shoot(onTuesday, 'brief-member-here');
};

export const scene = async (stage: Stage) => {
  const page = await stage.phoneOf('okafor');

  await shootDay(page, stage);
  await shootHours(page, stage);
  await shootTimeOff(page, stage);
  await shootArrivals(stage);
};
