import type { Page } from 'playwright-core';
import { openTab, see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

export const reviewSoonest = async (page: Page) => {
  await tap(page, /^Birth control/);
  await tap(page, /^Soonest opening/);
  await see(page, 'holding this time');
};

const manageCards = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('priya');
  await openTab(page, 'Visits');
  await tap(page, /^Birth control, /);
  await tap(page, 'Your cards');
  await see(page, 'Default');
  await shoot(page, 'cards');
  await tap(page, /^Remove Visa/);
  await shoot(page, 'remove-card');
  await tap(page, 'Remove card');
  await see(page, 'No cards saved');
  await shoot(page, 'no-cards');
};

const actForMembers = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('tess');
  await tap(page, 'Book for a member');
  await tap(page, /^Wren/);
  await reviewSoonest(page);
  await shoot(page, 'coordinator-no-card');
  await tap(page, 'Send as a suggested visit');
  await tap(page, 'Done');

  await tap(page, /^Dee/);
  await reviewSoonest(page);
  await tap(page, /agreed/, 'checkbox');
  await shoot(page, 'coordinator-confirm');
  await tap(page, /^Confirm and pay/);
  await see(page, 'Dee is booked');
  await shoot(page, 'coordinator-booked');
  await tap(page, 'Done');
  await tap(page, 'Back');

  await tap(page, 'Search or see all threads');
  await tap(page, /^Noa/);
  await openTab(page, 'Details');
  await tap(page, /^Period care/);
  await tap(page, 'Cancel visit');
  await shoot(page, 'coordinator-cancel');
  await tap(page, 'Cancel without a refund');
  await tap(page, 'Waive the fee');
  await type(page, 'Reason', 'A family emergency.');
  await shoot(page, 'coordinator-waive');
};

export const scene = async (stage: Stage) => {
  await manageCards(stage);
  await actForMembers(stage);
};
