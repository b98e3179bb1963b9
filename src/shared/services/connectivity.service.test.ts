import NetInfo from '@react-native-community/netinfo';
import { createPhoneConnectivity } from './connectivity.service';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const connectivity = createPhoneConnectivity();

test('the library never probes Google', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s means online %s', (isConnected, isOnline) => {
  NetInfo.addEventListener.mockImplementation(report =>
    report({ isConnected, isInternetReachable: false }),
  );
  const listener = jest.fn();

  connectivity.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
