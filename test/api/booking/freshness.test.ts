import { sql } from 'kysely';
import { forgetOldChanges } from '../../../server/src/database/changes';
import { insertWeeklyHours } from '../../builders/hours';
import { at, cancel, hold, move, openStarts } from '../../support/booking';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const NINE = at('09:00');
const ONE_SLOT = { from: 9, to: 9.5 };
let member;
let provider;

// Each test begins with the clinic already in the server's memory.
beforeEach(async () => {
  member = await clinic.member();
  provider = await clinic.provider({ hours: ONE_SLOT });
  await openStarts(member);
  await member.get('/catalog');
});

const addTimeOff = db =>
  db
    .insertInto('timeOff')
    .values({ providerId: provider.id, startsAt: NINE, endsAt: at('10:00') })
    .execute();

describe('the very next search', () => {
  test('leaves out a time that someone has held', async () => {
    await hold(await clinic.member(), provider, NINE);

    expect(await openStarts(member)).toEqual([]);
  });

  test('offers a time whose hold has lapsed', async () => {
    await hold(await clinic.member(), provider, NINE);
    await openStarts(member);

    clinic.clock.advance({ minutes: 10 });

    expect(await openStarts(member)).toEqual([NINE]);
  });

  test('offers a time that was cancelled', async () => {
    const other = await clinic.bookedVisit({ provider, startsAt: NINE });
    await openStarts(member);

    await cancel(other.member, other.visit, { acceptsNoRefund: true });

    expect(await openStarts(member)).toEqual([NINE]);
  });

  test('sees both ends of a move to another provider', async () => {
    const colleague = await clinic.provider({ hours: { from: 11, to: 11.5 } });
    const { visit } = await clinic.bookedVisit({ provider, startsAt: NINE });
    await openStarts(member);

    await move(await clinic.coordinator(), visit, colleague, at('11:00'));

    expect(await openStarts(member)).toEqual([NINE]);
  });

  test('offers new weekly hours', async () => {
    await insertWeeklyHours(clinic.context, provider.id, {
      from: 11,
      to: 11.5,
    });

    expect(await openStarts(member)).toEqual([NINE, at('11:00')]);
  });

  test('offers a new one-off block', async () => {
    await clinic.db
      .insertInto('availabilityBlocks')
      .values({
        providerId: provider.id,
        mode: 'virtual',
        startsAt: at('11:00'),
        endsAt: at('11:30'),
      })
      .execute();

    expect(await openStarts(member)).toEqual([NINE, at('11:00')]);
  });

  test('leaves out a provider who has lost their license', async () => {
    await clinic.db
      .updateTable('providers')
      .set({ licensedStates: [] })
      .execute();

    expect(await openStarts(member)).toEqual([]);
  });

  test('leaves out a provider who has left', async () => {
    await clinic.db
      .updateTable('users')
      .set({ deletedAt: clinic.clock.now() })
      .where('id', '=', provider.id)
      .execute();

    expect(await openStarts(member)).toEqual([]);
  });

  test('sees a slow transaction that a later one overtook', async () => {
    const colleague = await clinic.provider();
    const slow = await clinic.db.startTransaction().execute();
    await addTimeOff(slow);
    await insertWeeklyHours(clinic.context, colleague.id, {
      from: 11,
      to: 11.5,
    });
    await openStarts(member);

    await slow.commit().execute();

    expect(await openStarts(member)).toEqual([at('11:00')]);
  });

  test('offers a time that has just come within 90 days', async () => {
    const day = '2027-04-07';
    await insertWeeklyHours(clinic.context, provider.id, {
      from: 10.5,
      to: 12,
    });
    await openStarts(member);

    clinic.clock.advance({ minutes: 30 });

    expect(
      await openStarts(await clinic.member(), { from: day, to: day }),
    ).toEqual([at('09:00', day), at('10:30', day)]);
  });

  test('sees a change so old that it has been forgotten', async () => {
    await clinic.db.deleteFrom('weeklyHours').execute();
    await sql`update changes set made_at = made_at - interval '2 days'`.execute(
      clinic.db,
    );
    clinic.clock.set(at('06:00', '2027-01-09'));

    await forgetOldChanges(clinic.context);

    expect(
      await openStarts(await clinic.member(), { to: '2027-01-15' }),
    ).toEqual([]);
  });
});

test.each([
  ['clinic', { name: 'Renamed' }],
  ['services', { priceCents: 12345 }],
  ['locations', { addressText: '1 New Street' }],
  ['providers', { title: 'Midwife' }],
  ['users', { preferredName: 'Dr. Renamed' }],
])('the very next catalog has a change to %s', async (table, change) => {
  const [value] = Object.values(change);

  await clinic.db.updateTable(table).set(change).execute();

  expect(JSON.stringify((await member.get('/catalog')).body)).toContain(
    String(value),
  );
});
