import { type ServiceId, serviceId, SERVICES } from '../../services';
import { mostUrgentFirst } from '../routing';
import type { UrgentNeedId } from '../urgentNeeds';
import { FILLER_WORDS, SAME_WORDS, SERVICE_WORDS } from './serviceWords';
import { isTypoOf, wordsOf } from './spelling';
import {
  CARE_ELSEWHERE,
  type CareElsewhere,
  type Trigger,
  URGENT_WORDS,
} from './urgentWords';

export interface CareFound {
  urgent: UrgentNeedId[];
  elsewhere: CareElsewhere[];
  /** Best match first. */
  services: ServiceId[];
}

type Phrase = string[];

const FILLER = new Set(wordsOf(FILLER_WORDS));
const MAIN_WORDS = new Map(
  SAME_WORDS.map(wordsOf).flatMap(words => words.map(word => [word, words[0]])),
);

const mainWord = (word: string) => MAIN_WORDS.get(word) ?? word;

const phrasesOf = (words: string): Phrase[] =>
  words.split(',').map(phrase => wordsOf(phrase).map(mainWord));

const withPhrases = <Entry extends Trigger>(entry: Entry) => ({
  ...entry,
  phrases: phrasesOf(entry.words),
  exceptions: entry.unless ? phrasesOf(entry.unless) : [],
});

const URGENT = URGENT_WORDS.map(withPhrases);
const ELSEWHERE = CARE_ELSEWHERE.map(withPhrases);
const OFFERED = serviceId.options.map(id =>
  withPhrases({ id, words: `${SERVICES[id].name}, ${SERVICE_WORDS[id]}` }),
);

const KNOWN_WORDS = [
  ...new Set([
    ...MAIN_WORDS.keys(),
    ...[...URGENT, ...ELSEWHERE, ...OFFERED].flatMap((entry: Trigger) =>
      wordsOf(`${entry.words} ${entry.unless ?? ''}`),
    ),
  ]),
];

/** A word that we know, or its plural, is taken as typed. Only an unknown one is corrected. */
const meaningsOf = (typed: string): string[] => {
  if (FILLER.has(typed)) {
    return [typed];
  }

  const spellings = [typed, `${typed}s`, typed.replace(/s$/, '')];
  const known = spellings.filter(word => KNOWN_WORDS.includes(word));
  const meant =
    known.length > 0
      ? known
      : KNOWN_WORDS.filter(word => isTypoOf(typed, word));

  return meant.map(mainWord);
};

const completionsOf = (typed: string): string[] =>
  KNOWN_WORDS.filter(word => word.startsWith(typed)).map(mainWord);

/** How many words the longest phrase has that is wholly there, in any order. */
const longestMatch = (phrases: Phrase[], words: Set<string>): number =>
  Math.max(
    0,
    ...phrases
      .filter(phrase => phrase.every(word => words.has(word)))
      .map(phrase => phrase.length),
  );

const servicesMatching = (words: Set<string>): ServiceId[] =>
  OFFERED.map(({ id, phrases }) => ({
    id,
    score: longestMatch(phrases, words),
  }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ id }) => id);

const servicesMentioning = (words: Set<string>): ServiceId[] =>
  OFFERED.filter(({ phrases }) =>
    phrases.flat().some(word => words.has(word) && !FILLER.has(word)),
  ).map(({ id }) => id);

/** Whole phrases are best. Failing that, the last word may be unfinished, or only part of a phrase. */
const findServices = (words: Set<string>, typed: string[]): ServiceId[] => {
  const whole = servicesMatching(words);
  if (whole.length > 0) {
    return whole;
  }

  // Alone, "it" may be the start of "itchy". At the end of a sentence it is only "it".
  const last = typed[typed.length - 1];
  const isFinished = typed.length > 1 && FILLER.has(last);
  const completed = new Set([
    ...words,
    ...(isFinished ? [] : completionsOf(last)),
  ]);
  return [...servicesMatching(completed), ...servicesMentioning(completed)];
};

/** Runs on the phone, so that what someone searches for is never sent anywhere. */
export const searchCare = (text: string): CareFound => {
  const typed = wordsOf(text);
  if (typed.length === 0) {
    return { urgent: [], elsewhere: [], services: [] };
  }

  const words = new Set(typed.flatMap(meaningsOf));
  const isMatch = (entry: { phrases: Phrase[]; exceptions: Phrase[] }) =>
    longestMatch(entry.phrases, words) > 0 &&
    longestMatch(entry.exceptions, words) === 0;
  const urgent = mostUrgentFirst([
    ...new Set(URGENT.filter(isMatch).map(({ need }) => need)),
  ]);
  const elsewhere = ELSEWHERE.filter(isMatch);

  // Once the need is clear, a loose guess only distracts: "plan b" is not about meal plans.
  const isAnswered = urgent.length > 0 || elsewhere.length > 0;
  const services = isAnswered
    ? servicesMatching(words)
    : findServices(words, typed);
  const instead = elsewhere.flatMap(care => care.instead ?? []);

  return {
    urgent,
    elsewhere,
    services: [...new Set([...instead, ...services])],
  };
};
