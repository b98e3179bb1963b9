import { apiUrl } from './app.json';
import { registerApp } from './src/registerApp';
import { createPhoneServices } from './src/shared/services/phoneServices';

if (!apiUrl.startsWith('https://')) {
  throw new Error('apiUrl in app.json must start with https://');
}

registerApp(createPhoneServices(apiUrl));
