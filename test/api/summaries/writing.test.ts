import { randomUUID } from 'node:crypto';
import { insertTopics } from '../../builders/topics';
import { at, book, cancel } from '../../support/booking';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let member, provider, visit, path, written;

const holdVisit = async (details = {}) => {
  ({ visit } = await clinic.bookedVisit({
    member,
    provider,
    startsInHours: -1,
    status: 'completed',
    ...details,
  }));
  path = `/appointments/${visit.id}`;
  const [cramps] = await insertTopics(clinic.context, visit, [
    'Cramps',
    'Sleep',
  ]);
  written = {
    answers: { [cramps.id]: 'Try heat.' },
    seekHelp: 'A fever.',
    note: 'Consider a scan.',
  };
};

beforeEach(async () => {
  member = await clinic.memberWithCard();
  provider = await clinic.provider({ hours: {} });
  await holdVisit();
});

const saveDraft = changes =>
  provider.put(`${path}/draft`, { ...written, ...changes });
const send = changes =>
  provider.put(`${path}/summary`, { ...written, ...changes });
const memberReads = async () => (await member.get(`${path}/summary`)).body;
const unfinished = async query =>
  (await provider.get('/unfinished-summaries', query)).body;

describe('a draft', () => {
  test('is there when the provider comes back', async () => {
    await saveDraft();

    expect((await provider.get(`${path}/draft`)).body).toMatchObject({
      draft: written,
      state: 'unsent',
    });
  });

  test('is hidden from the member', async () => {
    await saveDraft();

    expect((await memberReads()).summary).toBeNull();
  });

  test('keeps its note from colleagues', async () => {
    const colleague = (await clinic.bookedVisit({ member })).provider;
    await saveDraft();

    expect((await colleague.get(`${path}/note`)).body).toEqual({ note: '' });
  });

  test('of a correction leaves the member’s summary as it was', async () => {
    await send();

    await saveDraft({ seekHelp: 'Half a thou' });

    expect((await memberReads()).summary.seekHelp).toBe('A fever.');
  });

  test.each(['booked', 'no_show'])(
    'is refused for a %s visit',
    async status => {
      await holdVisit({ status, startsInHours: -3 });

      expect((await saveDraft()).body.code).toBe('not_begun');
    },
  );
});

describe('sending', () => {
  test('gives the member the summary and nothing of the note', async () => {
    await send({ followUpWeeks: 6 });

    expect((await memberReads()).summary).toEqual({
      overview: '',
      answers: written.answers,
      seekHelp: 'A fever.',
      followUpWeeks: 6,
      followUpReason: '',
      sentAt: clinic.clock.now().toISOString(),
      isCorrected: false,
    });
  });

  test('tells the member', async () => {
    await send();

    expect((await member.get('/notices')).body).toMatchObject([
      { subject: { kind: 'summary_ready', visitId: visit.id } },
    ]);
  });

  test('twice is not a correction', async () => {
    await Promise.all([send(), send()]);

    expect((await memberReads()).summary.isCorrected).toBe(false);
  });

  test('completes a visit that is in progress', async () => {
    await holdVisit({ status: 'in_progress', startsInHours: 0 });

    await send();

    expect((await memberReads()).visit.status).toBe('completed');
  });

  test('needs advice on when to seek help', async () => {
    expect((await send({ seekHelp: ' ' })).body.fields).toEqual({
      seekHelp: 'Say when to seek help.',
    });
  });

  test('needs more than an answer to a topic that is gone', async () => {
    const reply = await send({ answers: { [randomUUID()]: 'Try heat.' } });

    expect(reply.body.fields).toEqual({
      overview: 'Sum up the visit, or answer a topic.',
    });
  });

  test('a correction marks the summary as corrected', async () => {
    await send();

    await send({ seekHelp: 'A fever or back pain.' });

    expect((await memberReads()).summary).toMatchObject({
      seekHelp: 'A fever or back pain.',
      isCorrected: true,
    });
  });

  test('a correction keeps the earlier wording on record', async () => {
    await send();

    await send({ seekHelp: 'A fever or back pain.' });

    expect(
      await clinic.db.selectFrom('replacedSummaries').selectAll().execute(),
    ).toMatchObject([{ content: { seekHelp: 'A fever.' } }]);
  });

  test('is only for the visit’s own provider', async () => {
    const colleague = (await clinic.bookedVisit({ member })).provider;

    expect((await colleague.put(`${path}/summary`, written)).status).toBe(404);
  });
});

describe('the list of unfinished summaries', () => {
  test('still has a draft a month later', async () => {
    await saveDraft();

    clinic.clock.advance({ days: 29 });
    provider = await clinic.secondDevice(provider);

    expect((await unfinished()).items).toMatchObject([
      { id: visit.id, hasDraft: true },
    ]);
  });

  test('drops a summary once it is sent', async () => {
    await send();

    expect((await unfinished()).items).toEqual([]);
  });

  test('has a correction that was never sent', async () => {
    await send();

    await saveDraft({ seekHelp: 'A fever or back pain.' });

    expect((await unfinished()).items).toHaveLength(1);
  });

  test('ignores a later change to the note alone', async () => {
    await send();

    await saveDraft({ note: 'Scan ordered.' });

    expect((await unfinished()).items).toEqual([]);
  });

  test('ends its second page with the latest visit', async () => {
    for (let hours = 2; hours <= 21; hours += 1) {
      await clinic.bookedVisit({
        member,
        provider,
        status: 'completed',
        startsInHours: -hours,
      });
    }

    const second = await unfinished({ after: (await unfinished()).next });

    expect(second).toMatchObject({ items: [{ id: visit.id }], next: null });
  });
});

describe('a follow-up', () => {
  const bookFollowUp = details =>
    book(member, provider, at('16:00'), { followUpOf: visit.id, ...details });
  const topicsOf = async followUp =>
    (await member.get(`/appointments/${followUp.id}/topics`)).body;

  test('starts with the unanswered topics', async () => {
    await send();

    expect(await topicsOf(await bookFollowUp())).toMatchObject([
      { text: 'Sleep', isCarriedOver: true, isRead: false },
    ]);
  });

  test('shows on the summary', async () => {
    const followUp = await bookFollowUp();

    expect((await memberReads()).bookedFollowUp.id).toBe(followUp.id);
  });

  test('leaves the summary when it is cancelled', async () => {
    await cancel(member, await bookFollowUp());

    expect((await memberReads()).bookedFollowUp).toBeNull();
  });

  test.each([
    ['adhd', 1],
    ['birth-control', 0],
  ])(
    'to counseling, booked as %s, takes %i topics',
    async (serviceId, count) => {
      await holdVisit({ serviceId: 'sexual-trauma', startsInHours: -3 });
      await send();

      expect(await topicsOf(await bookFollowUp({ serviceId }))).toHaveLength(
        count,
      );
    },
  );
});
