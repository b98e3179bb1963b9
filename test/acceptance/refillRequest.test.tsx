import { screen, within } from '@testing-library/react-native';
import { openApp, openTab, tap, type } from '../support/openApp';
import { setUpClinic } from '../support/setUpClinic';

const clinic = setUpClinic();

test('a refill requested from the chip shows as new in the coordinator’s inbox', async () => {
  await clinic.provider();
  const memberApp = await openApp(clinic, { as: await clinic.member() });
  await openTab('Chat');
  await tap('Prescription refill');
  await type('Medication name', 'Norethindrone 0.35 mg');
  await type('Pharmacy', 'Fernhill Pharmacy');
  await tap('Send refill request');
  await screen.findByLabelText('Refill status: Received');
  await memberApp.quit();

  await openApp(clinic, { as: await clinic.coordinator() });

  const request = await screen.findByRole('button', {
    name: /Norethindrone 0.35 mg/,
  });
  expect(within(request).getByText('New')).toBeOnTheScreen();
});
