import { screen, waitFor } from '@testing-library/react-native';
import { ALDER_HOUSE } from '../../builders/catalog';
import { insertTopics } from '../../builders/topics';
import { openApp, openTab, tap, type } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let member, provider, visit;

const openPreparation = async ({ topics = ['Cramps'], ...details } = {}) => {
  ({ member, provider, visit } = await clinic.bookedVisit(details));
  await insertTopics(clinic.context, visit, topics);
  const app = await openApp(clinic, { as: member });
  await tap(/^\d topics?$/);
  return app;
};

const seenByProvider = async () =>
  (await provider.get(`/appointments/${visit.id}/preparation`)).body;

test('a topic that could not be saved is there when the sheet reopens', async () => {
  await openPreparation();
  await tap('Add something else');
  await type('Your topic', 'a'.repeat(201));
  await tap('Add to my list');
  await screen.findByText('Use 200 characters or fewer.');
  await tap('Close');

  await tap('Add something else');

  expect(screen.getByLabelText('Your topic')).toHaveDisplayValue(
    'a'.repeat(201),
  );
});

test('topics can be read offline, though their visit was never opened', async () => {
  ({ member, visit } = await clinic.bookedVisit());
  await insertTopics(clinic.context, visit, ['Cramps']);
  const app = await openApp(clinic, { as: member });
  await screen.findByText('1 topic');
  await app.goOffline();

  await tap('1 topic');

  expect(await screen.findByText('Cramps')).toBeOnTheScreen();
});

test('a full list says why nothing can be added', async () => {
  await openPreparation({ topics: [...'abcde'] });

  expect(await screen.findByText(/room for 5 topics/)).toBeOnTheScreen();
});

test('a topic is removed after asking', async () => {
  await openPreparation();
  await tap('Edit Cramps');
  await tap('Remove');

  await tap('Remove topic');

  expect(await screen.findByText('Add a topic')).toBeOnTheScreen();
});

test('a counseling topic says that only mental health providers read it', async () => {
  await openPreparation({ serviceId: 'adhd' });

  await tap('Add something else');

  expect(screen.getByText(/other mental health providers/)).toBeOnTheScreen();
});

test('two comfort choices tapped in quick succession are both saved', async () => {
  await openPreparation({ locationId: ALDER_HOUSE });

  await tap('Talk first', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Talk first', checked: true });
  await tap('Chaperone', 'checkbox');

  await waitFor(async () =>
    expect((await seenByProvider()).visitComfort).toMatchObject({
      choices: ['talk_first', 'chaperone'],
    }),
  );
});

test('a member’s first comfort preferences become their usual ones', async () => {
  await openPreparation();
  await tap('More comfort preferences');
  await tap(/^Insert the speculum myself/, 'checkbox');

  await tap('Save preferences');

  await waitFor(async () =>
    expect((await seenByProvider()).usualComfort.choices).toEqual([
      'own_speculum',
    ]),
  );
});

test('one question can be answered and the rest skipped', async () => {
  await openPreparation();
  await tap(/^A few questions/);
  await tap('Switch', 'radio');

  await tap('Save answers');

  expect(await screen.findByText('1 of 4 answered')).toBeOnTheScreen();
});

test('a saved story shows as shared on the visit', async () => {
  await openPreparation();
  await tap(/^My story/);
  await type('My history', 'Pain since 15');

  await tap('Save my story');

  expect(await screen.findByText('Shared with Dr. Okafor')).toBeOnTheScreen();
});

test('leaving a half-written story asks first', async () => {
  await openPreparation();
  await tap(/^My story/);
  await type('My history', 'Pain since');

  await tap('Close');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a booked visit shows how to prepare', async () => {
  ({ member } = await clinic.bookedVisit({
    serviceId: 'uti',
    locationId: ALDER_HOUSE,
  }));
  await openApp(clinic, { as: member });
  await openTab('Visits');

  await tap(/UTI treatment/);

  expect(
    await screen.findByText(/^Arrive at the clinic able to pee/),
  ).toBeOnTheScreen();
});

test('“I’m here” tells the provider', async () => {
  ({ member } = await clinic.bookedVisit({
    locationId: ALDER_HOUSE,
    startsInHours: 0.25,
  }));
  await openApp(clinic, { as: member });

  await tap('I’m here');

  expect(
    await screen.findByText('Dr. Okafor can see that you’re here.'),
  ).toBeOnTheScreen();
});
