import { insertArticle } from '../../builders/community';
import { articleSeenBy } from '../../support/community';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

const publish = (details = {}) => {
  clinic.clock.advance({ minutes: 1 });
  return insertArticle(clinic.context, details);
};

const feedTitles = async (query = {}) => {
  const member = await clinic.member();
  const { body } = await member.get('/articles', query);
  return body.items.map(article => article.title);
};

describe('the feed', () => {
  test('lists the newest article first', async () => {
    await publish({ title: 'Older' });
    await publish({ title: 'Newer' });

    expect(await feedTitles()).toEqual(['Newer', 'Older']);
  });

  test('leaves drafts out', async () => {
    await publish({ published: false });

    expect(await feedTitles()).toEqual([]);
  });

  test('narrows to a topic', async () => {
    await publish({ title: 'Cramps', topic: 'periods' });
    await publish({ title: 'Iron', topic: 'nutrition' });

    expect(await feedTitles({ topic: 'nutrition' })).toEqual(['Iron']);
  });

  test('pages through articles published at one moment, each once', async () => {
    const member = await clinic.member();
    await Promise.all(
      Array.from({ length: 25 }, () => insertArticle(clinic.context)),
    );

    const first = await member.get('/articles');
    const second = await member.get('/articles', { after: first.body.next });

    const ids = [...first.body.items, ...second.body.items].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([25, 25]);
  });

  test('needs a sign-in', async () => {
    expect((await clinic.visitor.get('/articles')).status).toBe(401);
  });
});

describe('search', () => {
  beforeEach(async () => {
    await publish({ title: 'Iron-rich meals', body: 'Lentils cost little.' });
    await publish({ title: 'When is pain too much?', body: 'Cramping hurts.' });
  });

  test.each([
    ['a word of the title in any case', ' IRON ', ['Iron-rich meals']],
    ['the start of a word in the body', 'lent', ['Iron-rich meals']],
    ['another form of a word', 'cramps', ['When is pain too much?']],
    ['only small words', 'when is', ['When is pain too much?']],
    ['words among operators', "iron & !(meals):*'", ['Iron-rich meals']],
    ['words from two different articles', 'iron pain', []],
    ['a wildcard', '%', []],
  ])('handles %s', async (_case, search, titles) => {
    expect(await feedTitles({ search })).toEqual(titles);
  });
});

describe('an article', () => {
  test('carries its byline, reading time and service', async () => {
    const { id } = await publish({
      body: 'word '.repeat(450),
      serviceId: 'period-care',
    });

    expect(await articleSeenBy(await clinic.member(), id)).toMatchObject({
      author: { name: 'Dr. Amara Okafor', title: 'Gynecologist' },
      readingMinutes: 3,
      serviceId: 'period-care',
    });
  });

  test.each([
    ['get', ''],
    ['get', '/comments'],
    ['put', '/like'],
  ])('in draft answers 404 to %s %s', async (method, path) => {
    const member = await clinic.member();
    const { id } = await publish({ published: false });

    expect((await member[method](`/articles/${id}${path}`)).status).toBe(404);
  });
});

describe('likes', () => {
  test('count once however often they are sent', async () => {
    const member = await clinic.member();
    const { id } = await publish();

    await Promise.all([1, 2, 3].map(() => member.put(`/articles/${id}/like`)));

    expect(await articleSeenBy(member, id)).toMatchObject({
      liked: true,
      likeCount: 1,
    });
  });

  test('taken back twice leave other people’s alone', async () => {
    const [member, other] = [await clinic.member(), await clinic.member()];
    const path = `/articles/${(await publish()).id}/like`;
    await Promise.all([member.put(path), other.put(path)]);

    await member.delete(path);
    const { body } = await member.delete(path);

    expect(body).toEqual({ liked: false, likeCount: 1 });
  });
});
