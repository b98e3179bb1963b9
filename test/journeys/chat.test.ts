import { openTab, see, tap, type } from '../../dev/browser/openPhone';
import { pickPhoto } from '../../dev/browser/pickPhoto';
import { FRIDAY_MORNINGS, TEN_TOMORROW } from '../support/booking';
import { say } from '../support/chat';
import { setUpJourney } from '../support/setUpJourney';
import { chooseTime } from './steps';

const { clinic, phoneOf } = setUpJourney();
let provider;

beforeEach(async () => {
  provider = await clinic.provider({ hours: FRIDAY_MORNINGS });
});

const chatOf = async member => {
  const page = await phoneOf(member);
  await openTab(page, 'Chat');
  return page;
};

const askToBook = async member => {
  const noa = await chatOf(member);
  await type(noa, 'Message', 'Could you book a visit?');
  await tap(noa, 'Send');

  const tess = await phoneOf(await clinic.coordinator());
  await tap(tess, /Could you book a visit/);
  return { noa, tess };
};

test('a refill goes from member to coordinator to provider and back', async () => {
  const { member } = await clinic.bookedVisit({ provider });
  const noa = await chatOf(member);
  await tap(noa, 'Prescription refill');
  await type(noa, 'Medication name', 'Norethindrone 0.35 mg');
  await type(noa, 'Pharmacy', 'Fernhill Pharmacy');
  await pickPhoto(noa);
  await see(noa, 'Photo added');
  await tap(noa, 'Send refill request');

  const tess = await phoneOf(await clinic.coordinator());
  await tap(tess, 'Send to Dr. Okafor');
  await noa.getByLabel('Refill status: Sent to provider').waitFor();

  const okafor = await phoneOf(provider);
  await tap(okafor, /refill/i);
  await tap(okafor, 'Photo of the label');
  await tap(okafor, 'Close photo');
  await tap(okafor, 'Approve');
  await tap(okafor, 'Approve refill');

  expect(await see(noa, 'Approved by')).toBe('Approved by Dr. Okafor');
});

test('a coordinator books on a member’s behalf, and it shows in the thread', async () => {
  const { noa, tess } = await askToBook(await clinic.memberWithCard());

  await chooseTime(tess);
  await tap(tess, /agreed to this time/, 'checkbox');
  await tap(tess, /^Confirm and pay/);

  expect(
    await noa.getByRole('button', { name: /^Visit booked/ }).innerText(),
  ).toContain('Fri, Jan 8 at 10:00\u00A0AM EST');
  expect(clinic.gateway.ledger).toMatchObject([
    { kind: 'charge', amountCents: 9000 },
  ]);
});

test('a member with no saved card gets a card that opens the agreed time', async () => {
  const { noa, tess } = await askToBook(await clinic.member());
  await chooseTime(tess);
  await tap(tess, 'Send as a suggested visit');

  await tap(noa, /^Suggested visit/);

  expect(await see(noa, 'Add a card to')).toBe('Add a card to book');
});

test('a suggested visit opens its times', async () => {
  const { noa, tess } = await askToBook(await clinic.member());
  await tap(tess, 'Suggest a visit');
  await tap(tess, /^Birth control/);
  await tap(tess, 'Send');

  await tap(noa, /^Suggested visit/);

  expect(await noa.getByRole('radio', { name: TEN_TOMORROW }).innerText()).toBe(
    '10:00\u00A0AM',
  );
});

test('scrolling up pages in the oldest message', async () => {
  const member = await clinic.member();
  for (let number = 1; number <= 70; number += 1) {
    await say(member, `Message ${number}`);
  }
  const noa = await chatOf(member);
  const oldest = noa.getByText('Message 1', { exact: true });

  await noa.getByText('Message 70').hover();
  while ((await oldest.count()) === 0) {
    await noa.mouse.wheel(0, -600);
  }

  expect(await see(noa, /^Today$/)).toBe('Today');
});
