import { z } from 'zod';
import { BOOK_AHEAD_DAYS } from './booking';
import { id, requiredText, text } from './fields';
import { addDays } from './time';
import { MAX_TOPICS, topicsSchema } from './topics';
import { type Visit, visitSchema } from './visits';

export const MAX_NOTE_LENGTH = 10_000;
const MAX_SUMMARY_PART_LENGTH = 2000;
export const MAX_FOLLOW_UP_REASON_LENGTH = 200;
const MAX_FOLLOW_UP_WEEKS = 52;
const FOLLOW_UP_LEEWAY_DAYS = 3;

const part = text(MAX_SUMMARY_PART_LENGTH).default('');
const WEEKS_RANGE = `Choose 1 to ${MAX_FOLLOW_UP_WEEKS} weeks.`;

/** What the member reads after a visit. */
const summaryContentSchema = z.object({
  overview: part,
  /** By topic id. A topic without an answer carries over to the follow-up. */
  answers: z
    .record(id, part)
    .refine(
      answers => Object.keys(answers).length <= MAX_TOPICS,
      'These are more answers than there are topics.',
    )
    .default({}),
  seekHelp: part,
  followUpWeeks: z
    .int(WEEKS_RANGE)
    .min(1, WEEKS_RANGE)
    .max(MAX_FOLLOW_UP_WEEKS, WEEKS_RANGE)
    .nullable()
    .default(null),
  followUpReason: text(MAX_FOLLOW_UP_REASON_LENGTH).default(''),
});
export type SummaryContent = z.output<typeof summaryContentSchema>;

export const draftInput = summaryContentSchema.extend({
  /** For providers. The member never receives it. */
  note: text(MAX_NOTE_LENGTH).default(''),
});
export type Draft = z.output<typeof draftInput>;

export const sendSummaryInput = draftInput
  .extend({
    seekHelp: requiredText(MAX_SUMMARY_PART_LENGTH, 'Say when to seek help.'),
  })
  .refine(
    draft => draft.overview || Object.values(draft.answers).some(Boolean),
    { path: ['overview'], error: 'Sum up the visit, or answer a topic.' },
  );

export const savedDraftSchema = z.object({
  draft: draftInput,
  /** `changed` means that the member has an earlier version. */
  state: z.enum(['empty', 'unsent', 'sent', 'changed']),
});
export type SavedDraft = z.output<typeof savedDraftSchema>;

export const noteSchema = z.object({ note: z.string() });

/** A visit as the whole care team may see it: without its price or payment. */
export const visitOutlineSchema = visitSchema.pick({
  id: true,
  status: true,
  service: true,
  provider: true,
  member: true,
  mode: true,
  location: true,
  start: true,
});
export type VisitOutline = z.infer<typeof visitOutlineSchema>;

export const afterVisitSchema = z.object({
  visit: visitOutlineSchema,
  topics: topicsSchema,
  /** Null until the provider has sent it. */
  summary: summaryContentSchema
    .extend({ sentAt: z.string(), isCorrected: z.boolean() })
    .nullable(),
  bookedFollowUp: visitOutlineSchema.nullable(),
});
export type AfterVisit = z.output<typeof afterVisitSchema>;

export const unfinishedSummarySchema = visitOutlineSchema.extend({
  hasDraft: z.boolean(),
});
export type UnfinishedSummary = z.infer<typeof unfinishedSummarySchema>;

export const canWriteSummary = (visit: Pick<Visit, 'status'>): boolean =>
  visit.status === 'in_progress' || visit.status === 'completed';

/** Drops what nobody is shown: blank answers, answers to removed topics, and a reason without its follow-up. */
export const withoutLeftovers = <Written extends Partial<SummaryContent>>(
  written: Written,
  topics: { id: string }[],
): Written => {
  const { answers = {}, followUpWeeks, followUpReason } = written;
  const answered = topics.filter(topic => answers[topic.id]);

  return {
    ...written,
    answers: Object.fromEntries(
      answered.map(topic => [topic.id, answers[topic.id]]),
    ),
    followUpReason: followUpWeeks ? followUpReason : '',
  };
};

export const followUpDay = (visitDay: string, weeks: number): string =>
  addDays(visitDay, weeks * 7);

export const bookingOpensOn = (day: string): string =>
  addDays(day, -BOOK_AHEAD_DAYS);

/** A few days before a follow-up is due. Today, if that has passed or can't be booked yet. */
export const firstDayToOffer = (dueDay: string, today: string): string => {
  const early = addDays(dueDay, -FOLLOW_UP_LEEWAY_DAYS);

  return early < today || bookingOpensOn(dueDay) > today ? today : early;
};
