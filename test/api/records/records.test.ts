import { randomUUID } from 'node:crypto';
import { allergiesOf } from '../../../server/src/records/allergies';
import { memberInCare } from '../../support/chart';
import { nextEvent } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

const PENICILLIN = {
  version: 0,
  kind: 'allergy',
  title: 'Penicillin',
  plainSummary: 'Causes an itchy rash.',
  severity: 'moderate',
  date: '2026-10-09',
};

let care;
let address;

beforeEach(async () => {
  care = await memberInCare(clinic);
  address = `${care.chart}/records/${randomUUID()}`;
});

const save = (person, changes = {}) =>
  person.put(address, { ...PENICILLIN, ...changes });

test.each(['concern', 'vaccine', 'allergy', 'procedure'])(
  'a member reads the %s that their provider added, with its author',
  async kind => {
    await save(care.provider, { kind });

    expect(await care.recordsSeenBy(care.member)).toMatchObject([
      { kind, date: '2026-10-09', author: { name: 'Dr. Amara Okafor' } },
    ]);
  },
);

test('a vaccine keeps no severity or status', async () => {
  await save(care.provider, { kind: 'vaccine', status: 'active' });

  expect(await care.recordsSeenBy(care.member)).toMatchObject([
    { severity: null, status: null },
  ]);
});

test('a save that is sent twice adds one record', async () => {
  await save(care.provider);

  const repeat = await save(care.provider);

  expect(repeat.status).toBe(200);
  expect(await care.recordsSeenBy(care.member)).toHaveLength(1);
});

test('a colleague’s edit keeps the author and names the editor', async () => {
  await save(care.provider);

  await save(await care.addCounselor(), { version: 1, severity: 'severe' });

  expect(await care.recordsSeenBy(care.member)).toMatchObject([
    {
      severity: 'severe',
      author: { shortName: 'Dr. Okafor' },
      editor: { shortName: 'Leila Haddad' },
    },
  ]);
});

describe('when a colleague has saved first', () => {
  beforeEach(async () => {
    await save(care.provider);
    await save(await care.addCounselor(), { version: 1, severity: 'severe' });
  });

  test('the second edit is refused by name and overwrites nothing', async () => {
    const { body } = await save(care.provider, {
      version: 1,
      severity: 'mild',
    });

    expect(body.message).toBe(
      'Leila Haddad changed this while you had it open. Nothing was overwritten.',
    );
    expect(await care.recordsSeenBy(care.member)).toMatchObject([
      { severity: 'severe' },
    ]);
  });

  test('deleting the older version is refused', async () => {
    const { body } = await care.provider.delete(address, { version: '1' });

    expect(body.code).toBe('entry_changed');
  });
});

test('of two edits made at once, exactly one is saved', async () => {
  const counselor = await care.addCounselor();
  await save(care.provider);

  const replies = await Promise.all([
    save(care.provider, { version: 1, severity: 'mild' }),
    save(counselor, { version: 1, severity: 'severe' }),
  ]);

  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
});

describe('a deleted record', () => {
  beforeEach(async () => {
    await save(care.provider);
    await care.provider.delete(address, { version: '1' });
  });

  test('is gone from the app', async () => {
    expect(await care.recordsSeenBy(care.member)).toEqual([]);
  });

  test('stays in the database', async () => {
    expect(
      await clinic.db.selectFrom('healthRecords').selectAll().execute(),
    ).toMatchObject([{ title: 'Penicillin', retractedAt: clinic.clock.now() }]);
  });

  test('is not brought back by an edit', async () => {
    const { body } = await save(care.provider, { version: 1 });

    expect(body.code).toBe('entry_deleted');
  });

  test('is no longer an allergy to warn of', async () => {
    expect(await allergiesOf(clinic.db, care.member.id)).toEqual([]);
  });
});

test('the allergies to warn of are the active ones, the most severe first', async () => {
  await care.add.record({ kind: 'allergy', title: 'Dust' });
  await care.add.record({ kind: 'allergy', title: 'Eggs', status: 'resolved' });
  await care.add.record({ kind: 'allergy', title: 'Grass', severity: 'mild' });
  await care.add.record({
    kind: 'allergy',
    title: 'Latex',
    severity: 'severe',
  });

  const allergies = await allergiesOf(clinic.db, care.member.id);

  expect(allergies.map(({ title }) => title)).toEqual([
    'Latex',
    'Grass',
    'Dust',
  ]);
});

test('a member can’t write their own records', async () => {
  expect((await save(care.member)).status).toBe(404);
});

test('a record can’t be edited through another member’s chart', async () => {
  const { id } = await care.add.record();
  const other = await memberInCare(clinic);

  const reply = await other.provider.put(`${other.chart}/records/${id}`, {
    ...PENICILLIN,
    version: 1,
  });

  expect(reply.status).toBe(404);
});

test('a blank summary is refused beside its field', async () => {
  const { body } = await save(care.provider, { plainSummary: '  \n' });

  expect(body.fields).toEqual({
    plainSummary: 'Say what this means, in plain words.',
  });
});

test('a new record refreshes the member’s open app', async () => {
  const change = nextEvent(await care.member.connect(), 'changed');

  await save(care.provider);

  expect(await change).toEqual({ queryKey: ['records', care.member.id] });
});
