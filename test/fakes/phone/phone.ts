import type { Clock } from '@andante/contract/time';
import { fakeCards } from '../../../dev/fakeCards';
import { createFakePush } from '../../../dev/fakePush';
import { createFakeArticleView } from './articleView';
import { createFakeCalls } from './calls';
import { createFakeConnectivity } from './connectivity';
import { fakeDatePicker } from './datePicker';
import { createFakeDevice } from './device';
import { createFakeNotifications } from './notifications';
import { createFakePermissions } from './permissions';
import { createFakePhotos } from './photos';
import { createFakeSharing } from './sharing';
import { createFakeKeychain, createFakeStorage } from './stores';

/** Every phone service, with handles for a test to pull. It keeps its storage between openings of the app. */
export const createFakePhone = ({
  url,
  clock,
}: {
  url: string;
  clock: Clock;
}) => ({
  apiUrl: url,
  clock,
  device: createFakeDevice(),
  storage: createFakeStorage(),
  keychain: createFakeKeychain(),
  connectivity: createFakeConnectivity(),
  permissions: createFakePermissions(),
  datePicker: fakeDatePicker,
  notifications: createFakeNotifications(),
  push: createFakePush(),
  photos: createFakePhotos(),
  sharing: createFakeSharing(),
  calls: createFakeCalls(),
  articleView: createFakeArticleView(),
  cards: fakeCards,
});
