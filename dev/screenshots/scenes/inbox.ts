import type { Page } from 'playwright-core';
import { see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

const thread = async (page: Page, { shoot }: Stage) => {
  await tap(page, /^Camille/);
  await see(page, 'Forward refill');
  await shoot(page, 'thread-new-refill');
  await tap(page, 'Forward refill');
  await tap(page, /Okafor/, 'radio');
  await shoot(page, 'forward');
  await tap(page, 'Close');
  await tap(page, 'Back');

  await tap(page, /^Norethindrone/);
  await tap(page, 'Hand over');
  await shoot(page, 'hand-over');
  await tap(page, 'Close');
  await tap(page, 'Saved replies');
  await shoot(page, 'saved-replies');
  await tap(page, 'Edit Getting started');
  await shoot(page, 'saved-reply');
  await tap(page, 'Close');
  await tap(page, 'Suggest a visit');
  await shoot(page, 'suggest');
  await tap(page, /^Period care/);
  await shoot(page, 'thread-suggesting');
  await tap(page, /^Notes/, 'tab');
  await shoot(page, 'notes');
  await tap(page, 'Details', 'tab');
  await see(page, 'Birth control');
  await shoot(page, 'details');
  await tap(page, 'Back');
};

const lists = async (page: Page, { shoot }: Stage) => {
  await tap(page, 'Search or see all threads');
  await shoot(page, 'threads');
  await type(page, 'Search by name or email', 'zed');
  await see(page, 'No member matches');
  await shoot(page, 'no-match');
  await tap(page, 'Back');

  await tap(page, 'Book for a member');
  await shoot(page, 'book-for-member');
  await tap(page, 'Back');
  await tap(page, /^Members to phone/);
  await shoot(page, 'to-phone');
  await tap(page, 'Back');

  await tap(page, 'See all refill requests');
  await tap(page, 'Declined', 'tab');
  await shoot(page, 'refills');
  await tap(page, 'Back');
  await page.context().setOffline(true);
  await shoot(page, 'offline');
};

const queue = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('okafor');
  await tap(page, /refill/i);
  await see(page, 'Norethindrone');
  await shoot(page, 'queue');

  await tap(page, 'Decline');
  await tap(page, 'Decline refill');
  await shoot(page, 'decline');
  await tap(page, 'Close');
  await tap(page, 'Approve');
  await shoot(page, 'approve');
  await tap(page, 'Approve refill');
  await see(page, 'Nothing to decide');
  await shoot(page, 'queue-empty');
};

export const scene = async (stage: Stage) => {
  const page = await stage.phoneOf('tess');
  await see(page, 'Send to Dr. Okafor');
  await stage.shoot(page, 'inbox');

  await thread(page, stage);
  await lists(page, stage);
  await queue(stage);
};
