import { at, book, cancel, move } from '../../support/booking';
import { ownThread, say } from '../../support/chat';
import type { Person } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let tess: Person;
let omar: Person;

beforeEach(async () => {
  tess = await clinic.coordinator();
  omar = await clinic.coordinator({ preferredName: 'Omar Siddiqui' });
});

const changesIn = async (member: Person) =>
  (await ownThread(member)).messages.map(
    ({ booking, sender }) => `${booking?.change} by ${sender.name}`,
  );

test('a move shows in the thread with who made it', async () => {
  const member = await clinic.memberWithCard();
  const provider = await clinic.provider({ hours: {} });
  const visit = await book(member, provider, at('10:00'));

  await move(omar, visit, provider, at('11:00'));

  expect(await changesIn(member)).toEqual(['moved by Omar Siddiqui']);
});

test('a late cancellation and its waived fee both show in the thread', async () => {
  const { member, visit } = await clinic.bookedVisit({ startsInHours: 3 });
  await cancel(tess, visit, { acceptsNoRefund: true });

  await omar.post(`/appointments/${visit.id}/waive-fee`, {
    reason: 'Family emergency',
  });

  expect(await changesIn(member)).toEqual([
    'cancelled by Tess Marlow',
    'fee_waived by Omar Siddiqui',
  ]);
});

test('changing a booking doesn’t count as answering the member', async () => {
  const { member, visit } = await clinic.bookedVisit();
  const question = await say(
    member,
    'Please cancel. Also, is this rash normal?',
  );

  await cancel(tess, visit);

  expect((await tess.get(`/inbox/${member.id}`)).body.waitingSince).toBe(
    question.body.sentAt,
  );
});

test('a member whose visit staff cancelled is listed to phone', async () => {
  const member = await clinic.member({ phone: '+15185550142' });
  const { visit } = await clinic.bookedVisit({ member });

  await cancel(tess, visit);

  expect((await omar.get('/inbox/to-phone')).body.items).toMatchObject([
    { id: visit.id, phone: '+15185550142' },
  ]);
});

test('a member who has seen the change needs no call', async () => {
  const { member, visit } = await clinic.bookedVisit();
  await cancel(tess, visit);

  await member.post(`/appointments/${visit.id}/change-seen`);

  expect((await tess.get('/inbox/to-phone')).body.items).toEqual([]);
});
