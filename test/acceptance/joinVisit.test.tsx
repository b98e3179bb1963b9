import { screen } from '@testing-library/react-native';
import { IN_FIVE_MINUTES } from '../support/calls';
import { openApp, openTab, tap } from '../support/openApp';
import { setUpClinic } from '../support/setUpClinic';

const clinic = setUpClinic();

const openVisitInFiveMinutes = async () => {
  const { member } = await clinic.bookedVisit(IN_FIVE_MINUTES);
  const { phone } = await openApp(clinic, { as: member });

  await openTab('Visits');
  await tap(/Birth control/);
  await screen.findByRole('button', { name: 'Back' });
  return phone;
};

test('Join is enabled on a virtual visit that starts in five minutes', async () => {
  await openVisitInFiveMinutes();

  expect(await screen.findByRole('button', { name: 'Join' })).toBeEnabled();
});

test('with the camera denied, joining shows a prompt that opens settings', async () => {
  const { permissions } = await openVisitInFiveMinutes();
  permissions.allowed.camera = false;

  await tap('Join');
  await screen.findByText('Andante can’t use your camera');
  await tap('Open Settings');

  expect(permissions.openSettings).toHaveBeenCalled();
});
