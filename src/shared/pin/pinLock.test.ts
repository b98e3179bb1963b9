import { createFakeClock } from '../../../test/fakes/clock';
import { createFakeDevice } from '../../../test/fakes/phone/device';
import { createFakeKeychain } from '../../../test/fakes/phone/stores';
import { openPinLock, PIN_TRIES } from './pinLock';

const PIN = '2718';
const WRONG = '1234';

let phone;
let lock;

const restart = (userId = 'noa') => openPinLock(phone, userId);

beforeEach(async () => {
  phone = {
    clock: createFakeClock(),
    device: createFakeDevice(),
    keychain: createFakeKeychain(),
  };
  lock = await restart();
  await lock.choose(PIN);
});

test('the app starts locked', async () => {
  expect((await restart()).isLocked()).toBe(true);
});

test('a restart doesn’t give a try back', async () => {
  await lock.check(WRONG);

  expect((await restart()).settings().triesLeft).toBe(PIN_TRIES - 1);
});

test('the right PIN gives every try back', async () => {
  await lock.check(WRONG);

  await lock.check(PIN);

  expect(lock.settings().triesLeft).toBe(PIN_TRIES);
});

test('after the last try, even the right PIN is refused', async () => {
  for (let guess = 0; guess < PIN_TRIES; guess += 1) {
    await lock.check(WRONG);
  }

  expect(await lock.check(PIN)).toBe(false);
});

test.each([PIN, WRONG])(
  'a try of %s that can’t be stored tells nothing',
  async typed => {
    phone.keychain.set = () => Promise.reject(new Error('Keychain is busy'));

    await expect(lock.check(typed)).rejects.toThrow('Keychain is busy');
  },
);

test('one user’s PIN doesn’t lock the next user out', async () => {
  expect((await restart('wren')).isLocked()).toBe(false);
});

test.each([
  [0, 0, true],
  [1, 59, false],
  [1, 60, true],
  [5, -3600, true],
])(
  'with %i minutes of grace, coming back %i seconds later leaves it locked: %s',
  async (grace, seconds, isLocked) => {
    await lock.setGrace(grace);
    lock.putAway();
    phone.clock.advance({ seconds });

    lock.bringBack();

    expect(lock.isLocked()).toBe(isLocked);
  },
);

test('leaving a locked app and coming straight back doesn’t unlock it', async () => {
  await lock.setGrace(5);
  const locked = await restart();

  locked.putAway();
  locked.bringBack();

  expect(locked.isLocked()).toBe(true);
});
