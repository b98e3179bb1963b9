import { z } from 'zod';
import { id, requiredText } from './fields';

export const MAX_TOPICS = 5;
export const MAX_TOPIC_LENGTH = 200;

const topicSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** Ticked off during the visit, by the member or the provider. */
  isTicked: z.boolean(),
  /** Left unanswered in the visit that this one follows up. */
  isCarriedOver: z.boolean(),
  /** The visit's provider has read it as it is worded now. */
  isRead: z.boolean(),
});
export type Topic = z.infer<typeof topicSchema>;

export const topicsSchema = z.array(topicSchema);

/** By visit id. */
export const upcomingTopicsSchema = z.record(z.string(), topicsSchema);
export type UpcomingTopics = z.infer<typeof upcomingTopicsSchema>;

export const topicParams = z.object({ id, topicId: id });

const topicText = requiredText(
  MAX_TOPIC_LENGTH,
  'Write what you want to talk about.',
).overwrite(text => text.replace(/\s+/g, ' '));

export const topicInput = z.object({ text: topicText });

export const tickInput = z.object({ isTicked: z.boolean() });

/** The wording on the provider's screen, so that a later edit is not marked as read. */
export const topicsReadInput = z.object({
  texts: z.array(topicText).min(1).max(MAX_TOPICS),
});
