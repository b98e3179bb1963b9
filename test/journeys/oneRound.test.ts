import { openTab } from '../../dev/browser/openPhone';
import { seedSampleClinic } from '../../dev/sample/seed';
import { setUpJourney } from '../support/setUpJourney';
import { signInWithMailedCode } from './steps';

const { clinic, phoneOf } = setUpJourney();
const NOT_FOR_A_TAB = /^\/(preview|health)/;
let sample;

beforeEach(async () => {
  sample = await seedSampleClinic(clinic.context);
});

/** By the end, the page has drawn what it can, and we have seen each request that it made. */
const untilIdle = page =>
  page.evaluate(async () => {
    for (let turn = 0; turn < 3; turn += 1) {
      await new Promise(resolve => requestAnimationFrame(resolve));
      await fetch('/health');
    }
  });

/** Holds the page's reads back. Each call of the result answers those waiting, and lists their paths. */
const holdRequests = async page => {
  const waiting = [];
  await page.route(
    url => !NOT_FOR_A_TAB.test(url.pathname),
    route =>
      route.request().method() === 'GET'
        ? waiting.push(route)
        : route.continue(),
  );

  const answer = async route => {
    await route.continue();
    await (await route.request().response())?.finished();
    return route.request().url().replace(clinic.url, '');
  };

  return async () => {
    await untilIdle(page);
    return Promise.all(waiting.splice(0).map(answer));
  };
};

/** Signs in on a new phone and opens each tab. Lists what a tab asked for only after its first answers. */
const lateRequestsOf = async (name, tabs) => {
  const { email } = await sample.user(name);
  const page = await phoneOf();
  const answerRound = await holdRequests(page);

  await signInWithMailedCode(page, clinic, email);

  const asked = new Set();
  const late = [];
  for (const tab of tabs) {
    await openTab(page, tab);
    const first = await answerRound();
    first.forEach(path => asked.add(path));

    // A socket that connects, or brings news, has the app ask again for what it already shows.
    const second = await answerRound();
    late.push(
      ...second.filter(path => !asked.has(path)).map(path => `${tab}: ${path}`),
    );
  }
  return late;
};

test.each([
  ['member', 'noa', ['Home', 'Visits', 'Chat', 'My Health', 'Community']],
  ['provider', 'okafor', ['Staff', 'Community', 'Profile']],
  ['coordinator', 'tess', ['Staff']],
  ['editor', 'ines', ['Staff']],
])(
  'each of the %s’s tabs needs one round of requests',
  async (_role, name, tabs) => {
    expect(await lateRequestsOf(name, tabs)).toEqual([]);
  },
);
