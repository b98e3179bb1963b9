import { screen, waitFor } from '@testing-library/react-native';
import { memberInCare } from '../../support/chart';
import { openApp, openTab, tap, type } from '../../support/openApp';
import { phoneInAirplaneMode, readVault } from '../../support/savedPhone';
import { setUpClinic } from '../../support/setUpClinic';
import { openMyHealth, untilLoaded, writeEntry } from './steps';

/** Each change to the journal that got past sign-in, and what happens before its reply leaves. */
let journalRequests;
let beforeReply;

const clinic = setUpClinic({
  extend: api =>
    api.addHook('onSend', async ({ method, url, body }, reply) => {
      if (url.startsWith('/journal') && reply.statusCode !== 401) {
        journalRequests.push({ method, body });
        await beforeReply(reply);
      }
    }),
});

let care;

beforeEach(async () => {
  journalRequests = [];
  beforeReply = jest.fn();
  care = await memberInCare(clinic);

  await care.add.record({ title: 'Painful periods' });
  await care.add.item(await care.add.goal(), { text: 'Keep a pain diary' });
  await care.addEntries({ text: 'Felt heard today.' });
  clinic.clock.advance({ minutes: 1 });
});

const savedTexts = async () =>
  (await care.journalSeenBy(care.member)).map(entry => entry.text);

describe('after a cold start in airplane mode', () => {
  let app;

  beforeEach(async () => {
    await clinic.bookedVisit({
      member: care.member,
      serviceId: 'uti',
      startsInHours: -48,
      status: 'completed',
    });
    const phone = await phoneInAirplaneMode(clinic, care.member);
    app = await openApp(clinic, { phone });
  });

  test('past visits are readable, though their tab was never opened', async () => {
    await openTab('Visits');
    await tap('Past', 'tab');

    expect(await screen.findByText('UTI treatment')).toBeOnTheScreen();
  });

  test('a record opens, though its tab was never opened', async () => {
    await openTab('My Health');
    await tap('Records', 'tab');
    await tap(/^Painful periods/);

    expect(await screen.findByText(/^Added this on/)).toBeOnTheScreen();
  });

  test('booking is off and says why', async () => {
    expect(
      await screen.findByRole('button', { name: 'Booking needs a connection' }),
    ).toBeDisabled();
  });

  test('a call that is due is off and says why', async () => {
    await app.putAway();
    clinic.clock.set(care.visit.start);

    await app.bringBack();

    expect(
      await screen.findByRole('button', { name: 'Join when online' }),
    ).toBeDisabled();
  });

  test('nothing that the phone stores holds health text', async () => {
    await openTab('My Health');
    await writeEntry('Argued with Mom.');
    const { storage, keychain } = app.phone;
    const healthText =
      /Painful periods|pain diary|Felt heard|Argued|UTI treatment/;

    const stored = [...storage.items, ...keychain.items]
      .flat()
      .flatMap(text => [text, Buffer.from(text, 'base64').toString()]);

    expect(await readVault(app.phone, 'saved')).toMatch(healthText);
    expect(await readVault(app.phone, 'unsent')).toMatch(healthText);
    expect(stored.join()).not.toMatch(healthText);
  });

  test('a tick and an entry survive another restart, and arrive', async () => {
    await openTab('My Health');
    await tap('Keep a pain diary', 'checkbox');
    await writeEntry('Written on the plane.');
    await app.quit();

    app.phone.connectivity.setOnline(true);
    await openApp(clinic, { phone: app.phone });

    await waitFor(async () => expect(await savedTexts()).toHaveLength(2));
    expect(await care.itemsSeenBy(care.member)).toMatchObject([
      { doneAt: clinic.clock.now().toISOString() },
    ]);
  });
});

