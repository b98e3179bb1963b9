import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { fakeCards } from '../fakeCards';
import { createFakePush } from '../fakePush';
import { createBrowserArticleView } from './services/articleView';
import { createBrowserCalls } from './services/calls';
import { browserDatePicker } from './services/datePicker';
import {
  browserClock,
  browserConnectivity,
  browserDevice,
} from './services/device';
import { createBrowserNotifications } from './services/notifications';
import { browserPermissions } from './services/permissions';
import { createBrowserPhotos } from './services/photos';
import { createBrowserSharing } from './services/sharing';
import { browserKeychain, browserStorage } from './services/stores';

declare const API_PATH: string;

const services = {
  apiUrl: window.location.origin + API_PATH,
  clock: browserClock,
  device: browserDevice,
  storage: browserStorage,
  keychain: browserKeychain,
  connectivity: browserConnectivity,
  permissions: browserPermissions,
  datePicker: browserDatePicker,
  notifications: createBrowserNotifications(),
  push: createFakePush(),
  photos: createBrowserPhotos(),
  sharing: createBrowserSharing(),
  calls: createBrowserCalls(),
  articleView: createBrowserArticleView(),
  cards: fakeCards,
};

const root = document.getElementById('root');
if (root) {
  createRoot(root).render(<App services={services} />);
}
