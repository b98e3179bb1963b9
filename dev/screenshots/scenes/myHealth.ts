import type { Page } from 'playwright-core';
import { chartWriter } from '../../../test/builders/chart';
import { openTab, see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

const ENTRY =
  'Felt heard today. Glad to have a plan.\n\nI’d been putting off asking about the cramps for months. Going to pick up heat patches on the way to work.';

const scrollTo = (page: Page, text: string) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));

const records = async ({ shoot }: Stage, page: Page) => {
  await tap(page, 'Records', 'tab');
  await see(page, 'Painful, heavy periods');
  await shoot(page, 'records');
  await tap(page, /^Painful, heavy periods/);
  await shoot(page, 'record');
  await tap(page, 'Back');
  await tap(page, 'Procedures', 'tab');
  await shoot(page, 'records-empty');
  await tap(page, 'Care Plan', 'tab');
};

const journal = async ({ shoot }: Stage, page: Page) => {
  await tap(page, 'New entry');
  await tap(page, /^Rough/, 'radio');
  await tap(page, 'Save entry');
  await shoot(page, 'new-entry-rough');
  await tap(page, /^Good/, 'radio');
  await type(page, 'What’s on your mind?', ENTRY);
  await shoot(page, 'new-entry');
  await tap(page, 'Save entry');

  await see(page, 'In your own words');
  await scrollTo(page, 'In your own words');
  await shoot(page, 'care-plan-journal');
  await tap(page, 'See all entries');
  await shoot(page, 'journal');
  await tap(page, /^Felt heard today/);
  await shoot(page, 'entry');
  await tap(page, 'Delete');
  await shoot(page, 'entry-delete');
  await tap(page, 'Keep my entry');
};

const offline = async ({ shoot, clinic }: Stage, page: Page) => {
  await page.context().setOffline(true);
  await tap(page, 'Share with my care team', 'switch');
  await shoot(page, 'entry-unsharing');
  await tap(page, 'Edit');
  await type(page, 'What’s on your mind?', 'The heat patches really help.');
  await tap(page, 'Save entry');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await scrollTo(page, 'Journal');
  await shoot(page, 'care-plan-offline');

  clinic.clock.advance({ hours: 25 });
  await page.context().setOffline(false);
  await see(page, 'This edit wasn’t saved');
  await scrollTo(page, 'This edit wasn’t saved');
  await shoot(page, 'edit-refused');
};

export const scene = async (stage: Stage) => {
  const { phoneOf, shoot, sample } = stage;
  const page = await phoneOf('noa');
  await openTab(page, 'My Health');
  await see(page, 'Easier periods');
  await shoot(page, 'care-plan');
  await records(stage, page);
  await journal(stage, page);
  await offline(stage, page);

  const newcomer = await phoneOf('wren');
  await openTab(newcomer, 'My Health');
  await see(newcomer, 'No action items yet');
  await shoot(newcomer, 'care-plan-empty');

  const { member, provider } = sample.visits.camilleEarlier;
  const add = chartWriter(sample.context, member.id, provider.id);
  const goal = await add.goal({
    title: 'Fewer days lost to pain at work and at home',
  });
  await add.item(goal, {
    text: 'Book a pelvic ultrasound, and bring the report to your next visit',
    dueDate: sample.day(-3),
    createdBy: await sample.idOf('lindqvist'),
  });
  const overdue = await phoneOf('camille');
  await openTab(overdue, 'My Health');
  await see(overdue, 'Overdue');
  await shoot(overdue, 'care-plan-overdue');

  await overdue.route('**/charts/**', route => route.abort());
  await overdue.addInitScript(() => sessionStorage.removeItem('storage:saved'));
  await overdue.reload();
  await openTab(overdue, 'My Health');
  await see(overdue, 'Try again');
  await shoot(overdue, 'care-plan-failed');
};
