import { openVisit, savedVisit, see } from '../support/bookingSteps';
import { tap } from '../support/openApp';
import { setUpClinic } from '../support/setUpClinic';

const clinic = setUpClinic();

test('cancelling 3 hours ahead, after a warning, keeps the payment', async () => {
  const { member, visit } = await clinic.bookedVisit({ startsInHours: 3 });
  await openVisit(clinic, member);

  await tap('Cancel visit');
  await see('You won’t get a refund.');
  await tap('Cancel without a refund');

  expect(await see('No refund: cancelled late')).toBeOnTheScreen();
  expect(await savedVisit(member, visit)).toMatchObject({
    status: 'cancelled',
    payment: { status: 'succeeded' },
  });
});
