import { screen, waitFor } from '@testing-library/react-native';
import { replacePassword } from '../../../server/src/auth/passwords';
import { insertUser } from '../../builders/people';
import { openApp, tap, type } from '../../support/openApp';
import { signIn } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const PASSWORD = 'a long walk home';

const openedTab = async () =>
  (await screen.findAllByRole('tab', { selected: true })).at(-1);

const signInWithPassword = async (person, password = PASSWORD) => {
  await replacePassword(clinic.context, person.id, PASSWORD);
  const app = await openApp(clinic);
  await tap('Sign in with a password');
  await type('Email', person.email);
  await type('Password', password);
  await tap('Sign in');
  return app;
};

test('a password leads a member to Home', async () => {
  await signInWithPassword(await clinic.member());

  expect(await openedTab()).toHaveAccessibleName('Home');
});

test('staff skip onboarding and land on the Staff tab', async () => {
  await signInWithPassword(await clinic.editor());

  expect(await openedTab()).toHaveAccessibleName('Staff');
});

test('a wrong password keeps what was typed', async () => {
  const member = await clinic.member();

  await signInWithPassword(member, 'something else');
  await screen.findByText(/don’t match/);

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(member.email);
});

test('a forgotten password is replaced with a mailed code', async () => {
  const member = await clinic.member({ passwordHash: 'forgotten' });
  await openApp(clinic);

  await tap('Sign in with a password');
  await type('Email', member.email);
  await tap('Forgot your password?');
  await tap('Email me a reset code');
  await type('New password', PASSWORD);
  await type('6-digit code', clinic.mailbox.codeFor(member.email));
  await tap('Continue');

  await waitFor(async () =>
    expect(
      (await clinic.db.selectFrom('users').selectAll().executeTakeFirst())
        .passwordHash,
    ).toMatch(/^\$argon2id/),
  );
});

describe('going back from onboarding', () => {
  beforeEach(async () => {
    const newcomer = await insertUser(clinic.context, { role: 'member' });
    await openApp(clinic, { as: await signIn(clinic, newcomer) });
    await type('Preferred name', 'Noa');
    await tap('Back');
  });

  test('can be taken back with the typing still there', async () => {
    await tap('Keep setting up');

    expect(screen.getByLabelText('Preferred name')).toHaveDisplayValue('Noa');
  });

  test('signs out once it is confirmed', async () => {
    await tap('Sign out');

    expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
  });
});

test('a sign-in survives a restart', async () => {
  const { phone, quit } = await signInWithPassword(await clinic.member());
  await openedTab();
  await quit();

  await openApp(clinic, { phone });

  expect(await openedTab()).toHaveAccessibleName('Home');
});

test('a reinstall starts signed out, though iOS keeps the keychain', async () => {
  const { phone, quit } = await openApp(clinic, { as: await clinic.member() });
  await quit();
  phone.storage.items.clear();

  await openApp(clinic, { phone });

  expect(
    screen.getByRole('button', { name: 'Email me a code' }),
  ).toBeOnTheScreen();
});

test('a keychain that was locked at the start signs nobody out', async () => {
  const { phone, quit } = await openApp(clinic, { as: await clinic.member() });
  await quit();
  jest.spyOn(phone.keychain, 'get').mockRejectedValueOnce(new Error('locked'));
  await openApp(clinic, { phone });

  await tap('Try again');

  expect(await openedTab()).toHaveAccessibleName('Home');
});
