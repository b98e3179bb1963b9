import { screen } from '@testing-library/react-native';
import { continueWith, see } from '../support/bookingSteps';
import {
  at,
  FRIDAY_MORNINGS,
  openStarts,
  TEN_TOMORROW,
} from '../support/booking';
import { openApp, tap } from '../support/openApp';
import { setUpClinic } from '../support/setUpClinic';

const clinic = setUpClinic();

const bookTenTomorrow = async () => {
  await clinic.provider({ hours: FRIDAY_MORNINGS });
  await openApp(clinic, { as: await clinic.memberWithCard() });

  await tap('Book a visit');
  await tap(/^Birth control/);
  await tap('See times');
  await continueWith(TEN_TOMORROW);
  await tap('Confirm and pay $90');
  await see('You’re booked, Noa');
};

test('a visit booked for 10:00 tomorrow shows as booked in Visits', async () => {
  await bookTenTomorrow();

  await tap('Go to my visits');
  await tap(/^Birth control, Fri, Jan 8 at 10:00 AM EST/);

  expect(await screen.findByText('Booked')).toBeOnTheScreen();
});

test('another member is offered no time that overlaps it', async () => {
  await bookTenTomorrow();

  expect(await openStarts(await clinic.member())).toEqual(
    [
      '09:00',
      '09:15',
      '09:30',
      '10:30',
      '10:45',
      '11:00',
      '11:15',
      '11:30',
    ].map(time => at(time)),
  );
});
