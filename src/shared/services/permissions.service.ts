import { Linking, Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

export type Capability = 'camera' | 'microphone';

export interface PermissionsService {
  isAllowed(capability: Capability): Promise<boolean>;
  /** Shows the phone's own question, unless it has been answered for good. */
  ask(capability: Capability): Promise<boolean>;
  openSettings(): Promise<void>;
}

const NAMES =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : {
        camera: PERMISSIONS.ANDROID.CAMERA,
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
      };

export const phonePermissions: PermissionsService = {
  isAllowed: async capability =>
    (await check(NAMES[capability])) === RESULTS.GRANTED,
  ask: async capability =>
    (await request(NAMES[capability])) === RESULTS.GRANTED,
  openSettings: () => Linking.openSettings(),
};
