import { at, book, hold, openStarts, pay } from '../../support/booking';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let member, provider, held;

beforeEach(async () => {
  member = await clinic.memberWithCard();
  provider = await clinic.provider({ hours: {} });
  held = (await hold(member, provider, at('10:00'))).body;
});

const moneyMoved = () =>
  clinic.gateway.ledger.map(entry => `${entry.kind} ${entry.amountCents}`);
const upcoming = async () =>
  (await member.get('/appointments', { when: 'upcoming' })).body.items;

const payWhileGateway = async behavior => {
  clinic.gateway.behavior = behavior;
  const reply = await pay(member, held);
  clinic.gateway.behavior = 'works';
  return reply;
};

test('paying books the visit', async () => {
  await pay(member, held);

  expect(await upcoming()).toMatchObject([
    {
      status: 'booked',
      payment: {
        status: 'succeeded',
        amountCents: 9000,
        card: { last4: '4242' },
      },
    },
  ]);
});

test('a hold is in no list', async () => {
  expect([
    await upcoming(),
    (await member.get('/appointments', { when: 'past' })).body.items,
  ]).toEqual([[], []]);
});

test('a double tap makes one charge', async () => {
  await Promise.all([pay(member, held), pay(member, held)]);

  expect(moneyMoved()).toEqual(['charge 9000']);
});

test('a declined card says so', async () => {
  expect(await payWhileGateway('declines')).toMatchObject({
    status: 402,
    body: { code: 'payment_declined' },
  });
});

test('a declined card frees the time', async () => {
  await payWhileGateway('declines');

  expect(await openStarts(await clinic.member())).toContain(at('10:00'));
});

test('a gateway timeout is pending, not failed', async () => {
  expect((await payWhileGateway('loses_reply')).body.outcome).toBe('pending');
});

test('asking again after a timeout makes no second charge', async () => {
  await payWhileGateway('loses_reply');

  const { body } = await pay(member, held);

  expect([body.outcome, moneyMoved()]).toEqual(['booked', ['charge 9000']]);
});

test('the sweep books a visit whose member left during a timeout', async () => {
  await payWhileGateway('loses_reply');
  await member.delete(`/holds/${held.id}`);
  clinic.clock.advance({ minutes: 20 });

  await clinic.sweep();

  expect(await upcoming()).toMatchObject([{ id: held.id, status: 'booked' }]);
});

test('a payment begun in the last seconds keeps the time for two more minutes', async () => {
  clinic.clock.advance({ seconds: 595 });
  await payWhileGateway('loses_reply');
  clinic.clock.advance({ seconds: 119 });

  expect(
    (await hold(await clinic.member(), provider, at('10:00'))).status,
  ).toBe(409);
});

test('a charge confirmed after someone else took the time is refunded once', async () => {
  clinic.clock.advance({ seconds: 595 });
  await payWhileGateway('loses_reply');
  clinic.clock.advance({ minutes: 5 });
  await book(await clinic.memberWithCard(), provider, at('10:00'));

  await Promise.all([clinic.sweep(), pay(member, held)]);

  expect([await upcoming(), moneyMoved()]).toEqual([
    [],
    ['charge 9000', 'charge 9000', 'refund 9000'],
  ]);
});

test('another member’s card can’t be used', async () => {
  const other = await clinic.memberWithCard();

  expect((await pay({ ...member, card: other.card }, held)).body.message).toBe(
    'Choose a card to pay with.',
  );
});

test('a coordinator can’t charge without the member’s agreement', async () => {
  const coordinator = await clinic.coordinator();

  expect(
    (await pay({ ...coordinator, card: member.card }, held)).body.fields,
  ).toHaveProperty('memberAgreed');
});

describe('cards', () => {
  const addCard = async () =>
    (
      await member.post('/payment-methods', {
        token: 'card_4444',
        brand: 'Mastercard',
        last4: '4444',
        expiryMonth: 1,
        expiryYear: 2030,
      })
    ).body;

  test('a new card becomes the default', async () => {
    expect(await addCard()).toMatchObject([
      { last4: '4444', isDefault: true },
      { isDefault: false },
    ]);
  });

  test('a card’s token is never sent back', async () => {
    expect((await addCard())[0]).toEqual({
      id: expect.any(String),
      brand: 'Mastercard',
      last4: '4444',
      expiryMonth: 1,
      expiryYear: 2030,
      isDefault: true,
    });
  });

  test('the default can be changed', async () => {
    await addCard();

    expect(
      (await member.post(`/payment-methods/${member.card.id}/default`)).body,
    ).toMatchObject([{ last4: '4242', isDefault: true }, { isDefault: false }]);
  });

  test('removing the default passes it on', async () => {
    const [added] = await addCard();

    expect(
      (await member.delete(`/payment-methods/${added.id}`)).body,
    ).toMatchObject([{ last4: '4242', isDefault: true }]);
  });
});
