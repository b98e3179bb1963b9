import type { PermissionsService } from '../../../src/shared/services/permissions.service';

export const browserPermissions: PermissionsService = {
  isAllowed: async name =>
    (await navigator.permissions.query({ name })).state === 'granted',
  ask: name =>
    navigator.mediaDevices
      .getUserMedia(name === 'camera' ? { video: true } : { audio: true })
      .then(
        stream => {
          stream.getTracks().forEach(track => track.stop());
          return true;
        },
        () => false,
      ),
  openSettings: async () => console.info('On a phone, this opens Settings.'),
};
