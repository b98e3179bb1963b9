import type { ServicePage } from './page';

const COACHING = {
  exam: 'None is usual. You can decline being weighed or measured.',
  where: 'It’s mostly talk, so choose whichever is easier for you.',
  urgentIf: [],
} satisfies Partial<ServicePage>;

const IF_EATING_IS_HARD =
  'If eating feels frightening or out of control, book Eating disorders first.';

export const HEALTHY_LIVING_PAGES = {
  'nutrition-education': {
    ...COACHING,
    summary:
      'Straight answers about food, built on what you like and can afford.',
    covers: [
      'Everyday meals and steady energy',
      'Iron, calcium and supplements',
      'Vegetarian, vegan and allergy-safe eating',
    ],
    steps: [
      'You describe a usual day of eating. No food is judged.',
      'Your provider answers your questions and spots any gaps.',
      'You pick a few easy things to add.',
    ],
    prepare: ['Think over what you ate yesterday, and note any supplements.'],
    notIncluded: 'Lab tests and supplements.',
    urgentIf: ['notEating'],
    beforeBooking: IF_EATING_IS_HARD,
  },
  exercise: {
    ...COACHING,
    summary: 'Find ways to move that feel good, wherever you’re starting.',
    covers: [
      'Starting out, or starting again',
      'Building strength and stamina safely',
      'Adapting for pain, disability or periods',
    ],
    steps: [
      'You say what you enjoy, and what gets in the way.',
      'Your provider checks for anything that calls for extra care.',
      'You agree on a first week that feels doable.',
    ],
    prepare: ['Note any injuries, and the time and space that you have.'],
    where:
      'Video works for most people. Come in if you’re injured, or your periods have stopped since you began training.',
    notIncluded: 'Physical therapy, scans, classes and equipment.',
  },
  'physical-assessment': {
    summary: 'A head-to-toe check for school, sports, work or peace of mind.',
    covers: [
      'Blood pressure, heart and lungs',
      'School, sports and work forms',
      'A review of your vaccines',
    ],
    steps: [
      'You go over your health and your family’s.',
      'Your provider checks your pulse, blood pressure, breathing and joints, explaining as they go.',
      'You talk through what they found, and they fill in your forms.',
    ],
    exam: 'A general exam, with no pelvic exam. You can decline any part, though a form may need it.',
    prepare: [
      'Bring your forms and vaccine record, and glasses if you wear them.',
      'Wear clothes that are easy to move in.',
    ],
    where: 'At the clinic only, since the exam is hands-on.',
    notIncluded: 'Lab tests and vaccines.',
    urgentIf: ['swollenLeg'],
  },
  'weight-counseling': {
    ...COACHING,
    summary: 'A respectful talk about weight, guided by your own goals.',
    covers: [
      'Gaining, losing or staying steady',
      'Medical causes and medicine side effects',
      'The benefits and risks of each option',
    ],
    steps: [
      'You say what you hope for, and what you’ve tried.',
      'Your provider asks about your health and your relationship with food.',
      'You weigh up the options together. A visit may not lead to a prescription.',
    ],
    prepare: ['Gather any recent lab results.'],
    where:
      'Video works for most people. Come in if your weight has changed and you don’t know why.',
    notIncluded: 'Medication and lab tests.',
    urgentIf: ['notEating'],
    beforeBooking: IF_EATING_IS_HARD,
  },
  sleep: {
    ...COACHING,
    summary: 'Fall asleep more easily, and wake up more rested.',
    covers: [
      'Trouble falling or staying asleep',
      'Daytime tiredness and shift work',
      'Snoring, and whether you need a sleep study',
    ],
    steps: [
      'You walk through a usual night and day.',
      'Your provider looks for causes, from stress to breathing.',
      'You choose a few changes to try for the next weeks.',
    ],
    prepare: ['For a few days, note when you sleep, wake and have caffeine.'],
    notIncluded: 'A sleep study, devices and medication.',
  },
  'nutrition-movement-plan': {
    ...COACHING,
    summary: 'One realistic plan for food and movement, made with you.',
    covers: [
      'Goals that matter to you',
      'Meals and activity for your real week',
      'A plan that fits with the rest of your care',
    ],
    steps: [
      'You describe your week, your budget and what you’d like to change.',
      'Your provider checks the plan against your other care, so that nothing conflicts.',
      'Your first steps go into your care plan, to check off as you go.',
    ],
    prepare: ['Sketch a usual week of meals, movement and busy times.'],
    notIncluded: 'Follow-up visits, lab tests, food and equipment.',
    urgentIf: ['notEating'],
    beforeBooking: IF_EATING_IS_HARD,
  },
} satisfies Record<string, ServicePage>;
