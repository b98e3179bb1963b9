import { eraseFromCommunity } from '../../../server/src/community/eraseFromCommunity';
import { transact } from '../../../server/src/database/transact';
import { insertComment } from '../../builders/community';
import {
  articleSeenBy,
  queueOf,
  reportByMembers,
} from '../../support/community';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

const erase = person =>
  transact(clinic.db, tx => eraseFromCommunity(tx, person.id));

test('an article counts only what other people left', async () => {
  const [leaver, other] = [await clinic.member(), await clinic.member()];
  const { articleId } = await insertComment(clinic.context);
  const byLeaver = { articleId, userId: leaver.id };
  await insertComment(clinic.context, byLeaver);
  await insertComment(clinic.context, { ...byLeaver, hidden: true });
  await leaver.put(`/articles/${articleId}/like`);
  await other.put(`/articles/${articleId}/like`);

  await erase(leaver);

  expect(await articleSeenBy(other, articleId)).toMatchObject({
    likeCount: 1,
    commentCount: 1,
  });
});

test('a comment that only they reported leaves the queue', async () => {
  const comment = await insertComment(clinic.context);
  const [leaver] = await reportByMembers(clinic, comment, 1);

  await erase(leaver);

  expect(await queueOf(await clinic.editor())).toEqual([]);
});

test('a comment that their report helped to hide still waits for review', async () => {
  const comment = await insertComment(clinic.context);
  const [leaver] = await reportByMembers(clinic, comment, 3);

  await erase(leaver);

  expect(await queueOf(await clinic.editor())).toMatchObject([
    { hidden: true, reportCount: 2 },
  ]);
});

test('blocks by them and of them are gone', async () => {
  const [leaver, other] = [await clinic.member(), await clinic.member()];
  const theirs = await insertComment(clinic.context, { userId: leaver.id });
  const kits = await insertComment(clinic.context);
  await other.put(`/comments/${theirs.id}/block`);
  await leaver.put(`/comments/${kits.id}/block`);

  await erase(leaver);

  expect(
    await clinic.db.selectFrom('commenterBlocks').select('id').execute(),
  ).toEqual([]);
});
