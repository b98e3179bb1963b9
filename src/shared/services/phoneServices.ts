import { systemClock } from '@andante/contract/time';
import { createPhoneArticleView } from './articleView.service';
import { createPhoneCalls } from './calls.service';
import { createPhoneConnectivity } from './connectivity.service';
import { phoneDatePicker } from './datePicker.service';
import { phoneDevice } from './device.service';
import { phoneKeychain } from './keychain.service';
import { createPhoneNotifications } from './notifications.service';
import { phonePermissions } from './permissions.service';
import { createPhonePhotos } from './photos.service';
import { createPhonePush } from './push.service';
import type { Services } from './services';
import { createPhoneSharing } from './sharing.service';
import { phoneStorage } from './storage.service';

export const createPhoneServices = (apiUrl: string): Services => ({
  apiUrl,
  clock: systemClock,
  device: phoneDevice,
  storage: phoneStorage,
  keychain: phoneKeychain,
  connectivity: createPhoneConnectivity(apiUrl),
  permissions: phonePermissions,
  datePicker: phoneDatePicker,
  notifications: createPhoneNotifications(),
  push: createPhonePush(),
  photos: createPhonePhotos(),
  sharing: createPhoneSharing(),
  calls: createPhoneCalls(),
  articleView: createPhoneArticleView(),
  cards: null,
});
