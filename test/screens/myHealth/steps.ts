import { screen, waitFor } from '@testing-library/react-native';
import { openApp, openTab, tap, type } from '../../support/openApp';

export const untilLoaded = () =>
  waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

export const openMyHealth = async (clinic, member) => {
  const app = await openApp(clinic, { as: member });
  await openTab('My Health');
  await untilLoaded();
  return app;
};

export const writeEntry = async (text, { isShared = true } = {}) => {
  await tap('New entry');
  await tap('Good, 4 of 5', 'radio');
  await type('What’s on your mind?', text);
  if (!isShared) {
    await tap('Share with my care team', 'switch');
  }
  await tap('Save entry');
  await screen.findByRole('button', { name: 'New entry' });
};

export const openChart = async (clinic, provider, tab = 'Overview') => {
  const app = await openApp(clinic, { as: provider });
  await tap('Your members');
  await tap(/^Noa/);
  await tap(tab, 'tab');
  return app;
};
