import { z } from 'zod';
import { authorSchema, chartEntrySchema, seenVersion } from './chart';
import { day, id, instant, requiredText } from './fields';
import { category } from './services';

export const MAX_GOALS = 30;
export const MAX_ACTION_ITEMS = 200;
export const MAX_CAUTIONS = 10;
export const ACTION_ITEM_LENGTH = 200;
export const CAUTION_LENGTH = 200;

const actionItemSchema = chartEntrySchema.extend({
  goalId: z.string(),
  /** The visit whose summary lists it as a next step. */
  visitId: z.string().nullable(),
  text: z.string(),
  dueDate: z.string().nullable(),
  doneAt: z.string().nullable(),
});
export type ActionItem = z.infer<typeof actionItemSchema>;

const goalSchema = chartEntrySchema.extend({
  title: z.string(),
  category,
  items: z.array(actionItemSchema),
});
export type Goal = z.infer<typeof goalSchema>;

export const planSchema = z.object({ goals: z.array(goalSchema) });
export type Plan = z.infer<typeof planSchema>;

export const itemsOfPlan = (plan: Plan): ActionItem[] =>
  plan.goals.flatMap(goal => goal.items);

export const goalContent = z.object({
  title: requiredText(80, 'Give this goal a name.'),
  category: z.enum(category.options, 'Choose a kind of care.'),
});

export const goalInput = goalContent.extend({ version: seenVersion });
export type GoalInput = z.output<typeof goalInput>;

export const actionItemContent = z.object({
  text: requiredText(ACTION_ITEM_LENGTH, 'Say what to do.'),
  goalId: z.uuid('Choose a goal.'),
  dueDate: day.nullable().default(null),
});

export const actionItemInput = actionItemContent.extend({
  version: seenVersion,
  /** Read only when the item is added. */
  visitId: id.optional(),
});
export type ActionItemInput = z.output<typeof actionItemInput>;

/** When the member ticked it, which offline is before it arrives. Null undoes the tick. */
export const tickInput = z.object({ doneAt: instant.nullable() });
export type TickInput = z.output<typeof tickInput>;

/** What every provider must know before adding to the plan. The member never sees it. */
export const cautionSchema = z.object({
  id: z.string(),
  text: z.string(),
  author: authorSchema,
  /** By the caller. */
  isAcknowledged: z.boolean(),
  canLift: z.boolean(),
});
export type Caution = z.infer<typeof cautionSchema>;

export const cautionInput = z.object({
  text: requiredText(CAUTION_LENGTH, 'Say what the team should know.'),
});
export type CautionInput = z.output<typeof cautionInput>;
