import type {
  NoticeKind,
  NoticeSubject,
  SwitchName,
} from '@andante/contract/notices';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface NoticesTables {
  notices: {
    id: Generated<string>;
    userId: string;
    subject: JSONColumnType<NoticeSubject>;
    kind: GeneratedAlways<NoticeKind>;
    visitId: GeneratedAlways<string | null>;
    reminderId: string | null;
    createdAt: Date;
    lapsesAt: Date | null;
    readAt: Date | null;
    mailedAt: Date | null;
  };
  deviceTokens: {
    sessionId: string;
    userId: string;
    token: string;
    platform: string;
  };
  noticeSwitches: { userId: string; name: SwitchName; isOn: boolean };
}
