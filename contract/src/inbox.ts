import { z } from 'zod';
import { MAX_MESSAGE_LENGTH, personSchema, sequence } from './chat';
import { id, requiredText, text } from './fields';
import { pageQuery } from './paging';
import { inboxRefillSchema } from './refills';
import { visitSchema } from './visits';

export const MAX_THREAD_NOTE_LENGTH = 2000;
export const MAX_SAVED_REPLIES = 50;
/** The inbox stops counting here, so that a backlog doesn't slow it. */
export const MAX_INBOX_COUNT = 100;

const inboxView = z.enum(['all', 'mine', 'unassigned']);
export type InboxView = z.infer<typeof inboxView>;

export const inboxQuery = pageQuery.extend({
  view: inboxView.default('all'),
  /** Part of a name or an email. It also finds members who have never written. */
  search: text(100).default(''),
});
export type InboxQuery = z.output<typeof inboxQuery>;

/** A member and the state of their thread. */
export const inboxEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  pronouns: z.string().nullable(),
  state: z.string(),
  email: z.string(),
  coordinator: personSchema.nullable(),
  /** When the oldest unanswered message was sent. */
  waitingSince: z.string().nullable(),
  lastMessage: z
    .object({ preview: z.string(), sender: personSchema, sentAt: z.string() })
    .nullable(),
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

export const inboxDetailsSchema = inboxEntrySchema.extend({
  phone: z.string().nullable(),
});
export type InboxDetails = z.infer<typeof inboxDetailsSchema>;

export const inboxSummarySchema = z.object({
  waitingCount: z.number(),
  newRefillCount: z.number(),
  toPhoneCount: z.number(),
  /** The first few undecided refills: new ones first, then the oldest. */
  refills: z.array(inboxRefillSchema),
});
export type InboxSummary = z.infer<typeof inboxSummarySchema>;

export const assignInput = z.object({
  coordinatorId: id.nullable(),
  /** Who the caller saw holding the thread, so that two claims can't both succeed. */
  fromCoordinatorId: id.nullable(),
});
export type AssignInput = z.output<typeof assignInput>;

export const noReplyInput = z.object({ answersUpTo: sequence });

export const threadNoteInput = z.object({
  /** Made by the app, so that a repeated request adds one note. */
  id,
  text: requiredText(MAX_THREAD_NOTE_LENGTH, 'Write a note.'),
});
export type ThreadNoteInput = z.output<typeof threadNoteInput>;

export const threadNoteSchema = z.object({
  id: z.string(),
  text: z.string(),
  authorName: z.string(),
  createdAt: z.string(),
});
export type ThreadNote = z.infer<typeof threadNoteSchema>;

export const savedReplyInput = z.object({
  title: requiredText(60, 'Give it a short title.'),
  text: requiredText(MAX_MESSAGE_LENGTH, 'Write the reply.'),
});
export type SavedReplyInput = z.output<typeof savedReplyInput>;

export const savedReplySchema = z.object({
  id: z.string(),
  title: z.string(),
  text: z.string(),
});
export type SavedReply = z.infer<typeof savedReplySchema>;

/** A visit that staff moved or cancelled, and whose member hasn't seen it. */
export const visitToPhoneSchema = visitSchema.extend({
  phone: z.string().nullable(),
});
export type VisitToPhone = z.infer<typeof visitToPhoneSchema>;
