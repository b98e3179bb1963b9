import { randomUUID } from 'node:crypto';
import { timeoutManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { appendMessage } from '../../../server/src/chat/appendMessage';
import { ownThread, reply } from '../../support/chat';
import { openChat, send, storedTexts } from '../../support/chatSteps';
import { openApp, openTab } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';

const faults = { socketHangs: false, sendsToTimeOut: 0 };

const clinic = setUpClinic({
  extend: api =>
    api.addHook('preHandler', async (request, answer) => {
      if (request.url === '/thread/messages' && faults.sendsToTimeOut > 0) {
        faults.sendsToTimeOut -= 1;
        await answer.status(504).send('Gateway timeout');
      }
    }),
});
let member;
let tess;

beforeAll(() => {
  clinic.context.io.use((_socket, admit) => faults.socketHangs || admit());
});

beforeEach(async () => {
  Object.assign(faults, { socketHangs: false, sendsToTimeOut: 0 });
  member = await clinic.member();
  tess = await clinic.coordinator();
  await reply(tess, member, 'Message 1');
});

afterEach(() => jest.restoreAllMocks());

/** Stores replies without the event that would announce them. */
const replySilently = async (from, to) => {
  for (let number = from; number <= to; number += 1) {
    await appendMessage(clinic.db, {
      memberId: member.id,
      senderId: tess.id,
      clientId: randomUUID(),
      sentAt: clinic.clock.now(),
      text: `Message ${number}`,
      answersUpTo: 0,
    });
  }
};

test('messages 11 to 14 are filled in when 15 arrives live', async () => {
  await replySilently(2, 10);
  await openChat(clinic, member);
  await replySilently(11, 14);

  await reply(tess, member, 'Message 15');

  await screen.findByText('Message 15');
  const newestFirst = screen
    .getAllByText(/^Message \d+$/)
    .map(text => text.props.children);
  expect(newestFirst).toEqual(
    Array.from({ length: 15 }, (_, index) => `Message ${15 - index}`),
  );
});

test('a second message waits for a first whose attempt timed out', async () => {
  Object.assign(faults, { socketHangs: true, sendsToTimeOut: 1 });
  const app = await openChat(clinic, member);
  await app.goOffline();
  await send('First');
  await send('Second');

  await app.goOnline();

  await waitFor(async () =>
    expect(await storedTexts(member)).toEqual(['Message 1', 'First', 'Second']),
  );
});

test('a message queued offline is sent after a restart', async () => {
  const app = await openChat(clinic, member);
  await app.goOffline();
  await send('Are there evening times?');
  await screen.findByText('Queued. Sends when you’re back online.');
  await app.quit();

  await app.goOnline();
  await openApp(clinic, { phone: app.phone });

  await waitFor(async () =>
    expect(await storedTexts(member)).toContain('Are there evening times?'),
  );
});

test('without the socket, a reply comes with the poll every 30 seconds', async () => {
  faults.socketHangs = true;
  const setInterval = jest.spyOn(timeoutManager, 'setInterval');
  await openChat(clinic, member);
  await reply(tess, member, 'Message 2');

  setInterval.mock.calls
    .filter(([, delay]) => delay === 30_000)
    .forEach(([poll]) => poll());

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test.each([
  ['another tab is chosen', () => openTab('Visits')],
  ['the app is put away', app => app.putAway()],
])('two replies stay unread after %s', async (_how, leave) => {
  await leave(await openChat(clinic, member));

  await reply(tess, member, 'Message 2');
  await reply(tess, member, 'Message 3');

  await screen.findByLabelText('Chat, 2 new');
  expect((await ownThread(member)).unreadForMember).toBe(2);
});

test('a sent message is marked seen once a coordinator reads it', async () => {
  await openChat(clinic, member);
  await send('Thank you');
  await screen.findByText('9:00 AM · Sent');

  await tess.post('/thread/read', { memberId: member.id, sequence: 2 });

  expect(await screen.findByText('9:00 AM · Seen')).toBeOnTheScreen();
});
