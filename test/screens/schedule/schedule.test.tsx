import { screen, waitFor } from '@testing-library/react-native';
import { ALDER_HOUSE } from '../../builders/catalog';
import { at, book, move } from '../../support/booking';
import { forward, requestRefill } from '../../support/chat';
import { openApp, openTab, pickDate, tap, type } from '../../support/openApp';
import { readVault } from '../../support/savedPhone';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const FRIDAY_MORNINGS = 'Every Friday, 9 AM to 12 PM, Virtual';

/** The provider works Friday mornings, and Noa is booked for tomorrow at 10. */
const openWithVisitTomorrow = async () => {
  const provider = await clinic.provider({
    hours: { weekdays: [5], from: 9, to: 12 },
  });
  await clinic.bookedVisit({ provider, startsAt: new Date(at('10:00')) });
  return openApp(clinic, { as: provider });
};

const endMorningAt = async hour => {
  await tap(/^Until: /);
  await tap('AM', 'tab');
  await tap(hour, 'radio');
  await tap(`Use ${hour} AM`);
};

describe('Today', () => {
  test('a provider starts the visit of a member who is here', async () => {
    const { provider } = await clinic.bookedVisit({
      startsInHours: 0,
      locationId: ALDER_HOUSE,
      arrivedAt: clinic.clock.now(),
    });
    await openApp(clinic, { as: provider });
    await screen.findByText('Here');

    await tap('Start visit');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  test('an in-person visit can be started from its brief', async () => {
    const { provider } = await clinic.bookedVisit({
      startsInHours: 0,
      locationId: ALDER_HOUSE,
    });
    await openApp(clinic, { as: provider });
    await tap(/No topics yet/);
    await screen.findByText('Visit status');

    await tap('Start visit');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  test('an open brief says when its visit goes to a colleague', async () => {
    const { member, provider, visit } = await clinic.bookedVisit({
      startsAt: new Date(at('15:00')),
    });
    const colleague = await clinic.provider({ hours: {} });
    await openApp(clinic, { as: provider });
    await tap('Next day');
    await tap(/Noa/);
    await screen.findByText('Visit status');

    await move(member, visit, colleague, at('16:00'));

    expect(await screen.findByText('This visit has moved')).toBeOnTheScreen();
  });

  test('a new booking appears by itself', async () => {
    const provider = await clinic.provider({ hours: {} });
    await openApp(clinic, { as: provider });
    await screen.findByText('No visits today');

    await book(
      await clinic.memberWithCard(),
      provider,
      at('15:00', '2027-01-07'),
    );

    expect(
      await screen.findByText('3:00 PM · Birth control'),
    ).toBeOnTheScreen();
  });

  test('a no-show is marked on the first card, after a question', async () => {
    const { provider, visit } = await clinic.bookedVisit({
      startsInHours: -0.3,
    });
    await openApp(clinic, { as: provider });
    await tap('Change status or cancel');
    await tap('No-show');

    await tap('Mark as a no-show');

    await waitFor(async () =>
      expect(
        (await provider.get(`/appointments/${visit.id}`)).body.status,
      ).toBe('no_show'),
    );
  });

  test('one visit is cancelled from the brief', async () => {
    await openWithVisitTomorrow();
    await tap('Next day');
    await tap(/Noa/);
    await tap('Cancel visit');
    await type('Reason', 'I’m unwell.');

    await tap('Cancel and refund');

    expect((await screen.findAllByText('Cancelled'))[0]).toBeOnTheScreen();
  });

  test('the reason for a cancellation does not stay on the phone', async () => {
    const { phone } = await openWithVisitTomorrow();
    const drafts = () => readVault(phone, 'unsent');
    await tap('Next day');
    await tap(/Noa/);
    await tap('Cancel visit');
    await type('Reason', 'I’m unwell.');
    await waitFor(async () => expect(await drafts()).toContain('unwell'));

    await tap('Cancel and refund');

    await waitFor(async () => expect(await drafts()).not.toContain('unwell'));
  });

  test('a day is not cancelled without a reason', async () => {
    await openWithVisitTomorrow();
    await tap('Next day');
    await tap('Cancel this day');

    await tap('Cancel and refund 1 visit');

    expect(
      await screen.findByText('Say why, in a few words.'),
    ).toBeOnTheScreen();
  });
});

describe('a refill that waits for the provider', () => {
  beforeEach(async () => {
    const provider = await clinic.provider();
    const refill = await requestRefill(await clinic.member());
    await forward(await clinic.coordinator(), refill, provider);
    await openApp(clinic, { as: provider });
  });

  test('is counted at the top of Today', async () => {
    expect(await screen.findByText(/0 visits, 1 refill$/)).toBeOnTheScreen();
  });

  test('is not declined without a next step', async () => {
    await tap(/1 to decide/);
    await tap('Decline');

    await tap('Decline refill');

    expect(
      await screen.findByText('Tell the member what to do next.'),
    ).toBeOnTheScreen();
  });
});

describe('Availability', () => {
  beforeEach(async () => {
    await openWithVisitTomorrow();
    await openTab('Availability');
  });

  test('new hours at a location appear in the week', async () => {
    await tap('Add hours');
    await endMorningAt('11');
    await tap(/Alder House/, 'radio');

    await tap('Save hours');

    expect(
      await screen.findByRole('button', {
        name: 'Every Thursday, 9 AM to 11 AM, Alder House',
      }),
    ).toBeOnTheScreen();
  });

  test('a day’s row lists its hours', async () => {
    await tap('Friday, January 8');

    expect(await screen.findByText('Virtual · Weekly')).toBeOnTheScreen();
  });

  test('overlapping hours are refused with the reason', async () => {
    await tap('Add hours');
    await tap('Friday', 'checkbox');

    await tap('Save hours');

    expect(
      await screen.findByText(/overlaps your virtual hours on Fridays/),
    ).toBeOnTheScreen();
  });

  test('shorter hours list the visit that no longer fits', async () => {
    await tap(FRIDAY_MORNINGS);
    await endMorningAt('10');

    await tap('Save hours');

    expect(await screen.findByText('Noa · Fri, Jan 8')).toBeOnTheScreen();
  });

  test('a visit kept when its hours are removed stays in sight', async () => {
    await tap(FRIDAY_MORNINGS);
    await tap('Remove these hours');
    await tap('Remove hours');

    await tap('Remove and keep the visits');

    expect(
      await screen.findByText('Booked outside your hours'),
    ).toBeOnTheScreen();
  });

  test('part of a day off starts out as the lunch hour', async () => {
    await tap('Add time off');
    await tap('Part of a day', 'tab');

    await tap('Save time off');

    expect(await screen.findByText('12:00–1:00 PM EST')).toBeOnTheScreen();
  });

  test('a day off over a visit is saved once the visit is kept', async () => {
    await tap('Add time off');
    await pickDate('First day', '2027-01-08');
    await tap('Save time off');

    await tap('Save and keep the visits');

    expect(await screen.findByText(/0 bookable hours/)).toBeOnTheScreen();
  });
});
