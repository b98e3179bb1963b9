import fastifyStatic from '@fastify/static';
import type { Selectable } from 'kysely';
import type { Browser, Page } from 'playwright-core';
import type { Api } from '../../server/src/api';
import { startSession } from '../../server/src/auth/sessions';
import type { UsersTable } from '../../server/src/auth/tables';
import type { Context } from '../../server/src/context';
import { BUILT_PREVIEW } from './buildPreview';

export const servePreview = (api: Api) => {
  api.register(async scope => {
    scope.addHook('onRoute', route => {
      route.config = { ...route.config, allow: 'anyone' };
    });
    await scope.register(fastifyStatic, {
      root: BUILT_PREVIEW,
      prefix: '/preview/',
    });
  });
};

interface PhoneOptions {
  as?: Selectable<UsersTable>;
  onProblem(problem: string): void;
}

/** One phone-sized page with storage of its own. Its clock runs on from the server's. */
export const openPhone = async (
  browser: Browser,
  { url, context }: { url: string; context: Context },
  { as: user, onProblem }: PhoneOptions,
): Promise<Page> => {
  const phone = await browser.newContext({
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    locale: 'en-US',
  });
  const page = await phone.newPage();
  page.on('pageerror', error => onProblem(error.message));

  if (user) {
    const { tokens } = await startSession(context, user, {
      name: 'Browser preview',
      platform: 'Chromium',
    });
    const saved = {
      'storage:installed': 'yes',
      'keychain:vault-key': Buffer.alloc(32, 1).toString('base64'),
      'keychain:tokens': JSON.stringify(tokens),
    };
    await page.goto(`${url}/health`);
    await page.evaluate(items => {
      Object.assign(sessionStorage, items);
    }, saved);
  }

  await page.goto(
    `${url}/preview/phone.html?now=${context.clock.now().toISOString()}`,
  );
  return page;
};

const NO_BREAK_SPACE = '\u00A0';

type Role = Parameters<Page['getByRole']>[0];

/** Taps a control by its whole name, or by a pattern. */
export const tap = (page: Page, name: string | RegExp, role: Role = 'button') =>
  page.getByRole(role, { name, exact: true }).first().click();

export const openTab = (page: Page, name: string) =>
  tap(page, new RegExp(`^${name}`), 'tab');

export const type = (page: Page, label: string, text: string) =>
  page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .last()
    .fill(text);

/** Waits until the text is on the screen in front, and gives all of it. */
export const see = async (page: Page, text: string | RegExp) => {
  const shown = await page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .first()
    .innerText();

  return shown.replaceAll(NO_BREAK_SPACE, ' ');
};

export const pickDate = async (page: Page, label: string, day: string) => {
  await tap(page, new RegExp(`^${label}: `));
  await type(page, 'Date', day);
  await tap(page, 'Use this date');
};

export const choose = async (page: Page, label: string, option: string) => {
  await tap(page, label, 'combobox');
  await page.getByRole('menuitem').first().waitFor();

  const search = page.getByLabel('Search', { exact: true });
  if (await search.isVisible()) {
    await search.fill(option);
  }
  await tap(page, option, 'menuitem');
};
