import { see, tap, type } from '../../dev/browser/openPhone';
import { setUpJourney } from '../support/setUpJourney';

const { clinic, phoneOf } = setUpJourney();

const openMembersPhone = async () => {
  await clinic.provider({ hours: { weekdays: [5] } });
  return phoneOf(await clinic.memberWithCard());
};

const reachTheCheck = async page => {
  await tap(page, 'Book a visit');
  await type(page, 'Search a symptom or visit', 'burns when I pee');
  await tap(page, /^UTI treatment/);
  await tap(page, 'See times');
};

const reportFever = async page => {
  await tap(page, /^Burning pee with a fever/, 'checkbox');
  await tap(page, 'See what to do now');
  await see(page, 'Go to urgent care today');
};

const appointments = () =>
  clinic.db
    .selectFrom('appointments')
    .select(['serviceId', 'status'])
    .execute();

test('“burns when I pee” leads to a booked UTI visit', async () => {
  const page = await openMembersPhone();
  await reachTheCheck(page);

  await tap(page, 'None of these apply');
  await tap(page, 'Tomorrow at 9:00 AM with Dr. Okafor', 'radio');
  await tap(page, 'Continue');
  await tap(page, 'Confirm and pay $90');
  await see(page, 'You’re booked, Noa');

  expect(await appointments()).toEqual([
    { serviceId: 'uti', status: 'booked' },
  ]);
});

test('with a fever it leads to urgent advice, with no hold and no charge', async () => {
  const page = await openMembersPhone();
  await reachTheCheck(page);

  await reportFever(page);

  expect(await appointments()).toEqual([]);
  expect(clinic.gateway.ledger).toEqual([]);
});

test('no request carries the search or the answers', async () => {
  const page = await openMembersPhone();
  const sent = [];
  page.on('request', request =>
    sent.push(`${request.url()} ${request.postData()}`),
  );

  await reachTheCheck(page);
  await reportFever(page);

  expect(sent).not.toEqual([]);
  expect(sent.join()).not.toMatch(/burn|fever|\buti\b/i);
});