describe('the outbox', () => {
  let app;

  beforeEach(async () => {
    app = await openMyHealth(clinic, care.member);
    await app.goOffline();
  });

  const queueEditUntilTooLate = async () => {
    await tap(/^Felt heard today/);
    await tap('Edit');
    await type('What’s on your mind?', 'Second thoughts.');
    await tap('Save entry');
    await tap('Back');
    clinic.clock.advance({ hours: 25 });
  };

  test('an entry whose reply was lost is sent again and saved once', async () => {
    await writeEntry('Only once.');
    beforeReply.mockImplementationOnce(reply => {
      reply.raw.destroy();
    });

    await app.goOnline();

    await waitFor(() => expect(journalRequests).toHaveLength(2));
    expect(await savedTexts()).toEqual(['Only once.', 'Felt heard today.']);
  });

  test('an edit past 24 hours fails with its words kept', async () => {
    await queueEditUntilTooLate();

    await app.goOnline();

    await screen.findByText('This edit wasn’t saved');
    expect(screen.getByText('Second thoughts.')).toBeOnTheScreen();
  });

  test('a failed edit is not tried again before the next entry', async () => {
    await queueEditUntilTooLate();
    await writeEntry('A new day.', { isShared: false });

    await app.goOnline();

    await screen.findByText('Just for you');
    expect(journalRequests.map(({ method }) => method)).toEqual([
      'PUT',
      'POST',
    ]);
  });

  test('an entry behind a failed edit is saved once', async () => {
    await queueEditUntilTooLate();
    await writeEntry('A new day.', { isShared: false });

    await app.goOnline();

    await screen.findByText('Just for you');
    expect(await savedTexts()).toEqual(['A new day.', 'Felt heard today.']);
  });

  test('the words of a failed edit can become a new entry', async () => {
    await queueEditUntilTooLate();
    await app.goOnline();

    await tap('Save as a new entry');

    await waitFor(async () =>
      expect(await savedTexts()).toEqual([
        'Second thoughts.',
        'Felt heard today.',
      ]),
    );
    expect(screen.queryByText('This edit wasn’t saved')).not.toBeOnTheScreen();
  });

  test('unsharing is pending until it has arrived', async () => {
    await tap(/^Felt heard today/);
    await tap('Share with my care team', 'switch');
    await tap('Back');
    await screen.findByText('Unsharing pending');

    await app.goOnline();

    await screen.findByText('Just for you');
    expect(await care.journalSeenBy(care.provider)).toEqual([]);
  });

  test('an entry unshared before it left the phone is never sent as shared', async () => {
    await writeEntry('On second thought, private.');
    await tap(/^On second thought/);
    await tap('Share with my care team', 'switch');
    await tap('Back');

    await app.goOnline();

    await screen.findByText('Just for you');
    expect(journalRequests).toMatchObject([
      { method: 'POST', body: { sharedWithCareTeam: false } },
      { method: 'PUT', body: { sharedWithCareTeam: false } },
    ]);
  });

  test('the journal says that a deletion is pending', async () => {
    await tap('See all entries');
    await tap(/^Felt heard today/);
    await tap('Delete');

    await tap('Delete entry');

    expect(await screen.findByText('Deletion pending')).toBeOnTheScreen();
  });

  test('an entry deleted before it left the phone is never sent', async () => {
    await writeEntry('Never mind.');
    await tap(/^Never mind/);
    await tap('Delete');
    await tap('Delete entry');
    await screen.findByText('Deletion pending');

    await app.goOnline();

    await waitFor(() =>
      expect(journalRequests).toMatchObject([{ method: 'DELETE' }]),
    );
  });
});

describe('when a member signs out with work under way, and another signs in', () => {
  let app;

  const signInAs = async ({ email }) => {
    await type('Email', email);
    await tap('Email me a code');
    await screen.findByText('Check your email');
    await type('6-digit code', clinic.mailbox.codeFor(email));
    await tap('Continue');
  };

  beforeEach(async () => {
    let releaseReply;
    beforeReply.mockReturnValueOnce(
      new Promise(resolve => {
        releaseReply = resolve;
      }),
    );
    app = await openMyHealth(clinic, care.member);
    await writeEntry('Noa’s entry in flight.');
    await writeEntry('Noa’s queued entry.');
    await waitFor(() => expect(journalRequests).toHaveLength(1));

    await openTab('Home');
    await tap('Profile and settings');
    await tap('Sign out');
    await tap('Discard and sign out');
    await signInAs(await clinic.member({ preferredName: 'Wren' }));
    await openTab('My Health');
    releaseReply();
    await untilLoaded();
  });

  const NOAS_WORDS = /Noa|pain diary|Felt heard|Painful periods/;

  test('nothing of the first is on the screen or on the phone', async () => {
    expect(
      screen.queryAllByText(NOAS_WORDS, { includeHiddenElements: true }),
    ).toHaveLength(0);
    expect(await readVault(app.phone, 'saved')).not.toMatch(NOAS_WORDS);
    expect(await readVault(app.phone, 'unsent')).not.toMatch(NOAS_WORDS);
  });

  test('the second sends only their own work', async () => {
    await writeEntry('Wren’s entry.');

    await screen.findByText('Shared with care team');
    expect(journalRequests.map(({ body }) => body.text)).toEqual([
      'Noa’s entry in flight.',
      'Wren’s entry.',
    ]);
  });
});
