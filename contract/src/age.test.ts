import { ageOn } from './age';

test.each([
  ['2014-05-20', '2027-05-19', 12],
  ['2014-05-20', '2027-05-20', 13],
  ['2016-02-29', '2029-02-28', 12],
  ['2016-02-29', '2029-03-01', 13],
  ['2016-02-29', '2032-02-29', 16],
])('someone born on %s is, on %s, %i', (born, today, age) => {
  expect(ageOn(born, today)).toBe(age);
});
