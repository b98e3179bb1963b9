import { screen, waitFor } from '@testing-library/react-native';
import { memberInCare } from '../../support/chart';
import { openApp, tap, type } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';
import { openChart } from './steps';

/** The end of an address that the server can't answer for now. */
let failingPath;

const clinic = setUpClinic({
  extend: api =>
    api.addHook('onRequest', async ({ url }, reply) => {
      if (failingPath && url.endsWith(failingPath)) {
        return reply.code(503).send();
      }
    }),
});

let care;
let counselor;

beforeEach(async () => {
  failingPath = null;
  care = await memberInCare(clinic);
  counselor = await care.addCounselor();
});

describe('editing a record', () => {
  let record;

  beforeEach(async () => {
    record = await care.add.record({ title: 'Cramps' });
    await openChart(clinic, care.provider, 'Records');
    await tap(/^Cramps/);
    await type('In plain words', 'My wording.');
  });

  const colleagueSaves = () =>
    counselor.put(`${care.chart}/records/${record.id}`, {
      ...record,
      plainSummary: 'Their wording.',
    });

  test('a colleague’s save is reported, and the typing is kept', async () => {
    await colleagueSaves();

    expect(
      await screen.findByText(/^Leila Haddad changed this/),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('My wording.')).toBeOnTheScreen();
  });

  test('a provider who has read the colleague’s version can replace it', async () => {
    await colleagueSaves();
    await tap('See the change');
    await tap('Go on with mine');

    await tap('Save record');

    expect(await screen.findByText('My wording.')).toBeOnTheScreen();
  });

  test('deleting it asks once, and returns to the chart without it', async () => {
    await tap('Delete');

    await tap('Delete record');

    await screen.findByText('Member chart');
    await waitFor(() =>
      expect(screen.queryByText('Cramps')).not.toBeOnTheScreen(),
    );
  });
});

describe('adding an action item', () => {
  beforeEach(async () => {
    const goal = await counselor.add.goal({ title: 'Calmer evenings' });
    await counselor.add.item(goal, { text: 'Try 5 slow breaths' });
    await counselor.add.caution('No weight goals');

    await openChart(clinic, care.provider, 'Plan');
    await tap('Add an action item');
    await type('What to do', 'Take a short walk');
    await tap('Calmer evenings', 'radio');
  });

  test('the team’s items are in view', () => {
    expect(screen.getByText('Try 5 slow breaths')).toBeOnTheScreen();
  });

  test('it joins the plan once the caution is acknowledged', async () => {
    await tap('Acknowledge: No weight goals');
    await screen.findByText(/Acknowledged/);

    await tap('Save action item');

    expect(await screen.findByText(/0 of 2 done/)).toBeOnTheScreen();
  });
});

test('cautions that did not load are not taken for none', async () => {
  failingPath = '/cautions';

  await openChart(clinic, care.provider);

  expect(await screen.findByText('Cautions')).toBeOnTheScreen();
});

test('a chart is not shown without its allergies', async () => {
  failingPath = '/records';
  await openApp(clinic, { as: care.provider });
  await tap('Your members');

  await tap(/^Noa/);

  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
});

test('a caution that a provider sets shows on the plan', async () => {
  await openChart(clinic, care.provider, 'Plan');

  await tap('New caution');
  await tap('No weight goals');
  await tap('Set caution');

  expect(await screen.findByText('Caution from you')).toBeOnTheScreen();
});

test('a next step added to a summary is an item in the member’s plan', async () => {
  const { member, provider } = care;
  const { visit } = await clinic.bookedVisit({
    member,
    provider,
    status: 'completed',
    startsInHours: -1,
  });
  await care.add.goal({ title: 'Easier periods' });
  await openApp(clinic, { as: provider });
  await tap(/^Finish the summary for Noa/);

  await tap('Add a next step');
  await type('What to do', 'Try a heat patch');
  await tap('Easier periods', 'radio');
  await tap('Save action item');

  await screen.findByText('Try a heat patch');
  expect(await care.itemsSeenBy(member)).toMatchObject([
    { text: 'Try a heat patch', visitId: visit.id },
  ]);
});
