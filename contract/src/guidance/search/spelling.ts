/** Shorter words are too alike to correct: pap, PEP and PrEP are three different needs. */
const SHORTEST_WITH_ONE_SLIP = 5;
const SHORTEST_WITH_TWO_SLIPS = 9;

/** Lower-case words, without accents, apostrophes or punctuation. "U.T.I." is one word. */
export const wordsOf = (text: string): string[] =>
  text
    .replace(/['‘’`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\b([a-z])\./g, '$1')
    .match(/[a-z0-9]+/g) ?? [];

/** A slip is a letter added, dropped, changed, or swapped with the next. */
const isWithinSlips = (a: string, b: string, slips: number): boolean => {
  if (a === b) {
    return true;
  }
  if (slips === 0 || Math.abs(a.length - b.length) > slips) {
    return false;
  }
  if (a[0] === b[0]) {
    return isWithinSlips(a.slice(1), b.slice(1), slips);
  }

  const isSwapped = a[0] === b[1] && a[1] === b[0];
  return (
    isWithinSlips(a.slice(1), b, slips - 1) ||
    isWithinSlips(a, b.slice(1), slips - 1) ||
    isWithinSlips(a.slice(1), b.slice(1), slips - 1) ||
    (isSwapped && isWithinSlips(a.slice(2), b.slice(2), slips - 1))
  );
};

/** The first letter must be right, or "painting" would read as "fainting". */
export const isTypoOf = (typed: string, word: string): boolean =>
  word.length >= SHORTEST_WITH_ONE_SLIP &&
  typed[0] === word[0] &&
  isWithinSlips(typed, word, word.length >= SHORTEST_WITH_TWO_SLIPS ? 2 : 1);
