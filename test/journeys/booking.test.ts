import { choose, pickDate, see, tap, type } from '../../dev/browser/openPhone';
import { FRIDAY_MORNINGS } from '../support/booking';
import { setUpJourney } from '../support/setUpJourney';
import { chooseTime, signInWithMailedCode } from './steps';

const { clinic, phoneOf } = setUpJourney();
const BOOKED = 'You’re booked, Noa';
let provider;

beforeEach(async () => {
  provider = await clinic.provider({ hours: FRIDAY_MORNINGS });
});

test('a new member signs up with a mailed code and books a visit', async () => {
  const page = await phoneOf();

  await signInWithMailedCode(page, clinic, 'new@clinic.invalid');
  await type(page, 'Preferred name', 'Noa');
  await pickDate(page, 'Birth date', '2003-03-14');
  await choose(page, 'State', 'New York');
  await tap(page, 'I agree to care by telehealth', 'checkbox');
  await tap(page, 'I accept the privacy terms', 'checkbox');
  await tap(page, 'Finish setting up');

  await chooseTime(page);
  await tap(page, 'Add a card to book');
  await type(page, 'Card number', '4242424242424242');
  await type(page, 'Expiry', '0829');
  await type(page, 'Security code', '123');
  await tap(page, 'Save card');
  await tap(page, 'Confirm and pay $90');
  await tap(page, 'Go to my visits');

  expect(await see(page, 'Fri, 10:00')).toBe('Fri, 10:00–10:30 AM EST');
  expect(clinic.gateway.ledger).toMatchObject([
    { kind: 'charge', amountCents: 9000 },
  ]);
});

test('a member with a saved card books Birth control in six taps', async () => {
  const page = await phoneOf(await clinic.memberWithCard());

  await chooseTime(page);
  await tap(page, 'Confirm and pay $90');

  expect(await see(page, BOOKED)).toBe(BOOKED);
});

test('"Soonest opening" books in four taps', async () => {
  const page = await phoneOf(await clinic.memberWithCard());

  await tap(page, 'Book a visit');
  await tap(page, /^Birth control/);
  await tap(page, /^Soonest opening/);
  await tap(page, 'Confirm and pay $90');

  expect(await see(page, BOOKED)).toBe(BOOKED);
});

test('"Book again" books in four taps, a short check included', async () => {
  const member = await clinic.memberWithCard();
  await clinic.bookedVisit({
    member,
    provider,
    serviceId: 'uti',
    startsInHours: -240,
    status: 'completed',
  });
  const page = await phoneOf(member);

  await tap(page, /^Book again: UTI treatment/);
  await tap(page, 'None of these apply');
  await tap(page, 'Continue');
  await tap(page, 'Confirm and pay $90');

  expect(await see(page, BOOKED)).toBe(BOOKED);
});

describe('searching a symptom', () => {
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
    const page = await phoneOf(await clinic.memberWithCard());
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
    const page = await phoneOf(await clinic.memberWithCard());
    await reachTheCheck(page);

    await reportFever(page);

    expect(await appointments()).toEqual([]);
    expect(clinic.gateway.ledger).toEqual([]);
  });

  test('no request carries the search or the answers', async () => {
    const page = await phoneOf(await clinic.memberWithCard());
    const sent = [];
    page.on('request', request =>
      sent.push(`${request.url()} ${request.postData()}`),
    );

    await reachTheCheck(page);
    await reportFever(page);

    expect(sent).not.toEqual([]);
    expect(sent.join()).not.toMatch(/burn|fever|\buti\b/i);
  });
});
