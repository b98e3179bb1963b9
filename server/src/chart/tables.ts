import type {
  RecordKind,
  RecordStatus,
  Severity,
} from '@andante/contract/records';
import type { Category } from '@andante/contract/services';
import type { Generated, GeneratedAlways } from 'kysely';

interface EntryColumns {
  id: Generated<string>;
  memberId: string;
  version: Generated<number>;
  createdBy: string;
  createdAt: Date;
  updatedBy: string;
  updatedAt: Date;
  retractedAt: Date | null;
}

export interface ChartTables {
  healthRecords: EntryColumns & {
    kind: RecordKind;
    title: string;
    plainSummary: string;
    date: string | null;
    severity: Severity | null;
    status: RecordStatus | null;
  };
  goals: EntryColumns & {
    position: GeneratedAlways<number>;
    title: string;
    category: Category;
  };
  actionItems: EntryColumns & {
    position: GeneratedAlways<number>;
    goalId: string;
    appointmentId: string | null;
    text: string;
    dueDate: string | null;
    doneAt: Date | null;
  };
  cautions: {
    id: Generated<string>;
    memberId: string;
    text: string;
    createdBy: string;
    createdAt: Date;
    liftedAt: Date | null;
  };
  cautionAcknowledgements: { cautionId: string; providerId: string; at: Date };
  journalEntries: {
    memberId: string;
    id: Generated<string>;
    text: string;
    mood: number;
    sharedWithCareTeam: boolean;
    createdAt: Date;
    updatedAt: Date;
  };
  deletedJournalEntries: { memberId: string; id: string };
}
