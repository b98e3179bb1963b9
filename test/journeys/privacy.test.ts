import { enterPin } from '../../dev/browser/enterPin';
import { see, tap } from '../../dev/browser/openPhone';
import { setUpJourney } from '../support/setUpJourney';

const { clinic, phoneOf } = setUpJourney();

test('a member locks the app, comes back, and deletes their account for a refund', async () => {
  const page = await phoneOf((await clinic.bookedVisit()).member);
  await tap(page, 'Profile and settings');
  await tap(page, 'PIN, password and devices');
  await tap(page, /^Lock with a PIN/, 'switch');
  await enterPin(page, '2718');
  await enterPin(page, '2718');
  await see(page, 'Change PIN');

  await page.reload();
  await enterPin(page, '2718');
  await tap(page, 'Profile and settings');
  await tap(page, 'Delete account');
  await see(page, 'goes back to your card');
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await see(page, 'Your account is deleted');

  expect(clinic.gateway.ledger).toMatchObject([{ kind: 'refund' }]);
});
