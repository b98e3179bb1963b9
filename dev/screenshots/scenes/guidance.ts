import type { Page } from 'playwright-core';
import { see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

const search = (page: Page, text: string) =>
  type(page, 'Search a symptom or visit', text);

const scrollTo = (page: Page, heading: string) =>
  page
    .getByRole('heading', { name: heading })
    .evaluate(element => element.scrollIntoView());

const services = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('noa');
  await tap(page, 'Book a visit');
  await see(page, /^Next: /);
  await shoot(page, 'services');

  await tap(page, /^Birth control/);
  await shoot(page, 'service');
  await scrollTo(page, 'What to expect');
  await shoot(page, 'service-what-to-expect');
  await scrollTo(page, 'Who offers it');
  await shoot(page, 'service-when-not-to-wait');
  await tap(page, /^Dr. Amara Okafor/);
  await shoot(page, 'service-provider');
  await tap(page, 'Close');
  await tap(page, 'Back');

  await tap(page, 'Mental health', 'tab');
  await shoot(page, 'services-mental-health');
  await tap(page, /^Sexual trauma/);
  await shoot(page, 'counseling');
  await scrollTo(page, 'Talk to someone now');
  await shoot(page, 'counseling-helplines');
  await tap(page, 'Back');

  for (const text of ['burning', 'condom broke', 'suicide', 'hrt', 'dentist']) {
    await search(page, text);
    await shoot(page, `search-${text.replace(' ', '-')}`);
  }

  await search(page, 'uti');
  await tap(page, /^UTI treatment/);
  await tap(page, 'See times');
  await shoot(page, 'short-check');
  await tap(page, /^Blood in your pee/, 'checkbox');
  await shoot(page, 'short-check-in-person');
  await tap(page, /^Burning pee with a fever/, 'checkbox');
  await tap(page, 'See what to do now');
  await shoot(page, 'urgent-advice');
};

const finder = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('noa');
  await tap(page, 'Book a visit');
  await tap(page, /^Not sure which visit/);
  await shoot(page, 'finder-warning-signs');

  await tap(page, /^A recent sexual assault/, 'checkbox');
  await shoot(page, 'finder-deadlines');
  await tap(page, 'See what to do now');
  await shoot(page, 'urgent-advice-deadline');
  await tap(page, 'Back');
  await tap(page, /^A recent sexual assault/, 'checkbox');

  await tap(page, 'None of these apply');
  await tap(page, /^My periods/, 'radio');
  await shoot(page, 'finder-topic');
  await tap(page, 'Continue');
  await tap(page, /^Pain that goes beyond/, 'radio');
  await shoot(page, 'finder-detail');
  await tap(page, 'Continue');
  await tap(page, 'The pain is new or getting worse', 'checkbox');
  await shoot(page, 'finder-check');
  await tap(page, 'Continue in person');
  await shoot(page, 'finder-result');
};

const troubles = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('wren');
  await page.route('**/slots/next*', route => route.abort());
  await page.reload();
  await tap(page, 'Book a visit');
  await tap(page, 'Healthy living', 'tab');
  await see(page, 'Openings didn’t load');
  await shoot(page, 'openings-failed');

  await tap(page, /^Weight counseling/);
  await shoot(page, 'service-too-young');
  await tap(page, 'Back');

  await page.context().setOffline(true);
  await tap(page, /^Exercise recommendations/);
  await shoot(page, 'service-offline');
};

const helpNow = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf();
  await tap(page, 'Get help now');
  await shoot(page, 'help-now');
  await scrollTo(page, 'Someone to talk to');
  await shoot(page, 'help-now-helplines');
};

export const scene = async (stage: Stage) => {
  await services(stage);
  await finder(stage);
  await troubles(stage);
  await helpNow(stage);
};
