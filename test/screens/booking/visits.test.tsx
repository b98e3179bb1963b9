import { screen, waitFor } from '@testing-library/react-native';
import { at, book, cancel, SEARCH } from '../../support/booking';
import { openApp, openTab, tap, type } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';
import {
  continueWith,
  goTo,
  openVisit,
  savedVisit,
  see,
} from '../../support/bookingSteps';

const clinic = setUpClinic();

describe('a virtual visit from 2:00 to 2:30 PM', () => {
  const TODAY = '2027-01-07';

  const openAppAt = async time => {
    clinic.clock.set(at(time, TODAY));
    const { member } = await clinic.bookedVisit({
      startsAt: new Date(at('14:00', TODAY)),
    });
    return openApp(clinic, { as: member });
  };

  test.each(['14:01', '14:44'])('can be joined from Home at %s', async time => {
    await openAppAt(time);

    expect(await screen.findByLabelText('Join')).toBeEnabled();
  });

  test.each(['14:01', '14:44'])(
    'can be joined from Upcoming at %s',
    async time => {
      await openAppAt(time);

      await openTab('Visits');

      await see('Time set aside for you');
      expect(await screen.findByLabelText('Join')).toBeEnabled();
    },
  );

  test('closes at 14:46 for a member who is still checking their camera', async () => {
    const app = await openAppAt('14:44');
    await tap('Join');
    await screen.findByTestId('own video');

    clinic.clock.advance({ minutes: 2 });
    await app.bringBack();

    expect(await see('This call isn’t open')).toBeOnTheScreen();
  });

  test('is in Past with Join off at 14:46, even with no connection', async () => {
    const app = await openAppAt('14:44');
    await screen.findByLabelText('Join');
    await app.goOffline();

    clinic.clock.advance({ minutes: 2 });
    await openTab('Visits');
    await openTab('Past');
    await tap(/^Birth control, /);

    expect(await screen.findByLabelText('Closed at 2:45 PM')).toBeDisabled();
  });
});

test('a visit that is moved and then cancelled has one charge and one refund', async () => {
  const member = await clinic.memberWithCard();
  await book(
    member,
    await clinic.provider({ hours: { weekdays: [1] } }),
    at('10:00', '2027-01-11'),
  );
  await openVisit(clinic, member);

  await tap('Reschedule');
  await continueWith('Mon, Jan 11 at 4:30 PM with Dr. Okafor');
  await tap('Move to this time');
  await tap('Go to my visits');
  await tap(/^Birth control, Mon, Jan 11 at 4:30 PM/);
  await tap('Cancel visit');
  await tap('Cancel with a full refund');

  await see('Refunded to Visa ending 4242');
  expect(clinic.gateway.ledger).toMatchObject([
    { kind: 'charge', amountCents: 9000 },
    { kind: 'refund', amountCents: 9000 },
  ]);
});

test('a deadline that passes while the cancel sheet is open warns instead of cancelling', async () => {
  const { member, visit } = await clinic.bookedVisit({ startsInHours: 24 });
  await openVisit(clinic, member);
  await tap('Cancel visit');
  await see('You will get a full refund.');

  clinic.clock.advance({ minutes: 1 });
  await tap('Cancel with a full refund');

  expect(await see('You won’t get a refund.')).toBeOnTheScreen();
  expect(await savedVisit(member, visit)).toMatchObject({ status: 'booked' });
});

test('a member can ask to hear of an earlier time', async () => {
  const { member, visit } = await clinic.bookedVisit();
  await openVisit(clinic, member);

  await tap(/^Tell me if an earlier time opens/, 'switch');

  await waitFor(async () =>
    expect((await member.get('/alerts')).body).toMatchObject([
      { movingVisitId: visit.id },
    ]),
  );
});

test('an alert can be stopped from Visits', async () => {
  const member = await clinic.member();
  await member.post('/alerts', { ...SEARCH, state: 'TX' });
  await openApp(clinic, { as: member });
  await openTab('Visits');
  await tap('Watching for 1 opening');

  await tap('Stop watching Birth control');

  expect(await see('No alerts')).toBeOnTheScreen();
});

describe('a visit that the provider cancelled', () => {
  const openAppAfterCancellation = async () => {
    const provider = await clinic.provider({ hours: { weekdays: [1] } });
    const member = await clinic.memberWithCard();
    const { visit } = await clinic.bookedVisit({ member, provider });
    await cancel(provider, visit, { reason: 'I’m unwell.' });
    await openApp(clinic, { as: member });
    return { member, visit };
  };

  test('counts as seen once the member has read why', async () => {
    const { member, visit } = await openAppAfterCancellation();

    await tap('See details');

    await see('I’m unwell.');
    await waitFor(async () =>
      expect(await savedVisit(member, visit)).toMatchObject({
        hasUnseenChange: false,
      }),
    );
  });

  test('is rebooked from Home', async () => {
    await openAppAfterCancellation();

    await tap('Rebook');
    await tap('Continue');
    await tap('Confirm and pay $90');

    expect(await see('You’re booked, Noa')).toBeOnTheScreen();
  });
});

describe('a coordinator, three hours before a visit', () => {
  let member;
  let visit;

  beforeEach(async () => {
    const provider = await clinic.provider({ hours: { weekdays: [1] } });
    ({ member, visit } = await clinic.bookedVisit({
      provider,
      startsInHours: 3,
    }));
  });

  const openAsCoordinator = async () => {
    await openApp(clinic, { as: await clinic.coordinator() });
    await goTo('Visit', { visitId: visit.id });
  };

  test('keeps a move refundable by giving a reason', async () => {
    await openAsCoordinator();

    await tap('Reschedule');
    await continueWith('Mon, Jan 11 at 9:00 AM with Dr. Okafor');
    await type('Reason to waive', 'Her shift changed.');
    await tap('Move to this time');

    await see('The visit has moved');
    expect(await savedVisit(member, visit)).toMatchObject({
      start: at('09:00', '2027-01-11'),
      nonRefundable: false,
    });
  });

  test('refunds a cancellation by giving a reason', async () => {
    await openAsCoordinator();

    await tap('Cancel visit');
    await type('Reason to waive the fee', 'A family emergency.');
    await tap('Cancel with a full refund');

    expect(await see('Refunded to Visa ending 4242')).toBeOnTheScreen();
  });

  test('waives the fee after the member has cancelled', async () => {
    await cancel(member, visit, { acceptsNoRefund: true });
    await openAsCoordinator();

    await tap('Waive the fee');
    await type('Reason', 'A family emergency.');
    await tap('Refund $90');

    expect(await see('Refunded to Visa ending 4242')).toBeOnTheScreen();
  });
});

describe('closing a half-typed card', () => {
  beforeEach(async () => {
    await openApp(clinic, { as: await clinic.member() });
    await goTo('PaymentMethods');
    await tap('Add a card');
    await type('Card number', '5555');
    await tap('Close');
  });

  test('can be taken back with the digits still there', async () => {
    await tap('Keep editing');

    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('5555');
  });

  test('closes the sheet once it is confirmed', async () => {
    await tap('Discard changes');

    expect(screen.queryByLabelText('Card number')).toBeNull();
  });
});
