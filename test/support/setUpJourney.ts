import { launchChromium } from '../../dev/browser/chromium';
import { openPhone, servePreview } from '../../dev/browser/openPhone';
import { setUpClinic } from './setUpClinic';

// A page is closed before optimizing its code pays off.
const FOR_SHORT_LIVED_PAGES = ['--js-flags=--no-opt --no-maglev'];

/** A clinic, and phones that run the preview against it in Chromium. A page error fails the test. */
export const setUpJourney = options => {
  let browser;
  let problems = [];

  beforeAll(async () => {
    browser = await launchChromium(FOR_SHORT_LIVED_PAGES);
  });
  afterAll(() => browser.close());

  const clinic = setUpClinic({ ...options, extend: servePreview });

  afterEach(async () => {
    await Promise.all(browser.contexts().map(context => context.close()));
    const seen = problems;
    problems = [];
    expect(seen).toEqual([]);
  });

  /** Signed out without a person. */
  const phoneOf = person =>
    openPhone(browser, clinic, {
      as: person?.user,
      onProblem: problem => problems.push(problem),
    });

  return { clinic, phoneOf };
};
