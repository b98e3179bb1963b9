import { z } from 'zod';
import { forMember } from './booking';
import { id, instant, text } from './fields';
import { refillInput, refillSchema } from './refills';
import { mode, serviceId } from './services';

export const MAX_MESSAGE_LENGTH = 4000;
export const MESSAGES_PER_PAGE = 30;
export const MAX_SEQUENCE = 2 ** 31 - 1;

/** A message's place in its thread: 1, 2, 3 and so on, with no gaps. */
export const sequence = z.int().min(0).max(MAX_SEQUENCE);

export const personSchema = z.object({ id: z.string(), name: z.string() });
export type NamedPerson = z.infer<typeof personSchema>;

const suggestionSchema = z.object({
  serviceId,
  /** A time that the member has already agreed to. It is not held. */
  opening: z
    .object({ providerId: id, mode, locationId: id.nullable(), start: instant })
    .optional(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** What a coordinator did to a booking, with the visit as it then stood. */
const bookingChangeSchema = z.object({
  change: z.enum(['booked', 'moved', 'cancelled', 'fee_waived']),
  visitId: z.string(),
  serviceId,
  providerName: z.string(),
  start: z.string(),
  /** Null for a virtual visit. */
  location: z.object({ name: z.string(), timezone: z.string() }).nullable(),
});
export type BookingChange = z.infer<typeof bookingChangeSchema>;

export const messageText = text(MAX_MESSAGE_LENGTH);

export const messageInput = forMember
  .extend({
    /** Made by the app, so that a repeated send gives the same message. */
    clientId: id,
    text: messageText.default(''),
    /** Uploaded beforehand. With a refill, it shows the label. */
    photoId: id.optional(),
    /** From a member only. */
    refill: refillInput.optional(),
    /** From a coordinator only. */
    suggestion: suggestionSchema.optional(),
    /** The last message that a coordinator had on screen. Later ones go on waiting for a reply. */
    answersUpTo: sequence.default(MAX_SEQUENCE),
  })
  .refine(
    input =>
      Boolean(input.text || input.photoId || input.refill || input.suggestion),
    { path: ['text'], error: 'Write a message or add a photo.' },
  );
export type MessageInput = z.output<typeof messageInput>;
export type MessageToSend = z.input<typeof messageInput>;

export const messageSchema = z.object({
  clientId: z.string(),
  /** Each member has one thread, which goes by their id. */
  memberId: z.string(),
  sequence: z.number(),
  sender: personSchema,
  sentAt: z.string(),
  text: z.string(),
  photoId: z.string().nullable(),
  refill: refillSchema.nullable(),
  suggestion: suggestionSchema.nullable(),
  booking: bookingChangeSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const isFromMember = (message: Message): boolean =>
  message.sender.id === message.memberId;

export const threadSchema = z.object({
  memberId: z.string(),
  coordinator: personSchema.nullable(),
  /** Some of the coordinators who may answer while the thread is nobody's. */
  teamNames: z.array(z.string()),
  /** The last sequence that each side has read. */
  readBy: z.object({ member: z.number(), staff: z.number() }),
  unreadForMember: z.number(),
  /** The latest page, oldest first. */
  messages: z.array(messageSchema),
  /** The member's latest refills, newest first, wherever their messages are. */
  refills: z.array(refillSchema),
});
export type Thread = z.infer<typeof threadSchema>;

export const olderMessagesQuery = forMember.extend({
  before: z.coerce.number('Give a sequence.').pipe(sequence),
});

export const readInput = forMember.extend({ sequence });
export type ReadInput = z.output<typeof readInput>;

export const readMarkSchema = z.object({
  memberId: z.string(),
  side: z.enum(['member', 'staff']),
  sequence: z.number(),
});
export type ReadMark = z.infer<typeof readMarkSchema>;
