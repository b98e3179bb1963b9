import { choose, pickDate, see, tap, type } from '../../dev/browser/openPhone';
import { setUpJourney } from '../support/setUpJourney';

const { clinic, phoneOf } = setUpJourney();
const ADDRESS = 'new@clinic.invalid';
const BOOKED = 'You’re booked, Noa';
const TEN_TOMORROW = 'Tomorrow at 10:00 AM with Dr. Okafor';
let provider;

beforeEach(async () => {
  provider = await clinic.provider({
    hours: { weekdays: [5], from: 9, to: 12 },
  });
});

test('a new member signs up with a mailed code and books a visit', async () => {
  const page = await phoneOf();

  await type(page, 'Email', ADDRESS);
  await tap(page, 'Email me a code');
  await see(page, 'Check your email');
  await type(page, '6-digit code', clinic.mailbox.codeFor(ADDRESS));
  await tap(page, 'Continue');
  await type(page, 'Preferred name', 'Noa');
  await pickDate(page, 'Birth date', '2003-03-14');
  await choose(page, 'State', 'New York');
  await tap(page, 'I agree to care by telehealth', 'checkbox');
  await tap(page, 'I accept the privacy terms', 'checkbox');
  await tap(page, 'Finish setting up');

  await tap(page, 'Book a visit');
  await tap(page, /^Birth control/);
  await tap(page, 'See times');
  await tap(page, TEN_TOMORROW, 'radio');
  await tap(page, 'Continue');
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

  await tap(page, 'Book a visit');
  await tap(page, /^Birth control/);
  await tap(page, 'See times');
  await tap(page, TEN_TOMORROW, 'radio');
  await tap(page, 'Continue');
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
