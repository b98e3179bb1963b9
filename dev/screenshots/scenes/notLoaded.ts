import type { Page } from 'playwright-core';
import { see } from '../../browser/openPhone';
import type { SampleName } from '../../sample/sample';
import type { Stage } from '../stage';

export interface Case {
  screen: string;
  /** Matches the request that the screen waits for. */
  request: RegExp;
  /** The buttons and tabs that lead there from the first screen. */
  taps: RegExp[];
}

const PROFILE = /^Profile/;

const MEMBER_CASES: Case[] = [
  { screen: 'home', request: /\/appointments\?/, taps: [] },
  { screen: 'services', request: /\/catalog/, taps: [/^Book a visit/] },
  { screen: 'visits', request: /\/appointments\?/, taps: [/^Visits/] },
  { screen: 'chat', request: /\/thread\?/, taps: [/^Chat/] },
  { screen: 'care-plan', request: /\/charts\//, taps: [/^My Health/] },
  {
    screen: 'journal',
    request: /\/moods/,
    taps: [/^My Health/, /^See all entries/],
  },
  { screen: 'records', request: /\/records/, taps: [/^My Health/, /^Records/] },
  { screen: 'article', request: /\/articles\//, taps: [/When is period pain/] },
  {
    screen: 'cards',
    request: /\/payment-methods/,
    taps: [PROFILE, /^Payment/],
  },
  { screen: 'notifications', request: /-switches/, taps: [PROFILE] },
  {
    screen: 'delete',
    request: /\/deletion/,
    taps: [PROFILE, /^Delete account/],
  },
  { screen: 'story', request: /\/words/, taps: [PROFILE, /^My story/] },
  { screen: 'comfort', request: /\/words/, taps: [PROFILE, /^Comfort/] },
  { screen: 'alerts', request: /\/alerts/, taps: [PROFILE, /^Opening alerts/] },
  { screen: 'blocked', request: /-blocks/, taps: [PROFILE, /^Blocked people/] },
  {
    screen: 'devices',
    request: /\/sessions/,
    taps: [PROFILE, /^PIN/, /^Signed-in/],
  },
  {
    screen: 'access-log',
    request: /\/access-log/,
    taps: [PROFILE, /^Privacy/, /^Who opened/],
  },
];

const BIO_CASE: Case = {
  screen: 'bio',
  request: /\/catalog/,
  taps: [PROFILE, /^Your bio/],
};

const tapButtonOrTab = (page: Page, name: RegExp) =>
  page
    .getByRole('button', { name })
    .or(page.getByRole('tab', { name }))
    .first()
    .click();

export const shootCases = async (
  { phoneOf, shoot }: Stage,
  person: SampleName,
  cases: Case[],
) => {
  const page = await phoneOf(person);
  await page.addInitScript(() => sessionStorage.removeItem('storage:saved'));

  for (const { screen, request, taps } of cases) {
    await page.route(request, route => route.abort());
    await page.reload();
    for (const name of taps) {
      await tapButtonOrTab(page, name);
    }
    await see(page, /^Try again$/);
    await shoot(page, `${screen}-failed`);

    await page.context().setOffline(true);
    await tapButtonOrTab(page, /^Try again$/);
    await shoot(page, `${screen}-offline`);
    await page.context().setOffline(false);
    await page.unrouteAll();
  }
};

/** Screens with no saved copy to fall back on, after a failed request and then offline. */
export const scene = async (stage: Stage) => {
  await shootCases(stage, 'noa', MEMBER_CASES);
  await shootCases(stage, 'okafor', [BIO_CASE]);
};
