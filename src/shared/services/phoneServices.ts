import { systemClock } from '@andante/contract/time';
import { phoneArticleView } from './articleView.service';
import { phoneCalls } from './calls.service';
import { createPhoneConnectivity } from './connectivity.service';
import { phoneDatePicker } from './datePicker.service';
import { phoneDevice } from './device.service';
import { phoneKeychain } from './keychain.service';
import { createPhoneNotifications } from './notifications.service';
import { phonePermissions } from './permissions.service';
import { phonePhotos } from './photos.service';
import { createPhonePush } from './push.service';
import type { Services } from './services';
import { phoneSharing } from './sharing.service';
import { phoneStorage } from './storage.service';

export const createPhoneServices = (apiUrl: string): Services => ({
  apiUrl,
  clock: systemClock,
  device: phoneDevice,
  storage: phoneStorage,
  keychain: phoneKeychain,
  connectivity: createPhoneConnectivity(),
  permissions: phonePermissions,
  datePicker: phoneDatePicker,
  notifications: createPhoneNotifications(),
  push: createPhonePush(),
  photos: phonePhotos,
  sharing: phoneSharing,
  calls: phoneCalls,
  articleView: phoneArticleView,
  cards: null,
});
