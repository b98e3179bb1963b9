import { isAbusive } from './abuseFilter';

test.each([
  'Go kill yourself',
  'kys',
  'I’m going to  KILL you',
  'you’re such a slut',
])('“%s” is stopped', text => {
  expect(isAbusive(text)).toBe(true);
});

test.each([
  'Sex hurts and my vagina burns afterward.',
  'I was raped two years ago and counseling helped.',
  'They called me a slut at school.',
  'If you ever want to kill yourself, please call 988.',
  'These cramps are killing me.',
])('“%s” can be said', text => {
  expect(isAbusive(text)).toBe(false);
});
