import { screen } from '@testing-library/react-native';
import { writeEntry } from '../screens/myHealth/steps';
import { memberInCare } from '../support/chart';
import { openApp, openTab } from '../support/openApp';
import { phoneInAirplaneMode } from '../support/savedPhone';
import { setUpClinic } from '../support/setUpClinic';

const clinic = setUpClinic();

let care;
let app;

beforeEach(async () => {
  care = await memberInCare(clinic);
  await care.add.item(await care.add.goal(), { text: 'Keep a pain diary' });
  const phone = await phoneInAirplaneMode(clinic, care.member);
  clinic.clock.advance({ hours: 2 });

  app = await openApp(clinic, { phone });
  await openTab('My Health');
});

test('the Care Plan opens in airplane mode, under the offline banner', async () => {
  expect(await screen.findByText('Keep a pain diary')).toBeOnTheScreen();
  expect(screen.getByText('Offline — last updated 9:00 AM')).toBeOnTheScreen();
});

test('an entry written in airplane mode arrives after reconnecting', async () => {
  await writeEntry('Written on the plane.');
  await screen.findByText('Waiting to send');

  await app.goOnline();

  await screen.findByText('Shared with care team');
  expect(await care.journalSeenBy(care.member)).toMatchObject([
    { text: 'Written on the plane.' },
  ]);
});
