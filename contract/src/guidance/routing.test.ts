import { serviceId } from '../services';
import { checkOutcome, hasShortCheck, reasonsToAsk } from './routing';
import { SHORT_CHECKS, UNDER_18 } from './shortChecks';

const CHECKED = serviceId.options.filter(hasShortCheck);
const ALL_CLEAR = { needs: [], reasons: [], age: 23 };

test('six services ask a short check', () => {
  expect(CHECKED).toEqual([
    'period-care',
    'uti',
    'sti',
    'vaginal-health',
    'yeast-infection',
    'endometriosis',
  ]);
});

describe.each(CHECKED)('the check for %s', id => {
  const { urgentIf, inPersonIf } = SHORT_CHECKS[id];

  test('allows video when nothing applies', () => {
    expect(checkOutcome(id, ALL_CLEAR)).toBe('eitherMode');
  });

  test('moves the visit to the clinic for a single reason', () => {
    expect(checkOutcome(id, { ...ALL_CLEAR, reasons: [inPersonIf[0]] })).toBe(
      'inPerson',
    );
  });

  test('puts a warning sign above every reason to come in', () => {
    expect(
      checkOutcome(id, {
        ...ALL_CLEAR,
        needs: [urgentIf[0]],
        reasons: inPersonIf,
      }),
    ).toBe('urgent');
  });
});

test.each([
  [17, 'inPerson'],
  [18, 'eitherMode'],
])('a UTI visit at %i is %s', (age, outcome) => {
  expect(checkOutcome('uti', { ...ALL_CLEAR, age })).toBe(outcome);
});

test('a teenager can have period care by video', () => {
  expect(checkOutcome('period-care', { ...ALL_CLEAR, age: 15 })).toBe(
    'eitherMode',
  );
});

test('a member is not asked an age that we know', () => {
  expect(reasonsToAsk('uti', 16)).not.toContain(UNDER_18);
});

test('a coordinator is asked whether the member is under 18', () => {
  expect(reasonsToAsk('uti', null)).toContain(UNDER_18);
});
