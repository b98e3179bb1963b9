import {
  clearService,
  deleteItem,
  getItem,
  setItem,
} from 'react-native-sensitive-info';

/** A call can fail while the phone is locked. That means "try later", never "signed out". */
export interface KeychainService {
  get(name: string): Promise<string | null>;
  set(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

// The library's default asks for Face ID or a fingerprint on every read.
const OPTIONS = {
  service: 'health.andante.app',
  accessControl: 'none',
} as const;

export const phoneKeychain: KeychainService = {
  get: async name => (await getItem(name, OPTIONS))?.value ?? null,
  set: async (name, secret) => {
    await setItem(name, secret, OPTIONS);
  },
  remove: async name => {
    await deleteItem(name, OPTIONS);
  },
  clear: () => clearService(OPTIONS),
};
