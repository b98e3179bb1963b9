import { z } from 'zod';
import { comfortSchema } from './comfort';
import { day, text } from './fields';
import { questionsFor, type VisitQuestion } from './guidance/visitQuestions';
import type { ServiceId } from './services';

export const MAX_STORY_LENGTH = 2000;
const MAX_ANSWER_LENGTH = 500;
const MAX_ANSWERS = 10;

const storyPart = text(MAX_STORY_LENGTH).default('');

export const storyInput = z.object({
  history: storyPart,
  medicines: storyPart,
  tried: storyPart,
});
export type StoryInput = z.output<typeof storyInput>;

const storySchema = storyInput.extend({ updatedAt: z.string() });
export type Story = z.output<typeof storySchema>;

/** What a member has said once, for every visit. */
export const memberWordsSchema = z.object({
  story: storySchema.nullable(),
  usualComfort: comfortSchema,
});
export type MemberWords = z.output<typeof memberWordsSchema>;

/** By question id. A skipped question is left out. */
export const answersSchema = z
  .record(z.string().max(40), text(MAX_ANSWER_LENGTH))
  .refine(answers => Object.keys(answers).length <= MAX_ANSWERS, {
    error: 'These are more answers than there are questions.',
    abort: true,
  })
  .overwrite(answers =>
    Object.fromEntries(Object.entries(answers).filter(([, answer]) => answer)),
  );
export type Answers = z.output<typeof answersSchema>;

const dayProblem = (answer: string, today: string) => {
  const { error } = day.safeParse(answer);
  if (error) {
    return error.issues[0].message;
  }
  return answer > today ? 'This date is in the future.' : null;
};

const answerProblem = (
  question: VisitQuestion | undefined,
  answer: string,
  today: string,
): string | null => {
  if (!question) {
    return 'This visit doesn’t ask that question.';
  }
  if (question.kind === 'choice' && !question.options.includes(answer)) {
    return 'Choose one of the answers.';
  }
  return question.kind === 'day' ? dayProblem(answer, today) : null;
};

/** Answers that fit one service's questions. */
export const answersTo = (serviceId: ServiceId, today: string) =>
  answersSchema.superRefine((answers, context) => {
    for (const [id, answer] of Object.entries(answers)) {
      const question = questionsFor(serviceId).find(asked => asked.id === id);
      const message = answerProblem(question, answer, today);
      if (message) {
        context.addIssue({ code: 'custom', path: [id], message });
      }
    }
  });

/** All that a member has said for one visit, apart from their topics. */
export const preparationSchema = memberWordsSchema.extend({
  reason: z.string().nullable(),
  answers: answersSchema,
  /** Null while the visit follows `usualComfort`. */
  visitComfort: comfortSchema.nullable(),
});
export type Preparation = z.output<typeof preparationSchema>;

export const comfortOf = (preparation: Preparation) =>
  preparation.visitComfort ?? preparation.usualComfort;
