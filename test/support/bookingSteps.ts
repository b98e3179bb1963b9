import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/routes/navigationRef';
import { TEN_TOMORROW } from './booking';
import { openApp, openTab, tap } from './openApp';

export const see = text => screen.findByText(text);

export const goTo = (route, params) =>
  act(async () => navigationRef.navigate(route, params));

export const openTimes = params =>
  goTo('Slots', { serviceId: 'birth-control', ...params });

export const continueWith = async time => {
  await tap(time, 'radio');
  await tap('Continue');
};

/** Opens the app and stops on Confirm, with 10:00 tomorrow held. */
export const holdTenTomorrow = async (clinic, member, phone) => {
  const app = await openApp(clinic, { as: member, phone });
  await openTimes();
  await continueWith(TEN_TOMORROW);
  await see('We’re holding this time');
  return app;
};

/** Opens the app on the member's upcoming Birth control visit. */
export const openVisit = async (clinic, member) => {
  const app = await openApp(clinic, { as: member });
  await openTab('Visits');
  await tap(/^Birth control, /);
  return app;
};

export const savedVisit = async (person, visit) =>
  (await person.get(`/appointments/${visit.id}`)).body;
