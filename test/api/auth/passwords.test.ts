import { setUpClinic } from '../../support/setUpClinic';
import { DEVICE, signInByCode } from '../../support/signInByCode';

const clinic = setUpClinic();
const email = 'noa@clinic.invalid';
const newPassword = 'a long walk home';

const logIn = (password, address = email) =>
  clinic.visitor.post('/auth/login', {
    email: address,
    password,
    device: DEVICE,
  });

const untilALockIsAwaited = async () => {
  const { rowCount } = await clinic.context.pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  if (rowCount === 0) {
    await untilALockIsAwaited();
  }
};

test('a password set with a code signs in', async () => {
  await signInByCode(clinic, email, { newPassword });

  expect((await logIn(newPassword)).body.user).toMatchObject({
    email,
    hasPassword: true,
  });
});

test('a wrong password and an unknown address get the same answer', async () => {
  await signInByCode(clinic, email, { newPassword });

  const wrong = await logIn('something else');

  expect(await logIn(newPassword, 'nobody@clinic.invalid')).toMatchObject({
    status: 400,
    body: wrong.body,
  });
});

test('a short password is refused with the reason', async () => {
  const { body } = await signInByCode(clinic, email, { newPassword: 'short' });

  expect(body.fields).toEqual({ newPassword: 'Use at least 10 characters.' });
});

test('resetting a password signs the other devices out', async () => {
  const member = await clinic.member({ email });

  await signInByCode(clinic, email, { newPassword });

  expect((await member.get('/me')).status).toBe(401);
});

test('after ten wrong passwords even the right one waits', async () => {
  await signInByCode(clinic, email, { newPassword });
  await Promise.all(Array.from({ length: 10 }, () => logIn('something else')));

  expect((await logIn(newPassword)).status).toBe(429);
});

test('a password that is replaced while it is being checked doesn’t sign in', async () => {
  await signInByCode(clinic, email, { newPassword });
  const change = await clinic.db.startTransaction().execute();
  await change.updateTable('users').set({ passwordHash: 'new' }).execute();

  const attempt = logIn(newPassword);
  await Promise.race([attempt, untilALockIsAwaited()]);
  await change.commit().execute();

  expect((await attempt).body.code).toBe('wrong_password');
});
