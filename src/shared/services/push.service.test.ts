import { createPhonePush } from './push.service';

const MESSAGE = {
  noticeId: 'one',
  reminderId: null,
  title: 'Andante',
  body: 'Hello',
};

const registeredPush = async () => {
  const handlers = new Set();
  const socket = {
    on: (_name, handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    push: () => handlers.forEach(handler => handler(MESSAGE)),
  };
  const push = createPhonePush();
  const listener = jest.fn();

  push.onMessage(listener);
  await push.register(socket);
  return { push, socket, listener };
};

test('a push arrives once, however often the phone has registered', async () => {
  const { push, socket, listener } = await registeredPush();
  await push.register(socket);

  socket.push();

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('nothing arrives after unregistering', async () => {
  const { push, socket, listener } = await registeredPush();
  await push.unregister();

  socket.push();

  expect(listener).not.toHaveBeenCalled();
});
