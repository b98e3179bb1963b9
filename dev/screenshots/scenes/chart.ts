import type { Page } from 'playwright-core';
import { signIn } from '../../../test/support/person';
import { see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

const members = async ({ shoot }: Stage, page: Page) => {
  await tap(page, 'Your members');
  await see(page, 'Born');
  await shoot(page, 'members');
  await type(page, 'Search by name', 'Zelda');
  await see(page, 'Nobody by that name');
  await shoot(page, 'members-none');
  await tap(page, 'Clear search');
};

const editMeanwhile = async ({ clinic, sample }: Stage) => {
  const colleague = await signIn(clinic, await sample.user('reyes'));
  const address = `/charts/${await sample.idOf('noa')}/records`;
  const allergy = await sample.db
    .selectFrom('healthRecords')
    .selectAll()
    .where('title', '=', 'Penicillin')
    .executeTakeFirstOrThrow();

  await colleague.put(`${address}/${allergy.id}`, {
    ...allergy,
    severity: 'severe',
  });
};

const records = async (stage: Stage, page: Page) => {
  const { shoot } = stage;
  await tap(page, 'Records', 'tab');
  await shoot(page, 'records');
  await tap(page, /^Penicillin/);
  await shoot(page, 'record-form');
  await tap(page, 'Delete');
  await shoot(page, 'record-delete');
  await tap(page, 'Keep record');

  await editMeanwhile(stage);
  await see(page, 'Nothing was overwritten');
  await shoot(page, 'record-conflict');
  await tap(page, 'See the change');
  await shoot(page, 'record-conflict-sheet');
  await tap(page, 'Keep this version');
};

const plan = async ({ shoot }: Stage, page: Page) => {
  await tap(page, 'Plan', 'tab');
  await shoot(page, 'plan');
  await tap(page, 'Add an action item');
  await shoot(page, 'item-form-caution');
  await tap(page, /^Acknowledge/);
  await type(page, 'What to do', 'Try a heat patch on work days');
  await tap(page, 'Easier periods', 'radio');
  await tap(page, 'In a week');
  await shoot(page, 'item-form');
  await tap(page, 'Save action item');

  await tap(page, 'Edit goal: Easier periods');
  await shoot(page, 'goal-form');
  await tap(page, 'Close');
  await tap(page, 'New caution');
  await shoot(page, 'caution-form');
  await tap(page, 'No new exercise targets');
  await tap(page, 'Set caution');
  await tap(page, /^Lift caution/);
  await shoot(page, 'caution-lift');
  await tap(page, 'Keep caution');
};

export const scene = async (stage: Stage) => {
  const { phoneOf, shoot } = stage;
  const page = await phoneOf('okafor');
  await members(stage, page);

  await tap(page, /^Noa/);
  await see(page, 'Cramps woke me twice');
  await shoot(page, 'overview');
  await page.mouse.wheel(0, 560);
  await shoot(page, 'overview-more');
  await records(stage, page);
  await plan(stage, page);
  await tap(page, 'Journal', 'tab');
  await see(page, 'on average');
  await shoot(page, 'journal');
  await tap(page, 'Visits', 'tab');
  await see(page, 'Completed');
  await shoot(page, 'visits');
  await tap(page, 'Back');

  await tap(page, /^Dee/);
  await see(page, 'No shared entries yet');
  await shoot(page, 'overview-empty');
  await tap(page, 'Records', 'tab');
  await shoot(page, 'records-empty');
  await tap(page, 'Journal', 'tab');
  await shoot(page, 'journal-empty');
  await tap(page, 'Plan', 'tab');
  await page.context().setOffline(true);
  await shoot(page, 'plan-empty-offline');
  await page.context().setOffline(false);
  await tap(page, 'Add an action item');
  await tap(page, 'Save action item');
  await shoot(page, 'item-form-mistakes');
};
