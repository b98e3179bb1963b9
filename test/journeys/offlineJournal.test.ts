import { openTab, see, tap, type } from '../../dev/browser/openPhone';
import { memberInCare } from '../support/chart';
import { setUpJourney } from '../support/setUpJourney';

const { clinic, phoneOf } = setUpJourney();
const ENTRY = 'Written on the subway, with no signal.';

test('an entry written offline reaches the provider’s open chart after reconnecting', async () => {
  const { member, provider } = await memberInCare(clinic);
  const providerPage = await phoneOf(provider);
  await tap(providerPage, 'Your members');
  await tap(providerPage, /^Noa/);
  await see(providerPage, 'No shared entries yet');

  const memberPage = await phoneOf(member);
  await openTab(memberPage, 'My Health');
  await see(memberPage, 'A line or two');
  await memberPage.context().setOffline(true);
  await tap(memberPage, 'New entry');
  await tap(memberPage, 'Good, 4 of 5', 'radio');
  await type(memberPage, 'What’s on your mind?', ENTRY);
  await tap(memberPage, 'Save entry');
  await see(memberPage, 'Waiting to send');
  await memberPage.context().setOffline(false);

  expect(await see(providerPage, ENTRY)).toBe(ENTRY);
});
