import { z } from 'zod';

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
