import { waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../server/src/errors';
import { openClient } from '../../../src/network/client';
import { draftChanged } from '../../../src/shared/redux/reducers/draftsReducer';
import { createFakePhone } from '../../fakes/phone/phone';
import { setUpClinic } from '../../support/setUpClinic';

const beforeAuthRoute = jest.fn();
const clinic = setUpClinic({
  extend: api =>
    api.addHook('onRequest', async request => {
      if (request.url.startsWith('/auth/')) {
        beforeAuthRoute(request);
      }
    }),
});

const answer503 = () => {
  throw new Refusal(503, 'busy', 'Busy');
};
const dropTheConnection = request => {
  request.socket.destroy();
  answer503();
};

let member, phone, client;

beforeEach(async () => {
  beforeAuthRoute.mockReset();
  member = await clinic.member();
  phone = createFakePhone(clinic);
  client = await openClient(phone);
  await client.startSignIn(member.session);
  client.store.dispatch(draftChanged({ key: 'note', text: 'Half a thought' }));
  clinic.clock.advance({ minutes: 16 });
});

const call = () => Promise.allSettled([client.http.get('/me')]);
const kept = () => ({
  userId: client.store.getState().session.user?.id,
  draft: client.store.getState().unsent.drafts.note,
});
const sessions = () => clinic.db.selectFrom('sessions').select('id').execute();

test('calls that meet an expired token share one refresh', async () => {
  await Promise.all([1, 2, 3].map(() => client.http.get('/me')));

  expect(beforeAuthRoute).toHaveBeenCalledTimes(1);
});

test.each([
  ['answers 503', answer503],
  ['gets no answer', dropTheConnection],
])('a refresh that %s leaves the member signed in', async (_how, fault) => {
  beforeAuthRoute.mockImplementation(fault);

  await call();

  expect(kept()).toEqual({ userId: member.id, draft: 'Half a thought' });
});

test('a refused refresh ends the sign-in and keeps unsent work', async () => {
  await clinic.db.deleteFrom('sessions').execute();

  await call();

  expect(kept()).toEqual({ userId: undefined, draft: 'Half a thought' });
});

test('unsent work kept after an expired sign-in never reaches another account', async () => {
  await clinic.db.deleteFrom('sessions').execute();
  await call();

  await client.startSignIn((await clinic.member()).session);

  expect(kept().draft).toBeUndefined();
});

test('a sign-out that the server missed is revoked at the next start', async () => {
  beforeAuthRoute.mockImplementationOnce(answer503);
  await client.signOut();
  await waitFor(() => expect(beforeAuthRoute).toHaveBeenCalled(), {
    timeout: 20_000,
  });

  await openClient(phone);

  await waitFor(async () => expect(await sessions()).toEqual([]), {
    timeout: 20_000,
  });
});
