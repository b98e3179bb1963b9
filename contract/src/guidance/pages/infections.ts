import type { ServicePage } from './page';

const NO_VAGINAL_PRODUCTS =
  'Skip douching and vaginal creams for 24 hours before any swab.';

export const INFECTION_PAGES = {
  uti: {
    summary:
      'Prompt help for a urinary tract infection, when peeing burns or can’t wait.',
    covers: [
      'Burning, frequent or urgent peeing',
      'Antibiotics if you need them, and pain relief',
      'Preventing infections that keep coming back',
    ],
    steps: [
      'You describe what you feel and when it began.',
      'At the clinic, you pee in a cup in a private bathroom.',
      'If you need medicine, it goes to your pharmacy, and you hear what to do if it doesn’t help.',
    ],
    exam: 'Not usual. If your provider suggests one, you’ll hear why, and you can decline.',
    prepare: ['Have a pharmacy in mind, and note any recent antibiotics.'],
    prepareInPerson: ['Arrive at the clinic able to pee, for a urine sample.'],
    where:
      'Video works for adults with typical symptoms who aren’t pregnant. Come in for a urine test if you’re under 18, see blood or get UTIs often.',
    notIncluded: 'Medication and lab tests, such as a urine culture.',
    urgentIf: ['urinaryFever', 'pregnancyPain', 'urinaryPregnancy'],
    beforeBooking:
      'If you can’t get a time within 24 hours, go to urgent care.',
  },
  sti: {
    summary:
      'Clear answers about sexually transmitted infections, without judgment.',
    covers: [
      'Tests for chlamydia, gonorrhea, HIV, syphilis and more',
      'Sores, bumps, discharge or a partner’s result',
      'Treatment, and help telling partners',
    ],
    steps: [
      'You talk about the kinds of sex you have, so that you get the right tests.',
      'At the clinic, you give urine, a swab or a little blood. You can often do the swab yourself.',
      'Your provider explains when results come, and any treatment.',
    ],
    exam: 'Not needed without symptoms. With symptoms your provider will offer to look, and you can decline.',
    prepare: [
      'Note the date of any sex you’re worried about. HIV can take 10 days to 3 months to show on a test.',
    ],
    prepareInPerson: [
      'Try not to pee for 1 to 2 hours before a clinic visit.',
      NO_VAGINAL_PRODUCTS,
    ],
    where:
      'The clinic is best, since tests need a sample. By video, a provider can only talk, order tests at a lab and prescribe.',
    bestInPerson: true,
    notIncluded: 'Lab fees for each test, medication and vaccines.',
    urgentIf: [
      'hivExposure',
      'emergencyContraception',
      'recentAssault',
      'pelvicFever',
    ],
  },
  'vaginal-health': {
    summary:
      'When something feels, looks or smells different, we’ll find out why.',
    covers: [
      'Discharge or odor, including bacterial vaginosis (BV)',
      'Itching, burning, bumps or soreness',
      'Dryness, including on testosterone',
    ],
    steps: [
      'You talk first, fully dressed, using the words you prefer for your body.',
      'At the clinic, if you agree, your provider takes a look and a quick swab.',
      'You go over treatment, and when any results will come.',
    ],
    exam: 'Usual when you have symptoms. It may use a speculum, a smooth tool that holds the vagina open. You can decline, stop, or ask to do the swab yourself.',
    prepare: ['Note when it began, and any new soaps, products or treatments.'],
    prepareInPerson: [NO_VAGINAL_PRODUCTS],
    where:
      'The clinic is best, since different causes feel alike and a swab tells them apart. Video works for questions and follow-ups.',
    bestInPerson: true,
    notIncluded: 'Medication and lab fees for swabs.',
    urgentIf: ['pelvicFever', 'tamponFever', 'pregnancyPain'],
  },
  'yeast-infection': {
    summary: 'Relief from the itch, and a check that it really is yeast.',
    covers: [
      'Itching, soreness and thick discharge',
      'Antifungal pills or creams',
      'Infections that keep coming back',
    ],
    steps: [
      'You describe what you feel, and whether you’ve had it before.',
      'At the clinic, if you agree, a quick swab checks the cause.',
      'You choose a treatment together, and hear when it should start to help.',
    ],
    exam: 'A short look and a swab are usual at the clinic. You can decline, or ask to do the swab yourself.',
    prepare: ['List any treatments you’ve tried, and any recent antibiotics.'],
    prepareInPerson: [NO_VAGINAL_PRODUCTS],
    where:
      'Video works only for a mild repeat of an infection that a clinician diagnosed before. Otherwise, come in for a swab.',
    notIncluded: 'Medication and lab fees for swabs.',
    urgentIf: ['pelvicFever', 'pregnancyPain'],
  },
} satisfies Record<string, ServicePage>;
