import { randomUUID } from 'node:crypto';
import { at, book, cancel, hold, openStarts, pay } from '../../support/booking';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let member, other, provider;

beforeEach(async () => {
  member = await clinic.memberWithCard();
  other = await clinic.memberWithCard();
  provider = await clinic.provider({ hours: { from: 9, to: 17 } });
});

test('a hold lasts ten minutes', async () => {
  const { body } = await hold(member, provider, at('10:00'));

  expect(body).toMatchObject({
    status: 'held',
    holdExpiresAt: '2027-01-07T14:10:00.000Z',
  });
});

test('a time inside someone else’s hold was just taken', async () => {
  await hold(other, provider, at('10:00'), { serviceId: 'adhd' });

  expect(await hold(member, provider, at('10:30'))).toMatchObject({
    status: 409,
    body: { message: 'This time was just taken.' },
  });
});

test('the time right after a hold stays open', async () => {
  await hold(other, provider, at('10:00'), { serviceId: 'adhd' });

  expect(await openStarts(member)).toContain(at('11:00'));
});

test('200 racing requests for overlapping times give one hold', async () => {
  const members = await Promise.all(
    Array.from({ length: 200 }, () => clinic.member()),
  );
  const times = ['10:00', '10:15', '10:30'];

  const replies = await Promise.all(
    members.map((racer, index) =>
      hold(racer, provider, at(times[index % 3]), { serviceId: 'adhd' }),
    ),
  );

  expect(
    replies.map(reply => reply.body.code ?? reply.body.status).sort(),
  ).toEqual(['held', ...Array(199).fill('time_taken')]);
});

test('a double tap gets the same hold', async () => {
  const details = { clientKey: randomUUID() };

  const [first, second] = await Promise.all([
    hold(member, provider, at('10:00'), details),
    hold(member, provider, at('10:00'), details),
  ]);

  expect(second.body).toMatchObject({ status: 'held', id: first.body.id });
});

test('a new hold releases the member’s earlier one', async () => {
  await hold(member, provider, at('10:00'));

  await hold(member, provider, at('13:00'));

  expect(await openStarts(other)).toContain(at('10:00'));
});

test('a new hold waits for a payment that is being confirmed', async () => {
  clinic.gateway.behavior = 'loses_reply';
  await book(member, provider, at('10:00'));

  const { body } = await hold(member, provider, at('13:00'));

  expect(body.code).toBe('payment_pending');
});

test('going back releases the hold', async () => {
  const held = await hold(member, provider, at('10:00'));

  await member.delete(`/holds/${held.body.id}`);

  expect(await openStarts(other)).toContain(at('10:00'));
});

test('releasing leaves a booked visit alone', async () => {
  const visit = await book(member, provider, at('10:00'));

  await member.delete(`/holds/${visit.id}`);

  expect((await member.get(`/appointments/${visit.id}`)).body.status).toBe(
    'booked',
  );
});

test('a lapsed hold gives way before any sweep', async () => {
  await hold(other, provider, at('10:00'));
  clinic.clock.advance({ minutes: 10 });

  expect((await hold(member, provider, at('10:00'))).status).toBe(200);
});

test.each([
  [599, 200],
  [600, 409],
])('paying after %i seconds answers %i', async (seconds, status) => {
  const held = await hold(member, provider, at('10:00'));
  clinic.clock.advance({ seconds });

  expect((await pay(member, held.body)).status).toBe(status);
});

test('a cancelled time can be booked by someone else', async () => {
  await cancel(member, await book(member, provider, at('14:00')));

  expect(await book(other, provider, at('14:00'))).toMatchObject({
    status: 'booked',
  });
});

test('a member can’t be in two visits at once', async () => {
  await book(member, provider, at('10:00'));
  const colleague = await clinic.provider({ hours: {} });

  expect((await hold(member, colleague, at('10:15'))).body.code).toBe(
    'time_unavailable',
  );
});

test.each([
  ['outside the hours', at('08:00')],
  ['off the grid', at('10:05')],
  ['a second before the grid', at('09:59:59')],
  ['under two hours away', at('10:45', '2027-01-07')],
  ['over 90 days away', at('12:00', '2027-04-07')],
])('a time %s can’t be held', async (_why, start) => {
  expect((await hold(member, provider, start)).body.code).toBe(
    'time_unavailable',
  );
});

test('a virtual visit needs a license where the member will be', async () => {
  const { body } = await hold(member, provider, at('10:00'), { state: 'tx' });

  expect(body.message).toBe(
    'This provider isn’t licensed in Texas. Choose another.',
  );
});

test('an exam is never sold as video', async () => {
  const { body } = await hold(member, provider, at('10:00'), {
    serviceId: 'well-woman-exam',
  });

  expect(body.message).toBe('This visit takes place in person only.');
});

test('a member under a service’s minimum age can’t hold it', async () => {
  await clinic.db.updateTable('services').set({ minAge: 18 }).execute();
  const teenager = await clinic.member({ dateOfBirth: '2009-01-08' });

  expect((await hold(teenager, provider, at('10:00'))).body.code).toBe(
    'too_young',
  );
});
