import { randomUUID } from 'node:crypto';
import { START_OF_TESTS } from '../../fakes/clock';
import { articleSeenBy } from '../../support/community';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const ID = randomUUID();
const PATH = `/editor/articles/${ID}`;
let editor;

beforeEach(async () => {
  editor = await clinic.editor();
});

const save = (details = {}, person = editor) =>
  person.put(PATH, {
    title: 'Sleep well',
    topic: 'mental_health',
    authorId: editor.id,
    serviceId: null,
    body: 'Keep one **waking** time.',
    published: false,
    revision: 0,
    ...details,
  });

test('a saved draft is listed under drafts', async () => {
  await save();

  const { body } = await editor.get('/editor/articles', { status: 'draft' });

  expect(body.items).toMatchObject([{ id: ID, publishedAt: null }]);
});

test('publishing a draft lets members read it', async () => {
  await save();

  await save({ published: true, revision: 1 });

  expect(await articleSeenBy(await clinic.member(), ID)).toMatchObject({
    title: 'Sleep well',
    author: { name: 'Ines Calder', title: 'Editor' },
  });
});

test('unpublishing takes it away from members', async () => {
  const member = await clinic.member();
  await save({ published: true });

  await save({ published: false, revision: 1 });

  expect((await member.get(`/articles/${ID}`)).status).toBe(404);
});

test('an article published again keeps its first date', async () => {
  await save({ published: true });
  await save({ published: false, revision: 1 });
  clinic.clock.advance({ minutes: 5 });

  const { body } = await save({ published: true, revision: 2 });

  expect(body.publishedAt).toBe(START_OF_TESTS);
});

test('a repeated save succeeds without a new revision', async () => {
  await save();
  await save({ title: 'Sleep better', revision: 1 });

  const { body } = await save({ title: 'Sleep better', revision: 1 });

  expect(body.revision).toBe(2);
});

test('a new article can be changed and sent again after a lost reply', async () => {
  await save();

  const { body } = await save({ title: 'Sleep better' });

  expect(body.title).toBe('Sleep better');
});

test('a save doesn’t overwrite what another editor saved first', async () => {
  await save();
  await save({ title: 'Theirs', revision: 1 }, await clinic.editor());

  const { body } = await save({ title: 'Mine', revision: 1 });

  expect(body.code).toBe('article_changed');
});

test.each([
  ['no title', { title: ' ' }, { title: 'Give the article a title.' }],
  ['an unknown topic', { topic: 'shop' }, { topic: 'Choose a topic.' }],
  [
    'publishing with no text',
    { body: '', published: true },
    { body: 'Write the article before you publish it.' },
  ],
  [
    'too long a text',
    { body: 'a'.repeat(20_001) },
    { body: 'Use 20,000 characters or fewer.' },
  ],
])('%s is refused beside its field', async (_case, details, fields) => {
  expect((await save(details)).body.fields).toEqual(fields);
});

test('a member can’t be given the byline', async () => {
  const { body } = await save({ authorId: (await clinic.member()).id });

  expect(body.fields).toEqual({ authorId: 'Choose a provider or an editor.' });
});

test('a draft can be deleted', async () => {
  await save();

  await editor.delete(PATH);

  expect((await editor.get(PATH)).status).toBe(404);
});

test('a published article can’t be deleted', async () => {
  await save({ published: true });

  expect((await editor.delete(PATH)).status).toBe(409);
});

describe.each(['member', 'provider', 'coordinator'])('a %s', role => {
  test('can’t save an article', async () => {
    expect((await save({}, await clinic[role]())).status).toBe(404);
  });

  test('can’t read a draft', async () => {
    const person = await clinic[role]();
    await save();

    expect((await person.get(PATH)).status).toBe(404);
  });
});
