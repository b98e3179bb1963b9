import moment from 'moment-timezone';
import { z } from 'zod';

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const LONE_SURROGATE = /\p{Surrogate}/u;
const isStorable = (value: string) =>
  !value.includes('\0') && !LONE_SURROGATE.test(value);

const UNSTORABLE = 'This has a character that we can’t save.';
const tooLong = (maxLength: number) =>
  `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`;

/** Text in which spaces and line ends matter, such as a password. */
export const exactText = (
  maxLength: number,
  whenMissing = 'Enter some text.',
) =>
  z
    .string(whenMissing)
    .max(maxLength, tooLong(maxLength))
    .refine(isStorable, UNSTORABLE);

/** Typed text, trimmed and with plain line ends. It may be empty. */
export const text = (maxLength: number, whenMissing = 'Enter some text.') =>
  z
    .string(whenMissing)
    .overwrite(value => value.replace(/\r\n?/g, '\n').trim())
    .max(maxLength, tooLong(maxLength))
    .refine(isStorable, UNSTORABLE);

export const requiredText = (maxLength: number, whenMissing: string) =>
  text(maxLength, whenMissing).min(1, whenMissing);

/** Text that may be left out. Blank becomes null. */
export const optionalText = (maxLength: number) =>
  text(maxLength)
    .nullish()
    .transform(value => value || null);

export const id = z.uuid('This id is not valid.').toLowerCase();
export const idParams = z.object({ id });

const hasLikelyYear = (value: string) => value >= '1900' && value < '2200';
const UNLIKELY_YEAR = 'Check the year.';

/** A calendar day with no zone: 2027-01-07. */
export const day = z.iso
  .date('Choose a date.')
  .refine(hasLikelyYear, UNLIKELY_YEAR);

const INSTANT_MESSAGE = 'Give a time in UTC, such as 2027-01-07T14:00:00Z.';
// ISO 8601 allows any number of decimals, but PostgreSQL doesn't.
const LONGEST_INSTANT = '2027-01-07T14:00:00.123456789Z';

/** A moment in UTC: 2027-01-07T14:00:00.000Z. */
export const instant = z.iso
  .datetime(INSTANT_MESSAGE)
  .max(LONGEST_INSTANT.length, INSTANT_MESSAGE)
  .refine(hasLikelyYear, UNLIKELY_YEAR);

const ZONES = new Set(moment.tz.names());
const ZONE_MESSAGE = 'Give a time zone such as America/New_York.';

export const zone = z
  .string(ZONE_MESSAGE)
  .refine(name => ZONES.has(name), ZONE_MESSAGE);

export const email = z
  .string('Enter your email.')
  .trim()
  .toLowerCase()
  .max(254, 'This email is too long.')
  .pipe(z.email('Enter an email like you@example.com.'));

const US_PHONE = /^(?:\+?1)?([2-9]\d{9})$/;

/** A US number in any usual spelling, stored as +15185550142. Blank becomes null. */
export const optionalPhone = optionalText(40).transform((typed, context) => {
  if (typed === null) {
    return null;
  }

  const match = US_PHONE.exec(typed.replace(/[\s()./\p{Pd}\p{Cf}]/gu, ''));
  if (!match) {
    context.addIssue('Enter a 10-digit US number, like (518) 555-0142.');
    return z.NEVER;
  }
  return `+1${match[1]}`;
});
