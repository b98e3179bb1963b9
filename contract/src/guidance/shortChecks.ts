import type { ServiceId } from '../services';
import type { UrgentNeedId } from './urgentNeeds';

/** What is asked before a service can be booked. */
export interface ShortCheck {
  urgentIf: UrgentNeedId[];
  inPersonIf: string[];
  whyInPerson: string;
}

/** Answered from the member's birth date where the app knows it. */
export const UNDER_18 = 'Under 18';

const PREGNANT = 'Could be pregnant';
const TREATMENT_FAILED = 'Treatment hasn’t worked';

export const SHORT_CHECKS = {
  uti: {
    urgentIf: ['urinaryFever', 'pregnancyPain', 'urinaryPregnancy'],
    inPersonIf: [
      UNDER_18,
      'Blood in your pee, or unusual discharge',
      '2 UTIs in 6 months, or 3 in a year',
      'Recent or unsuccessful antibiotics',
      'Diabetes or a weak immune system',
      'Kidney trouble or a catheter',
    ],
    whyInPerson: 'A urine test helps your provider choose the right medicine.',
  },
  'yeast-infection': {
    urgentIf: ['pelvicFever', 'pregnancyPain'],
    inPersonIf: [
      'It’s the first time, or you’re not sure it’s yeast',
      'It’s back within 2 months, or 3 or more times in a year',
      TREATMENT_FAILED,
      'An odor or sores',
      PREGNANT,
      'Diabetes or a weak immune system',
    ],
    whyInPerson:
      'Other things can feel like yeast, and a swab tells them apart.',
  },
  'vaginal-health': {
    urgentIf: ['pelvicFever', 'tamponFever', 'pregnancyPain'],
    inPersonIf: [
      'New or changed discharge or odor',
      'A sore or a lump',
      PREGNANT,
      TREATMENT_FAILED,
    ],
    whyInPerson: 'It takes a look or a swab to find the cause.',
  },
  'period-care': {
    urgentIf: [
      'heavyBleeding',
      'severePain',
      'pregnancyPain',
      'tamponFever',
      'crisis',
    ],
    inPersonIf: [
      'Periods last over 7 days, or leave you drained',
      'A new pad in under 2 hours, or clots the size of a quarter',
      'Bleeding between periods, after sex or after menopause',
      'No period for 3 months, or none yet by age 15',
    ],
    whyInPerson: 'Your provider may suggest a blood test or an exam.',
  },
  endometriosis: {
    urgentIf: ['severePain', 'heavyBleeding', 'pregnancyPain'],
    inPersonIf: [
      'You’ve never been examined for this pain',
      'The pain is new or getting worse',
      TREATMENT_FAILED,
    ],
    whyInPerson: 'Your provider may suggest an exam or an ultrasound.',
  },
  sti: {
    urgentIf: [
      'pelvicFever',
      'hivExposure',
      'emergencyContraception',
      'recentAssault',
    ],
    inPersonIf: [
      'Any symptom, such as a sore, rash, discharge or pain',
      'A partner tested positive',
      PREGNANT,
      'You were told you need a shot',
      'You want to be tested at the visit, or have no lab nearby',
    ],
    whyInPerson: 'Samples, exams and shots can only happen at the clinic.',
  },
} satisfies Partial<Record<ServiceId, ShortCheck>>;

export type CheckedServiceId = keyof typeof SHORT_CHECKS;
