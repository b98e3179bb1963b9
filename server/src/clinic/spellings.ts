import { DAY_MINUTES } from '@andante/contract/time';
import { MINIMUM_AGE } from '@andante/contract/age';
import type { OpenHours } from '@andante/contract/catalog';
import {
  category,
  type ServiceId,
  serviceId,
  SERVICES,
} from '@andante/contract/services';
import moment from 'moment-timezone';
import { z } from 'zod';

/** What is left of a name without its letter case, spaces and punctuation. */
export const plain = (name: string) =>
  name
    .normalize()
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** A value as people write it. `read` gives undefined for a spelling that it doesn't know. */
const spelled = <Value>(
  expected: string,
  read: (typed: string) => Value | undefined,
) =>
  z
    .string(`Give ${expected}.`)
    .trim()
    .transform((typed, context) => {
      const value = read(typed);
      if (value === undefined) {
        context.addIssue(`"${typed}" is not ${expected}.`);
        return z.NEVER;
      }
      return value;
    });

const ANSWERS = new Map([
  ['yes', true],
  ['y', true],
  ['true', true],
  ['no', false],
  ['n', false],
  ['false', false],
]);
export const yesOrNo = spelled('yes or no', typed => ANSWERS.get(plain(typed)));

export const priceCents = spelled('a price such as $75 or 62.50', typed => {
  const dollars =
    /^\$?\s*((?:\d{1,5}|\d{1,2},\d{3})(?:\.\d{1,2})?)\s*(?:usd)?$/i.exec(
      typed,
    )?.[1];
  return dollars === undefined
    ? undefined
    : Math.round(Number(dollars.replace(',', '')) * 100);
});

export const lengthMinutes = spelled(
  'a length from 5 minutes to 4 hours, such as 45 min',
  typed => {
    const [, amount, hours] =
      /^(\d+(?:\.\d+)?)\s*(?:m|mins?|minutes?|(h|hrs?|hours?))?$/i.exec(
        typed,
      ) ?? [];
    const minutes = Number(amount) * (hours ? 60 : 1);
    return Number.isInteger(minutes) && minutes >= 5 && minutes <= 240
      ? minutes
      : undefined;
  },
);

export const age = spelled('an age from 13 to 99', typed => {
  const years = Number(/^(\d\d)\s*(?:\+|years)?$/i.exec(typed)?.[1]);
  return years >= MINIMUM_AGE ? years : undefined;
});

// "Mountain" is left out, since Arizona's clocks differ from Denver's.
const US_ZONES = new Map([
  ['eastern', 'America/New_York'],
  ['central', 'America/Chicago'],
  ['pacific', 'America/Los_Angeles'],
]);

// Only names with a region: a bare "EST" is a zone that never changes its clocks.
export const zoneName = spelled(
  'a time zone such as America/New_York',
  typed =>
    US_ZONES.get(plain(typed)) ??
    moment.tz
      .names()
      .find(
        name =>
          name.includes('/') &&
          !name.startsWith('Etc/') &&
          plain(name) === plain(typed),
      ),
);

const findService = (typed: string) =>
  serviceId.options.find(id =>
    [id, SERVICES[id].name].map(plain).includes(plain(typed)),
  );

export const oneService = spelled(
  'one of Andante’s services, such as Birth control',
  findService,
);

export const serviceOrCategory = spelled(
  'a service or a category, such as Gynecology',
  (typed): ServiceId[] | undefined => {
    const wholeCategory = category.options.find(
      name => plain(name) === plain(typed),
    );
    if (wholeCategory) {
      return serviceId.options.filter(
        id => SERVICES[id].category === wholeCategory,
      );
    }

    const id = findService(typed);
    return id && [id];
  },
);

const endsOf = (range: string) => range.split(/\s*\p{Pd}\s*|\s+to\s+/iu);

const readWeekdays = (typed: string) => {
  const ends = endsOf(typed).map(name =>
    moment
      .weekdays()
      .findIndex(
        day => plain(name).length >= 3 && plain(day).startsWith(plain(name)),
      ),
  );
  const [first, last = first] = ends;
  if (ends.length > 2 || ends.includes(-1)) {
    return undefined;
  }
  return Array.from(
    { length: ((last - first + 7) % 7) + 1 },
    (_, offset) => (first + offset) % 7 || 7,
  );
};

const TIME_FORMATS = {
  twelveHour: ['ha', 'h:mma', 'hh:mma'],
  twentyFourHour: ['H:mm', 'HH:mm'],
};

const readTimes = (typed: string) => {
  // Both ends on the same clock, so that "1:00-5pm" is refused rather than read as from 1 at night.
  const formats = /[ap]\.?m/i.test(typed)
    ? TIME_FORMATS.twelveHour
    : TIME_FORMATS.twentyFourHour;
  const ends = endsOf(typed).map(time =>
    moment.utc(time.replace(/[\s.]/g, ''), formats, true),
  );
  const [startMinute, end] = ends.map(
    time => time.hours() * 60 + time.minutes(),
  );
  const endMinute = end === 0 ? DAY_MINUTES : end;

  return ends.length === 2 && startMinute < endMinute
    ? { startMinute, endMinute }
    : undefined;
};

export const openHours = spelled(
  'days and hours such as Mon-Fri 8am-6pm',
  (typed): OpenHours[] | undefined => {
    const [, days = '', hours = ''] = /^(\D+)(\d.*)$/.exec(typed) ?? [];
    const times = readTimes(hours);

    return times && readWeekdays(days)?.map(weekday => ({ weekday, ...times }));
  },
);

/** A YAML list, or its items on one line with commas between. */
export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.preprocess(
    given =>
      typeof given === 'string'
        ? given.split(/[,;]/).filter(part => part.trim())
        : given,
    z.array(item, 'Give a list.'),
  );
