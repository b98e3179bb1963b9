import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

const PROFILE = {
  preferredName: 'Noa',
  dateOfBirth: '2003-03-14',
  state: 'NY',
  zone: 'America/New_York',
};

const save = (member, changes = {}) =>
  member.put('/me/profile', { ...PROFILE, ...changes });

describe('saving a profile', () => {
  test('what people really type is saved clean', async () => {
    const member = await clinic.member();

    await save(member, {
      preferredName: ' Noa  Lee ',
      pronouns: '',
      state: 'new jersey',
      phone: '518.555.0142',
    });

    expect((await member.get('/me')).body).toMatchObject({
      preferredName: 'Noa Lee',
      pronouns: null,
      state: 'NJ',
      phone: '+15185550142',
    });
  });

  test('a birth date under 13 is refused beside its field', async () => {
    const { body } = await save(await clinic.member(), {
      dateOfBirth: '2014-01-08',
    });

    expect(body.fields.dateOfBirth).toMatch(/at least 13/);
  });

  test.each([
    ['a minor can’t make it earlier', '2009-01-08', '2009-01-07', 400],
    ['a minor can make it later', '2009-01-08', '2010-01-08', 200],
    ['an adult can make it earlier', '2009-01-07', '2003-01-07', 200],
  ])('of a birth date, %s', async (_rule, before, dateOfBirth, status) => {
    const member = await clinic.member({ dateOfBirth: before });

    expect((await save(member, { dateOfBirth })).status).toBe(status);
  });

  test.each(['Pacific/Guam', 'America/Los_Angeles'])(
    'a birth date saved twice from %s stays the same day',
    async zone => {
      const member = await clinic.member();
      const first = await save(member, { zone, dateOfBirth: '2010-05-20' });

      const second = await save(member, { ...first.body.user, zone });

      expect(second.body.user.dateOfBirth).toBe('2010-05-20');
    },
  );

  test('the role, email and consent can’t be changed with it', async () => {
    const member = await clinic.member();
    const { role, email, consentAt } = member.session.user;

    const { body } = await save(member, {
      role: 'provider',
      email: 'other@clinic.invalid',
      consentAt: null,
    });

    expect(body.user).toMatchObject({ role, email, consentAt });
  });
});

describe('a change of state', () => {
  const flaggedIn = async (member, state) =>
    (await save(member, { state })).body.flaggedVisits.map(visit => visit.id);
  const asSeenBy = async (person, visit) =>
    (await person.get(`/appointments/${visit.id}`)).body;

  test('flags a virtual visit whose provider isn’t licensed there', async () => {
    const { member, visit } = await clinic.bookedVisit();

    expect(await flaggedIn(member, 'TX')).toEqual([visit.id]);
  });

  test('shows the mismatch to the provider', async () => {
    const { member, provider, visit } = await clinic.bookedVisit();

    await save(member, { state: 'TX' });

    expect(await asSeenBy(provider, visit)).toMatchObject({
      status: 'booked',
      memberState: 'TX',
      licenseMismatch: true,
    });
  });

  test('flags nothing when the provider is licensed there too', async () => {
    const provider = await clinic.provider({ licensedStates: ['NY', 'TX'] });
    const { member } = await clinic.bookedVisit({ provider });

    expect(await flaggedIn(member, 'TX')).toEqual([]);
  });

  test.each([
    ['booked for a trip', { memberState: 'CA' }, 'CA'],
    ['that is over', { startsInHours: -48, status: 'completed' }, 'NY'],
  ])('leaves alone a visit %s', async (_which, details, memberState) => {
    const { member, visit } = await clinic.bookedVisit(details);

    await save(member, { state: 'TX' });

    expect(await asSeenBy(member, visit)).toMatchObject({ memberState });
  });

  test('is undone by changing back', async () => {
    const { member, visit } = await clinic.bookedVisit();
    await save(member, { state: 'TX' });

    await save(member, { state: 'NY' });

    expect((await asSeenBy(member, visit)).licenseMismatch).toBe(false);
  });
});

test.each([
  ['America/Denver', 200],
  ['Mars/Olympus', 400],
])('saving the zone %s answers %i', async (zone, status) => {
  const member = await clinic.member();

  expect((await member.put('/me/zone', { zone })).status).toBe(status);
});

test('members read the bio that a provider saves', async () => {
  const [provider, member] = [await clinic.provider(), await clinic.member()];

  await provider.put('/me/bio', { bio: ' We go at your pace. ' });

  expect((await member.get('/catalog')).body.providers).toMatchObject([
    { bio: 'We go at your pace.' },
  ]);
});
