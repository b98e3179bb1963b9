import type { KeychainService } from '../../../src/shared/services/keychain.service';
import type { StorageService } from '../../../src/shared/services/storage.service';

// Session storage, so that each tab is a phone of its own.
const storeUnder = (prefix: string): StorageService => ({
  getItem: async key => sessionStorage.getItem(prefix + key),
  setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
  removeItem: async key => sessionStorage.removeItem(prefix + key),
  getAllKeys: async () =>
    Object.keys(sessionStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length)),
});

export const browserStorage = storeUnder('storage:');

const secrets = storeUnder('keychain:');

export const browserKeychain: KeychainService = {
  get: secrets.getItem,
  set: secrets.setItem,
  remove: secrets.removeItem,
  clear: async () => (await secrets.getAllKeys()).forEach(secrets.removeItem),
};
