import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { Request } from './table/row';

/** One spot in a valid request, and the way to put something else there. */
export interface Place {
  name: string;
  isInBody: boolean;
  valid: unknown;
  with(value: unknown): Request;
}

const placesWithin = (place: Place): Place[] => {
  const whole = place.valid;
  if (typeof whole !== 'object' || whole === null) {
    return [];
  }

  return Object.entries(whole).flatMap(([key, valid]) => {
    const part: Place = {
      name: `${place.name}.${key}`,
      isInBody: place.isInBody,
      valid,
      with: value =>
        place.with(
          Array.isArray(whole)
            ? whole.with(Number(key), value)
            : { ...whole, [key]: value },
        ),
    };
    return [part, ...placesWithin(part)];
  });
};

export const placesIn = (request: Request): Place[] => {
  const inPath = [...request.call.matchAll(/\/(:\w+)/g)].map(
    ([, word]): Place => ({
      name: word,
      isInBody: false,
      valid: word,
      with: value => ({
        ...request,
        call: request.call.replace(word, encodeURIComponent(String(value))),
      }),
    }),
  );
  const query: Place = {
    name: 'query',
    isInBody: false,
    valid: request.query,
    with: value => ({ ...request, query: value }),
  };
  const body: Place = {
    name: 'body',
    isInBody: true,
    valid: request.body,
    with: value => ({ ...request, body: value }),
  };

  return [
    ...inPath,
    ...placesWithin(query),
    ...(request.body ? [body, ...placesWithin(body)] : []),
  ];
};

const ZONE_AND_TIME = /T.*/;
const IMPOSSIBLE_DAYS = [
  '2027-02-29',
  '2027-13-01',
  '2027-04-31',
  '0000-00-00',
  '0001-01-01',
  '9999-12-31',
  '+275760-09-14',
];
const HUGE_NUMBERS = [2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308];
const ONE_OF_EACH_TYPE = ['words', 1.5, true, [null]];

const isDate = (value: unknown): value is string =>
  typeof value === 'string' && /^\d{4}-\d\d-\d\d/.test(value);

const onDays = (valid: string, days: string[]) =>
  days.map(day => day + (ZONE_AND_TIME.exec(valid)?.[0] ?? ''));

const nested = (depth: number) =>
  JSON.parse(`${'[{"a":'.repeat(depth)}0${'}]'.repeat(depth)}`);

const textAround = (character: string) =>
  fc
    .tuple(fc.string({ unit: 'grapheme' }), fc.string())
    .map(parts => parts.join(character));

/** Values that can never be right in this place. */
export const malformedFor = ({ valid, isInBody }: Place) => {
  const kinds: fc.Arbitrary<unknown>[] = [
    textAround('\0'),
    fc.constantFrom('a', '9').map(character => character.repeat(70_000)),
  ];

  if (isDate(valid)) {
    kinds.push(fc.constantFrom(...onDays(valid, IMPOSSIBLE_DAYS)));
  }
  if (typeof valid === 'number') {
    kinds.push(fc.constantFrom(...HUGE_NUMBERS, 0.5));
  }
  // An address carries only well-formed text.
  if (isInBody) {
    kinds.push(
      textAround('\ud83d'),
      fc.constant(500).map(nested),
      fc.constantFrom(
        ...ONE_OF_EACH_TYPE.filter(
          other => typeof other !== typeof valid || Array.isArray(other),
        ),
      ),
    );
  }
  return fc.oneof(...kinds);
};

/** Values that a schema may let through, and that the code behind it may not expect. */
export const unexpectedFor = ({ valid }: Place): unknown[] => {
  if (isDate(valid)) {
    const finelyTimed = valid.replace('.000Z', `.${'0'.repeat(500)}Z`);
    return [...onDays(valid, ['1900-01-01', '2199-12-31']), finelyTimed];
  }
  if (typeof valid === 'number') {
    return [0, 2 ** 31 - 1];
  }
  return typeof valid === 'string' && valid.startsWith(':')
    ? [randomUUID()]
    : [null];
};
