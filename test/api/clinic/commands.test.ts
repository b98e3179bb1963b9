import { runCommand } from '../../../server/src/clinic/runCommand';
import { createClinicBilling } from '../../../server/src/payments/clinicBilling';
import { at, book, cancel } from '../../support/booking';
import { setUpClinic } from '../../support/setUpClinic';
import { signInByCode } from '../../support/signInByCode';

const clinic = setUpClinic({ createGateway: createClinicBilling });

const run = (...args) => runCommand(clinic.db, args, clinic.clock.now());
const rowsOf = csv => csv.trim().split('\n').slice(1);

const billedVisit = async details => {
  const member = await clinic.memberWithCard(details);
  return {
    member,
    visit: await book(
      member,
      await clinic.provider({ hours: {} }),
      at('14:00'),
    ),
  };
};

test('the bill shows a charge and its credit', async () => {
  const { member, visit } = await billedVisit();
  await cancel(member, visit);

  expect(rowsOf(await run('bill'))).toEqual([
    expect.stringContaining('"Birth control","2027-01-08 14:00:00","90.00",,'),
    expect.stringContaining('"Birth control","2027-01-08 14:00:00",,"90.00",'),
  ]);
});

test.each([
  ['--to', '2027-01-06', 0],
  ['--to', '2027-01-07', 1],
  ['--from', '2027-01-07', 1],
  ['--from', '2027-01-08', 0],
])('the bill %s %s has %i entries', async (option, day, count) => {
  await billedVisit();

  expect(rowsOf(await run('bill', option, day))).toHaveLength(count);
});

test('the bill still has the address of a member who deleted their account', async () => {
  const { member } = await billedVisit();
  clinic.clock.advance({ days: 2 });

  await member.delete('/me');

  expect(await run('bill')).toContain(member.email);
});

test('the bill loses the address of a deleted member who owes nothing', async () => {
  const { member } = await billedVisit();

  await member.delete('/me');

  expect(await run('bill')).not.toContain(member.email);
});

test('a day that could be read two ways is refused', async () => {
  await expect(run('bill', '--from', '01/02/2027')).rejects.toThrow(
    'year-month-day',
  );
});

test('a name that looks like a formula stays text', async () => {
  await billedVisit({ preferredName: '=SUM(A1:A9)' });

  expect(await run('bill')).toContain(`"'=SUM(A1:A9)"`);
});

test('the audit trail says who read what, and when', async () => {
  const { member, visit } = await clinic.bookedVisit();
  const coordinator = await clinic.coordinator();
  await coordinator.get(`/appointments/${visit.id}`);

  expect(rowsOf(await run('audit', member.email.toUpperCase()))).toEqual([
    `"2027-01-07 09:00:00","Tess Marlow","${coordinator.email}","coordinator","read","bookings"`,
  ]);
});

test('a member who is locked out can sign in by code once restored', async () => {
  const member = await clinic.member({
    passwordHash: 'forgotten',
    passwordRequired: true,
  });

  await run('restore-sign-in', member.email);

  expect((await signInByCode(clinic, member.email)).body.user.id).toBe(
    member.id,
  );
});

test('a member who lost their mailbox can be given a new address', async () => {
  const member = await clinic.member();

  await run('restore-sign-in', member.email, '--email', 'New@clinic.invalid');

  expect((await signInByCode(clinic, 'new@clinic.invalid')).body.user.id).toBe(
    member.id,
  );
});

test('a minor’s birth date can be corrected', async () => {
  const member = await clinic.member({ dateOfBirth: '2013-03-14' });

  await run('birth-date', member.email, '--to', '2003-03-14');

  expect((await member.get('/me')).body.dateOfBirth).toBe('2003-03-14');
});

test('a birth date can’t be corrected to under 13', async () => {
  const { email } = await clinic.member();

  await expect(run('birth-date', email, '--to', '2023-03-14')).rejects.toThrow(
    'at least 13',
  );
});

test('an unknown command shows the usage', async () => {
  await expect(run('export', 'everything')).rejects.toThrow('Usage:');
});
