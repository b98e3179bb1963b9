import { screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from '@andante/contract/time';
import { createFakePhone } from '../../fakes/phone/phone';
import {
  at,
  FRIDAY_MORNINGS,
  hold,
  openStarts,
  TEN_TOMORROW,
} from '../../support/booking';
import { openApp, tap, type } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';
import {
  continueWith,
  goTo,
  holdTenTomorrow,
  openTimes,
  see,
} from '../../support/bookingSteps';

const clinic = setUpClinic();
const REASON = 'I keep missing pills.';
const BOOKED = 'You’re booked, Noa';
let member;
let provider;

beforeEach(async () => {
  clinic.gateway.billing = 'card';
  member = await clinic.memberWithCard();
  provider = await clinic.provider({ hours: FRIDAY_MORNINGS });
});

const bookedReasons = async () => {
  const visits = await clinic.db
    .selectFrom('appointments')
    .select('reason')
    .where('status', '=', 'booked')
    .execute();
  return visits.map(visit => visit.reason);
};

describe('the hold', () => {
  test('going back releases it', async () => {
    const other = await clinic.member();
    await holdTenTomorrow(clinic, member);

    await tap('Back');

    await waitFor(async () =>
      expect(await openStarts(other)).toContain(at('10:00')),
    );
  });

  test('counts down truly on a phone whose clock is 20 minutes fast', async () => {
    const clock = { now: () => addMinutes(clinic.clock.now(), 20) };
    const app = await holdTenTomorrow(
      clinic,
      member,
      createFakePhone({ url: clinic.url, clock }),
    );

    clinic.clock.advance({ seconds: 48 });
    await app.bringBack();

    expect(await see('9:12 left')).toBeOnTheScreen();
  });

  test('a time that was just taken leads back to a list without it', async () => {
    await openApp(clinic, { as: member });
    await openTimes();
    await screen.findByLabelText(TEN_TOMORROW);
    await hold(await clinic.member(), provider, at('10:00'));

    await continueWith(TEN_TOMORROW);
    await see('This time was just taken.');
    await tap('Choose another time');

    await see('Choose a time');
    await waitFor(() =>
      expect(screen.queryAllByLabelText(TEN_TOMORROW).length).toBe(0),
    );
  });

  test('holding again after it expired keeps the reason', async () => {
    await holdTenTomorrow(clinic, member);
    await type('Reason for your visit', REASON);
    clinic.clock.advance({ minutes: 11 });
    await tap('Confirm and pay $90');

    await tap('Hold this time again');
    await see('10:00 left');
    await tap('Confirm and pay $90');

    await see(BOOKED);
    expect(await bookedReasons()).toEqual([REASON]);
  });
});

describe('paying', () => {
  test('after a decline, a new card books the visit with the reason kept', async () => {
    await holdTenTomorrow(clinic, member);
    await type('Reason for your visit', REASON);
    clinic.gateway.behavior = 'declines';
    await tap('Confirm and pay $90');

    await tap('Use another card');
    clinic.gateway.behavior = 'works';
    await tap('Add a card');
    await type('Card number', '5555555555554444');
    await type('Expiry', '0829');
    await type('Security code', '123');
    await tap('Save card');
    await see('Mastercard ending 4444');
    await tap('Confirm and pay $90');

    expect(await see(/^Paid with Mastercard ending 4444/)).toBeOnTheScreen();
    expect(await bookedReasons()).toEqual([REASON]);
  });

  test('a payment with no answer is confirmed by itself, with one charge', async () => {
    await holdTenTomorrow(clinic, member);
    clinic.gateway.behavior = 'loses_reply';
    await tap('Confirm and pay $90');
    await see('We’re still confirming this booking');

    clinic.gateway.behavior = 'works';

    await see(BOOKED);
    expect(clinic.gateway.ledger).toMatchObject([
      { kind: 'charge', amountCents: 9000 },
    ]);
  });

  test('a reason of 501 characters is refused beside its field', async () => {
    await holdTenTomorrow(clinic, member);

    await type('Reason for your visit', 'a'.repeat(501));

    expect(await see('Use 500 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Confirm and pay $90')).toBeDisabled();
  });

  test('a visit on the clinic’s bill is never called paid', async () => {
    clinic.gateway.billing = 'clinic';
    await holdTenTomorrow(clinic, await clinic.member());

    await tap('Confirm and book for $90');

    expect(await see('Billed by the clinic · $90')).toBeOnTheScreen();
    expect(screen.queryByText(/paid/i)).toBeNull();
  });
});

describe('saved cards', () => {
  const MASTERCARD = {
    token: 'card_4444',
    brand: 'Mastercard',
    last4: '4444',
    expiryMonth: 8,
    expiryYear: 2029,
  };
  const savedCards = async () => (await member.get('/payment-methods')).body;

  beforeEach(async () => {
    await member.post('/payment-methods', MASTERCARD);
    await openApp(clinic, { as: member });
    await goTo('PaymentMethods');
  });

  test('an older card can be made the default', async () => {
    await tap('Make default: Visa ending 4242');

    await screen.findByLabelText('Make default: Mastercard ending 4444');
    expect((await savedCards())[0]).toMatchObject({
      last4: '4242',
      isDefault: true,
    });
  });

  test('a card is removed after asking', async () => {
    await tap('Remove Mastercard ending 4444');
    await tap('Remove card');

    await waitFor(async () =>
      expect(await savedCards()).toMatchObject([{ last4: '4242' }]),
    );
  });
});
