import type { ReportReason } from '@andante/contract/comments';
import type { TestClinic } from './clinic';
import type { Person } from './person';

export const report = (
  person: Person,
  comment: { id: string },
  reason: ReportReason = 'spam',
) => person.put(`/comments/${comment.id}/report`, { reason });

/** That many new members report the comment, all at once. */
export const reportByMembers = async (
  clinic: TestClinic,
  comment: { id: string },
  count: number,
) => {
  const members = await Promise.all(
    Array.from({ length: count }, () => clinic.member()),
  );

  await Promise.all(members.map(member => report(member, comment)));
  return members;
};

export const commentsSeenBy = async (person: Person, articleId: string) =>
  (await person.get(`/articles/${articleId}/comments`)).body.items;

export const articleSeenBy = async (person: Person, articleId: string) =>
  (await person.get(`/articles/${articleId}`)).body;

export const queueOf = async (editor: Person, status = 'waiting') =>
  (await editor.get('/editor/comments', { status })).body.items;
