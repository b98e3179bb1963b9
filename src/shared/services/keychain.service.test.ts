import { getItem, setItem } from 'react-native-sensitive-info';
import { phoneKeychain } from './keychain.service';

jest.mock('react-native-sensitive-info', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

test('a secret is stored without a biometric prompt', async () => {
  await phoneKeychain.set('tokens', 'secret');

  expect(setItem).toHaveBeenCalledWith(
    'tokens',
    'secret',
    expect.objectContaining({ accessControl: 'none' }),
  );
});

test.each([
  [{ key: 'tokens', value: 'secret' }, 'secret'],
  [null, null],
])('the library’s %j is read as %j', async (item, secret) => {
  getItem.mockResolvedValue(item);

  expect(await phoneKeychain.get('tokens')).toBe(secret);
});
