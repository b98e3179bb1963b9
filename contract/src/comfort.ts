import { z } from 'zod';
import { text } from './fields';
import {
  COMFORT_CHOICES,
  type ComfortChoice,
  comfortChoice,
} from './guidance/comfortChoices';
import type { Visit } from './visits';

export const MAX_STOP_SIGNAL_LENGTH = 80;
export const MAX_BODY_WORDS_LENGTH = 300;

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
