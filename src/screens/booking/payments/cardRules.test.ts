import { fieldErrors } from '@andante/contract/errors';
import { addSlash, cardFormOn, groupDigits } from './cardRules';

const TYPED = {
  number: '4242 4242 4242 4242',
  expiry: '08/29',
  securityCode: '123',
};
const read = change =>
  cardFormOn('2027-01-31').safeParse({ ...TYPED, ...change });

test('a number loses its spaces and dashes', () => {
  expect(read({ number: ' 3782-822463 10005' }).data.number).toBe(
    '378282246310005',
  );
});

test.each(['08/29', '8/29', '0829', '829', '08 / 2029', '08-29'])(
  '%s is August 2029',
  expiry => {
    expect(read({ expiry }).data).toMatchObject({
      expiryMonth: 8,
      expiryYear: 2029,
    });
  },
);

test('a card works on the last day of its month', () => {
  expect(read({ expiry: '01/27' }).success).toBe(true);
});

test.each([
  ['number', '4242 4242 4242 4224', 'Check this number for a typo.'],
  ['number', '4242 4242', 'A card number has 13 to 19 digits.'],
  ['number', undefined, 'Enter the card number.'],
  ['expiry', '12/26', 'This card has expired.'],
  ['expiry', '13/29', 'Enter a month and year, like 08/29.'],
  ['securityCode', '12', 'Enter the 3 or 4 digits.'],
])('the %s %s is refused with "%s"', (field, typed, message) => {
  expect(fieldErrors(read({ [field]: typed }).error)).toEqual({
    [field]: message,
  });
});

test('a number is grouped in fours as it is typed', () => {
  expect(groupDigits('4242 42424')).toBe('4242 4242 4');
});

test.each([
  ['08', '08'],
  ['082', '08/2'],
  ['08/', '08/'],
  ['1229', '12/29'],
])('an expiry typed as %s shows as %s', (typed, shown) => {
  expect(addSlash(typed)).toBe(shown);
});
