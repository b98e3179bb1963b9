import { screen } from '@testing-library/react-native';
import { openChart, openMyHealth, writeEntry } from '../screens/myHealth/steps';
import { memberInCare } from '../support/chart';
import { setUpClinic } from '../support/setUpClinic';

const clinic = setUpClinic();

test('the chart shows a shared entry, and not one written with sharing off', async () => {
  const { member, provider } = await memberInCare(clinic);
  const memberApp = await openMyHealth(clinic, member);

  await writeEntry('Slept well.');
  await writeEntry('Argued with Mom.', { isShared: false });
  await screen.findByText('Just for you');
  await memberApp.quit();

  await openChart(clinic, provider, 'Journal');
  expect(await screen.findByText('Slept well.')).toBeOnTheScreen();
  expect(screen.queryByText('Argued with Mom.')).not.toBeOnTheScreen();
});
