import { z } from 'zod';
import { isAbusive } from './abuseFilter';
import { id, requiredText } from './fields';
import { pageOf } from './paging';
import { articleTopic } from './articles';

export const MAX_COMMENT_LENGTH = 1000;
export const REPORTS_TO_HIDE = 3;

/** The name is all that anyone is told about a commenter. */
export const commentSchema = z.object({
  id: z.string(),
  name: z.string(),
  text: z.string(),
  createdAt: z.string(),
  isMine: z.boolean(),
  reportedByMe: z.boolean(),
});
export type Comment = z.infer<typeof commentSchema>;

export const commentInput = z.object({
  /** Made by the app, so that a repeated request posts once. */
  id,
  text: requiredText(MAX_COMMENT_LENGTH, 'Write a comment first.').refine(
    text => !isAbusive(text),
    'This has an insult or threat that the community guidelines don’t allow. Please reword it.',
  ),
});
export type CommentInput = z.output<typeof commentInput>;

/** `after` is the `next` of the page before. It is a position, which outlives a deleted row. */
export const positionQuery = z.object({
  after: z.coerce
    .number('Use the next value of the page before.')
    .pipe(z.int32().positive())
    .optional(),
});
export type PositionQuery = z.output<typeof positionQuery>;

export const reportReason = z.enum(
  ['unkind', 'unsafe_advice', 'spam', 'private', 'danger', 'other'],
  'Choose a reason.',
);
export type ReportReason = z.infer<typeof reportReason>;

export const REPORT_REASON_NAMES: Record<ReportReason, string> = {
  unkind: 'Bullying or hate',
  unsafe_advice: 'Unsafe health advice',
  spam: 'Spam or selling',
  private: 'Shares private details',
  danger: 'Someone may be in danger',
  other: 'Something else',
};

export const reportInput = z.object({ reason: reportReason });

/** Its id is the block's own, never the commenter's. */
export const commenterBlockSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
});
export type CommenterBlock = z.infer<typeof commenterBlockSchema>;

const reportedCommentSchema = commentSchema
  .omit({ isMine: true, reportedByMe: true })
  .extend({
    hidden: z.boolean(),
    /** An editor has decided on it before. */
    wasReviewed: z.boolean(),
    needsReview: z.boolean(),
    reportCount: z.number(),
    reasons: z.array(z.object({ reason: reportReason, count: z.number() })),
    article: z.object({
      id: z.string(),
      title: z.string(),
      topic: articleTopic,
      published: z.boolean(),
    }),
  });
export type ReportedComment = z.infer<typeof reportedCommentSchema>;

export const reportedQuery = positionQuery.extend({
  status: z
    .enum(['waiting', 'reviewed'], 'Choose waiting or reviewed.')
    .default('waiting'),
});
export type ReportedQuery = z.output<typeof reportedQuery>;

export const reportedPageSchema = pageOf(reportedCommentSchema).extend({
  waitingCount: z.number(),
});
export type ReportedPage = z.infer<typeof reportedPageSchema>;

export const reviewInput = z.object({
  hidden: z.boolean('Say whether to hide the comment.'),
});
