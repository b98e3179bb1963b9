import { z } from 'zod';
import { id, instant, requiredText } from './fields';
import { addHours } from './time';

export const JOURNAL_TEXT_LENGTH = 2000;
export const JOURNAL_EDIT_HOURS = 24;
export const MOOD_TREND_DAYS = 30;
export const LOWEST_MOOD = 1;
export const HIGHEST_MOOD = 5;

export const journalEntrySchema = z.object({
  id: z.string(),
  text: z.string(),
  mood: z.number(),
  sharedWithCareTeam: z.boolean(),
  createdAt: z.string(),
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;

export const moodPointSchema = journalEntrySchema.pick({
  id: true,
  mood: true,
  createdAt: true,
});
export type MoodPoint = z.infer<typeof moodPointSchema>;

const CHOOSE_MOOD = `Choose a mood from ${LOWEST_MOOD} to ${HIGHEST_MOOD}.`;

export const journalContent = z.object({
  text: requiredText(JOURNAL_TEXT_LENGTH, 'Write a few words.'),
  mood: z
    .int(CHOOSE_MOOD)
    .min(LOWEST_MOOD, CHOOSE_MOOD)
    .max(HIGHEST_MOOD, CHOOSE_MOOD),
});
export type JournalContent = z.output<typeof journalContent>;

export const sharingInput = z.object({ sharedWithCareTeam: z.boolean() });

export const journalEntryInput = journalContent.extend({
  id,
  sharedWithCareTeam: z.boolean().default(true),
  /** When it was written, which offline is before it arrives. */
  createdAt: instant,
});

export const entryLocksAt = (createdAt: Date | string): Date =>
  addHours(createdAt, JOURNAL_EDIT_HOURS);

/** Whether an entry can still be edited or deleted. Its sharing can always change. */
export const canChangeEntry = (createdAt: Date | string, now: Date): boolean =>
  now <= entryLocksAt(createdAt);
