import { screen } from '@testing-library/react-native';
import { MILLPOND } from '../../builders/catalog';
import { at, FRIDAY_MORNINGS, TEN_TOMORROW } from '../../support/booking';
import { openTimes, see } from '../../support/bookingSteps';
import { openApp, tap, type } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const NEXT_FRIDAY = /^Fri, Jan 15 at 9:00 AM/;
let member;
let provider;

beforeEach(async () => {
  member = await clinic.member();
  provider = await clinic.provider({ hours: FRIDAY_MORNINGS });
});

const searchFromTexas = async () => {
  await openApp(clinic, { as: member });
  await openTimes();
  await tap('Joining from: New York');
  await type('Search', 'tex');
  await tap('Texas', 'radio');
};

test('"More times" shows the rest of a full day', async () => {
  await openApp(clinic, { as: member });
  await openTimes();

  await tap(/^More times: Tomorrow/);

  expect(await screen.findAllByLabelText(/^Tomorrow at /)).toHaveLength(11);
});

test('times at a location in another zone are that location’s', async () => {
  await clinic.provider({
    shortName: 'Dr. Tran',
    hours: { ...FRIDAY_MORNINGS, locationId: MILLPOND },
  });
  await openApp(clinic, { as: member });
  await openTimes();

  await tap('Visit type: Virtual');
  await tap(/^In person/, 'radio');
  await tap('Location: Alder House');
  await tap(/^Millpond/, 'radio');

  expect(await see('Pacific Time (PST), local to Millpond')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Tomorrow at 9:00 AM with Dr. Tran'),
  ).toBeOnTheScreen();
});

test('a state where nobody is licensed has no openings', async () => {
  await searchFromTexas();

  expect(
    await see('No openings match — widen dates or message your coordinator.'),
  ).toBeOnTheScreen();
});

test('a state where nobody is licensed leads to the clinic’s times', async () => {
  await clinic.provider({
    shortName: 'Dr. Tran',
    hours: { ...FRIDAY_MORNINGS, locationId: MILLPOND },
  });
  await searchFromTexas();

  await tap('Go in person');

  expect(
    await screen.findByLabelText('Tomorrow at 9:00 AM with Dr. Tran'),
  ).toBeOnTheScreen();
});

test('"Tell me when one opens" watches the empty search', async () => {
  await searchFromTexas();

  await tap('Tell me when one opens');
  await see('We’re keeping watch');

  expect((await member.get('/alerts')).body).toMatchObject([
    { serviceId: 'birth-control', from: '2027-01-07', to: '2027-01-13' },
  ]);
});

test('offline, Continue is off and says why', async () => {
  const app = await openApp(clinic, { as: member });
  await openTimes();
  await tap(TEN_TOMORROW, 'radio');

  await app.goOffline();

  expect(await see('Booking needs a connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Continue')).toBeDisabled();
});

test('the button under the times leads to the week after', async () => {
  await openApp(clinic, { as: member });
  await openTimes();

  await tap('See Jan 14–20');

  expect(await screen.findByLabelText(NEXT_FRIDAY)).toBeOnTheScreen();
});

test('"Widen dates" finds a time beyond an empty week', async () => {
  await clinic.db
    .insertInto('timeOff')
    .values({
      providerId: provider.id,
      startsAt: at('09:00'),
      endsAt: at('12:00'),
    })
    .execute();
  await openApp(clinic, { as: member });
  await openTimes();

  await tap('Widen dates');

  expect(await screen.findByLabelText(NEXT_FRIDAY)).toBeOnTheScreen();
});

describe('with seven providers', () => {
  const cards = () => screen.findAllByLabelText(/^About /);

  beforeEach(async () => {
    const hours = { weekdays: [5], from: 9, to: 9.5 };
    await Promise.all(
      Array.from({ length: 6 }, () => clinic.provider({ hours })),
    );
    await openApp(clinic, { as: member });
    await openTimes();
  });

  test('six are shown at first', async () => {
    expect(await cards()).toHaveLength(6);
  });

  test('"More providers" shows the last', async () => {
    await tap('More providers');

    expect(await cards()).toHaveLength(7);
  });
});
