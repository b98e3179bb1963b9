import type { ServiceId } from '../../services';
import type { UrgentNeedId } from '../urgentNeeds';

/** Any phrase in `words` is a match, unless one in `unless` was typed too. */
export interface Trigger {
  words: string;
  unless?: string;
}

/** Searches that show what to do now, above any service. */
export const URGENT_WORDS: (Trigger & { need: UrgentNeedId })[] = [
  {
    need: 'emergency',
    words:
      '911, ambulance, chest pain, cant breathe, not breathe, trouble breathing, hard to breathe, short of breath, shortness of breath, passed out, seizure, overdose, too many pills, stroke, heart attack, coughing blood, vomiting blood, allergic reaction, worst headache',
  },
  { need: 'emergency', words: 'fainting', unless: 'faint line' },
  {
    need: 'emergency',
    words: 'emergency, er',
    unless: 'contraception, pill, birth control',
  },
  {
    need: 'crisis',
    words:
      '988, crisis, suicide, kill myself, kms, unalive, want to die, wanna die, end my life, end it all, want to end it, dont want to live, not want to live, dont want to be alive, not want to be alive, better off dead, self harm, selfharm, harm myself, hurt myself, cutting, cut myself, hurt my baby, harm my baby',
  },
  {
    need: 'unsafeAtHome',
    words:
      'domestic violence, abuse, hits me, choked, strangled, scared of partner, scared of boyfriend, scared of girlfriend, not safe at home, feel unsafe',
  },
  {
    need: 'pregnancyPain',
    words:
      'ectopic, miscarriage, pregnant bleeding, pregnant spotting, pregnant pain, pregnant cramps, pregnant dizzy, pregnant with iud',
  },
  {
    need: 'heavyBleeding',
    words:
      'heavy bleeding, soaking, wont stop bleeding, cant stop bleeding, will not stop bleeding, can not stop bleeding, hemorrhage',
  },
  {
    need: 'severePain',
    words: 'severe pain, unbearable pain, torsion, burst cyst, appendicitis',
  },
  {
    need: 'tamponFever',
    words: 'toxic shock, tss, tampon fever, tampon rash, cup fever',
  },
  {
    need: 'pregnancyIllness',
    words:
      'preeclampsia, pregnant fever, pregnant headache, postpartum fever, postpartum bleeding, water broke, baby not moving',
  },
  {
    need: 'swollenLeg',
    words: 'swollen leg, swollen calf, calf pain, leg pain, leg clot, dvt',
  },
  {
    need: 'notEating',
    words: 'not eaten days, havent eaten days, purging faint, starving myself',
  },
  {
    need: 'urinaryFever',
    words:
      'kidney infection, kidney pain, uti fever, pee fever, uti back pain, pee back pain, uti chills, pee chills',
  },
  {
    need: 'urinaryFever',
    words: 'cant pee, can not pee, unable to pee',
    unless: 'stop',
  },
  {
    need: 'pelvicFever',
    words:
      'pid, pelvic fever, belly fever, discharge fever, iud fever, stuck tampon, lost tampon',
  },
  { need: 'urinaryPregnancy', words: 'uti pregnant, burning pee pregnant' },
  {
    need: 'iudStrings',
    words:
      'strings missing, strings longer, cant feel strings, cant find strings',
  },
  {
    need: 'emergencyContraception',
    words:
      'plan b, planb, morning after, emergency contraception, emergency pill, emergency birth control, ella, condom broke, condom came off, no condom, unprotected, missed pill, forgot pill',
  },
  {
    need: 'hivExposure',
    words:
      'pep, hiv exposure, shared needle, condom broke, condom came off, no condom, unprotected',
  },
  {
    need: 'recentAssault',
    words: 'rape, assault, sexual abuse, forced sex, drugged, roofied',
  },
];

export interface CareElsewhere extends Trigger {
  title: string;
  advice: string;
  /** The nearest thing that Andante does offer. */
  instead?: ServiceId;
}

const ASK_COORDINATOR = 'Your coordinator can help you find someone who does.';
const TIME_SENSITIVE =
  'This care is time-sensitive, so try to reach a provider in the next few days. Your coordinator can help you find one.';

/** What people look for here that isn't one of our visits. */
export const CARE_ELSEWHERE: CareElsewhere[] = [
  {
    title: 'We don’t offer pregnancy care',
    advice: TIME_SENSITIVE,
    words:
      'pregnant, prenatal, antenatal, obstetrician, midwife, maternity, having a baby',
    unless: 'prevent, avoid, end, abortion, test, trying',
  },
  {
    title: 'We don’t offer abortion care',
    advice: TIME_SENSITIVE,
    words: 'abortion, termination, end pregnancy, mifepristone, misoprostol',
  },
  {
    title: 'We don’t offer fertility treatment',
    advice: ASK_COORDINATOR,
    words:
      'fertility, infertility, ivf, iui, egg freezing, freeze eggs, conceive, trying to get pregnant',
  },
  {
    title: 'We don’t offer gender-affirming hormones or surgery',
    advice: ASK_COORDINATOR,
    words:
      'hrt, hormone therapy, gender affirming, testosterone, puberty blockers, top surgery',
    instead: 'gender-identity',
  },
  {
    title: 'A refill may not need a visit',
    advice:
      'Choose “Prescription refill” in Chat, and your coordinator will pass it to a provider.',
    words: 'refill, renew prescription, ran out',
  },
];
