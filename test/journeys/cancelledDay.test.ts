import { openTab, see, tap, type } from '../../dev/browser/openPhone';
import { setUpJourney } from '../support/setUpJourney';

const { clinic, phoneOf } = setUpJourney();

test('a provider adds hours, a member books and moves a visit, the day is cancelled and the member sees the refund', async () => {
  const provider = await phoneOf(await clinic.provider());
  await openTab(provider, 'Availability');
  await tap(provider, 'Saturday, January 9. No hours');
  await provider
    .getByRole('dialog')
    .getByRole('button', { name: 'Add hours' })
    .click();
  await tap(provider, 'Save hours');
  await see(provider, '3 bookable hours');

  const member = await phoneOf(await clinic.memberWithCard());
  await tap(member, 'Book a visit');
  await tap(member, /^Birth control/);
  await tap(member, 'See times');
  await tap(member, /at 9:00 AM with Dr. Okafor$/, 'radio');
  await tap(member, 'Continue');
  await tap(member, /^Confirm and pay/);
  await tap(member, 'Go to my visits');

  await tap(member, /^Birth control, /);
  await tap(member, 'Reschedule');
  await tap(member, /at 11:30 AM with Dr. Okafor$/, 'radio');
  await tap(member, 'Continue');
  await tap(member, 'Move to this time');
  await tap(member, 'Go to my visits');

  await openTab(provider, 'Today');
  await tap(provider, 'Next day');
  await tap(provider, 'Next day');
  await see(provider, '11:30');
  await tap(provider, 'Cancel this day');
  await type(provider, 'Reason', 'I’m unwell.');
  await tap(provider, 'Cancel and refund 1 visit');

  await openTab(member, 'Home');
  await tap(member, /^See details/);

  expect(await see(member, /^Refunded to/)).toBe(
    'Refunded to Visa ending 4242',
  );
});
