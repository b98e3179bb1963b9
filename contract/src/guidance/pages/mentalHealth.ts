import type { ServicePage } from './page';

const COUNSELING = {
  exam: 'None. This visit is a conversation, and you can decline any question.',
  where:
    'Video works if you have a private, safe place to talk. If you don’t, come to the clinic.',
  notIncluded: 'Later sessions, which you book one at a time.',
  urgentIf: [],
  helplines: ['crisis'],
} satisfies Partial<ServicePage>;

export const MENTAL_HEALTH_PAGES = {
  'life-stressors': {
    ...COUNSELING,
    summary:
      'Room to breathe when life is a lot. Nothing is too small to bring.',
    covers: [
      'School, work, money and burnout',
      'Grief, moves and other big changes',
      'Ways to cope that fit your days',
    ],
    steps: [
      'Your counselor explains what stays private, and the limits of that.',
      'You talk about what’s weighing on you, in any order.',
      'You choose one or two small things to try.',
    ],
    prepare: ['Think of one thing that you’d like to feel different.'],
    beforeBooking:
      'If you’ve felt low or anxious most days for 2 weeks, book Anxiety and depression instead.',
  },
  'anxiety-depression': {
    ...COUNSELING,
    summary: 'Support for worry, panic or low mood that won’t lift.',
    covers: [
      'Worry, panic, sadness or numbness',
      'Mood around periods or after a birth',
      'Talk therapy, medicine or both',
    ],
    steps: [
      'You describe how you’ve been feeling, and for how long.',
      'Your provider asks about sleep, energy and safety, as they do with everyone.',
      'You choose a first step. If that’s medicine, you’ll see someone who can prescribe.',
    ],
    prepare: ['Note when it began, and any therapy or medicine you’ve tried.'],
    notIncluded: 'Medication and later sessions.',
  },
  'eating-disorders': {
    ...COUNSELING,
    summary:
      'Help with food and eating at any size. You don’t have to be “sick enough.”',
    covers: [
      'Restricting, bingeing or purging',
      'Food rules, or exercise that feels compulsory',
      'Therapy, nutrition and medical care on one plan',
    ],
    steps: [
      'You talk about how eating has been, without blame.',
      'Your provider asks how your body is coping, and arranges a medical check.',
      'You agree on the kind of support that you need.',
    ],
    exam: 'A first assessment should include a medical check, such as pulse and blood pressure. You can decline any part, or ask not to see your weight.',
    prepare: [
      'Note any dizziness, fainting or missed periods. There’s no need to track food.',
    ],
    where:
      'The clinic is best for a first visit, because of the medical check. Video works for later sessions.',
    bestInPerson: true,
    notIncluded:
      'Lab and heart tests, a separate medical or dietitian visit, and later sessions.',
    urgentIf: ['notEating'],
    helplines: ['crisis', 'eatingDisorders'],
  },
  'gender-identity': {
    ...COUNSELING,
    summary: 'A place to explore who you are, with no label required.',
    covers: [
      'Questioning, dysphoria and gender joy',
      'Coming out, or choosing not to',
      'Support with family, school or work',
    ],
    steps: [
      'You tell us the name and pronouns to use today.',
      'You lead the conversation. There’s nothing to prove.',
      'You decide together what support would help.',
    ],
    prepare: ['Bring any questions, even half-formed ones.'],
    notIncluded:
      'Later sessions. This is counseling only: we don’t prescribe gender-affirming hormones.',
    helplines: ['crisis', 'lgbtqYouth', 'trans'],
  },
  relationships: {
    ...COUNSELING,
    summary: 'Time for you to think through partners, family or friends.',
    covers: [
      'Conflict, trust and boundaries',
      'Dating, breakups and loneliness',
      'Working out whether a relationship is healthy',
    ],
    steps: [
      'You meet your counselor on your own.',
      'You describe what’s happening and how it leaves you feeling.',
      'You work out what you want, and how to ask for it safely.',
    ],
    prepare: ['Think of a recent moment that stayed with you.'],
    urgentIf: ['unsafeAtHome'],
    helplines: ['domesticViolence', 'crisis'],
  },
  'sexual-trauma': {
    ...COUNSELING,
    summary: 'Recovery at your pace. You never have to tell the details.',
    covers: [
      'Flashbacks, nightmares and feeling on edge',
      'Shame, trust and closeness',
      'Getting ready for medical exams',
    ],
    steps: [
      'Your counselor explains what stays private, and the limits of that, before you share anything.',
      'You choose what to talk about, and can pause at any time.',
      'You learn a way to steady yourself, and decide what comes next.',
    ],
    prepare: ['If you can, leave some quiet time for yourself afterward.'],
    urgentIf: ['recentAssault', 'unsafeAtHome'],
    helplines: ['sexualAssault', 'crisis'],
  },
  'body-image': {
    ...COUNSELING,
    summary: 'Spend less of your day at odds with your body.',
    covers: [
      'Harsh thoughts about how you look',
      'Checking, comparing or hiding',
      'Living in a body that has changed',
    ],
    steps: [
      'You talk about when the thoughts are loudest.',
      'Together you notice what feeds them and what quiets them.',
      'You choose one thing to practice. Nobody weighs you.',
    ],
    prepare: ['Think of something you’d do if these thoughts were quieter.'],
    urgentIf: ['notEating'],
    beforeBooking:
      'If you’re restricting food, bingeing or purging, book Eating disorders instead.',
  },
  adhd: {
    ...COUNSELING,
    summary: 'Understand your attention, and find ways to work with it.',
    covers: [
      'An evaluation for attention-deficit/hyperactivity disorder',
      'Focus, time and getting started',
      'Skills, therapy and whether medicine may help',
    ],
    steps: [
      'You describe daily life now, and what childhood and school were like.',
      'Your provider looks at other causes too, such as sleep or anxiety.',
      'You hear what comes next. An evaluation can take more than one visit, and may not lead to a prescription.',
    ],
    prepare: ['Gather any old school reports or earlier evaluations.'],
    where:
      'Video works if you have a private place to talk. Some medicines may need a clinic visit first.',
    notIncluded: 'Medication, formal psychological testing and later visits.',
  },
} satisfies Record<string, ServicePage>;
