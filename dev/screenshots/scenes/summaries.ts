import type { Page } from 'playwright-core';
import { openTab, see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

const scrollTo = (page: Page, text: string) =>
  page.getByText(text).last().scrollIntoViewIfNeeded();

const openSummary = async (page: Page, visit: RegExp) => {
  await openTab(page, 'Visits');
  await openTab(page, 'Past');
  await tap(page, visit);
  await tap(page, 'After-visit summary');
};

const readBrief = async (page: Page, { shoot }: Stage) => {
  await tap(page, /3 topics/);
  await see(page, 'you’ve read this');
  await shoot(page, 'brief');
  await scrollTo(page, 'Already tried');
  await shoot(page, 'brief-middle');
  await scrollTo(page, 'Cancel visit');
  await shoot(page, 'brief-end');

  await tap(page, 'Read the whole last summary');
  await see(page, 'Exam deferred');
  await scrollTo(page, 'Exam deferred');
  await shoot(page, 'summary-for-provider');
  await tap(page, 'Back');

  await tap(page, 'Running late?');
  await tap(page, '20 min', 'radio');
  await shoot(page, 'running-late');
  await tap(page, 'Tell Noa');
};

const writeSummary = async (page: Page, { shoot }: Stage) => {
  await tap(page, 'Mark in progress');
  await tap(page, 'Why are my cramps worse?', 'checkbox');
  await shoot(page, 'brief-in-progress');

  await tap(page, 'Summary and note');
  await type(
    page,
    'Why are my cramps worse?',
    'There are a few possible causes. A pain diary will help us narrow them down.',
  );
  await type(
    page,
    'Is my flow too heavy?',
    'It’s on the heavy side, so we’ll check your iron with a simple blood test.',
  );
  await see(page, 'Draft saved');
  await shoot(page, 'write');

  await page.context().setOffline(true);
  await type(
    page,
    'When to seek help',
    'Go to the emergency room if you soak a pad every hour for two hours.',
  );
  await tap(page, 'In 6 weeks', 'radio');
  await type(page, 'What it’s for', 'We’ll go over your results together.');
  await type(page, 'Private note', 'Iron studies ordered.');
  await shoot(page, 'write-offline');
  await page.context().setOffline(false);
  await see(page, 'Draft saved');

  await tap(page, 'Review and send');
  await shoot(page, 'review');
  await tap(page, 'Send to Noa');
  await see(page, 'Visit brief');
  await tap(page, 'Back');
  await scrollTo(page, 'To write');
  await shoot(page, 'unfinished');
};

const readSummary = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('noa');
  await openSummary(page, /^Period care, Thu, Jan 7/);
  await see(page, 'What we talked about');
  await shoot(page, 'summary');

  const waiting = await phoneOf('camille');
  await waiting.route('**/summary', route => route.abort());
  await openSummary(waiting, /^Endometriosis care, /);
  await see(waiting, 'That didn’t load');
  await shoot(waiting, 'summary-failed');
  await waiting.unroute('**/summary');
  await tap(waiting, 'Try again');
  await see(waiting, 'on its way');
  await shoot(waiting, 'summary-not-ready');

  const earlier = await phoneOf('noa');
  await openSummary(earlier, /^Period care, Thu, Dec 10/);
  await see(earlier, 'Next steps');
  await shoot(earlier, 'summary-with-steps');
};

export const scene = async (stage: Stage) => {
  const provider = await stage.phoneOf('okafor');
  await readBrief(provider, stage);
  await writeSummary(provider, stage);
  await readSummary(stage);
};
