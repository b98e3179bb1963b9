import { itemsOfPlan } from '@andante/contract/plan';
import { screen, waitFor } from '@testing-library/react-native';
import { chartWriter } from '../../builders/chart';
import { insertTopics } from '../../builders/topics';
import { openApp, openTab, tap, type } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let member, provider, visit, path;

beforeEach(async () => {
  provider = await clinic.provider({ hours: { from: 9, to: 10 } });
  ({ member, visit } = await clinic.bookedVisit({
    provider,
    status: 'completed',
    startsInHours: -1,
  }));
  await insertTopics(clinic.context, visit, ['Cramps']);
  path = `/appointments/${visit.id}`;
});

describe('the provider', () => {
  const startWriting = async (phone?) => {
    const app = await openApp(clinic, phone ? { phone } : { as: provider });
    await tap(/^Finish the summary for Noa/);
    await screen.findByLabelText('Private note');
    return app;
  };
  const savedNote = async () =>
    (await provider.get(`${path}/draft`)).body.draft.note;

  test('has a draft saved on leaving', async () => {
    await startWriting();
    await type('Private note', 'Consider a scan.');

    await tap('Back');

    await waitFor(async () =>
      expect(await savedNote()).toBe('Consider a scan.'),
    );
  });

  test('finds what was typed offline after a restart', async () => {
    const app = await startWriting();
    await app.goOffline();
    await type('Cramps', 'Try heat.');
    await screen.findByText('Kept on this phone only, for now');
    await app.putAway();
    await app.quit();
    await app.goOnline();
    await app.bringBack();

    await startWriting(app.phone);

    expect(screen.getByLabelText('Cramps')).toHaveDisplayValue('Try heat.');
  });

  test('is told beside an answer that it is too long', async () => {
    await startWriting();
    await type('Cramps', 'a'.repeat(2001));

    await tap('Review and send');

    expect(
      await screen.findByText('Use 2,000 characters or fewer.'),
    ).toBeOnTheScreen();
  });
});

describe('the member', () => {
  const SUMMARY = { overview: 'All is well.', seekHelp: 'A fever.' };

  const openSummary = async () => {
    await openApp(clinic, { as: member });
    await openTab('Visits');
    await openTab('Past');
    await tap(/^Birth control, /);
    await tap('After-visit summary');
  };

  test('is told when the summary isn’t ready', async () => {
    await openSummary();

    expect(await screen.findByText('It’s on its way')).toBeOnTheScreen();
  });

  test('ticks a next step in the summary, and the provider sees it done', async () => {
    const add = chartWriter(clinic.context, member.id, provider.id);
    await add.item(await add.goal(), {
      text: 'Try heat',
      appointmentId: visit.id,
    });
    await provider.put(`${path}/summary`, SUMMARY);
    await openSummary();

    await tap('Try heat', 'checkbox');

    await waitFor(async () => {
      const plan = await provider.get(`/charts/${member.id}/plan`);
      expect(itemsOfPlan(plan.body)).toMatchObject([
        { doneAt: clinic.clock.now().toISOString() },
      ]);
    });
  });

  test('is offered follow-up times around the advised day', async () => {
    await provider.put(`${path}/summary`, { ...SUMMARY, followUpWeeks: 6 });
    await openSummary();

    await tap('Book follow-up');

    expect(
      await screen.findByRole('radio', { name: /^Mon, Feb 15 at 9:00 AM/ }),
    ).toBeOnTheScreen();
  });
});
