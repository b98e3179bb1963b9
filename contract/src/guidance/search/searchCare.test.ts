import fc from 'fast-check';
import { serviceId, SERVICES } from '../../services';
import { searchCare } from './searchCare';

const NOTHING = { urgent: [], elsewhere: [], services: [] };

const casesOf = (searches: Record<string, string[]>) =>
  Object.entries(searches).flatMap(([expected, texts]) =>
    texts.map(text => [text, expected]),
  );

const EVERYDAY = casesOf({
  'well-woman-exam': [
    'pap',
    'Pap smear',
    'annual checkup',
    'first gyno visit',
    'lump in my breast',
    'HPV test',
  ],
  'birth-control': [
    'the pill',
    'IUD',
    'I want to get on birth control',
    'depo shot',
    'Nexplanon',
    'contraception',
  ],
  'period-care': [
    'cramps',
    'my period is late',
    'heavy periods',
    'spotting',
    'PMDD',
    'pregnancy test',
    'my periods hurt',
  ],
  uti: [
    'burning',
    'burns when I pee',
    'it hurts to pee',
    'bladder infection',
    'peeing a lot',
    'blood in urine',
  ],
  sti: [
    'std',
    'STDs',
    'get tested',
    'chlamydia',
    'herpes',
    'HIV test',
    'rapid test',
  ],
  'vaginal-health': [
    'discharge',
    'fishy smell',
    'BV',
    'bump down there',
    'vaginal dryness',
    'my vagina burns',
  ],
  'yeast-infection': [
    'yeast',
    'thrush',
    'cottage cheese discharge',
    'Monistat didn’t work',
  ],
  'sexual-health': [
    'sex hurts',
    'low libido',
    'no sex drive',
    'can’t orgasm',
    'PrEP',
  ],
  endometriosis: ['endo', 'pelvic pain', 'awful cramps', 'hurts to poop'],
  pcos: ['PCOS', 'PMOS', 'facial hair', 'acne', 'hair loss'],
  'life-stressors': [
    'stressed',
    'burnout',
    'grief',
    'I need to talk to someone',
  ],
  'anxiety-depression': [
    'panic attacks',
    'I feel sad',
    'anxious',
    'postpartum',
  ],
  'eating-disorders': ['bulimia', 'binge eating', 'not eating'],
  'gender-identity': ['trans', 'non-binary', 'dysphoria', 'coming out'],
  relationships: ['toxic partner', 'breakup'],
  'sexual-trauma': ['PTSD', 'flashbacks'],
  'body-image': ['I hate my body', 'self-esteem'],
  adhd: ['ADD', 'can’t focus', 'can’t focus at work'],
  'nutrition-education': ['dietitian', 'going vegan', 'diet'],
  exercise: ['workout', 'how to work out'],
  'physical-assessment': ['sports physical', 'blood pressure'],
  'weight-counseling': ['lose weight', 'GLP-1'],
  sleep: ['can’t sleep', 'always tired', 'snoring'],
});

const MISTYPED = casesOf({
  'birth-control': ['brith control', 'contraseption', '  THE   PILL!! '],
  'period-care': ['cramsp', 'peroid', 'périod'],
  uti: ['burnign', 'bladdr infection', 'U.T.I.'],
  sti: ['clamidia', 'gonorhea', 'syphillis'],
  'yeast-infection': ['yest infection'],
  endometriosis: ['endometreosis', 'endomet'],
  'anxiety-depression': ['anxeity', 'depresion'],
  sleep: ['insomia', 'insom'],
});

const URGENT = casesOf({
  emergency: [
    'overdose',
    'chest pain',
    'I can’t breathe',
    'I can‘t breathe',
    'I can not breathe',
    'fainted',
    'emergency',
  ],
  crisis: [
    'suicide',
    'sucide',
    'I want to end it',
    'feeling suicidal',
    'self-harm',
    'I want to kill myself',
    'I don’t want to live',
    'I do not want to live',
  ],
  unsafeAtHome: ['my boyfriend hits me', 'abusive partner', 'strangled'],
  pregnancyPain: ['pregnant and bleeding', 'ectopic'],
  heavyBleeding: ['soaking a pad every hour', 'it will not stop bleeding'],
  severePain: ['severe pelvic pain'],
  tamponFever: ['toxic shock', 'fever with a tampon in'],
  pregnancyIllness: ['pregnant with a bad headache'],
  swollenLeg: ['my leg is swollen'],
  notEating: ['haven’t eaten in days'],
  urinaryFever: [
    'burns when I pee and I have a fever',
    'kidney infection',
    'can’t pee',
    'can not pee',
    'can’t stop peeing and I have a fever',
  ],
  pelvicFever: ['tampon stuck', 'IUD and fever'],
  iudStrings: ['can’t feel my IUD strings'],
  urinaryPregnancy: ['UTI while pregnant'],
  emergencyContraception: [
    'plan b',
    'Plan-B',
    'emergency contraception',
    'morning after pill',
    'condom broke',
    'the condom ripped',
  ],
  hivExposure: ['PEP', 'exposed to HIV'],
  recentAssault: ['rape', 'I was raped', 'sexual asault'],
});

test.each(EVERYDAY)('“%s” finds %s first', (text, service) => {
  expect(searchCare(text).services[0]).toBe(service);
});

test.each(MISTYPED)('“%s” is still read as %s', (text, service) => {
  expect(searchCare(text).services[0]).toBe(service);
});

test.each(serviceId.options)('%s is found first by its own name', id => {
  expect(searchCare(SERVICES[id].name).services[0]).toBe(id);
});

test.each(URGENT)('“%s” shows the advice for %s first', (text, need) => {
  expect(searchCare(text).urgent[0]).toBe(need);
});

test('no everyday search raises an alarm', () => {
  const alarming = EVERYDAY.filter(
    ([text]) => searchCare(text).urgent.length > 0,
  );

  expect(alarming).toEqual([]);
});

test.each([
  'grape',
  'painting',
  'meal plan',
  'can’t stop peeing',
  'faint line on a test',
  'cut out sugar',
])('“%s” is not taken for an emergency', text => {
  expect(searchCare(text).urgent).toEqual([]);
});

test('a broken condom shows both deadlines that it starts', () => {
  expect(searchCare('condom broke').urgent).toEqual([
    'emergencyContraception',
    'hivExposure',
  ]);
});

test('“plan b” suggests no meal plan', () => {
  expect(searchCare('plan b').services).toEqual([]);
});

test('a search in crisis still lists counseling', () => {
  expect(searchCare('suicide').services).toEqual(['anxiety-depression']);
});

test.each([
  ['prenatal', 'pregnancy care'],
  ['I’m pregnant', 'pregnancy care'],
  ['abortion', 'abortion care'],
  ['IVF', 'fertility treatment'],
  ['HRT', 'gender-affirming hormones'],
])('“%s” says that we don’t offer %s', (text, care) => {
  expect(searchCare(text).elsewhere[0].title).toContain(care);
});

test('preventing pregnancy is not taken for pregnancy care', () => {
  expect(searchCare('prevent pregnancy')).toEqual({
    ...NOTHING,
    services: ['birth-control'],
  });
});

test.each([
  '',
  '   ',
  '?!',
  '.*',
  'dentist',
  'what is it',
  'constructor',
  '月経',
])('“%s” finds nothing', text => {
  expect(searchCare(text)).toEqual(NOTHING);
});

test('a crisis word is noticed whatever is typed around it', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (before, after) =>
      searchCare(`${before} suicide ${after}`).urgent.includes('crisis'),
    ),
    { seed: 4 },
  );
});
