import { randomUUID } from 'node:crypto';
import { DATA_COPIES } from '../../../server/src/profile/dataCopy/copyData';
import { insertComment } from '../../builders/community';
import { insertTopics } from '../../builders/topics';
import { insertCard } from '../../builders/visits';
import { memberInCare } from '../../support/chart';
import { REFILL, requestRefill, say, upload } from '../../support/chat';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

let care;

beforeEach(async () => {
  care = await memberInCare(clinic);
});

describe('who opened my chart', () => {
  const logOf = async (member, query) =>
    (await member.get('/me/access-log', query)).body;

  const openRecordsAt = async time => {
    clinic.clock.set(time);
    await (
      await clinic.secondDevice(care.provider)
    ).get(`${care.chart}/records`);
  };

  test('a provider’s looks in one day are one line, with their first and last time', async () => {
    await care.provider.get(`${care.chart}/plan`);
    await openRecordsAt('2027-01-07T15:00:00Z');
    await openRecordsAt('2027-01-07T16:00:00Z');

    expect((await logOf(care.member)).items).toMatchObject([
      {
        name: 'Dr. Amara Okafor',
        job: 'Gynecologist',
        firstAt: '2027-01-07T14:00:00.000Z',
        lastAt: '2027-01-07T16:00:00.000Z',
        opened: ['care plan', 'records'],
        changed: [],
      },
    ]);
  });

  test('a coordinator’s change is told apart from a look', async () => {
    await (
      await clinic.coordinator()
    ).post(`/appointments/${care.visit.id}/cancel`);

    expect((await logOf(care.member)).items).toMatchObject([
      {
        job: 'Care coordinator',
        changed: expect.arrayContaining(['bookings']),
      },
    ]);
  });

  test('a caution is not given away', async () => {
    await care.provider.post(`${care.chart}/cautions`, {
      text: 'No weight goals',
    });

    expect((await logOf(care.member)).items).toMatchObject([
      { changed: ['chart'] },
    ]);
  });

  test.each([
    ['America/New_York', '2027-01-07'],
    ['Asia/Calcutta', '2027-01-08'],
  ])('days are the member’s own in %s', async (zone, day) => {
    await care.member.put('/me/zone', { zone });
    await openRecordsAt('2027-01-08T03:00:00Z');

    expect((await logOf(care.member)).items).toMatchObject([{ day }]);
  });

  test('the next page starts at the last look before a quiet spell', async () => {
    await openRecordsAt('2027-01-07T15:00:00Z');
    await openRecordsAt('2027-02-25T15:00:00Z');
    const { next } = await logOf(care.member);

    expect(await logOf(care.member, { before: next })).toMatchObject({
      items: [{ day: '2027-01-07' }],
      next: null,
    });
  });

  test('another member sees none of it', async () => {
    await openRecordsAt('2027-01-07T15:00:00Z');

    expect(await logOf(await clinic.member())).toEqual({
      items: [],
      next: null,
    });
  });
});

describe('a copy of my data', () => {
  const copyOf = async member => String((await member.get('/me/data')).body);

  const fillWhatTheMemberSees = async () => {
    const { member, add } = care;
    await add.record({ title: 'Low iron' });
    await add.item(await add.goal(), { text: 'Keep a pain diary' });
    await care.addEntries({ text: 'Just for me', sharedWithCareTeam: false });
    await insertTopics(clinic.context, care.visit, ['Side effects']);
    await insertComment(clinic.context, {
      userId: member.id,
      text: 'This helped',
    });
    await insertCard(clinic.context, member.id);
    await member.put('/me/story', { history: 'Migraines since school' });
    await say(member, 'Is parking free?');
    await requestRefill(member);

    return [
      member.email,
      'Birth control',
      'Low iron',
      'Keep a pain diary',
      'Just for me',
      'Side effects',
      'This helped',
      'Visa ending 4242',
      'Migraines since school',
      'Is parking free?',
      REFILL.medicationName,
    ];
  };

  test('holds what the member can see in the app', async () => {
    const words = await fillWhatTheMemberSees();

    const copy = await copyOf(care.member);

    expect(words.filter(word => !copy.includes(word))).toEqual([]);
  });

  test('holds nothing of another member', async () => {
    const words = await fillWhatTheMemberSees();

    const copy = await copyOf(await clinic.member());

    expect(words.filter(word => copy.includes(word))).toEqual([]);
  });

  test('holds a photo that was sent', async () => {
    const { photoId } = await upload(care.member);
    await say(care.member, '', { photoId });

    expect(await copyOf(care.member)).toContain('src="data:image/jpeg;base64,');
  });

  test('holds a sent summary, but not the provider’s note or a later draft', async () => {
    const { member, provider } = care;
    const { visit } = await clinic.bookedVisit({
      member,
      provider,
      startsInHours: -2,
      status: 'completed',
    });
    await provider.put(`/appointments/${visit.id}/summary`, {
      overview: 'Words: sent',
      seekHelp: 'A fever',
      note: 'Words: note',
    });
    await provider.put(`/appointments/${visit.id}/draft`, {
      overview: 'Words: draft',
      note: 'Words: note',
    });

    expect((await copyOf(member)).match(/Words: \w+/g)).toEqual([
      'Words: sent',
    ]);
  });

  test('holds no caution, coordinator’s note or retracted entry', async () => {
    const { member, add } = care;
    const now = clinic.clock.now();
    await add.caution('Staff only');
    await add.record({ title: 'Staff only', retractedAt: now });
    await add.item(await add.goal(), { text: 'Staff only', retractedAt: now });
    await clinic.db
      .insertInto('threadNotes')
      .values({
        id: randomUUID(),
        memberId: member.id,
        authorId: (await clinic.coordinator()).id,
        text: 'Staff only',
        createdAt: now,
      })
      .execute();

    expect(await copyOf(member)).not.toContain('Staff only');
  });

  test.each([
    [
      'America/New_York',
      '2026-12-01T03:30:00Z',
      'November 30, 2026 at 10:30 PM EST',
    ],
    [
      'America/New_York',
      '2026-07-01T04:05:00Z',
      'July 1, 2026 at 12:05 AM EDT',
    ],
    ['Pacific/Guam', '2026-07-01T02:00:00Z', 'July 1, 2026 at 12:00 PM ChST'],
  ])('in %s dates an entry of %s as %s', async (zone, time, words) => {
    await care.member.put('/me/zone', { zone });
    await care.addEntries({ createdAt: new Date(time) });

    expect((await copyOf(care.member)).replace(/\s/g, ' ')).toContain(words);
  });

  test('keeps typed markup as text', async () => {
    await care.addEntries({ text: '<b>Good</b> & calm' });

    expect(await copyOf(care.member)).toContain(
      '&lt;b&gt;Good&lt;/b&gt; &amp; calm',
    );
  });

  test('is refused past its hourly limit', async () => {
    for (let copy = 0; copy < DATA_COPIES.times; copy += 1) {
      await copyOf(care.member);
    }

    expect((await care.member.get('/me/data')).status).toBe(429);
  });
});
