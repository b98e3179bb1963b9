import { day, optionalPhone, text, zone } from './fields';

test.each([
  '5185550142',
  '(518) 555-0142',
  '518.555.0142',
  '+1 518 555 0142',
  '1-518-555-0142',
  '\u202a+1 (518) 555‑0142\u202c',
])('the phone number %j is understood', typed => {
  expect(optionalPhone.parse(typed)).toBe('+15185550142');
});

test.each(['555-0142', '+44 20 7946 0000', 'call me'])(
  'the phone number %j is refused with an example',
  typed => {
    expect(() => optionalPhone.parse(typed)).toThrow('like (518) 555-0142');
  },
);

test('text loses its outer spaces and Windows line ends', () => {
  expect(text(20).parse(' one\r\ntwo ')).toBe('one\ntwo');
});

test.each(['مرحبا', '月経痛', '👩🏽‍⚕️'])('%s is kept as it is', typed => {
  expect(text(20).parse(typed)).toBe(typed);
});

test.each(['a\0b', 'a\ud83d'])(
  '%j is refused, as it can’t be stored',
  typed => {
    expect(() => text(20).parse(typed)).toThrow('can’t save');
  },
);

test.each(['2027-02-29', '2027-13-01', '0000-01-01', '01/07/2027'])(
  '%s is not a day',
  typed => {
    expect(day.safeParse(typed).success).toBe(false);
  },
);

test.each(['Mars/Olympus', 'constructor', ''])(
  '%j is not a time zone',
  typed => {
    expect(zone.safeParse(typed).success).toBe(false);
  },
);
