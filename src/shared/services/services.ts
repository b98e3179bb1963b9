import type { Clock } from '@andante/contract/time';
import { createContext } from 'react';
import { useProvided } from '../../utils/useProvided';
import type { ArticleViewService } from './articleView.service';
import type { CallsService } from './calls.service';
import type { CardsService } from './cards.service';
import type { ConnectivityService } from './connectivity.service';
import type { DatePickerService } from './datePicker.service';
import type { DeviceService } from './device.service';
import type { KeychainService } from './keychain.service';
import type { NotificationsService } from './notifications.service';
import type { PermissionsService } from './permissions.service';
import type { PhotosService } from './photos.service';
import type { PushService } from './push.service';
import type { SharingService } from './sharing.service';
import type { StorageService } from './storage.service';

/** Everything that the app needs from outside itself. An entry point hands it to <App>. */
export interface Services {
  apiUrl: string;
  clock: Clock;
  device: DeviceService;
  storage: StorageService;
  keychain: KeychainService;
  connectivity: ConnectivityService;
  permissions: PermissionsService;
  datePicker: DatePickerService;
  notifications: NotificationsService;
  push: PushService;
  photos: PhotosService;
  sharing: SharingService;
  calls: CallsService;
  articleView: ArticleViewService;
  /** Null without a card processor. */
  cards: CardsService | null;
}

export const ServicesContext = createContext<Services | null>(null);

export const useServices = () => useProvided(ServicesContext);
