import type { NoticeSubject } from '@andante/contract/notices';
import type { Generated, JSONColumnType } from 'kysely';

export interface NoticesTables {
  notices: {
    id: Generated<string>;
    userId: string;
    subject: JSONColumnType<NoticeSubject>;
    createdAt: Date;
    readAt: Date | null;
  };
}
