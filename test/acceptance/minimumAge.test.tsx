import { screen } from '@testing-library/react-native';
import { choose, openApp, pickDate, tap, type } from '../support/openApp';
import { setUpClinic } from '../support/setUpClinic';

const clinic = setUpClinic();
const ADDRESS = 'new@clinic.invalid';

const signUpBornOn = async dateOfBirth => {
  await openApp(clinic);
  await type('Email', ADDRESS);
  await tap('Email me a code');
  await screen.findByText('Check your email');
  await type('6-digit code', clinic.mailbox.codeFor(ADDRESS));
  await tap('Continue');

  await type('Preferred name', 'Wren');
  await pickDate('Birth date', dateOfBirth);
  await choose('State', 'New York');
  await tap('I agree to care by telehealth', 'checkbox');
  await tap('I accept the privacy terms', 'checkbox');
  await tap('Finish setting up');
};

test('someone who is 12 is stopped with the age message', async () => {
  await signUpBornOn('2014-01-08');

  expect(
    await screen.findByText('You need to be at least 13 to use Andante.'),
  ).toBeOnTheScreen();
});

test('someone who turns 13 today reaches Home', async () => {
  await signUpBornOn('2014-01-07');

  expect(
    await screen.findByRole('tab', { name: 'Home', selected: true }),
  ).toBeOnTheScreen();
});
