import type { ServiceId } from '../services';

/*
 * Optional questions, offered after booking. The answers go to the provider and
 * decide nothing in the app. Saved answers refer to a question by its id, so a
 * question whose meaning changes needs a new one.
 */

export type VisitQuestion = { id: string; text: string } & (
  | { kind: 'day' }
  | { kind: 'words'; example: string }
  | { kind: 'choice'; options: string[] }
);

const LAST_PERIOD: VisitQuestion = {
  id: 'lastPeriod',
  text: 'If you have periods, when did the last one start?',
  kind: 'day',
};

const DAYS_SO_FAR: VisitQuestion = {
  id: 'daysSoFar',
  text: 'How long has this been going on?',
  kind: 'choice',
  options: ['A day or two', '3 to 7 days', '1 to 4 weeks', 'Longer'],
};

const MONTHS_SO_FAR: VisitQuestion = {
  id: 'monthsSoFar',
  text: 'How long has this been going on?',
  kind: 'choice',
  options: ['Under 3 months', '3 to 12 months', '1 to 5 years', 'Longer'],
};

const HAD_BEFORE: VisitQuestion = {
  id: 'hadBefore',
  text: 'Have you had this before in the past year?',
  kind: 'choice',
  options: ['No', 'Once', 'Twice or more', 'Not sure'],
};

const tried = (example: string): VisitQuestion => ({
  id: 'tried',
  text: 'What have you tried, and did it help?',
  kind: 'words',
  example,
});

const VISIT_QUESTIONS: Partial<Record<ServiceId, VisitQuestion[]>> = {
  'well-woman-exam': [
    LAST_PERIOD,
    {
      id: 'hadPelvicExam',
      text: 'Have you had a pelvic exam before?',
      kind: 'choice',
      options: ['Yes', 'No', 'Not sure'],
    },
    {
      id: 'lastScreening',
      text: 'When was your last cervical cancer check (a Pap or HPV test)?',
      kind: 'choice',
      options: ['Within 3 years', 'Longer ago', 'Never', 'Not sure'],
    },
  ],
  'birth-control': [
    {
      id: 'birthControlAim',
      text: 'What would you like to do?',
      kind: 'choice',
      options: ['Start', 'Switch', 'Continue', 'Stop', 'Just talk'],
    },
    LAST_PERIOD,
    {
      id: 'methodsUsed',
      text: 'Which methods have you used, and how were they?',
      kind: 'words',
      example: 'The pill for a year, but I kept forgetting it',
    },
    {
      id: 'bloodPressure',
      text: 'Do you have a recent blood pressure reading?',
      kind: 'words',
      example: '118/76 at the pharmacy last week',
    },
  ],
  'period-care': [
    LAST_PERIOD,
    MONTHS_SO_FAR,
    {
      id: 'heaviestDay',
      text: 'On your heaviest day, how often do you change a pad, tampon or cup?',
      kind: 'choice',
      options: ['Every 4 hours or longer', 'Every 2 to 4 hours', 'More often'],
    },
    tried('Ibuprofen and a heating pad help a little'),
  ],
  uti: [
    DAYS_SO_FAR,
    HAD_BEFORE,
    tried('Extra water, and any recent antibiotics'),
    LAST_PERIOD,
  ],
  sti: [
    {
      id: 'testingReason',
      text: 'What brings you in?',
      kind: 'choice',
      options: [
        'A routine check',
        'Symptoms',
        'A possible exposure',
        'A positive result',
      ],
    },
    {
      id: 'lastTested',
      text: 'When were you last tested?',
      kind: 'choice',
      options: ['Within a year', 'Longer ago', 'Never', 'Not sure'],
    },
    LAST_PERIOD,
  ],
  'vaginal-health': [
    DAYS_SO_FAR,
    HAD_BEFORE,
    tried('Switched soap, with no change'),
    LAST_PERIOD,
  ],
  'yeast-infection': [
    DAYS_SO_FAR,
    HAD_BEFORE,
    tried('A 3-day cream from the pharmacy'),
    LAST_PERIOD,
  ],
  'sexual-health': [
    MONTHS_SO_FAR,
    tried('Lubricant helps sometimes'),
    LAST_PERIOD,
  ],
  endometriosis: [
    MONTHS_SO_FAR,
    {
      id: 'painPattern',
      text: 'When does it hurt, and what does it keep you from?',
      kind: 'words',
      example: 'The week of my period. I miss two days of work.',
    },
    tried('Medicines, physical therapy, scans or surgery'),
    LAST_PERIOD,
  ],
  pcos: [
    LAST_PERIOD,
    {
      id: 'periodsInYear',
      text: 'About how many periods did you have in the past year?',
      kind: 'choice',
      options: ['None', '1 to 4', '5 to 8', '9 or more', 'Not sure'],
    },
    MONTHS_SO_FAR,
    tried('Medicines, skin or hair treatments'),
  ],
};

export const questionsFor = (serviceId: ServiceId): VisitQuestion[] =>
  VISIT_QUESTIONS[serviceId] ?? [];
