import { isDeepStrictEqual } from 'node:util';

const inWords = (column: string) =>
  column.replace(/[A-Z]/g, capital => ` ${capital.toLowerCase()}`);

/** A line for something added, a line for each value that differs, or none. */
export const describeChange = (
  what: string,
  before: Record<string, unknown> | undefined,
  after: Record<string, unknown>,
): string[] => {
  if (!before) {
    return [`Add ${what}`];
  }

  return Object.keys(after)
    .filter(column => !isDeepStrictEqual(before[column], after[column]))
    .map(
      column =>
        `Change ${what}: ${inWords(column)} from ${JSON.stringify(before[column])} to ${JSON.stringify(after[column])}`,
    );
};
