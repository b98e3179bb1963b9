import { screen } from '@testing-library/react-native';
import { openChart, openMyHealth } from '../screens/myHealth/steps';
import { memberInCare } from '../support/chart';
import { tap, type } from '../support/openApp';
import { setUpClinic } from '../support/setUpClinic';

const clinic = setUpClinic();

const openAllergies = async member => {
  await openMyHealth(clinic, member);
  await tap('Records', 'tab');
  await tap('Allergies', 'tab');
};

test('an allergy that a provider adds shows under Allergies with its summary', async () => {
  const { member, provider } = await memberInCare(clinic);
  const staffApp = await openChart(clinic, provider, 'Records');

  await tap('Add allergy');
  await type('Name', 'Penicillin');
  await type('In plain words', 'Causes an itchy rash.');
  await tap('Save record');
  await screen.findByText('Penicillin allergy');
  await staffApp.quit();

  await openAllergies(member);
  expect(
    await screen.findByRole('button', { name: /^Penicillin/ }),
  ).toHaveTextContent(/Causes an itchy rash\./);
});

test('the member has no control that edits it', async () => {
  const { member, add } = await memberInCare(clinic);
  await add.record({ kind: 'allergy', title: 'Penicillin' });
  await openAllergies(member);

  await tap(/^Penicillin/);

  await screen.findByText('Added this on Jan 7, 2027');
  const [back, report, ...others] = screen.getAllByRole('button');
  expect(back).toHaveAccessibleName('Back');
  expect(report).toHaveTextContent(/^Something look wrong\?/);
  expect(others).toHaveLength(0);
});
