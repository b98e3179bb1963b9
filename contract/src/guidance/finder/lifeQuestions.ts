import type { ServiceId } from '../../services';
import { type Answer, ask, suggest, suggestInPerson, urgent } from './steps';

const askAboutPrivacy = (
  serviceId: ServiceId,
  reason: string,
  ...otherAnswers: Answer[]
) =>
  ask('Do you have a private, safe place to talk by video?', [
    { title: 'Yes', next: suggest(serviceId, reason) },
    {
      title: 'No, or I’m not sure',
      next: suggestInPerson(
        serviceId,
        `${reason} At the clinic you’ll have a private room.`,
      ),
    },
    ...otherAnswers,
  ]);

const EATING: Answer = {
  title: 'Eating feels hard to control',
  detail: 'Restricting, bingeing or purging',
  next: suggest(
    'eating-disorders',
    'This visit supports both mind and body when eating is hard.',
  ),
};

const askAboutEating = (otherwise: Answer['next'], ...otherAnswers: Answer[]) =>
  ask('Does any of this sound like you?', [
    EATING,
    ...otherAnswers,
    { title: 'No, it doesn’t', next: otherwise },
  ]);

export const MIND = ask('What would you most like support with?', [
  {
    title: 'Stress or a big change',
    detail: 'School, work, grief or burnout',
    next: askAboutPrivacy(
      'life-stressors',
      'This visit gives you room to sort through what’s weighing on you.',
    ),
  },
  {
    title: 'Feeling anxious or low',
    detail: 'Most days, for 2 weeks or more',
    next: askAboutPrivacy(
      'anxiety-depression',
      'This visit is for worry or low mood that hasn’t lifted.',
    ),
  },
  EATING,
  {
    title: 'How I feel about my body',
    next: askAboutPrivacy(
      'body-image',
      'This visit helps when thoughts about your looks take up too much room.',
    ),
  },
  {
    title: 'A relationship',
    detail: 'With a partner, family or friends',
    next: askAboutPrivacy(
      'relationships',
      'This visit is time for you alone to think a relationship through.',
      {
        title: 'Someone hurts, scares or controls me',
        next: urgent('unsafeAtHome'),
      },
    ),
  },
  {
    title: 'An unwanted sexual experience',
    detail: 'You won’t need to give details',
    next: askAboutPrivacy(
      'sexual-trauma',
      'This visit goes at your pace, and you choose what to share.',
    ),
  },
  {
    title: 'My gender',
    next: askAboutPrivacy(
      'gender-identity',
      'This visit is a place to explore gender with support.',
    ),
  },
  {
    title: 'Focus and attention',
    next: askAboutPrivacy(
      'adhd',
      'This visit looks into what makes focus hard, and what could help.',
    ),
  },
]);

export const LIVING = ask('Where would you like to start?', [
  {
    title: 'What to eat',
    next: askAboutEating(
      suggest(
        'nutrition-education',
        'This visit answers your questions about everyday eating.',
      ),
    ),
  },
  {
    title: 'Moving more, or differently',
    next: ask('Are you injured, or have your periods stopped with training?', [
      {
        title: 'Yes, or I’m not sure',
        next: suggestInPerson(
          'exercise',
          'A provider should check how your body is doing before you change your routine.',
        ),
      },
      {
        title: 'No',
        next: suggest(
          'exercise',
          'This visit finds ways to move that suit you.',
        ),
      },
    ]),
  },
  {
    title: 'A plan for food and movement',
    next: askAboutEating(
      suggest(
        'nutrition-movement-plan',
        'This visit puts food and movement into one plan.',
      ),
    ),
  },
  {
    title: 'My weight',
    next: askAboutEating(
      suggest(
        'weight-counseling',
        'This visit starts from your own goals for your weight.',
      ),
      {
        title: 'My weight changed and I don’t know why',
        next: suggestInPerson(
          'weight-counseling',
          'A change without a clear cause calls for a checkup.',
        ),
      },
    ),
  },
  {
    title: 'Sleep',
    next: suggest(
      'sleep',
      'This visit looks for what’s getting in the way of rest.',
    ),
  },
]);
