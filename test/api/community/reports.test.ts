import { insertComment } from '../../builders/community';
import {
  articleSeenBy,
  commentsSeenBy,
  queueOf,
  report,
  reportByMembers,
} from '../../support/community';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let editor;
let comment;

beforeEach(async () => {
  editor = await clinic.editor();
  comment = await insertComment(clinic.context);
});

const isVisible = async () =>
  (await commentsSeenBy(await clinic.member(), comment.articleId)).length === 1;

const review = (person, decision) =>
  person.put(`/editor/comments/${comment.id}/review`, decision);

test('two reports leave a comment visible', async () => {
  await reportByMembers(clinic, comment, 2);

  expect(await isVisible()).toBe(true);
});

test('three members reporting at the same moment hide it', async () => {
  await reportByMembers(clinic, comment, 3);

  expect(await isVisible()).toBe(false);
});

test('a hidden comment leaves the count once, however many report it', async () => {
  await reportByMembers(clinic, comment, 6);

  expect((await articleSeenBy(editor, comment.articleId)).commentCount).toBe(0);
});

test('one member reporting three times counts once', async () => {
  const member = await clinic.member();

  await Promise.all([1, 2, 3].map(() => report(member, comment)));

  expect(await queueOf(editor)).toMatchObject([
    { reportCount: 1, hidden: false },
  ]);
});

test('a provider’s report is not one of the three', async () => {
  await reportByMembers(clinic, comment, 2);

  await report(await clinic.provider(), comment);

  expect(await isVisible()).toBe(true);
});

test('nobody can report their own comment', async () => {
  const member = await clinic.member();
  const own = await insertComment(clinic.context, { userId: member.id });

  expect((await report(member, own)).status).toBe(409);
});

test('the queue gives the comment, article, count and reasons, and no user ids', async () => {
  await reportByMembers(clinic, comment, 2);
  await report(await clinic.member(), comment, 'unsafe_advice');

  expect(await queueOf(editor)).toEqual([
    {
      id: comment.id,
      name: 'Kit',
      text: comment.text,
      createdAt: comment.createdAt.toISOString(),
      hidden: true,
      needsReview: true,
      wasReviewed: false,
      reportCount: 3,
      reasons: [
        { reason: 'spam', count: 2 },
        { reason: 'unsafe_advice', count: 1 },
      ],
      article: {
        id: comment.articleId,
        title: 'When is period pain too much?',
        topic: 'periods',
        published: true,
      },
    },
  ]);
});

test('an editor can hide a comment with one report', async () => {
  await reportByMembers(clinic, comment, 1);

  await review(editor, { hidden: true });

  expect(await isVisible()).toBe(false);
});

test('a late report doesn’t bring back a comment that an editor hid', async () => {
  await review(editor, { hidden: true });

  await reportByMembers(clinic, comment, 1);

  expect(await isVisible()).toBe(false);
});

describe('a restored comment', () => {
  let reporters;

  beforeEach(async () => {
    reporters = await reportByMembers(clinic, comment, 3);
    await review(editor, { hidden: false });
  });

  test('is visible again', async () => {
    expect(await isVisible()).toBe(true);
  });

  test('is listed as reviewed', async () => {
    expect(await queueOf(editor, 'reviewed')).toMatchObject([
      { id: comment.id },
    ]);
  });

  test('stays visible after three more reports', async () => {
    await reportByMembers(clinic, comment, 3);

    expect(await isVisible()).toBe(true);
  });

  test('stays out of the queue when the same member reports again', async () => {
    await report(reporters[0], comment);

    expect(await queueOf(editor)).toEqual([]);
  });

  test('returns to the queue when someone new reports it', async () => {
    await reportByMembers(clinic, comment, 1);

    expect(await queueOf(editor)).toMatchObject([{ wasReviewed: true }]);
  });
});

describe.each(['member', 'provider', 'coordinator'])('a %s', role => {
  test('can’t read the queue', async () => {
    const person = await clinic[role]();

    expect((await person.get('/editor/comments')).status).toBe(404);
  });

  test('can’t hide a comment', async () => {
    const reply = await review(await clinic[role](), { hidden: true });

    expect(reply.status).toBe(404);
  });
});
