import type { ArticleTopic } from '@andante/contract/articles';
import type { ReportReason } from '@andante/contract/comments';
import type { ServiceId } from '@andante/contract/services';
import type { Generated, GeneratedAlways } from 'kysely';

export interface CommunityTables {
  articles: {
    id: Generated<string>;
    topic: ArticleTopic;
    title: string;
    body: string;
    authorId: string;
    serviceId: ServiceId | null;
    readingMinutes: number;
    published: boolean;
    firstPublishedAt: Date | null;
    revision: Generated<number>;
    updatedAt: Date;
    /** Triggers keep both counts. */
    likeCount: GeneratedAlways<number>;
    commentCount: GeneratedAlways<number>;
  };
  likes: { userId: string; articleId: string };
  comments: {
    id: Generated<string>;
    position: GeneratedAlways<number>;
    articleId: string;
    userId: string;
    text: string;
    hidden: Generated<boolean>;
    needsReview: Generated<boolean>;
    reviewedAt: Date | null;
    createdAt: Date;
  };
  commentReports: {
    commentId: string;
    userId: string;
    reason: ReportReason;
    createdAt: Date;
  };
  commenterBlocks: {
    id: Generated<string>;
    position: GeneratedAlways<number>;
    userId: string;
    blockedId: string;
    createdAt: Date;
  };
}
