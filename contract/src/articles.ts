import { z } from 'zod';
import { id, requiredText, text } from './fields';
import { pageQuery } from './paging';
import { serviceId } from './services';

export const MAX_TITLE_LENGTH = 120;
export const MAX_ARTICLE_LENGTH = 20_000;
const WORDS_A_MINUTE = 200;

/** In a byline, where a provider's title would be. */
export const EDITOR_TITLE = 'Editor';

export const articleTopic = z.enum(
  ['periods', 'mental_health', 'nutrition', 'exercise', 'sex_ed'],
  'Choose a topic.',
);
export type ArticleTopic = z.infer<typeof articleTopic>;

export const readingMinutes = (body: string): number =>
  Math.ceil(body.trim().split(/\s+/).length / WORDS_A_MINUTE);

export const articleSummarySchema = z.object({
  id: z.string(),
  topic: articleTopic,
  title: z.string(),
  author: z.object({ name: z.string(), title: z.string() }),
  readingMinutes: z.number(),
  likeCount: z.number(),
  commentCount: z.number(),
  liked: z.boolean(),
  /** Null for a draft. */
  publishedAt: z.string().nullable(),
  updatedAt: z.string(),
});
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

export const articleSchema = articleSummarySchema.extend({
  /** Markdown, as the editor typed it. */
  body: z.string(),
  serviceId: serviceId.nullable(),
});
export type Article = z.infer<typeof articleSchema>;

export const likeSchema = articleSchema.pick({ liked: true, likeCount: true });
export type Like = z.infer<typeof likeSchema>;

export const feedQuery = pageQuery.extend({
  topic: articleTopic.optional(),
  search: text(100).optional(),
});
export type FeedQuery = z.output<typeof feedQuery>;

export const editableArticleSchema = articleSchema.extend({
  authorId: z.string(),
  revision: z.number(),
});
export type EditableArticle = z.infer<typeof editableArticleSchema>;

export const editorListQuery = pageQuery.extend({
  status: z
    .enum(['draft', 'published'], 'Choose draft or published.')
    .optional(),
});
export type EditorListQuery = z.output<typeof editorListQuery>;

export const articleInput = z
  .object({
    title: requiredText(
      MAX_TITLE_LENGTH,
      'Give the article a title.',
    ).overwrite(title => title.replace(/\s+/g, ' ')),
    topic: articleTopic,
    authorId: id,
    serviceId: serviceId.nullable(),
    body: text(MAX_ARTICLE_LENGTH),
    published: z.boolean('Say whether to publish it.'),
    /** The revision that was edited, or 0 for a new article. */
    revision: z.int('Give the revision that you edited.').min(0).max(1_000_000),
  })
  .refine(article => !article.published || article.body !== '', {
    path: ['body'],
    error: 'Write the article before you publish it.',
  });
export type ArticleInput = z.output<typeof articleInput>;
