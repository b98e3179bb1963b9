import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { see, tap, type } from '../../browser/openPhone';
import { LOGINS, SAMPLE_PASSWORD } from '../../sample/logins';
import type { Stage } from '../stage';

const takeACopy = async ({ shoot }: Stage, page: Page) => {
  await tap(page, /^Get a copy/);
  await shoot(page, 'data-copy');
  const download = page.waitForEvent('download');
  await tap(page, 'Save or share my copy');
  const file = await readFile(await (await download).path(), 'utf8');
  await tap(page, 'Close');

  const reader = await page.context().newPage();
  await reader.setContent(file);
  await shoot(reader, 'data-copy-file');
  await reader.close();
};

const beUnder18 = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('wren');
  await tap(page, 'Profile and settings');
  await tap(page, /^Under 18/);
  await shoot(page, 'under-18');
  await tap(page, 'Back');

  await page.route('**/me/access-log', route =>
    route.fulfill({ json: { items: [], next: null } }),
  );
  await tap(page, 'Privacy and consent');
  await tap(page, /^Who opened/);
  await see(page, 'Nobody yet');
  await shoot(page, 'access-log-empty');
};

const visitWebPages = async ({ clinic, phoneOf, shoot }: Stage) => {
  const page = await phoneOf();
  await page.goto(`${clinic.url}/privacy`);
  await shoot(page, 'web-privacy');
  await page.goto(`${clinic.url}/delete-account`);
  await shoot(page, 'web-delete');
  await type(page, 'Email', LOGINS.noa.email);
  await tap(page, 'Continue');
  await type(page, 'Password', SAMPLE_PASSWORD);
  await shoot(page, 'web-confirm-you');
  await tap(page, 'Continue with the password');
  await see(page, 'Before you go');
  await shoot(page, 'web-review');
};

const deleteAccount = async ({ shoot }: Stage, page: Page) => {
  await tap(page, 'Delete account');
  await see(page, 'will be cancelled');
  await shoot(page, 'delete');
  await page.getByText('Later, you’d have to').scrollIntoViewIfNeeded();
  await shoot(page, 'delete-end');
  await tap(page, 'Delete my account');
  await shoot(page, 'delete-confirm');
  await tap(page, /^Delete and give up/);
  await see(page, 'Your account is deleted');
  await shoot(page, 'deleted');
};

export const scene = async (stage: Stage) => {
  await visitWebPages(stage);
  await beUnder18(stage);

  const page = await stage.phoneOf('noa');
  await tap(page, 'Profile and settings');
  await tap(page, 'Privacy and consent');
  await stage.shoot(page, 'privacy');
  await tap(page, /^Who opened/);
  await see(page, 'Opened your');
  await stage.shoot(page, 'access-log');
  await tap(page, 'Back');
  await takeACopy(stage, page);
  await tap(page, 'Back');
  await deleteAccount(stage, page);
};
