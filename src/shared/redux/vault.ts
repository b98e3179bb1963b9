import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { Buffer } from 'buffer';
import type { Storage } from 'redux-persist';
import type { Services } from '../services/services';

const KEY_NAME = 'vault-key';
const KEY_BYTES = 32;
const NONCE_BYTES = 24;
const INSTALL_MARKER = 'installed';

type VaultServices = Pick<Services, 'storage' | 'keychain' | 'device'>;

const loadKey = async ({ storage, keychain, device }: VaultServices) => {
  const isInstalled = (await storage.getItem(INSTALL_MARKER)) !== null;
  const savedKey = await keychain.get(KEY_NAME);
  if (isInstalled && savedKey) {
    return Buffer.from(savedKey, 'base64');
  }

  // iOS keeps keychain items after an uninstall, and entries are useless without their key.
  await keychain.clear();
  for (const name of await storage.getAllKeys()) {
    await storage.removeItem(name);
  }

  const key = Buffer.from(device.randomBytes(KEY_BYTES));
  await keychain.set(KEY_NAME, key.toString('base64'));
  await storage.setItem(INSTALL_MARKER, 'yes');
  return key;
};

/**
 * Encrypted storage for redux-persist. Everything is read here, up front, because
 * redux-persist answers a failed read by starting empty and overwriting what was saved.
 */
export const openVault = async (services: VaultServices): Promise<Storage> => {
  const { storage, device } = services;
  const key = Uint8Array.from(await loadKey(services));

  const seal = (text: string) => {
    const nonce = device.randomBytes(NONCE_BYTES);
    const sealed = xchacha20poly1305(key, nonce).encrypt(
      new Uint8Array(Buffer.from(text, 'utf8')),
    );
    return Buffer.concat([nonce, sealed]).toString('base64');
  };

  const unseal = (stored: string) => {
    const bytes = new Uint8Array(Buffer.from(stored, 'base64'));
    const text = xchacha20poly1305(key, bytes.slice(0, NONCE_BYTES)).decrypt(
      bytes.slice(NONCE_BYTES),
    );
    return Buffer.from(text).toString('utf8');
  };

  const entriesAtStart = new Map<string, string>();
  for (const name of await storage.getAllKeys()) {
    const stored = await storage.getItem(name);
    if (stored !== null && name !== INSTALL_MARKER) {
      entriesAtStart.set(name, unseal(stored));
    }
  }

  return {
    getItem: async name => {
      const entry = entriesAtStart.get(name);
      entriesAtStart.delete(name);
      return entry;
    },
    setItem: (name, text) => storage.setItem(name, seal(text)),
    removeItem: name => storage.removeItem(name),
  };
};
