import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic({
  settings: { LOG_LEVEL: 'silent' },
  extend: api =>
    api.get('/broken', { config: { allow: 'anyone' } }, async () => {
      throw new Error('a private detail');
    }),
});

const postRaw = body =>
  clinic.visitor.request({
    method: 'POST',
    url: '/auth/code',
    headers: { 'content-type': 'application/json' },
    body,
  });

const overHttp = async options => {
  const reply = await fetch(`${clinic.url}/health`, options);
  return { status: reply.status, body: await reply.json() };
};

test('the health check needs no sign-in', async () => {
  expect((await clinic.visitor.get('/health')).body).toEqual({ status: 'ok' });
});

test('the OpenAPI document describes a route’s input', async () => {
  const { body } = await clinic.visitor.get('/openapi.json');

  expect(
    body.paths['/holds'].post.requestBody.content['application/json'].schema
      .required,
  ).toContain('clientKey');
});

test('bad input names its field', async () => {
  const message = 'Enter an email like you@example.com.';

  expect(
    (await clinic.visitor.post('/auth/code', { email: 'noa' })).body,
  ).toEqual({ code: 'invalid', message, fields: { email: message } });
});

test('broken JSON gets the same error shape', async () => {
  expect(await postRaw('{"email":')).toMatchObject({
    status: 400,
    body: { code: 'unreadable' },
  });
});

test('an oversized body is refused', async () => {
  expect(
    await postRaw(JSON.stringify({ email: 'a'.repeat(300_000) })),
  ).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

test('oversized headers get the same error shape', async () => {
  expect(
    await overHttp({ headers: { cookie: 'a'.repeat(17_000) } }),
  ).toMatchObject({ status: 431, body: { code: 'too_large' } });
});

test('a method that HTTP doesn’t have gets the same error shape', async () => {
  expect(await overHttp({ method: 'FETCH' })).toMatchObject({
    status: 400,
    body: { code: 'unreadable' },
  });
});

test('an unknown address gets the same error shape', async () => {
  expect(await clinic.visitor.get('/nowhere')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

test('a fault tells the caller nothing of its cause', async () => {
  expect((await clinic.visitor.get('/broken')).body).toEqual({
    code: 'server_error',
    message: 'Something went wrong on our side. Please try again.',
  });
});
