import { openTab, see, tap, type } from '../../dev/browser/openPhone';
import { ALDER_HOUSE } from '../builders/catalog';
import { insertTopics } from '../builders/topics';
import { setUpJourney } from '../support/setUpJourney';

const { clinic, phoneOf } = setUpJourney();

const meet = async (details = {}) => {
  const { member, provider, visit } = await clinic.bookedVisit({
    locationId: ALDER_HOUSE,
    startsInHours: 0.25,
    ...details,
  });
  await insertTopics(clinic.context, visit, ['Would an IUD suit me?']);

  const [noa, doctor] = await Promise.all([phoneOf(member), phoneOf(provider)]);
  await tap(doctor, /1 topic/);
  return { noa, doctor };
};

test('a new topic reaches the open brief, and the member sees that it was read', async () => {
  const { noa, doctor } = await meet();

  await tap(noa, '1 topic');
  await tap(noa, 'Add something else');
  await type(noa, 'Your topic', 'Could it change my mood?');
  await tap(noa, 'Add to my list');
  await see(doctor, 'Could it change my mood?');
  await noa.getByLabel('Edit Could it change my mood?').waitFor();

  expect(await see(noa, 'has read your list')).toBe(
    'Dr. Okafor has read your list.',
  );
});

test('a long delay appears on Home with the offer of a free change', async () => {
  const { noa, doctor } = await meet();
  await see(noa, 'I’m here');

  await tap(doctor, 'Running late?');
  await tap(doctor, '20 min', 'radio');
  await tap(doctor, 'Tell Noa');

  expect(await see(noa, 'Now starting around 9:35 AM')).toContain('for free');
});

test('a topic comes back answered in the member’s summary', async () => {
  const { noa, doctor } = await meet({ status: 'in_progress' });

  await tap(doctor, 'Summary and note');
  await type(doctor, 'Would an IUD suit me?', 'Yes, either kind would.');
  await type(doctor, 'When to seek help', 'A fever or severe pain.');
  await tap(doctor, 'Review and send');
  await tap(doctor, 'Send to Noa');
  await openTab(noa, 'Visits');
  await openTab(noa, 'Past');
  await tap(noa, /^Birth control, /);
  await tap(noa, 'After-visit summary');

  expect(await see(noa, 'either kind')).toBe('Yes, either kind would.');
});
