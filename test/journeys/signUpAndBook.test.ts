import { choose, pickDate, see, tap, type } from '../../dev/browser/openPhone';
import { setUpJourney } from '../support/setUpJourney';

const { clinic, phoneOf } = setUpJourney();
const ADDRESS = 'new@clinic.invalid';

test('a new member signs up with a mailed code', async () => {
  const page = await phoneOf();

  await type(page, 'Email', ADDRESS);
  await tap(page, 'Email me a code');
  await see(page, 'Check your email');
  await type(page, '6-digit code', clinic.mailbox.codeFor(ADDRESS));
  await tap(page, 'Continue');
  await type(page, 'Preferred name', 'Noa');
  await pickDate(page, 'Birth date', '2003-03-14');
  await choose(page, 'State', 'New York');
  await tap(page, 'I agree to care by telehealth', 'checkbox');
  await tap(page, 'I accept the privacy terms', 'checkbox');
  await tap(page, 'Finish setting up');

  expect(await see(page, 'My Health')).toBe('My Health');
});
