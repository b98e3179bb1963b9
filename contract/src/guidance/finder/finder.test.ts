import fc from 'fast-check';
import { serviceId, SERVICES } from '../../services';
import { checkOutcome } from '../routing';
import { SHORT_CHECKS } from '../shortChecks';
import { DEADLINES, WARNING_SIGNS } from '../urgentNeeds';
import { afterWarningSigns } from './firstQuestion';
import {
  afterCheck,
  type Answer,
  type Check,
  MOST_QUESTIONS,
  signsLeftToAsk,
  type Step,
} from './steps';

const ASKED_FIRST = [...WARNING_SIGNS, ...DEADLINES];

/** Nothing checked, and then each box by itself. */
const answersTo = (check: Check): Answer[] =>
  [
    { title: 'None', needs: [], reasons: [] },
    ...signsLeftToAsk(check).map(need => ({
      title: need,
      needs: [need],
      reasons: [],
    })),
    ...SHORT_CHECKS[check.serviceId].inPersonIf.map(reason => ({
      title: reason,
      needs: [],
      reasons: [reason],
    })),
  ].map(({ title, needs, reasons }) => ({
    title,
    next: afterCheck(
      check,
      checkOutcome(check.serviceId, { needs, reasons, age: 23 }),
      needs,
    ),
  }));

const walk = (
  step: Step,
  answers: string[] = [],
): { answers: string[]; end: Step }[] => {
  if (step.kind !== 'question' && step.kind !== 'check') {
    return [{ answers, end: step }];
  }
  const choices = step.kind === 'check' ? answersTo(step) : step.answers;
  return choices.flatMap(({ title, next }) => walk(next, [...answers, title]));
};

const PATHS = walk(afterWarningSigns([]));
const SUGGESTIONS = PATHS.flatMap(({ end }) =>
  end.kind === 'suggestion' ? end : [],
);

const endOf = (...answers: string[]) =>
  PATHS.find(path => path.answers.join() === answers.join())?.end;

test('every path ends in a service, urgent advice or the coordinator', () => {
  expect(new Set(PATHS.map(({ end }) => end.kind))).toEqual(
    new Set(['suggestion', 'urgent', 'coordinator']),
  );
});

test('no path asks more questions than it promised', () => {
  expect(
    PATHS.filter(({ answers }) => answers.length > MOST_QUESTIONS),
  ).toEqual([]);
});

test('every suggestion is in a mode that its service has', () => {
  const unbookable = SUGGESTIONS.filter(
    end => !SERVICES[end.serviceId].modes.includes(end.mode),
  );

  expect(unbookable).toEqual([]);
});

test('every service can be reached', () => {
  expect(new Set(SUGGESTIONS.map(end => end.serviceId))).toEqual(
    new Set(serviceId.options),
  );
});

test.each(ASKED_FIRST)(
  '%s leads to urgent advice before any question',
  need => {
    expect(afterWarningSigns([need])).toEqual({
      kind: 'urgent',
      needs: [need],
    });
  },
);

test('any mix of warning signs leads to advice for them all', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(ASKED_FIRST, { minLength: 1 }), needs => {
      expect(afterWarningSigns(needs)).toEqual({ kind: 'urgent', needs });
    }),
    { seed: 4 },
  );
});

test('burning pee with nothing else fits a UTI visit by video', () => {
  expect(
    endOf('Something feels off', 'It burns when I pee', 'None'),
  ).toMatchObject({ serviceId: 'uti', mode: 'virtual' });
});

test('burning pee in someone who could be pregnant is urgent', () => {
  expect(
    endOf('Something feels off', 'It burns when I pee', 'urinaryPregnancy'),
  ).toEqual({ kind: 'urgent', needs: ['urinaryPregnancy'] });
});

test.each([
  ['Birth control', 'A shot, implant or IUD'],
  ['Something feels off', 'New discharge or a new smell'],
  ['Something feels off', 'A sore, bump or rash'],
  ['Sex and testing', 'STI symptoms, or a partner’s result'],
  ['Sex and testing', 'Pain or bleeding with sex'],
  ['A checkup', 'A breast or chest change'],
])('%s, then “%s”, rules out video', (topic, answer) => {
  expect(endOf(topic, answer)).toMatchObject({
    mode: 'in_person',
    inPersonOnly: true,
  });
});

test('a question about weight goes to eating disorder care when eating is hard', () => {
  expect(
    endOf('Everyday health', 'My weight', 'Eating feels hard to control'),
  ).toMatchObject({ serviceId: 'eating-disorders' });
});
