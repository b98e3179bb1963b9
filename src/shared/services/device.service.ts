import 'react-native-get-random-values';
import { randomBytes } from '@noble/ciphers/utils.js';
import moment from 'moment-timezone';
import { AppState, Linking } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import {
  initialWindowMetrics,
  type Metrics,
} from 'react-native-safe-area-context';
import NativeTemporaryFiles from './specs/NativeTemporaryFiles';

export interface DeviceService {
  model: string;
  platform: string;
  appVersion: string;
  windowMetrics: Metrics | null;
  timeZone(): string;
  randomBytes(length: number): Uint8Array;
  /** Whether the app is in front, rather than put away. */
  isInFront(): boolean;
  onFrontChange(listener: (isInFront: boolean) => void): () => void;
  /** Opens a web, tel, sms or mailto address in its own app. */
  openUrl(url: string): Promise<void>;
  /** The photo picker and the share sheet leave unencrypted copies behind. */
  eraseTemporaryFiles(): void;
}

// moment keeps its first guess, and people travel.
AppState.addEventListener('change', () => moment.tz.guess(true));

export const phoneDevice: DeviceService = {
  model: DeviceInfo.getModel(),
  platform: DeviceInfo.getSystemName(),
  appVersion: DeviceInfo.getVersion(),
  windowMetrics: initialWindowMetrics,
  timeZone: () => moment.tz.guess(),
  randomBytes,
  isInFront: () => AppState.currentState !== 'background',
  onFrontChange: listener => {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  eraseTemporaryFiles: () => NativeTemporaryFiles.erase(),
};
