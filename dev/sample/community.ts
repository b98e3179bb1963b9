import type { ReportReason } from '@andante/contract/comments';
import { addHours } from '@andante/contract/time';
import { reportComment } from '../../server/src/community/reportComment';
import { insertArticle, insertComment } from '../../test/builders/community';
import { SAMPLE_ARTICLES, type SampleArticle } from './articles';
import type { Sample, SampleName } from './sample';

const READERS: SampleName[] = [
  'priya',
  'jules',
  'camille',
  'dee',
  'ari',
  'robin',
  'wren',
  'tess',
  'omar',
  'kit',
  'reyes',
  'noa',
];

const seedArticle = async (
  { context, db, at, idOf }: Sample,
  { author, comments, ...content }: SampleArticle,
  index: number,
) => {
  const publishedAt = at(-1 - index * 3, '08:00');
  const { id: articleId } = await insertArticle(context, {
    ...content,
    authorId: await idOf(author),
    firstPublishedAt: publishedAt,
    updatedAt: publishedAt,
  });

  const likeCount = READERS.length - ((index * 3) % 10);
  for (const reader of READERS.slice(0, likeCount)) {
    const userId = await idOf(reader);
    await db.insertInto('likes').values({ articleId, userId }).execute();
  }

  for (const [order, [name, text]] of comments.entries()) {
    await insertComment(context, {
      articleId,
      text,
      userId: await idOf(name),
      createdAt: addHours(publishedAt, 2 + order * 4),
    });
  }
  return articleId;
};

interface Reported {
  articleId: string;
  by: SampleName;
  text: string;
  hoursAgo: number;
  reports: [SampleName, ReportReason][];
}

const seedReported = async (
  { context, now, idOf, user }: Sample,
  { by, hoursAgo, reports, ...content }: Reported,
) => {
  const comment = await insertComment(context, {
    ...content,
    userId: await idOf(by),
    createdAt: addHours(now, -hoursAgo),
  });

  for (const [name, reason] of reports) {
    await reportComment(context, await user(name), comment.id, reason);
  }
};

export const seedCommunity = async (sample: Sample) => {
  const [periodPain, softerStart] = await Promise.all(
    SAMPLE_ARTICLES.map((article, index) =>
      seedArticle(sample, article, index),
    ),
  );

  await seedReported(sample, {
    articleId: softerStart,
    by: 'robin',
    text: 'Easy to say when you don’t work two jobs. Some of us can’t slow down.',
    hoursAgo: 17,
    reports: [['dee', 'unkind']],
  });
  await seedReported(sample, {
    articleId: periodPain,
    by: 'kit',
    text: 'Skip the doctor. My detox tea cured my cramps in two days. Message me for a code.',
    hoursAgo: 6,
    reports: [
      ['priya', 'spam'],
      ['jules', 'spam'],
      ['camille', 'unsafe_advice'],
    ],
  });

  await insertArticle(sample.context, {
    topic: 'mental_health',
    title: 'When your mind won’t let you sleep',
    body: 'Getting up at the same time each day is a good place to begin.',
    authorId: await sample.idOf('haddad'),
    serviceId: 'sleep',
    published: false,
    updatedAt: addHours(sample.now, -2),
  });
};
