import { CURRENT_PASSWORD_TRIES } from '../../../server/src/profile/changePassword';
import { nextEvent } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';
import { DEVICE, signInByCode } from '../../support/signInByCode';

const clinic = setUpClinic();
const PASSWORD = 'one step at a time';
const NEW_PASSWORD = 'slow and steady wins';

let member;

beforeEach(async () => {
  member = await clinic.member();
});

const logIn = password =>
  clinic.visitor.post('/auth/login', {
    email: member.email,
    password,
    device: DEVICE,
  });
const changePassword = currentPassword =>
  member.put('/me/password', { currentPassword, newPassword: NEW_PASSWORD });
const requirePassword = (isRequired, currentPassword = PASSWORD) =>
  member.put('/me/password-required', { isRequired, currentPassword });
const isSignedIn = async device => (await device.get('/me')).status === 200;

describe('without a password', () => {
  test('a first one can be set, and signs in', async () => {
    await changePassword(undefined);

    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
  });

  test('it can’t be made required', async () => {
    expect((await requirePassword(true)).body.code).toBe('no_password');
  });
});

describe('with a password', () => {
  beforeEach(() => member.put('/me/password', { newPassword: PASSWORD }));

  test.each([undefined, 'a guess'])(
    'changing it with %j as the current one is refused',
    async typed => {
      expect((await changePassword(typed)).body.fields).toHaveProperty(
        'currentPassword',
      );
    },
  );

  test('changing it retires the old one', async () => {
    await changePassword(PASSWORD);

    expect((await logIn(PASSWORD)).body.code).toBe('wrong_password');
  });

  test('changing it signs out every device but this one', async () => {
    const tablet = await clinic.secondDevice(member);

    await changePassword(PASSWORD);

    expect([await isSignedIn(member), await isSignedIn(tablet)]).toEqual([
      true,
      false,
    ]);
  });

  test('after too many guesses on either form, even the right one waits', async () => {
    for (let guess = 0; guess < CURRENT_PASSWORD_TRIES.times; guess += 1) {
      await requirePassword(true, 'a guess');
    }

    expect((await changePassword(PASSWORD)).status).toBe(429);
  });

  describe('that is always asked for', () => {
    beforeEach(() => requirePassword(true));

    test('a mailed code doesn’t sign in', async () => {
      expect((await signInByCode(clinic, member.email)).body.code).toBe(
        'password_required',
      );
    });

    test('a mailed code doesn’t reset it', async () => {
      await signInByCode(clinic, member.email, { newPassword: NEW_PASSWORD });

      expect((await logIn(NEW_PASSWORD)).body.code).toBe('wrong_password');
    });

    test('a guess doesn’t turn that off', async () => {
      await requirePassword(false, 'a guess');

      expect((await member.get('/me')).body.passwordRequired).toBe(true);
    });

    test('turning that off lets a code sign in again', async () => {
      await requirePassword(false);

      expect((await signInByCode(clinic, member.email)).status).toBe(200);
    });
  });
});

describe('signed-in devices', () => {
  let tablet;
  let tabletId;

  const devicesOf = async person => (await person.get('/me/sessions')).body;

  beforeEach(async () => {
    clinic.clock.advance({ minutes: 1 });
    tablet = await clinic.secondDevice(member);
    tabletId = (await devicesOf(tablet))[0].id;
  });

  test('only the member’s own are listed, with this one first', async () => {
    await clinic.member();

    expect(await devicesOf(member)).toMatchObject([
      { isThisDevice: true },
      { isThisDevice: false, id: tabletId },
    ]);
  });

  test('one whose sign-in has run out is not listed', async () => {
    clinic.clock.advance({ days: 61 });

    expect(await devicesOf(await clinic.secondDevice(member))).toHaveLength(1);
  });

  test('one that is signed out loses access at once', async () => {
    await member.delete(`/me/sessions/${tabletId}`);

    expect(await isSignedIn(tablet)).toBe(false);
  });

  test('one that is signed out loses its socket', async () => {
    const closed = nextEvent(await tablet.connect(), 'disconnect');

    await member.delete(`/me/sessions/${tabletId}`);

    expect(await closed).toBe('io server disconnect');
  });

  test('nobody else can sign one out', async () => {
    const stranger = await clinic.member();

    expect((await stranger.delete(`/me/sessions/${tabletId}`)).status).toBe(
      404,
    );
  });

  test('signing out all the others keeps this one', async () => {
    await member.delete('/me/sessions');

    expect([await isSignedIn(member), await isSignedIn(tablet)]).toEqual([
      true,
      false,
    ]);
  });
});
