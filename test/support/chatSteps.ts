import { screen } from '@testing-library/react-native';
import { ownThread, textsOf } from './chat';
import { openApp, openTab, tap, type } from './openApp';

/** Opens a member's thread with Tess, and waits until it counts as read. */
export const openChat = async (clinic, member) => {
  const app = await openApp(clinic, { as: member });
  await openTab('Chat');
  await screen.findByPlaceholderText('Message Tess');
  await screen.findByRole('tab', { name: /^Chat$/ });
  return app;
};

export const send = async text => {
  await type('Message', text);
  await tap('Send');
};

export const storedTexts = async member =>
  textsOf((await ownThread(member)).messages);
