import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  blankImage,
  reply,
  requestRefill,
  say,
  upload,
} from '../../support/chat';
import { openChat, send, storedTexts } from '../../support/chatSteps';
import { openApp, openTab, tap, type } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let member;
let tess;

beforeEach(async () => {
  member = await clinic.member();
  tess = await clinic.coordinator();
  await reply(tess, member, 'Message 1');
});

afterEach(() => jest.restoreAllMocks());

const addPhoto = async app => {
  app.phone.photos.willPick(await blankImage().jpeg().toBuffer());
  await tap('Add a photo');
  await tap('Library');
  await screen.findByText('Photo added');
};

describe('the composer', () => {
  test('typing redraws no list', async () => {
    const typeGreeting = () => {
      for (const typed of ['', 'H', 'Hi', 'Hi!']) {
        fireEvent.changeText(screen.getByLabelText('Message'), typed);
      }
    };
    await openChat(clinic, member);
    // Keystrokes also flush any drawing left over from opening the chat.
    typeGreeting();
    const drawList = jest.spyOn(FlatList.prototype, 'render');

    typeGreeting();

    expect(screen.getByDisplayValue('Hi!')).toBeOnTheScreen();
    expect(drawList).not.toHaveBeenCalled();
  });

  test('too long a message says why it can’t go, and is kept', async () => {
    await openChat(clinic, member);

    await type('Message', 'a'.repeat(4001));

    expect(
      screen.getByText('Use 4,000 characters or fewer.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'a'.repeat(4001),
    );
  });

  test('a draft survives a restart', async () => {
    const app = await openChat(clinic, member);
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
    await openChat(clinic, member);
    await tap('Which visit do I need?');

    await tap(/^Ask a person/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      /^Which visit do I need\?/,
    );
  });

  test('a member in a state with no prescriber is told before asking for a refill', async () => {
    await clinic.provider({ licensedStates: ['CA'] });
    await openChat(clinic, member);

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
    await openChat(clinic, member);

    await tap('Prescription refill');

    expect(await screen.findByLabelText('Pharmacy')).toHaveDisplayValue(
      'Fernhill Pharmacy',
    );
  });
});

describe('photos and links', () => {
  const queueLostPhoto = async () => {
    const app = await openChat(clinic, member);
    await app.goOffline();
    await addPhoto(app);
    await tap('Send');
    app.phone.photos.files.clear();
    return app;
  };

  test('a refused camera leads to Settings', async () => {
    const { phone } = await openChat(clinic, member);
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
      expect(await storedTexts(member)).toEqual([
        'Message 1',
        'Did that arrive?',
      ]),
    );
  });

  test('a photo loads after the access token has expired', async () => {
    await openChat(clinic, member);

    clinic.clock.advance({ minutes: 20 });
    await say(member, '', { photoId: (await upload(member)).photoId });

    expect(await screen.findByLabelText('Photo from Noa')).toBeOnTheScreen();
  });

  test('a link in a message opens in its own app', async () => {
    await reply(tess, member, 'See https://clinic.invalid/parking.');
    const { phone } = await openChat(clinic, member);

    await tap('https://clinic.invalid/parking', 'link');

    expect(phone.device.openedUrls).toEqual(['https://clinic.invalid/parking']);
  });
});
