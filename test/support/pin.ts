import { openPinLock } from '../../src/shared/pin/pinLock';
import { createFakePhone } from '../fakes/phone/phone';
import { openApp, tap } from './openApp';

const PIN = '2718';

/** By default the right one. */
export const enterPin = async (pin = PIN) => {
  for (const digit of pin) {
    await tap(digit);
  }
};

/** Opens the app at its lock, on a phone where the person has chosen a PIN. */
export const openLocked = async (clinic, person) => {
  const phone = createFakePhone(clinic);
  await (await openPinLock(phone, person.id)).choose(PIN);

  return openApp(clinic, { as: person, phone });
};
