import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const PASSWORD = 'one step at a time';

const open = async url => String((await clinic.visitor.get(url)).body);

const postForm = (url, fields) =>
  clinic.visitor.request({
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams(fields)),
  });

const submit = async fields =>
  String((await postForm('/delete-account', fields)).body);

const reviewByCode = async ({ email }) => {
  await submit({ step: 'email', email });
  return submit({ step: 'code', email, code: clinic.mailbox.codeFor(email) });
};

const hiddenFieldsOf = page =>
  [...page.matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g)].map(
    ([, name, value]) => [name, value],
  );

test('anyone can read the privacy terms', async () => {
  expect(await open('/privacy')).toContain('<h2>Who can see it</h2>');
});

test('the pages are there before the clinic has opened', async () => {
  await clinic.db.deleteFrom('clinic').execute();

  expect(await open('/delete-account')).toContain('What the clinic keeps');
});

test('the clinic’s name stays text', async () => {
  await clinic.db.updateTable('clinic').set({ name: 'Ash & <Elm>' }).execute();

  expect(await open('/privacy')).toContain('Ash &amp; &lt;Elm&gt;');
});

test('no other route accepts a form', async () => {
  const { status } = await postForm('/auth/code', {
    email: 'noa@clinic.invalid',
  });

  expect(status).toBe(415);
});

describe('the deletion page', () => {
  test('gives a mistyped address back, as text', async () => {
    expect(await submit({ step: 'email', email: '"Noa" <noa' })).toContain(
      'value="&quot;Noa&quot; &lt;noa"',
    );
  });

  test('answers the same whether or not an address has an account', async () => {
    const email = 'noa@clinic.invalid';
    const withoutAccount = await submit({ step: 'email', email });
    await clinic.member({ email });

    expect(await submit({ step: 'email', email })).toBe(withoutAccount);
  });

  test('says what won’t be refunded before anything is deleted', async () => {
    const { member } = await clinic.bookedVisit({ startsInHours: 3 });

    expect(await reviewByCode(member)).toContain('won’t be refunded');
  });

  test('deletes the account after a code and a confirmation', async () => {
    const { member } = await clinic.bookedVisit({ startsInHours: 3 });

    await submit(hiddenFieldsOf(await reviewByCode(member)));

    expect((await member.get('/me')).status).toBe(401);
  });

  test('deletes nothing once it has been left open for a while', async () => {
    const member = await clinic.member();
    const review = await reviewByCode(member);
    clinic.clock.advance({ minutes: 20 });

    await submit(hiddenFieldsOf(review));

    expect((await member.get('/me/sessions')).body).toHaveLength(1);
  });

  test('tells the holder of a code that their address has no account', async () => {
    expect(await reviewByCode({ email: 'new@clinic.invalid' })).toContain(
      'This address has no Andante account.',
    );
  });

  test('refuses a staff account', async () => {
    expect(await reviewByCode(await clinic.provider())).toContain(
      'Only the clinic can close a staff account',
    );
  });

  describe('for an account that always asks for its password', () => {
    let member;

    beforeEach(async () => {
      member = await clinic.member();
      await member.put('/me/password', { newPassword: PASSWORD });
      await member.put('/me/password-required', {
        currentPassword: PASSWORD,
        isRequired: true,
      });
    });

    test('a code is not enough', async () => {
      expect(await reviewByCode(member)).toContain(
        'role="alert">This account always asks',
      );
    });

    test('the password is', async () => {
      expect(
        await submit({
          step: 'password',
          email: member.email,
          password: PASSWORD,
        }),
      ).toContain('Delete my account for good');
    });
  });
});
