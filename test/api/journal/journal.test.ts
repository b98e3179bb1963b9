import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@andante/contract/paging';
import { START_OF_TESTS } from '../../fakes/clock';
import { memberInCare } from '../../support/chart';
import { nextEvent } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const PRIVATE = { sharedWithCareTeam: false };

let care;
let id;

beforeEach(async () => {
  care = await memberInCare(clinic);
  id = randomUUID();
});

const write = (changes = {}) =>
  care.member.post('/journal', {
    id,
    text: 'Felt heard today.',
    mood: 4,
    createdAt: START_OF_TESTS,
    ...changes,
  });
const edit = (person = care.member) =>
  person.put(`/journal/${id}`, { text: 'Second thoughts.', mood: 2 });
const unshare = () => care.member.put(`/journal/${id}/sharing`, PRIVATE);
const ownJournal = () => care.journalSeenBy(care.member);

describe('writing', () => {
  test('an entry is shared unless the member says otherwise', async () => {
    await write();

    expect(await care.journalSeenBy(care.provider)).toMatchObject([
      { text: 'Felt heard today.', mood: 4 },
    ]);
  });

  test('an entry that arrives days late is dated when it was written', async () => {
    clinic.clock.advance({ days: 3 });

    await write();

    expect(await ownJournal()).toMatchObject([{ createdAt: START_OF_TESTS }]);
  });

  test('a phone’s fast clock can’t date an entry in the future', async () => {
    await write({ createdAt: '2030-01-01T00:00:00Z' });

    expect(await ownJournal()).toMatchObject([{ createdAt: START_OF_TESTS }]);
  });

  test('2,000 characters are saved whole', async () => {
    const text = 'é'.repeat(2000);

    await write({ text });

    expect(await ownJournal()).toMatchObject([{ text }]);
  });

  test.each([
    ['Use 2,000 characters or fewer.', { text: 'a'.repeat(2001) }],
    ['Write a few words.', { text: ' \n ' }],
    ['Choose a mood from 1 to 5.', { mood: 0 }],
    ['Choose a mood from 1 to 5.', { mood: 6 }],
    ['Choose a mood from 1 to 5.', { mood: 2.5 }],
  ])('bad input %# is refused with “%s”', async (message, changes) => {
    expect((await write(changes)).body.message).toBe(message);
  });
});

describe('an entry that is sent again', () => {
  test('is saved once', async () => {
    await Promise.all([write(), write()]);

    expect(await ownJournal()).toHaveLength(1);
  });

  test('stays unshared', async () => {
    await write();
    await unshare();

    await write();

    expect(await care.journalSeenBy(care.provider)).toEqual([]);
  });

  test('stays deleted', async () => {
    await write();
    await care.member.delete(`/journal/${id}`);

    await write();

    expect(await ownJournal()).toEqual([]);
  });
});

describe('changing an entry', () => {
  beforeEach(() => write());

  test('it can be edited at 24 hours', async () => {
    clinic.clock.advance({ hours: 24 });

    await edit();

    expect(await ownJournal()).toMatchObject([
      { text: 'Second thoughts.', mood: 2 },
    ]);
  });

  test('it can’t be edited a second later', async () => {
    clinic.clock.advance({ hours: 24, seconds: 1 });

    expect((await edit()).body.code).toBe('entry_locked');
  });

  test('it can’t be deleted after 24 hours', async () => {
    clinic.clock.advance({ hours: 25 });

    const { body } = await care.member.delete(`/journal/${id}`);

    expect(body.code).toBe('entry_locked');
  });

  test('an edit that arrived in time succeeds when it is repeated late', async () => {
    await edit();
    clinic.clock.advance({ hours: 25 });

    expect((await edit()).status).toBe(200);
  });

  test('it can be unshared weeks later', async () => {
    clinic.clock.advance({ days: 14 });

    await unshare();

    const provider = await clinic.secondDevice(care.provider);
    expect(await care.journalSeenBy(provider)).toEqual([]);
  });

  test('another member can’t edit it', async () => {
    expect((await edit(await clinic.member())).status).toBe(404);
  });
});

describe('an unshared entry', () => {
  test('is in the member’s own mood trend', async () => {
    await write(PRIVATE);

    const { body } = await care.member.get(`${care.chart}/moods`);

    expect(body).toEqual([{ id, mood: 4, createdAt: START_OF_TESTS }]);
  });

  test.each(['', '/journal', '/moods'])(
    'changes nothing in a provider’s answer from the chart%s',
    async part => {
      await care.addEntries(...Array(PAGE_SIZE).fill({}));
      const before = await care.provider.get(care.chart + part);

      await write({ ...PRIVATE, mood: 1 });

      const after = await care.provider.get(care.chart + part);
      expect([after.status, after.body]).toEqual([200, before.body]);
    },
  );

  test('sends nothing to a provider’s open app', async () => {
    const item = await care.add.item(await care.add.goal());
    const firstChange = nextEvent(await care.provider.connect(), 'changed');

    await write(PRIVATE);
    await care.member.put(`/action-items/${item.id}/tick`, { doneAt: null });

    expect(await firstChange).toEqual({ queryKey: ['plan', care.member.id] });
  });
});

test('paging gives each entry once, even when they share a time', async () => {
  const entries = await care.addEntries(...Array(PAGE_SIZE + 5).fill({}));
  const journal = `${care.chart}/journal`;

  const first = (await care.member.get(journal)).body;
  const second = (await care.member.get(journal, { after: first.next })).body;

  const idsOf = list => list.map(entry => entry.id).sort();
  expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(entries));
});

test('a provider who has become an editor hears of no new entry', async () => {
  await clinic.db
    .updateTable('users')
    .set({ role: 'editor' })
    .where('id', '=', care.provider.id)
    .execute();
  const firstChange = nextEvent(await care.provider.connect(), 'changed');

  await write();
  clinic.context.io.emit('changed', { queryKey: ['that was all'] });

  expect(await firstChange).toEqual({ queryKey: ['that was all'] });
});
