import { see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

const clearTheDesks = async ({ sample: { db } }: Stage) => {
  for (const table of [
    'chatMessages',
    'refillRequests',
    'threadNotes',
    'chatThreads',
    'savedReplies',
    'weeklyHours',
  ] as const) {
    await db.deleteFrom(table).execute();
  }
};

const shootCoordinator = async ({ sample, phoneOf, shoot }: Stage) => {
  const page = await phoneOf('tess');
  await see(page, 'Members to phone');
  await sample.db
    .updateTable('appointments')
    .set({ changeUnseenSince: null })
    .execute();
  await tap(page, /^Members to phone/);
  await see(page, 'Nobody to phone');
  await shoot(page, 'to-phone');

  await page.reload();
  await see(page, 'No refill is waiting');
  await shoot(page, 'inbox');
  await tap(page, 'See all refill requests');
  await see(page, 'No request is waiting');
  await shoot(page, 'refills');
  await tap(page, 'Back');
  await tap(page, 'Book for a member');
  await shoot(page, 'book-for-member');
  await tap(page, 'Back');
  await tap(page, 'Search or see all threads');
  await shoot(page, 'threads');

  await type(page, 'Search by name or email', 'kit');
  await tap(page, /^Kit/);
  await see(page, 'hasn’t written yet');
  await shoot(page, 'thread');
  await tap(page, 'Saved replies');
  await see(page, 'None yet');
  await shoot(page, 'saved-replies');
  await tap(page, 'Close');
  await tap(page, 'Notes', 'tab');
  await shoot(page, 'notes');
  await tap(page, 'Details', 'tab');
  await see(page, 'Nothing is booked');
  await shoot(page, 'details');
};

const shootProvider = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('navarro');
  await see(page, 'No visits today');
  await shoot(page, 'today');
  await tap(page, 'Your members');
  await see(page, 'No members yet');
  await shoot(page, 'members');
  await tap(page, 'Back');

  await tap(page, 'Availability', 'tab');
  await see(page, 'No hours this week');
  await shoot(page, 'week');
  await tap(page, /^Friday/);
  await shoot(page, 'day-hours');
};

const shootEditor = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('ines');
  await tap(page, /^Reported/, 'tab');
  await tap(page, 'Reviewed', 'radio');
  await see(page, 'Nothing reviewed yet');
  await shoot(page, 'reviewed');
};

/** Staff screens with nothing in them yet. */
export const scene = async (stage: Stage) => {
  await clearTheDesks(stage);
  await shootCoordinator(stage);
  await shootProvider(stage);
  await shootEditor(stage);
};
