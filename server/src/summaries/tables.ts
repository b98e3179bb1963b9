import type { SummaryContent } from '@andante/contract/summaries';
import type { Generated, JSONColumnType } from 'kysely';

export interface SummariesTables {
  visitNotes: {
    appointmentId: string;
    note: string;
    draft: JSONColumnType<SummaryContent>;
    isSent: boolean;
    savedAt: Date;
  };
  visitSummaries: {
    appointmentId: string;
    content: JSONColumnType<SummaryContent>;
    sentAt: Date;
    isCorrected: Generated<boolean>;
  };
  replacedSummaries: {
    id: Generated<string>;
    appointmentId: string;
    content: JSONColumnType<SummaryContent>;
    sentAt: Date;
  };
}
