import type { Page } from 'playwright-core';
import { chartWriter } from '../../../test/builders/chart';
import { signIn } from '../../../test/support/person';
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
  await tap(page, /^The wind-down alarm/);
  await shoot(page, 'entry-past-24-hours');
  await tap(page, 'Back');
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
  await shoot(page, 'edit-entry-offline');
  await tap(page, 'Save entry');
  await tap(page, 'Back');
  await shoot(page, 'journal-offline');
  await tap(page, 'Back');
  await scrollTo(page, 'Journal');
  await shoot(page, 'care-plan-offline');

  clinic.clock.advance({ hours: 25 });
  await page.context().setOffline(false);
  await see(page, 'This edit wasn’t saved');
  await scrollTo(page, 'This edit wasn’t saved');
  await shoot(page, 'edit-refused');
};

const removedRecord = async ({ phoneOf, shoot, clinic, sample }: Stage) => {
  const page = await phoneOf('noa');
  await openTab(page, 'My Health');
  await tap(page, 'Records', 'tab');
  await tap(page, 'Allergies', 'tab');
  await see(page, 'Penicillin');
  await page.context().setOffline(true);
  await shoot(page, 'allergies-offline');
  await page.context().setOffline(false);
  await tap(page, /^Penicillin/);

  const provider = await signIn(clinic, await sample.user('okafor'));
  const { id, memberId, version } = await sample.db
    .selectFrom('healthRecords')
    .selectAll()
    .where('memberId', '=', await sample.idOf('noa'))
    .where('title', '=', 'Penicillin')
    .executeTakeFirstOrThrow();
  await provider.delete(`/charts/${memberId}/records/${id}?version=${version}`);
  await see(page, 'This was removed');
  await shoot(page, 'record-removed');
};

const emptiedJournal = async ({ shoot, clinic, sample }: Stage, page: Page) => {
  await tap(page, 'New entry');
  await tap(page, /^Good/, 'radio');
  await type(page, 'What’s on your mind?', ENTRY);
  await tap(page, 'Save entry');
  await see(page, 'Shared with care team');
  await tap(page, 'See all entries');
  await tap(page, /^Felt heard today/);

  const otherPhone = await signIn(clinic, await sample.user('wren'));
  const { body } = await otherPhone.get(`/charts/${otherPhone.id}/journal`);
  await otherPhone.delete(`/journal/${body.items[0].id}`);
  await see(page, 'This entry was deleted');
  await shoot(page, 'entry-deleted');
  await tap(page, 'Back');
  await see(page, 'A fresh page');
  await shoot(page, 'journal-empty');
};

export const scene = async (stage: Stage) => {
  const { phoneOf, shoot, sample } = stage;
  const page = await phoneOf('noa');
  await openTab(page, 'My Health');
  await see(page, 'Easier periods');
  await shoot(page, 'care-plan');
  await records(stage, page);
  await removedRecord(stage);
  await journal(stage, page);
  await offline(stage, page);

  const newcomer = await phoneOf('wren');
  await openTab(newcomer, 'My Health');
  await see(newcomer, 'No action items yet');
  await shoot(newcomer, 'care-plan-empty');
  await emptiedJournal(stage, newcomer);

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
};
