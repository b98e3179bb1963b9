import { setUpClinic } from '../../support/setUpClinic';
import { DEVICE, signInByCode } from '../../support/signInByCode';

const clinic = setUpClinic();
const email = 'new@clinic.invalid';

const askForCode = async () => {
  await clinic.visitor.post('/auth/code', { email });
  return clinic.mailbox.codeFor(email);
};
const verify = code =>
  clinic.visitor.post('/auth/verify', { email, code, device: DEVICE });
const otherThan = code => (code === '000000' ? '111111' : '000000');

test('the first verified code creates a member', async () => {
  expect((await signInByCode(clinic, email)).body.user).toMatchObject({
    role: 'member',
    email,
    consentAt: null,
  });
});

test('capitals and a trailing space reach the same account', async () => {
  const member = await clinic.member({ email });

  expect((await signInByCode(clinic, 'New@Clinic.INVALID ')).body.user.id).toBe(
    member.id,
  );
});

test('a code typed with a space works', async () => {
  const code = await askForCode();

  expect((await verify(`${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(
    200,
  );
});

test('a wrong code gets 400 with a message', async () => {
  const reply = await verify(otherThan(await askForCode()));

  expect(reply).toMatchObject({
    status: 400,
    body: { message: 'That code doesn’t match. Check your latest email.' },
  });
});

test.each([
  [599, 200],
  [600, 400],
])('a code used after %i seconds answers %i', async (seconds, status) => {
  const code = await askForCode();
  clinic.clock.advance({ seconds });

  expect((await verify(code)).status).toBe(status);
});

test('a code works once, even when it is sent twice together', async () => {
  const code = await askForCode();

  const replies = await Promise.all([verify(code), verify(code)]);

  expect(replies.map(reply => reply.status).sort()).toEqual([200, 400]);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code answers %i', async (tries, status) => {
  const code = await askForCode();
  await Promise.all(
    Array.from({ length: tries }, () => verify(otherThan(code))),
  );

  expect((await verify(code)).status).toBe(status);
});

test('a sixth code in a quarter of an hour is refused', async () => {
  await Promise.all(Array.from({ length: 5 }, askForCode));

  expect((await clinic.visitor.post('/auth/code', { email })).status).toBe(429);
});

test('asking for a code doesn’t reveal whether there is an account', async () => {
  const member = await clinic.member();

  const known = await clinic.visitor.post('/auth/code', {
    email: member.email,
  });
  const unknown = await clinic.visitor.post('/auth/code', { email });

  expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
});
