import { randomUUID } from 'node:crypto';
import { insertArticle, insertComment } from '../../builders/community';
import { articleSeenBy, commentsSeenBy } from '../../support/community';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let member;
let articleId;

beforeEach(async () => {
  member = await clinic.member();
  articleId = (await insertArticle(clinic.context)).id;
});

const post = (person, text, id = randomUUID()) =>
  person.post(`/articles/${articleId}/comments`, { id, text });

const commentByKit = (details = {}) =>
  insertComment(clinic.context, { articleId, ...details });

describe('posting', () => {
  test('tells readers the preferred name and nothing else about the commenter', async () => {
    const id = randomUUID();
    await post(member, '  Thank you.\r\n', id);

    expect(await commentsSeenBy(await clinic.member(), articleId)).toEqual([
      {
        id,
        name: 'Noa',
        text: 'Thank you.',
        createdAt: clinic.clock.now().toISOString(),
        isMine: false,
        reportedByMe: false,
      },
    ]);
  });

  test.each(['provider', 'coordinator', 'editor'])(
    'is open to a %s',
    async role => {
      expect((await post(await clinic[role](), 'Hello')).status).toBe(200);
    },
  );

  test('twice under one id makes one comment', async () => {
    const id = randomUUID();

    await Promise.all([post(member, 'Hello', id), post(member, 'Hello', id)]);

    expect((await articleSeenBy(member, articleId)).commentCount).toBe(1);
  });

  test('under the id of a hidden comment doesn’t reveal it', async () => {
    const hidden = await commentByKit({ hidden: true });

    expect((await post(member, 'Hello', hidden.id)).status).toBe(409);
  });

  test('accepts exactly 1,000 characters', async () => {
    expect((await post(member, 'a'.repeat(1000))).status).toBe(200);
  });

  test.each([
    ['blank text', ' \n ', 'Write a comment first.'],
    ['1,001 characters', 'a'.repeat(1001), 'Use 1,000 characters or fewer.'],
    ['a NUL', 'a\0b', 'This has a character that we can’t save.'],
    ['a threat', 'I hope you die', 'Please reword it.'],
  ])('refuses %s and says why', async (_case, text, message) => {
    expect((await post(member, text)).body.fields.text).toContain(message);
  });

  test('stops after twenty comments in a row', async () => {
    await Promise.all(Array.from({ length: 20 }, () => post(member, 'Hello')));

    expect((await post(member, 'Hello')).status).toBe(429);
  });
});

test('paging goes on after the last comment of a page is deleted', async () => {
  for (let number = 1; number <= 22; number += 1) {
    await commentByKit({ userId: member.id, text: String(number) });
  }
  const path = `/articles/${articleId}/comments`;
  const first = await member.get(path);
  await member.delete(`/comments/${first.body.items.at(-1).id}`);

  const { body } = await member.get(path, { after: first.body.next });

  expect(body.items.map(comment => comment.text)).toEqual(['2', '1']);
});

test.each(['soon', '-1', '1.5', '99999999999'])(
  'a page after %s is refused',
  async after => {
    const reply = await member.get(`/articles/${articleId}/comments`, {
      after,
    });

    expect(reply.status).toBe(400);
  },
);

describe('deleting', () => {
  test('my own comment takes it out of the count', async () => {
    const { body } = await post(member, 'Hello');

    await member.delete(`/comments/${body.id}`);

    expect((await articleSeenBy(member, articleId)).commentCount).toBe(0);
  });

  test('someone else’s comment answers 404', async () => {
    const { id } = await commentByKit();

    expect((await member.delete(`/comments/${id}`)).status).toBe(404);
  });
});

describe('blocking', () => {
  const blockKit = async () => {
    const comment = await commentByKit();
    await member.put(`/comments/${comment.id}/block`);

    const { body } = await member.get('/commenter-blocks');
    return { comment, block: body.items[0] };
  };

  test('hides that person’s comments on every article', async () => {
    const { userId } = (await blockKit()).comment;

    const elsewhere = await insertComment(clinic.context, { userId });

    expect(await commentsSeenBy(member, elsewhere.articleId)).toEqual([]);
  });

  test('changes nothing for other readers', async () => {
    await blockKit();

    const seen = await commentsSeenBy(await clinic.member(), articleId);

    expect(seen).toHaveLength(1);
  });

  test('lists the name without the commenter’s id', async () => {
    const { comment, block } = await blockKit();

    expect(block).toEqual({
      id: expect.not.stringContaining(comment.userId),
      name: 'Kit',
      createdAt: expect.any(String),
    });
  });

  test('can be undone', async () => {
    const { block } = await blockKit();

    await member.delete(`/commenter-blocks/${block.id}`);

    expect(await commentsSeenBy(member, articleId)).toHaveLength(1);
  });

  test('can’t be undone by anyone else', async () => {
    const { block } = await blockKit();
    const other = await clinic.member();

    const reply = await other.delete(`/commenter-blocks/${block.id}`);

    expect(reply.status).toBe(404);
  });

  test('myself is refused', async () => {
    const { body } = await post(member, 'Hello');

    expect((await member.put(`/comments/${body.id}/block`)).status).toBe(409);
  });
});
