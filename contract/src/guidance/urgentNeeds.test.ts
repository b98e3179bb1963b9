import { HELPLINES } from './helplines';
import { mostUrgentFirst } from './routing';
import {
  DEADLINES,
  URGENT_NEEDS,
  type UrgentNeedId,
  WARNING_SIGNS,
} from './urgentNeeds';

const SIGNS: [sign: string, UrgentNeedId, sentTo: string][] = [
  ['chest pain', 'emergency', '911'],
  ['trouble breathing', 'emergency', '911'],
  ['seizure', 'emergency', '911'],
  ['overdose', 'emergency', '911'],
  [
    'could be pregnant, with pain or bleeding',
    'pregnancyPain',
    'emergency room',
  ],
  ['positive test with an IUD', 'pregnancyPain', 'emergency room'],
  ['every hour, for 2 hours', 'heavyBleeding', 'emergency room'],
  ['high fever around tampon', 'tamponFever', 'emergency room'],
  ['severe pain low in the belly', 'severePain', 'emergency room'],
  ['in pregnancy, or in the year after', 'pregnancyIllness', 'emergency room'],
  ['swollen leg', 'swollenLeg', 'emergency room'],
  ['pee with a fever', 'urinaryFever', 'urgent care today'],
  ['unable to pee', 'urinaryFever', 'urgent care today'],
  ['belly pain with a fever', 'pelvicFever', 'urgent care today'],
  ['stuck tampon', 'pelvicFever', 'urgent care today'],
  ['suicide', 'crisis', '988'],
  ['purging', 'notEating', 'emergency room'],
];

describe.each(SIGNS)('“%s”', (words, id, sentTo) => {
  const { sign, detail, action } = URGENT_NEEDS[id];

  test('is asked about', () => {
    expect(`${sign} ${detail}`).toMatch(new RegExp(words, 'i'));
  });

  test(`is sent to ${sentTo}`, () => {
    expect(action).toContain(sentTo);
  });
});

test('the finder asks every one of those signs', () => {
  expect(new Set(WARNING_SIGNS)).toEqual(new Set(SIGNS.map(([, id]) => id)));
});

test.each(WARNING_SIGNS)('the advice for %s has 911 to tap', id => {
  expect(
    URGENT_NEEDS[id].helplines.map(line => HELPLINES[line].phone),
  ).toContain('911');
});

const LIMITS: [UrgentNeedId, RegExp][] = [
  ['emergencyContraception', /72 hours: Plan B/],
  ['emergencyContraception', /120 hours.*ella.*IUD/],
  ['hivExposure', /PEP.*within 72 hours/],
  ['recentAssault', /Evidence.*72 hours.*5 days/],
  ['recentAssault', /HIV.*72 hours.*emergency contraception within 5 days/],
];

test.each(LIMITS)('the advice for %s gives the limit %s', (id, limit) => {
  expect(URGENT_NEEDS[id].steps).toContainEqual(expect.stringMatching(limit));
});

test('the finder asks about every one of those deadlines', () => {
  expect(new Set(DEADLINES)).toEqual(new Set(LIMITS.map(([id]) => id)));
});

test('the most urgent advice comes first, and no deadline is dropped', () => {
  const needs = mostUrgentFirst([
    'urinaryFever',
    'hivExposure',
    'emergencyContraception',
    'emergency',
  ]);

  expect(needs).toEqual([
    'emergency',
    'hivExposure',
    'emergencyContraception',
    'urinaryFever',
  ]);
});
