import type { UrgentNeedId } from '../urgentNeeds';
import {
  BIRTH_CONTROL,
  CHECKUP,
  PERIODS,
  SEX,
  SYMPTOMS,
} from './bodyQuestions';
import { LIVING, MIND } from './lifeQuestions';
import { ask, type Step, urgent } from './steps';

const FIRST_QUESTION = ask('Which feels closest to what’s going on?', [
  {
    topic: 'periods',
    title: 'My periods',
    detail: 'Painful, heavy or irregular',
    next: PERIODS,
  },
  {
    topic: 'symptoms',
    title: 'Something feels off',
    detail: 'Itching, burning or discharge',
    next: SYMPTOMS,
  },
  {
    topic: 'birthControl',
    title: 'Birth control',
    detail: 'Starting, switching or stopping',
    next: BIRTH_CONTROL,
  },
  {
    topic: 'sex',
    title: 'Sex and testing',
    detail: 'Pain, questions or an STI test',
    next: SEX,
  },
  {
    topic: 'mind',
    title: 'How I’m feeling',
    detail: 'Mood, identity or relationships',
    next: MIND,
  },
  {
    topic: 'living',
    title: 'Everyday health',
    detail: 'Food, movement, weight or sleep',
    next: LIVING,
  },
  {
    topic: 'checkup',
    title: 'A checkup',
    detail: 'Yearly, breast or chest, or a physical',
    next: CHECKUP,
  },
  {
    topic: 'coordinator',
    title: 'I’d rather talk it through',
    detail: 'Ask your care coordinator',
    next: { kind: 'coordinator' },
  },
]);

/** The only way into the questions, so that a warning sign always comes first. */
export const afterWarningSigns = (needs: UrgentNeedId[]): Step =>
  needs.length > 0 ? urgent(...needs) : FIRST_QUESTION;
