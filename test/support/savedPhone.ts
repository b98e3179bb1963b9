import { waitFor } from '@testing-library/react-native';
import { openVault } from '../../src/shared/redux/vault';
import { openApp } from './openApp';

const SAVED_UNASKED = [
  'catalog',
  'upcoming',
  'past',
  'records',
  'plan',
  'entries',
  'moods',
];

/** One of the phone's stored entries, decrypted with its own key. */
export const readVault = async (phone, name: 'saved' | 'unsent') =>
  (await (await openVault(phone)).getItem(name)) ?? '';

/** The phone of a member who saw only Home, closed the app and turned on airplane mode. */
export const phoneInAirplaneMode = async (clinic, member) => {
  const { phone, quit } = await openApp(clinic, { as: member });

  await waitFor(async () => {
    const { copies } = JSON.parse(await readVault(phone, 'saved'));
    expect(JSON.parse(copies).flatMap(copy => copy.queryKey)).toEqual(
      expect.arrayContaining(SAVED_UNASKED),
    );
  });
  await quit();

  phone.connectivity.setOnline(false);
  return phone;
};
