import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

const tokensOf = async person => (await person).session.tokens;
const refresh = tokens => clinic.visitor.post('/auth/refresh', tokens);
const statusWith = async ({ accessToken }) =>
  (
    await clinic.visitor.request({
      url: '/me',
      headers: { authorization: `Bearer ${accessToken}` },
    })
  ).status;

test.each([
  [14, 200],
  [15, 401],
])(
  'an access token used after %i minutes answers %i',
  async (minutes, status) => {
    const tokens = await tokensOf(clinic.member());
    clinic.clock.advance({ minutes });

    expect(await statusWith(tokens)).toBe(status);
  },
);

test('a refresh gives a new refresh token', async () => {
  const tokens = await tokensOf(clinic.member());

  expect((await refresh(tokens)).body.refreshToken).not.toBe(
    tokens.refreshToken,
  );
});

test('a refresh whose reply was lost can be repeated', async () => {
  const tokens = await tokensOf(clinic.member());
  await refresh(tokens);

  const { body } = await refresh(tokens);

  expect([await statusWith(body), (await refresh(body)).status]).toEqual([
    200, 200,
  ]);
});

test('an old refresh token stops working once its successor is used', async () => {
  const tokens = await tokensOf(clinic.member());
  await refresh((await refresh(tokens)).body);

  expect((await refresh(tokens)).status).toBe(401);
});

test('signing out revokes both tokens at once', async () => {
  const tokens = await tokensOf(clinic.member());

  await clinic.visitor.post('/auth/logout', tokens);

  expect([await statusWith(tokens), (await refresh(tokens)).status]).toEqual([
    401, 401,
  ]);
});

test('a member who keeps using the app stays signed in', async () => {
  const member = await clinic.member();
  clinic.clock.advance({ days: 59 });
  await member.get('/me');
  clinic.clock.advance({ days: 59 });

  expect((await member.get('/me')).status).toBe(200);
});

test.each([
  [0, 200],
  [1, 401],
])(
  'a staff sign-in in use answers, %i minutes past 11:59 hours, with %i',
  async (minutes, status) => {
    const provider = await clinic.provider();
    clinic.clock.advance({ hours: 11, minutes: 59 });
    await provider.get('/me');
    clinic.clock.advance({ minutes });

    expect((await provider.get('/me')).status).toBe(status);
  },
);
