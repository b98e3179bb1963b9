import NetInfo from '@react-native-community/netinfo';
import { createPhoneConnectivity } from './connectivity.service';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const connectivity = createPhoneConnectivity('https://clinic.invalid');

test('the library’s probe is pointed away from Google', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityUrl).toBe(
    'https://clinic.invalid/health',
  );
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
