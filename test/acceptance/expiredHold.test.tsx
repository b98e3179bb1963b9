import { screen } from '@testing-library/react-native';
import { holdTenTomorrow, see } from '../support/bookingSteps';
import {
  at,
  FRIDAY_MORNINGS,
  openStarts,
  TEN_TOMORROW,
} from '../support/booking';
import { tap } from '../support/openApp';
import { setUpClinic } from '../support/setUpClinic';

const clinic = setUpClinic();

const payAfterElevenMinutesAway = async () => {
  await clinic.provider({ hours: FRIDAY_MORNINGS });
  const app = await holdTenTomorrow(clinic, await clinic.memberWithCard());

  await app.putAway();
  clinic.clock.advance({ minutes: 11 });
  await app.bringBack();
  await tap('Confirm and pay $90');
};

test('paying after 11 minutes away fails with "hold expired" and no charge', async () => {
  await payAfterElevenMinutesAway();

  expect(await see(/hold expired/)).toBeOnTheScreen();
  expect(clinic.gateway.ledger).toEqual([]);
});

test('the time of an expired hold is offered again', async () => {
  await payAfterElevenMinutesAway();

  await tap('Choose another time');

  expect(
    await screen.findByRole('radio', { name: TEN_TOMORROW }),
  ).toBeOnTheScreen();
  expect(await openStarts(await clinic.member())).toContain(at('10:00'));
});
