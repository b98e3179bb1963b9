import type { ServiceId } from '../services';
import type { HelplineId } from './helplines';

/** Most urgent first. */
export const URGENCIES = [
  'ambulance',
  'crisis',
  'emergencyRoom',
  'deadline',
  'today',
] as const;
export type Urgency = (typeof URGENCIES)[number];

/** Something that must not wait for a visit: how a person would know it, and what to do. */
export interface UrgentNeed {
  urgency: Urgency;
  sign: string;
  detail: string;
  action: string;
  steps: string[];
  helplines: HelplineId[];
  /** Care that stays on offer once the advice has been given. */
  afterwards?: ServiceId;
}

const GO_TO_EMERGENCY_ROOM = 'Go to an emergency room now';
const GO_TO_URGENT_CARE = 'Go to urgent care today';

const urgentNeeds = {
  emergency: {
    urgency: 'ambulance',
    sign: 'Chest pain, trouble breathing or fainting',
    detail:
      'Or confusion, a seizure, sudden weakness, a sudden change in speech or sight, sudden severe pain or headache, coughing or vomiting blood, an overdose or a severe allergic reaction',
    action: 'Call 911 now',
    steps: [
      'Don’t drive yourself. Ask someone nearby to stay with you.',
      'Tell them what medicines you take, including birth control or hormones.',
    ],
    helplines: ['emergency'],
  },
  crisis: {
    urgency: 'crisis',
    sign: 'Thoughts of suicide or harm',
    detail: 'To yourself, a baby or anyone else',
    action: 'Call or text 988 now',
    steps: [
      'You don’t have to carry this alone. A trained counselor will listen, at any hour, for free.',
      'If you can, stay near someone you trust and away from anything you could use to cause harm.',
      'Call 911 if you’re hurt, feel about to act or can’t tell what is real.',
    ],
    helplines: ['crisis', 'emergency'],
    afterwards: 'anxiety-depression',
  },
  pregnancyPain: {
    urgency: 'emergencyRoom',
    sign: 'Could be pregnant, with pain or bleeding',
    detail:
      'Even mild belly, pelvic or shoulder pain, dizziness, or a positive test with an IUD in place',
    action: GO_TO_EMERGENCY_ROOM,
    steps: [
      'Tell them right away that you are or could be pregnant. Go even if it feels mild.',
      'Call 911 if you feel faint or the pain is severe.',
    ],
    helplines: ['emergency'],
  },
  heavyBleeding: {
    urgency: 'emergencyRoom',
    sign: 'Very heavy bleeding',
    detail: 'Soaking a pad or tampon every hour, for 2 hours or more',
    action: GO_TO_EMERGENCY_ROOM,
    steps: [
      'Ask someone to take you. Tell the staff how many pads or tampons you’ve used.',
      'Call 911 if you also feel dizzy, weak or short of breath.',
    ],
    helplines: ['emergency'],
  },
  severePain: {
    urgency: 'emergencyRoom',
    sign: 'Severe pain low in the belly or pelvis',
    detail: 'Above all with nausea or a fever',
    action: GO_TO_EMERGENCY_ROOM,
    steps: [
      'Go even if you live with a condition that often hurts.',
      'Call 911 if the pain struck suddenly or you feel faint.',
    ],
    helplines: ['emergency'],
  },
  tamponFever: {
    urgency: 'emergencyRoom',
    sign: 'Sudden high fever around tampon or cup use',
    detail:
      'With a rash, vomiting, diarrhea, aches, confusion or faintness. A disc, sponge or diaphragm counts too',
    action: GO_TO_EMERGENCY_ROOM,
    steps: [
      'Take out the tampon, cup, disc, sponge or diaphragm first, and tell the staff that you used one.',
      'Call 911 if you feel faint or confused.',
    ],
    helplines: ['emergency'],
  },
  pregnancyIllness: {
    urgency: 'emergencyRoom',
    sign: 'Unwell in pregnancy, or in the year after',
    detail:
      'A bad lasting headache, changes in sight, fever, very swollen face or hands, severe vomiting, leaking fluid, heavy bleeding, foul discharge or the baby moving less',
    action: GO_TO_EMERGENCY_ROOM,
    steps: [
      'Tell them right away that you are pregnant, or when the pregnancy ended.',
      'Call 911 if you can’t get there quickly and safely.',
    ],
    helplines: ['emergency'],
  },
  swollenLeg: {
    urgency: 'emergencyRoom',
    sign: 'One painful or swollen leg',
    detail: 'Or one that is warm or red',
    action: GO_TO_EMERGENCY_ROOM,
    steps: [
      'Tell them if you use birth control or hormones, or were recently pregnant.',
      'Call 911 if you’re short of breath or your chest hurts.',
    ],
    helplines: ['emergency'],
  },
  notEating: {
    urgency: 'emergencyRoom',
    sign: 'Unwell from not eating, or from purging',
    detail:
      'Fainting, a seizure, an uneven heartbeat, dehydration, or days without food or drink',
    action: GO_TO_EMERGENCY_ROOM,
    steps: [
      'This needs care at any body size. Ask someone to take you.',
      'Call 911 after fainting or a seizure.',
    ],
    helplines: ['emergency'],
    afterwards: 'eating-disorders',
  },
  urinaryFever: {
    urgency: 'today',
    sign: 'Burning pee with a fever or back pain',
    detail:
      'Any pee symptom with 100.4°F (38°C) or more, chills, side pain, nausea or vomiting. Or being unable to pee',
    action: GO_TO_URGENT_CARE,
    steps: [
      'This needs an exam and tests today. A video visit isn’t enough.',
      'Go to an emergency room instead if you’re pregnant, can’t pee, can’t keep fluids down or nothing else is open.',
    ],
    helplines: ['emergency'],
  },
  pelvicFever: {
    urgency: 'today',
    sign: 'Lower belly pain with a fever, odor or odd bleeding',
    detail:
      'Or a fever with an IUD, a painful genital swelling that is growing fast, or a stuck tampon',
    action: GO_TO_URGENT_CARE,
    steps: [
      'This needs an exam today. A video visit isn’t enough.',
      'Go to an emergency room instead if the pain is severe or nothing else is open.',
    ],
    helplines: ['emergency'],
  },
  urinaryPregnancy: {
    urgency: 'today',
    sign: 'Burning pee, and could be pregnant',
    detail: 'Any pee symptom, even without a fever',
    action: 'Be seen in person today',
    steps: [
      'Call your pregnancy care team if you have one, or go to urgent care for a urine test.',
      'Go to an emergency room if you also have a fever, bleeding, or back or belly pain.',
    ],
    helplines: ['emergency'],
  },
  iudStrings: {
    urgency: 'today',
    sign: 'IUD strings have changed',
    detail: 'They’re missing, or feel longer',
    action: 'Speak to a clinician today',
    steps: [
      'Call the clinic that placed it, and use condoms until it has been checked.',
      'Go to an emergency room if you have severe pain, heavy bleeding or a positive pregnancy test.',
    ],
    helplines: [],
  },
  emergencyContraception: {
    urgency: 'deadline',
    sign: 'Need to prevent pregnancy after sex',
    detail: 'No birth control, a broken condom or missed pills',
    action: 'Get emergency contraception today',
    steps: [
      'Within 72 hours: Plan B or its generic is on pharmacy shelves, at any age, with no ID or prescription. Sooner is better.',
      'Within 5 days (120 hours): the ella pill needs a prescription, and an IUD, which works best, needs a clinic. Ask a pharmacy, urgent care or family planning clinic for same-day care.',
      'The pills may work less well at a higher weight. An IUD works at any weight.',
      'Past 5 days: speak to a clinician today, and take a pregnancy test 3 weeks after the sex.',
    ],
    helplines: [],
    afterwards: 'birth-control',
  },
  hivExposure: {
    urgency: 'deadline',
    sign: 'May have been exposed to HIV',
    detail: 'In the last 3 days, through sex, a shared needle or an assault',
    action: 'Ask for PEP now, within 72 hours',
    steps: [
      'PEP is medicine that can prevent HIV if it starts within 72 hours. Every hour counts.',
      'Go to an emergency room or urgent care and say “I need PEP.”',
      'Past 72 hours: book an STI visit as soon as you can.',
    ],
    helplines: [],
    afterwards: 'sti',
  },
  recentAssault: {
    urgency: 'deadline',
    sign: 'A recent sexual assault',
    detail: 'Anything sexual that you didn’t agree to',
    action: 'Get somewhere safe, then get care now',
    steps: [
      'It was not your fault. Call 911 or go to a hospital. RAINN can find one with a trained examiner.',
      'Medicine to prevent HIV must start within 72 hours, and emergency contraception within 5 days.',
      'Evidence is best collected within 72 hours, and often can be for 5 days or longer. Try not to wash first, but go even if you have. Care still matters later.',
      'The exam that collects it is free, and you don’t have to decide about the police. Staff may have to make a report, such as for someone under 18.',
    ],
    helplines: ['sexualAssault', 'emergency'],
    afterwards: 'sexual-trauma',
  },
  unsafeAtHome: {
    urgency: 'crisis',
    sign: 'Someone hurts, scares or controls you',
    detail: 'A partner, an ex or someone at home',
    action: 'Talk to an advocate now',
    steps: [
      'Call 911 if you’re in danger. If you were choked or strangled, go to an emergency room even if you feel fine.',
      'The National Domestic Violence Hotline can help you plan, whether or not you want to leave.',
      'Calls and texts show in a phone’s history. Use another phone if someone checks yours.',
    ],
    helplines: ['domesticViolence', 'emergency'],
    afterwards: 'relationships',
  },
} satisfies Record<string, UrgentNeed>;

export type UrgentNeedId = keyof typeof urgentNeeds;
export const URGENT_NEEDS: Record<UrgentNeedId, UrgentNeed> = urgentNeeds;

/** Asked of everyone who uses the finder, before anything else. */
export const WARNING_SIGNS: UrgentNeedId[] = [
  'emergency',
  'crisis',
  'pregnancyPain',
  'heavyBleeding',
  'severePain',
  'urinaryFever',
  'pelvicFever',
  'tamponFever',
  'swollenLeg',
  'pregnancyIllness',
  'notEating',
];

export const DEADLINES: UrgentNeedId[] = [
  'emergencyContraception',
  'hivExposure',
  'recentAssault',
];

export const COULD_BE_PREGNANT =
  '“Could be pregnant” means a positive test, or a late or odd period after sex that can cause pregnancy, even on birth control or testosterone.';
