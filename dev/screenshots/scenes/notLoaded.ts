import type { Page } from 'playwright-core';
import { see } from '../../browser/openPhone';
import type { SampleName } from '../../sample/sample';
import type { Stage } from '../stage';

interface Case {
  screen: string;
  /** Matches the request that the screen waits for. */
  request: RegExp;
  /** The buttons and tabs that lead there from the first screen. */
  taps: RegExp[];
}

const PROFILE = /^Profile/;
const ALL_THREADS = /^Search or see all/;

const MEMBER_CASES: Case[] = [
  { screen: 'home', request: /\/appointments\?/, taps: [] },
  { screen: 'services', request: /\/catalog/, taps: [/^Book a visit/] },
  { screen: 'visits', request: /\/appointments\?/, taps: [/^Visits/] },
  { screen: 'chat', request: /\/thread\?/, taps: [/^Chat/] },
  { screen: 'records', request: /\/records/, taps: [/^My Health/, /^Records/] },
  { screen: 'article', request: /\/articles\//, taps: [/When is period pain/] },
  {
    screen: 'cards',
    request: /\/payment-methods/,
    taps: [PROFILE, /^Payment/],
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

const PROVIDER_CASES: Case[] = [
  { screen: 'day', request: /\/schedule\/day/, taps: [] },
  { screen: 'week', request: /\/schedule\/week/, taps: [/^Availability/] },
  { screen: 'brief', request: /\/brief/, taps: [/3 topics/] },
  {
    screen: 'write-summary',
    request: /\/draft/,
    taps: [/Camille/, /^Summary and note/],
  },
  { screen: 'members', request: /\/charts/, taps: [/^Your members/] },
  {
    screen: 'refill-queue',
    request: /\/refill-queue(?!\/)/,
    taps: [/refill/i],
  },
];

const COORDINATOR_CASES: Case[] = [
  { screen: 'inbox', request: /\/inbox|\/refills/, taps: [] },
  { screen: 'thread', request: /\/thread\?/, taps: [/^Camille/] },
  { screen: 'assignment', request: /\/inbox\/[\da-f]{8}/, taps: [/^Camille/] },
  { screen: 'threads', request: /view=mine/, taps: [ALL_THREADS, /^Mine/] },
  { screen: 'book-for-member', request: /\/inbox\?/, taps: [/^Book for/] },
  { screen: 'to-phone', request: /\/to-phone/, taps: [/^Members to phone/] },
];

const EDITOR_CASES: Case[] = [
  { screen: 'articles', request: /\/editor\/articles/, taps: [] },
  {
    screen: 'edit-article',
    request: /\/editor\/articles\//,
    taps: [/^When is period pain/],
  },
];

const tapButtonOrTab = (page: Page, name: RegExp) =>
  page
    .getByRole('button', { name })
    .or(page.getByRole('tab', { name }))
    .first()
    .click();

const shootCases = async (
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
  await shootCases(stage, 'okafor', PROVIDER_CASES);
  await shootCases(stage, 'tess', COORDINATOR_CASES);
  await shootCases(stage, 'ines', EDITOR_CASES);
};
