import { z } from 'zod';
import { chartEntrySchema, seenVersion } from './chart';
import { day, requiredText } from './fields';

export const MAX_RECORDS = 300;
export const PLAIN_SUMMARY_LENGTH = 600;

export const recordKind = z.enum(
  ['concern', 'vaccine', 'allergy', 'procedure'],
  'Choose a kind of record.',
);
export type RecordKind = z.infer<typeof recordKind>;

export const severity = z.enum(['mild', 'moderate', 'severe']);
export type Severity = z.infer<typeof severity>;

const recordStatus = z.enum(['active', 'resolved']);
export type RecordStatus = z.infer<typeof recordStatus>;

/** What each kind is called, and what its date means. */
export const RECORD_KINDS: Record<
  RecordKind,
  { one: string; many: string; date: string }
> = {
  concern: { one: 'Concern', many: 'Concerns', date: 'First noted' },
  vaccine: { one: 'Vaccine', many: 'Vaccines', date: 'Given on' },
  allergy: { one: 'Allergy', many: 'Allergies', date: 'First noted' },
  procedure: { one: 'Procedure', many: 'Procedures', date: 'Done on' },
};

export const SEVERITY_NAMES: Record<Severity, string> = {
  mild: 'Mild',
  moderate: 'Moderate',
  severe: 'Severe',
};

export const RECORD_STATUS_NAMES: Record<RecordStatus, string> = {
  active: 'Active',
  resolved: 'Resolved',
};

/** A concern or an allergy goes on, so it has a severity and a status. The others happened once. */
export const isOngoingKind = (kind: RecordKind): boolean =>
  kind === 'concern' || kind === 'allergy';

export const healthRecordSchema = chartEntrySchema.extend({
  kind: recordKind,
  title: z.string(),
  plainSummary: z.string(),
  date: z.string().nullable(),
  severity: severity.nullable(),
  status: recordStatus.nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type HealthRecord = z.infer<typeof healthRecordSchema>;

export const recordContent = z.object({
  kind: recordKind,
  title: requiredText(100, 'Give this record a name.'),
  plainSummary: requiredText(
    PLAIN_SUMMARY_LENGTH,
    'Say what this means, in plain words.',
  ),
  date: day.nullable().default(null),
  severity: severity.nullable().default(null),
  status: recordStatus.nullable().default(null),
});

export const recordInput = recordContent.extend({ version: seenVersion });
export type RecordInput = z.output<typeof recordInput>;

export const allergySchema = healthRecordSchema.pick({
  id: true,
  title: true,
  plainSummary: true,
  severity: true,
});
export type Allergy = z.infer<typeof allergySchema>;

type AllergyFacts = Pick<HealthRecord, 'kind' | 'status' | 'severity'>;

const severityRank = (record: AllergyFacts) =>
  severity.options.findIndex(option => option === record.severity);

/** The allergies that a provider must know of, the most severe first. */
export const activeAllergies = <Entry extends AllergyFacts>(
  records: Entry[],
): Entry[] =>
  records
    .filter(record => record.kind === 'allergy' && record.status !== 'resolved')
    .sort((a, b) => severityRank(b) - severityRank(a));
