import { setMaxListeners } from 'node:events';
import { timeoutManager } from '@tanstack/react-query';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../src/App';
import { createFakePhone } from '../fakes/phone/phone';

configure({ asyncUtilTimeout: 20_000 });

// Every request listens to the one signal that ends a sign-in, and Node warns past ten.
setMaxListeners(50);

// The query cache's clean-up timers would keep Jest running for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(() => {
  // A real server answers when it likes, so updates rightly arrive outside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  // The dropdown opens only once it has been measured.
  View.prototype.measureInWindow = report => report(16, 200, 358, 50);
});

/** Starts the whole app against the clinic. Pass the same `phone` again for a cold start. */
export const openApp = async (
  clinic,
  { as: person, phone = createFakePhone(clinic) } = {},
) => {
  if (person) {
    phone.storage.items.set('installed', 'yes');
    if (!phone.keychain.items.has('vault-key')) {
      phone.keychain.items.set(
        'vault-key',
        Buffer.from(phone.device.randomBytes(32)).toString('base64'),
      );
    }
    const { session } = await clinic.secondDevice(person);
    phone.keychain.items.set('tokens', JSON.stringify(session.tokens));
  }

  const view = render(<App services={phone} />);
  await screen.findAllByRole('heading');

  return {
    phone,
    quit: () => act(async () => view.unmount()),
    putAway: () => act(async () => phone.device.setInFront(false)),
    /** Also makes screens read the clock again. */
    bringBack: () => act(async () => phone.device.setInFront(true)),
    goOffline: () => act(async () => phone.connectivity.setOnline(false)),
    goOnline: () => act(async () => phone.connectivity.setOnline(true)),
  };
};

/** Joining a call needs the app's socket, and a test can tap sooner than that connects. */
export const untilConnected = ({ context }, { sockets = 1 } = {}) =>
  waitFor(() => expect(context.io.of('/').sockets.size).toBe(sockets));

/** Waits for a control to be there and enabled, then taps it. */
export const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const openTab = name => tap(new RegExp(`^${name}`), 'tab');

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const choose = async (label, option) => {
  await tap(label, 'combobox');
  const search = screen.queryByLabelText('Search');
  if (search) {
    fireEvent.changeText(search, option);
  }
  await tap(option, 'menuitem');
};

export const pickDate = async (label, day) => {
  await tap(new RegExp(`^${label}: `));
  await type('Date', day);
};
