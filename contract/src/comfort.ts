import { z } from 'zod';
import { text } from './fields';
import type { Visit } from './visits';

export const MAX_STOP_SIGNAL_LENGTH = 80;
export const MAX_BODY_WORDS_LENGTH = 300;

export const comfortChoice = z.enum(
  [
    'explain_steps',
    'talk_first',
    'ask_before_touch',
    'chaperone',
    'stop_signal',
    'support_person',
    'no_weighing',
    'own_speculum',
  ],
  'We don’t know this preference.',
);
export type ComfortChoice = z.infer<typeof comfortChoice>;

export const COMFORT_CHOICES: Record<
  ComfortChoice,
  { name: string; meaning: string; isForExams: boolean }
> = {
  explain_steps: {
    name: 'Explain each step',
    meaning: 'Tell me what comes next, and why.',
    isForExams: false,
  },
  talk_first: {
    name: 'Talk first',
    meaning: 'Let’s talk while I’m still dressed.',
    isForExams: true,
  },
  ask_before_touch: {
    name: 'Ask before touching',
    meaning: 'Wait for my yes, every time.',
    isForExams: true,
  },
  chaperone: {
    name: 'Chaperone',
    meaning: 'Have a second staff member in the room.',
    isForExams: true,
  },
  stop_signal: {
    name: 'Stop signal',
    meaning: 'Agree on a word or sign that means stop.',
    isForExams: false,
  },
  support_person: {
    name: 'Support person',
    meaning: 'I’d like someone I trust with me.',
    isForExams: false,
  },
  no_weighing: {
    name: 'No weighing',
    meaning: 'If my weight is needed, tell me why first.',
    isForExams: false,
  },
  own_speculum: {
    name: 'Insert the speculum myself',
    meaning: 'It’s the tool that holds the vagina open.',
    isForExams: true,
  },
};

export const comfortSchema = z.object({
  choices: z
    .array(comfortChoice)
    .max(comfortChoice.options.length)
    .overwrite(chosen =>
      comfortChoice.options.filter(choice => chosen.includes(choice)),
    ),
  stopSignal: text(MAX_STOP_SIGNAL_LENGTH).default(''),
  bodyWords: text(MAX_BODY_WORDS_LENGTH).default(''),
});
export type Comfort = z.output<typeof comfortSchema>;

export const NO_PREFERENCES: Comfort = {
  choices: [],
  stopSignal: '',
  bodyWords: '',
};

export const visitComfortInput = comfortSchema.extend({
  /** Saves them as the member's usual preferences rather than for this visit alone. */
  forEveryVisit: z.boolean().default(false),
});
export type VisitComfortInput = z.output<typeof visitComfortInput>;

export const hasPreferences = (comfort: Comfort): boolean =>
  comfort.choices.length > 0 || comfort.bodyWords !== '';

/** Turns one choice on or off, keeping the list's order. */
export const toggleChoice = (
  chosen: ComfortChoice[],
  toggled: ComfortChoice,
): ComfortChoice[] =>
  comfortChoice.options.filter(choice =>
    choice === toggled ? !chosen.includes(choice) : chosen.includes(choice),
  );

/** Video and counseling visits have no exam. */
export const choicesFor = (
  visit: Pick<Visit, 'mode' | 'service'>,
): ComfortChoice[] => {
  const mayHaveExam =
    visit.mode === 'in_person' && visit.service.category !== 'mental_health';

  return comfortChoice.options.filter(
    choice => mayHaveExam || !COMFORT_CHOICES[choice].isForExams,
  );
};
