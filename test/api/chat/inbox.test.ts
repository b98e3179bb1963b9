import { randomUUID } from 'node:crypto';
import { type InboxEntry, MAX_SAVED_REPLIES } from '@andante/contract/inbox';
import { PAGE_SIZE } from '@andante/contract/paging';
import { ownThread, reply, say } from '../../support/chat';
import { nextEvent, type Person } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let tess: Person;
let omar: Person;

beforeEach(async () => {
  tess = await clinic.coordinator();
  omar = await clinic.coordinator({ preferredName: 'Omar Siddiqui' });
});

const memberWhoWrote = async (preferredName = 'Noa') => {
  const member = await clinic.member({ preferredName });
  await say(member, 'Hello');
  clinic.clock.advance({ seconds: 10 });
  return member;
};

const namesIn = async (query: Record<string, string> = {}) =>
  (await tess.get('/inbox', query)).body.items.map(
    (entry: InboxEntry) => entry.name,
  );
const entryOf = async (member: Person) =>
  (await tess.get(`/inbox/${member.id}`)).body;
const assign = (member: Person, { from, to }: { from?: Person; to: Person }) =>
  tess.put(`/inbox/${member.id}/coordinator`, {
    coordinatorId: to.id,
    fromCoordinatorId: from?.id ?? null,
  });
const closeAccount = (person: Person) =>
  clinic.db
    .updateTable('users')
    .set({ deletedAt: clinic.clock.now() })
    .where('id', '=', person.id)
    .execute();

describe('the order', () => {
  test('is the longest wait first, then answered threads latest first', async () => {
    await reply(tess, await memberWhoWrote('Answered early'), 'Hi');
    await memberWhoWrote('Waiting long');
    await reply(tess, await memberWhoWrote('Answered late'), 'Hi');
    await memberWhoWrote('Waiting briefly');

    expect(await namesIn()).toEqual([
      'Waiting long',
      'Waiting briefly',
      'Answered late',
      'Answered early',
    ]);
  });

  test('doesn’t send a member who writes again to the back', async () => {
    const first = await memberWhoWrote('First');
    await memberWhoWrote('Second');

    await say(first, 'Anyone there?');

    expect(await namesIn()).toEqual(['First', 'Second']);
  });

  test('carries on over the next page', async () => {
    for (let count = 0; count <= PAGE_SIZE; count += 1) {
      await memberWhoWrote(`Member ${count}`);
    }
    const { next } = (await tess.get('/inbox')).body;

    expect(await namesIn({ after: next })).toEqual([`Member ${PAGE_SIZE}`]);
  });

  test('leaves out a deleted member', async () => {
    await closeAccount(await memberWhoWrote());

    expect(await namesIn()).toEqual([]);
  });
});

describe('waiting', () => {
  test('ends when a thread is marked as needing no reply', async () => {
    const member = await memberWhoWrote();

    await tess.post(`/inbox/${member.id}/no-reply`, { answersUpTo: 1 });

    expect((await entryOf(member)).waitingSince).toBeNull();
  });

  test('goes on for a message that crossed with the reply', async () => {
    const member = await memberWhoWrote();
    const crossing = await say(member, 'One more thing');

    await reply(tess, member, 'Hi', { answersUpTo: 1 });

    expect((await entryOf(member)).waitingSince).toBe(crossing.body.sentAt);
  });

  test('is counted in the summary', async () => {
    await memberWhoWrote();
    await reply(tess, await memberWhoWrote(), 'Hi');

    expect((await tess.get('/inbox/summary')).body.waitingCount).toBe(1);
  });
});

describe('whose thread it is', () => {
  test('the first to reply becomes the member’s coordinator', async () => {
    const member = await memberWhoWrote();

    await reply(omar, member, 'Hi');
    await reply(tess, member, 'Hi from me too');

    expect((await ownThread(member)).coordinator?.name).toBe('Omar Siddiqui');
  });

  test('of two claims at once, one is refused', async () => {
    const member = await memberWhoWrote();

    const answers = await Promise.all([
      assign(member, { to: tess }),
      assign(member, { to: omar }),
    ]);

    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  });

  test('a thread can be handed to a colleague', async () => {
    const member = await memberWhoWrote();
    await assign(member, { to: tess });

    await assign(member, { from: tess, to: omar });

    expect((await ownThread(member)).coordinator?.id).toBe(omar.id);
  });

  test('a thread can’t be handed to someone who isn’t a coordinator', async () => {
    const answer = await assign(await memberWhoWrote(), {
      to: await clinic.editor(),
    });

    expect(answer.status).toBe(400);
  });

  test.each([
    ['mine', ['With Tess']],
    ['unassigned', ['With nobody']],
    ['all', ['With Tess', 'With Omar', 'With nobody']],
  ])('the view "%s" lists %j', async (view, names) => {
    await assign(await memberWhoWrote('With Tess'), { to: tess });
    await assign(await memberWhoWrote('With Omar'), { to: omar });
    await memberWhoWrote('With nobody');

    expect(await namesIn({ view })).toEqual(names);
  });

  test('a colleague hears that someone is replying', async () => {
    const member = await memberWhoWrote();
    const typing = nextEvent(await omar.connect(), 'thread:typing');

    (await tess.connect()).emit('thread:typing', { memberId: member.id });

    expect(await typing).toEqual({
      memberId: member.id,
      typist: { id: tess.id, name: 'Tess Marlow' },
    });
  });
});

describe('search', () => {
  test.each([
    [' ZOE ', ['Zoë']],
    ['z.park@', ['Zoë']],
    ['%', []],
    ['Marlow', []],
  ])('for %j finds %j, though nobody has written', async (search, names) => {
    await clinic.member({
      preferredName: 'Zoë',
      email: 'z.park@clinic.invalid',
    });

    expect(await namesIn({ search })).toEqual(names);
  });
});

describe('notes', () => {
  const note = { id: randomUUID(), text: 'Prefers mornings' };

  test('a colleague reads a note once, even if it was sent twice', async () => {
    const path = `/inbox/${(await memberWhoWrote()).id}/notes`;

    await tess.post(path, note);
    await tess.post(path, note);

    expect((await omar.get(path)).body.items).toMatchObject([
      { ...note, authorName: 'Tess Marlow' },
    ]);
  });

  test('a note changes nothing in the member’s thread', async () => {
    const member = await memberWhoWrote();
    const before = await ownThread(member);

    await tess.post(`/inbox/${member.id}/notes`, note);

    expect(await ownThread(member)).toEqual(before);
  });

  test('a member can’t ask for the notes about them', async () => {
    const member = await memberWhoWrote();

    expect((await member.get(`/inbox/${member.id}/notes`)).status).toBe(404);
  });
});

describe('saved replies', () => {
  const save = (id: string, text = 'Welcome!') =>
    tess.put(`/saved-replies/${id}`, { title: 'Greeting', text });

  test('an edit shows for every coordinator', async () => {
    const id = randomUUID();
    await save(id);

    await save(id, 'Hello there');

    expect((await omar.get('/saved-replies')).body).toEqual([
      { id, title: 'Greeting', text: 'Hello there' },
    ]);
  });

  test('a deleted reply is gone', async () => {
    const { body: saved } = await save(randomUUID());

    await omar.delete(`/saved-replies/${saved.id}`);

    expect((await tess.get('/saved-replies')).body).toEqual([]);
  });

  test('one more than the limit is refused', async () => {
    await Promise.all(
      Array.from({ length: MAX_SAVED_REPLIES }, () => save(randomUUID())),
    );

    expect((await save(randomUUID())).body.code).toBe('too_many_replies');
  });
});
