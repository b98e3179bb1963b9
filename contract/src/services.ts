import { z } from 'zod';

export const category = z.enum([
  'gynecology',
  'mental_health',
  'healthy_living',
]);
export type Category = z.infer<typeof category>;

export const CATEGORY_NAMES: Record<Category, string> = {
  gynecology: 'Gynecology',
  mental_health: 'Mental health',
  healthy_living: 'Healthy living',
};

export const mode = z.enum(
  ['virtual', 'in_person'],
  'Choose virtual or in person.',
);
export type Mode = z.infer<typeof mode>;

export const MODE_NAMES: Record<Mode, string> = {
  virtual: 'Virtual',
  in_person: 'In person',
};

export const serviceId = z.enum(
  [
    'well-woman-exam',
    'birth-control',
    'period-care',
    'uti',
    'sti',
    'vaginal-health',
    'yeast-infection',
    'sexual-health',
    'endometriosis',
    'pcos',
    'life-stressors',
    'anxiety-depression',
    'eating-disorders',
    'gender-identity',
    'relationships',
    'sexual-trauma',
    'body-image',
    'adhd',
    'nutrition-education',
    'exercise',
    'physical-assessment',
    'weight-counseling',
    'sleep',
    'nutrition-movement-plan',
  ],
  'We don’t know this service.',
);
export type ServiceId = z.infer<typeof serviceId>;

const BOTH: Mode[] = ['virtual', 'in_person'];
const IN_PERSON: Mode[] = ['in_person'];

/** What is the same at every clinic. Each clinic sets its own prices and lengths. */
export const SERVICES: Record<
  ServiceId,
  { name: string; category: Category; modes: Mode[] }
> = {
  'well-woman-exam': {
    name: 'Well-woman+ exam',
    category: 'gynecology',
    modes: IN_PERSON,
  },
  'birth-control': {
    name: 'Birth control',
    category: 'gynecology',
    modes: BOTH,
  },
  'period-care': { name: 'Period care', category: 'gynecology', modes: BOTH },
  uti: { name: 'UTI treatment', category: 'gynecology', modes: BOTH },
  sti: {
    name: 'STI testing and treatment',
    category: 'gynecology',
    modes: BOTH,
  },
  'vaginal-health': {
    name: 'Vaginal health',
    category: 'gynecology',
    modes: BOTH,
  },
  'yeast-infection': {
    name: 'Yeast infection treatment',
    category: 'gynecology',
    modes: BOTH,
  },
  'sexual-health': {
    name: 'Sexual health care',
    category: 'gynecology',
    modes: BOTH,
  },
  endometriosis: {
    name: 'Endometriosis care',
    category: 'gynecology',
    modes: BOTH,
  },
  pcos: { name: 'PCOS care', category: 'gynecology', modes: BOTH },
  'life-stressors': {
    name: 'General life stressors',
    category: 'mental_health',
    modes: BOTH,
  },
  'anxiety-depression': {
    name: 'Anxiety and depression',
    category: 'mental_health',
    modes: BOTH,
  },
  'eating-disorders': {
    name: 'Eating disorders',
    category: 'mental_health',
    modes: BOTH,
  },
  'gender-identity': {
    name: 'Gender identity',
    category: 'mental_health',
    modes: BOTH,
  },
  relationships: {
    name: 'Relationships',
    category: 'mental_health',
    modes: BOTH,
  },
  'sexual-trauma': {
    name: 'Sexual trauma',
    category: 'mental_health',
    modes: BOTH,
  },
  'body-image': { name: 'Body image', category: 'mental_health', modes: BOTH },
  adhd: { name: 'ADHD', category: 'mental_health', modes: BOTH },
  'nutrition-education': {
    name: 'Nutrition education',
    category: 'healthy_living',
    modes: BOTH,
  },
  exercise: {
    name: 'Exercise recommendations',
    category: 'healthy_living',
    modes: BOTH,
  },
  'physical-assessment': {
    name: 'Physical assessments',
    category: 'healthy_living',
    modes: IN_PERSON,
  },
  'weight-counseling': {
    name: 'Weight counseling',
    category: 'healthy_living',
    modes: BOTH,
  },
  sleep: { name: 'Sleep management', category: 'healthy_living', modes: BOTH },
  'nutrition-movement-plan': {
    name: 'Nutrition and movement plans',
    category: 'healthy_living',
    modes: BOTH,
  },
};
