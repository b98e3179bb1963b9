import { act, screen, waitFor } from '@testing-library/react-native';
import { conflict } from '../../../server/src/errors';
import { memberInCare } from '../../support/chart';
import { openApp, openTab, tap, type } from '../../support/openApp';
import { readVault } from '../../support/savedPhone';
import { setUpClinic } from '../../support/setUpClinic';
import { openMyHealth, writeEntry } from './steps';

/** Requests whose path matches are refused. */
let failingPaths;

const clinic = setUpClinic({
  extend: api =>
    api.addHook('preHandler', async request => {
      if (failingPaths?.test(request.url)) {
        throw conflict('unavailable', 'That isn’t available.');
      }
    }),
});

/** Runs the effects of what was just drawn, which may draw it once more. */
const finishMounting = () => act(() => Promise.resolve());

let care;

beforeEach(async () => {
  failingPaths = null;
  care = await memberInCare(clinic);
});

describe('the Care Plan', () => {
  let app;

  beforeEach(async () => {
    const goal = await care.add.goal({ title: 'Easier periods' });
    await care.add.item(goal, { text: 'Keep a pain diary' });
    await care.add.item(goal, {
      text: 'Get a blood test',
      dueDate: '2027-01-06',
    });
    await care.addEntries({ text: 'Felt heard today.' });
    app = await openMyHealth(clinic, care.member);
  });

  test('an item due yesterday is overdue', () => {
    expect(
      screen.getByRole('checkbox', { name: /^Get a blood test/ }),
    ).toHaveTextContent(/Overdue/);
  });

  test('a second tap undoes a tick', async () => {
    await tap(/^Keep a pain diary/, 'checkbox');
    await screen.findByText('Dr. Okafor · 1 of 2 done');

    await tap(/^Keep a pain diary/, 'checkbox');

    expect(
      await screen.findByText('Dr. Okafor · 0 of 2 done'),
    ).toBeOnTheScreen();
  });

  test('Home counts a tick that has not been sent yet', async () => {
    await app.goOffline();
    await tap(/^Keep a pain diary/, 'checkbox');

    await openTab('Home');

    expect(await screen.findByText('1 to do')).toBeOnTheScreen();
  });

  test('a tick redraws its own row and no list', async () => {
    await finishMounting();
    // An element keeps its props object until it is drawn again.
    const drawingOf = text => screen.getByText(text).props;
    const texts = [
      'Easier periods',
      'Keep a pain diary',
      'Get a blood test',
      'Felt heard today.',
    ];
    const before = texts.map(drawingOf);

    await tap(/^Keep a pain diary/, 'checkbox');
    await waitFor(async () =>
      expect(await readVault(app.phone, 'saved')).toMatch(/doneAt\W+2027/),
    );

    const redrawn = texts.filter(text => !before.includes(drawingOf(text)));
    expect(redrawn).toEqual(['Keep a pain diary']);
  });
});

describe('with part of the chart not loaded', () => {
  // The socket is kept waiting, since connecting would fetch everything again.
  beforeAll(() => {
    clinic.context.io.use((_socket, admit) => failingPaths || admit());
  });
  beforeEach(() => care.addEntries({ text: 'Felt heard today.' }));

  test('one retry loads all that failed', async () => {
    failingPaths = /^\/charts/;
    await openMyHealth(clinic, care.member);
    await screen.findByRole('button', { name: 'Try again', disabled: false });
    failingPaths = null;

    await tap('Try again');

    expect(await screen.findByText('No action items yet')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Mood chart.*Good/)).toBeOnTheScreen();
  });

  test('missing moods aren’t shown as a week with no entries', async () => {
    failingPaths = /moods$/;

    await openMyHealth(clinic, care.member);

    await screen.findByText('Felt heard today.');
    expect(screen.queryByText('No entries')).not.toBeOnTheScreen();
  });

  test('an unsent entry doesn’t pass for the whole journal', async () => {
    failingPaths = /journal/;
    const app = await openMyHealth(clinic, care.member);
    await app.goOffline();
    await writeEntry('A new day.');

    await tap('See all entries');

    expect(
      await screen.findByText(/^This will load as soon/),
    ).toBeOnTheScreen();
  });
});

test('“Something look wrong?” starts a message to the coordinator', async () => {
  await openMyHealth(clinic, care.member);
  await tap('Records', 'tab');

  await tap(/^Something look wrong/);

  expect(
    await screen.findByDisplayValue(/^Something looks wrong in my records/),
  ).toBeOnTheScreen();
});

describe('a new entry', () => {
  let app;

  beforeEach(async () => {
    app = await openMyHealth(clinic, care.member);
    await tap('New entry');
  });

  test('the lowest mood leads to urgent help', async () => {
    await tap('Rough, 1 of 5', 'radio');

    await tap('Get help now');

    expect((await screen.findAllByText(/988/))[0]).toBeOnTheScreen();
  });

  test('closing it asks before its words are lost', async () => {
    await type('What’s on your mind?', 'Half a thought');

    await tap('Close');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('its words survive the app being closed', async () => {
    await type('What’s on your mind?', 'Half a thought');
    await waitFor(async () =>
      expect(await readVault(app.phone, 'unsent')).toContain('Half a thought'),
    );
    await app.quit();

    await openApp(clinic, { phone: app.phone });
    await openTab('My Health');
    await tap('New entry');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('discarded words do not come back', async () => {
    await type('What’s on your mind?', 'Half a thought');
    await tap('Close');
    await tap('Discard changes');

    await tap('New entry');

    expect(
      await screen.findByLabelText('What’s on your mind?'),
    ).toHaveDisplayValue('');
  });

  test('saved words do not come back', async () => {
    await tap('Good, 4 of 5', 'radio');
    await type('What’s on your mind?', 'A whole thought');
    await tap('Save entry');

    await tap('New entry');

    expect(
      await screen.findByLabelText('What’s on your mind?'),
    ).toHaveDisplayValue('');
  });
});

describe('a saved entry', () => {
  const openEntryAfter = async elapsed => {
    await care.addEntries({ text: 'Felt heard today.', mood: 4 });
    clinic.clock.advance(elapsed);
    await openMyHealth(clinic, care.member);
    await tap(/^Felt heard today/);
  };
  const savedTexts = async () =>
    (await care.journalSeenBy(care.member)).map(entry => entry.text);

  test('can be edited on its first day', async () => {
    await openEntryAfter({ hours: 23 });

    await tap('Edit');
    await type('What’s on your mind?', 'Felt really heard.');
    await tap('Save entry');

    await waitFor(async () =>
      expect(await savedTexts()).toEqual(['Felt really heard.']),
    );
  });

  test('is deleted after a question', async () => {
    await openEntryAfter({ hours: 1 });

    await tap('Delete');
    await tap('Delete entry');

    await waitFor(async () => expect(await savedTexts()).toEqual([]));
  });

  test('offers neither after 24 hours', async () => {
    await openEntryAfter({ hours: 25 });

    await screen.findByRole('switch', { name: 'Share with my care team' });
    expect(
      screen.queryAllByRole('button', { name: /Edit|Delete/ }),
    ).toHaveLength(0);
  });

  test('is read out by the mood chart', async () => {
    await care.addEntries({ mood: 2 });

    await openMyHealth(clinic, care.member);

    expect(
      await screen.findByLabelText(
        'Mood chart, last 7 days. Thursday, January 7: Low.',
      ),
    ).toBeOnTheScreen();
  });
});
