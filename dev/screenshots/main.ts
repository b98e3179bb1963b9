import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, Page } from 'playwright-core';
import { clinicOn } from '../../test/support/clinic';
import { startServer } from '../../test/support/startServer';
import buildPreview from '../browser/buildPreview';
import { launchChromium } from '../browser/chromium';
import { openPhone, servePreview } from '../browser/openPhone';
import { seedSampleClinic } from '../sample/seed';
import { writeContactSheets } from './contactSheets';
import { controlFaults } from './controlFaults';
import type { Stage } from './stage';
import { textFaults } from './textFaults';

const SCENES = path.join(__dirname, 'scenes');
const OUTPUT = path.join(__dirname, '../../build/screenshots');
const USUAL = { width: 390, height: 844 };
const SMALL = { width: 320, height: 640 };
const LOOKS = [
  { name: 'light-320', colorScheme: 'light', size: SMALL },
  { name: 'dark-320', colorScheme: 'dark', size: SMALL },
  { name: 'dark-390', colorScheme: 'dark', size: USUAL },
  { name: 'light-390', colorScheme: 'light', size: USUAL },
] as const;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { quick: { type: 'boolean' } },
});
const looks = values.quick ? LOOKS.slice(-1) : LOOKS;

const reportProblem = (problem: unknown) => {
  console.error(problem);
  process.exitCode = 1;
};

/** Gives the page a phone's safe area, which the app has to keep clear. */
const addSystemBars = async (page: Page) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 24, bottom: 12 },
  });
};

/** Runs in the page, since nothing can poll inside an article's frame, where scripts are off. */
const haveArticlesLoaded = () =>
  [...document.querySelectorAll('iframe')].every(
    ({ contentDocument: article }) =>
      article?.readyState === 'complete' && article.fonts.status === 'loaded',
  );

/** A page hears of a new theme with its next frame. An article then loads its fonts again. */
const settle = async (page: Page) => {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForTimeout(150);
  await page.waitForFunction(haveArticlesLoaded);
};

const reportFaults = async (page: Page, picture: string) => {
  const faults = await Promise.all([controlFaults(page), textFaults(page)]);

  for (const fault of new Set(faults.flat())) {
    reportProblem(`${path.relative(OUTPUT, picture)}: ${fault}`);
  }
};

const shootArea = async (browser: Browser, area: string) => {
  const folder = path.join(OUTPUT, area);
  rmSync(folder, { recursive: true, force: true });

  const clinic = clinicOn(await startServer({ extend: servePreview }));
  const names: string[] = [];
  const pathOf = (look: { name: string }, name: string) =>
    path.join(folder, look.name, `${name}.png`);

  try {
    clinic.clock.set('2027-01-07T19:22:00Z');
    const sample = await seedSampleClinic(clinic.context);
    const stage: Stage = {
      clinic,
      sample,
      phoneOf: async name => {
        const page = await openPhone(browser, clinic, {
          as: name && (await sample.user(name)),
          onProblem: reportProblem,
        });
        await addSystemBars(page);
        return page;
      },
      shoot: async (page, name) => {
        await page.waitForTimeout(300);
        for (const look of looks) {
          await page.emulateMedia({ colorScheme: look.colorScheme });
          await page.setViewportSize(look.size);
          await settle(page);
          await page.screenshot({ path: pathOf(look, name) });
          await reportFaults(page, pathOf(look, name));
        }
        names.push(name);
      },
    };
    await require(path.join(SCENES, area)).scene(stage);
  } catch (error) {
    reportProblem(error);
    await browser
      .contexts()
      .at(-1)
      ?.pages()[0]
      ?.screenshot({ path: path.join(folder, 'failure.png') });
  }

  await Promise.all(browser.contexts().map(context => context.close()));
  await clinic.stop();
  for (const look of looks) {
    await writeContactSheets(
      names.map(name => pathOf(look, name)),
      look.size,
      path.join(folder, look.name),
    );
  }
  console.log(`build/screenshots/${area}: ${names.join(', ')}`);
};

/** `npm run screenshots -- [area…] [--quick]` */
const main = async () => {
  buildPreview();
  const browser = await launchChromium();

  for (const area of positionals.length > 0
    ? positionals
    : readdirSync(SCENES).map(file => path.parse(file).name)) {
    await shootArea(browser, area);
  }
  await browser.close();
};

main();
