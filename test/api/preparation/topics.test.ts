import { randomUUID } from 'node:crypto';
import { insertTopics } from '../../builders/topics';
import { at, move } from '../../support/booking';
import { nextEvent } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let member, provider, visit, path;

beforeEach(async () => {
  ({ member, provider, visit } = await clinic.bookedVisit());
  path = `/appointments/${visit.id}/topics`;
});

const save = (text, id = randomUUID()) => member.put(`${path}/${id}`, { text });
const listed = (...texts) => insertTopics(clinic.context, visit, texts);
const topics = async () => (await member.get(path)).body;
const texts = async () => (await topics()).map(topic => topic.text);
const markRead = (reader, ...seen) =>
  reader.post(`${path}-read`, { texts: seen });

describe('the list', () => {
  test('keeps topics in the order they were added', async () => {
    await save('Cramps');
    await save('Sleep');

    expect(await texts()).toEqual(['Cramps', 'Sleep']);
  });

  test('keeps a pasted topic on one line', async () => {
    await save('  Cramps\r\n  at night ');

    expect(await texts()).toEqual(['Cramps at night']);
  });

  test('takes a repeated request once', async () => {
    const id = randomUUID();

    await Promise.all([save('Cramps', id), save('Cramps', id)]);

    expect(await texts()).toEqual(['Cramps']);
  });

  test('holds five of eight topics sent at once', async () => {
    const replies = await Promise.all([...'abcdefgh'].map(text => save(text)));

    expect(replies.map(reply => reply.status).sort()).toEqual([
      200, 200, 200, 200, 200, 409, 409, 409,
    ]);
  });

  test('can be reworded when it is full', async () => {
    const [first] = await listed(...'abcde');

    await save('z', first.id);

    expect(await texts()).toEqual([...'zbcde']);
  });

  test('lets a topic be put first', async () => {
    const [, , last] = await listed(...'abc');

    await member.post(`${path}/${last.id}/first`);

    expect(await texts()).toEqual([...'cab']);
  });

  test('lets a topic be removed', async () => {
    const [first] = await listed(...'ab');

    await member.delete(`${path}/${first.id}`);

    expect(await texts()).toEqual(['b']);
  });

  test.each([
    ['a blank topic', '   ', 'Write what you want to talk about.'],
    ['a long topic', 'a'.repeat(201), 'Use 200 characters or fewer.'],
    ['a NUL', 'a\0b', 'This has a character that we can’t save.'],
  ])('refuses %s and says why', async (_name, text, message) => {
    expect(await save(text)).toMatchObject({ status: 400, body: { message } });
  });

  test('stays open while the visit runs over', async () => {
    await clinic.db
      .updateTable('appointments')
      .set({ status: 'in_progress' })
      .execute();
    clinic.clock.advance({ hours: 50 });

    expect((await save('One more thing')).status).toBe(200);
  });

  test('closes when the visit is over', async () => {
    clinic.clock.advance({ hours: 50 });

    expect((await save('Too late')).body.code).toBe('visit_ended');
  });

  test('does not take the id of someone else’s topic', async () => {
    const other = await clinic.bookedVisit();
    const [theirs] = await insertTopics(clinic.context, other.visit, ['Mine']);

    expect((await save('Changed', theirs.id)).status).toBe(404);
  });

  test('is among the upcoming topics of its own member only', async () => {
    const other = await clinic.bookedVisit();
    await insertTopics(clinic.context, other.visit, ['Theirs']);
    await listed(...'ab');

    expect((await member.get('/upcoming-topics')).body).toEqual({
      [visit.id]: [
        expect.objectContaining({ text: 'a', isRead: false }),
        expect.objectContaining({ text: 'b', isRead: false }),
      ],
    });
  });
});

describe('a tick', () => {
  test.each(['member', 'provider'])('by the %s is saved', async role => {
    const [topic] = await listed('Cramps');

    await { member, provider }[role].put(`${path}/${topic.id}/tick`, {
      isTicked: true,
    });

    expect(await topics()).toMatchObject([{ isTicked: true }]);
  });

  test('reaches the other side live', async () => {
    const [topic] = await listed('Cramps');
    const change = nextEvent(await member.connect(), 'changed');

    await provider.put(`${path}/${topic.id}/tick`, { isTicked: true });

    expect(await change).toEqual({ queryKey: ['visits', 'topics', visit.id] });
  });
});

describe('the read receipt', () => {
  test('shows once the provider has read a topic', async () => {
    await listed('Cramps');

    await markRead(provider, 'Cramps');

    expect(await topics()).toMatchObject([{ isRead: true }]);
  });

  test('is withdrawn when the topic is reworded', async () => {
    const [topic] = await listed('Cramps');
    await markRead(provider, 'Cramps');

    await save('Cramps and fainting', topic.id);

    expect(await topics()).toMatchObject([{ isRead: false }]);
  });

  test('does not cover wording that the provider never saw', async () => {
    await listed('Cramps and fainting');

    await markRead(provider, 'Cramps');

    expect(await topics()).toMatchObject([{ isRead: false }]);
  });

  test('does not survive a move to another provider', async () => {
    await listed('Cramps');
    await markRead(provider, 'Cramps');

    await move(
      member,
      visit,
      await clinic.provider({ hours: {} }),
      at('10:00'),
    );

    expect(await topics()).toMatchObject([{ isRead: false }]);
  });

  test('cannot be given by the member’s other provider', async () => {
    const other = await clinic.bookedVisit({ member, startsInHours: 72 });
    await listed('Cramps');

    expect((await markRead(other.provider, 'Cramps')).status).toBe(404);
  });
});
