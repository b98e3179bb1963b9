import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Plain storage. The app writes to it only through the encrypted vault. */
export interface StorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export const phoneStorage: StorageService = createAsyncStorage('andante');
