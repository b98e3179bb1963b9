import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

const newcomer = () => clinic.member({ consentAt: null, dateOfBirth: null });
const onboard = async details =>
  (
    await (
      await newcomer()
    ).post('/me/onboarding', {
      preferredName: 'Wren',
      dateOfBirth: '2003-03-14',
      state: 'NY',
      zone: 'America/New_York',
      agreesToTelehealth: true,
      acceptsPrivacyTerms: true,
      ...details,
    })
  ).body;

test('consent is saved with its time and the version of the terms', async () => {
  expect(await onboard()).toMatchObject({
    consentAt: '2027-01-07T14:00:00.000Z',
    termsVersion: '2027-01',
  });
});

test('a profile is cleaned as people type it', async () => {
  const user = await onboard({
    preferredName: '  Mary   Jo ',
    state: 'new york',
    phone: '1 (518) 555–0142',
    pronouns: ' ',
  });

  expect(user).toMatchObject({
    preferredName: 'Mary Jo',
    state: 'NY',
    phone: '+15185550142',
    pronouns: null,
  });
});

test.each(['agreesToTelehealth', 'acceptsPrivacyTerms'])(
  '%s is required',
  async consent => {
    expect((await onboard({ [consent]: false })).fields).toHaveProperty(
      consent,
    );
  },
);

describe('at 18:00 on 19 May 2027 in Los Angeles, someone born on 20 May 2014', () => {
  beforeEach(() => clinic.clock.set('2027-05-20T01:00:00Z'));

  test('is 12 there', async () => {
    expect(
      (
        await onboard({
          dateOfBirth: '2014-05-20',
          zone: 'America/Los_Angeles',
        })
      ).message,
    ).toBe('You need to be at least 13 to use Andante.');
  });

  test('is 13 in Guam, with the same birth date', async () => {
    expect(
      (await onboard({ dateOfBirth: '2014-05-20', zone: 'Pacific/Guam' }))
        .dateOfBirth,
    ).toBe('2014-05-20');
  });
});

test('the rest of the API waits for onboarding', async () => {
  expect((await (await newcomer()).get('/catalog')).body.code).toBe(
    'needs_onboarding',
  );
});
