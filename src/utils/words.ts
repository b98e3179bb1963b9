import { formatMoney } from '@andante/contract/formats';

/** "1,200" */
export const formatCount = (count: number): string =>
  count.toLocaleString('en-US');

/** "1 topic", "3 topics" */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** "$75", with cents only if there are any. */
export const formatPrice = (cents: number): string =>
  formatMoney(cents).replace(/\.00$/, '');

/** "Dr. Amara Okafor" gives AO, and "Sam Reyes, NP" gives SR. */
export const initialsOf = (name: string): string => {
  const words = name
    .replace(/^Dr\.? /, '')
    .split(',')[0]
    .split(' ')
    .filter(Boolean);
  const outerWords =
    words.length > 1 ? [words[0], words[words.length - 1]] : words;

  return outerWords.map(word => Array.from(word)[0].toUpperCase()).join('');
};

/** "Tess Marlow" gives Tess. */
export const firstNameOf = (name: string): string => name.split(' ')[0];

/** "records, plan and journal" */
export const listOf = (names: string[]): string =>
  names.length > 2
    ? `${names[0]}, ${listOf(names.slice(1))}`
    : names.join(' and ');
