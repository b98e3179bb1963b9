import { randomUUID } from 'node:crypto';
import { timeoutManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { appendMessage } from '../../../server/src/chat/appendMessage';
import {
  blankImage,
  ownThread,
  reply,
  requestRefill,
  say,
  textsOf,
  upload,
} from '../../support/chat';
import { openApp, openTab, tap, type } from '../../support/openApp';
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

const openChat = async () => {
  const app = await openApp(clinic, { as: member });
  await openTab('Chat');
  await screen.findByPlaceholderText('Message Tess');
  await screen.findByRole('tab', { name: /^Chat$/ });
  return app;
};

const send = async text => {
  await type('Message', text);
  await tap('Send');
};

const addPhoto = async app => {
  app.phone.photos.willPick(await blankImage().jpeg().toBuffer());
  await tap('Add a photo');
  await tap('Library');
  await screen.findByText('Photo added');
};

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

const storedTexts = async () => textsOf((await ownThread(member)).messages);

describe('delivery', () => {
  test('messages 11 to 14 are filled in when 15 arrives live', async () => {
    await replySilently(2, 10);
    await openChat();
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
    const app = await openChat();
    await app.goOffline();
    await send('First');
    await send('Second');

    await app.goOnline();

    await waitFor(async () =>
      expect(await storedTexts()).toEqual(['Message 1', 'First', 'Second']),
    );
  });

  test('a message queued offline is sent after a restart', async () => {
    const app = await openChat();
    await app.goOffline();
    await send('Are there evening times?');
    await screen.findByText('Queued. Sends when you’re back online.');
    await app.quit();

    await app.goOnline();
    await openApp(clinic, { phone: app.phone });

    await waitFor(async () =>
      expect(await storedTexts()).toContain('Are there evening times?'),
    );
  });

  test('without the socket, a reply comes with the poll every 30 seconds', async () => {
    faults.socketHangs = true;
    const setInterval = jest.spyOn(timeoutManager, 'setInterval');
    await openChat();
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
    await leave(await openChat());

    await reply(tess, member, 'Message 2');
    await reply(tess, member, 'Message 3');

    await screen.findByLabelText('Chat, 2 new');
    expect((await ownThread(member)).unreadForMember).toBe(2);
  });

  test('a sent message is marked seen once a coordinator reads it', async () => {
    await openChat();
    await send('Thank you');
    await screen.findByText('9:00 AM · Sent');

    await tess.post('/thread/read', { memberId: member.id, sequence: 2 });

    expect(await screen.findByText('9:00 AM · Seen')).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  test('typing redraws no list', async () => {
    const typeGreeting = () => {
      for (const typed of ['', 'H', 'Hi', 'Hi!']) {
        fireEvent.changeText(screen.getByLabelText('Message'), typed);
      }
    };
    await openChat();
    // Keystrokes also flush any drawing left over from opening the chat.
    typeGreeting();
    const drawList = jest.spyOn(FlatList.prototype, 'render');

    typeGreeting();

    expect(screen.getByDisplayValue('Hi!')).toBeOnTheScreen();
    expect(drawList).not.toHaveBeenCalled();
  });

  test('too long a message says why it can’t go, and is kept', async () => {
    await openChat();

    await type('Message', 'a'.repeat(4001));

    expect(
      screen.getByText('Use 4,000 characters or fewer.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'a'.repeat(4001),
    );
  });

  test('a draft survives a restart', async () => {
    const app = await openChat();
    await type('Message', 'I wanted to ask');
    await app.quit();

    await openApp(clinic, { phone: app.phone });
    await openTab('Chat');

    expect(
      await screen.findByDisplayValue('I wanted to ask'),
    ).toBeOnTheScreen();
  });
});

describe('the quick chips', () => {
  test('"Ask a person" begins the question for the member to finish', async () => {
    await openChat();
    await tap('Which visit do I need?');

    await tap(/^Ask a person/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      /^Which visit do I need\?/,
    );
  });

  test('a member in a state with no prescriber is told before asking for a refill', async () => {
    await clinic.provider({ licensedStates: ['CA'] });
    await openChat();

    await tap('Prescription refill');

    expect(
      await screen.findByText(
        /None of our prescribers is licensed in New York/,
      ),
    ).toBeOnTheScreen();
  });

  test('the refill form remembers the pharmacy', async () => {
    await clinic.provider();
    await requestRefill(member);
    await openChat();

    await tap('Prescription refill');

    expect(await screen.findByLabelText('Pharmacy')).toHaveDisplayValue(
      'Fernhill Pharmacy',
    );
  });
});

describe('photos and links', () => {
  const queueLostPhoto = async () => {
    const app = await openChat();
    await app.goOffline();
    await addPhoto(app);
    await tap('Send');
    app.phone.photos.files.clear();
    return app;
  };

  test('a refused camera leads to Settings', async () => {
    const { phone } = await openChat();
    phone.permissions.allowed.camera = false;
    await tap('Add a photo');
    await tap('Camera');

    await tap('Open Settings');

    expect(phone.permissions.openSettings).toHaveBeenCalled();
  });

  test('a queued photo whose file is gone fails visibly', async () => {
    const app = await queueLostPhoto();

    await app.goOnline();

    expect(
      await screen.findByText(
        'Not sent. This photo is no longer on your phone.',
      ),
    ).toBeOnTheScreen();
  });

  test('a photo that can’t be sent holds up no message', async () => {
    const app = await queueLostPhoto();
    await send('Did that arrive?');

    await app.goOnline();

    await waitFor(async () =>
      expect(await storedTexts()).toEqual(['Message 1', 'Did that arrive?']),
    );
  });

  test('a photo loads after the access token has expired', async () => {
    await openChat();

    clinic.clock.advance({ minutes: 20 });
    await say(member, '', { photoId: (await upload(member)).photoId });

    expect(await screen.findByLabelText('Photo from Noa')).toBeOnTheScreen();
  });

  test('a link in a message opens in its own app', async () => {
    await reply(tess, member, 'See https://clinic.invalid/parking.');
    const { phone } = await openChat();

    await tap('https://clinic.invalid/parking', 'link');

    expect(phone.device.openedUrls).toEqual(['https://clinic.invalid/parking']);
  });
});
