import { registerApp } from '../src/registerApp';
import { createPhoneServices } from '../src/shared/services/phoneServices';
import { fakeCards } from './fakeCards';
import { createFakePush } from './fakePush';

// For an iPhone on the desk, put this computer's name here, such as http://laptop.local:4000.
const API_URL = 'http://localhost:4000';

registerApp({
  ...createPhoneServices(API_URL),
  push: createFakePush(),
  cards: fakeCards,
});
