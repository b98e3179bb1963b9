import { applyClinicFile } from '../../../server/src/clinic/applyClinicFile';
import { readClinicFile } from '../../../server/src/clinic/readClinicFile';
import { closeSignedOutSockets } from '../../../server/src/realtime/closeSignedOutSockets';
import { ALDER_HOUSE, MILLPOND } from '../../builders/catalog';
import { CLINIC_FILE } from '../../builders/clinicFile';
import { decide, forward, reply, requestRefill } from '../../support/chat';
import { nextEvent } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

const apply = (source = CLINIC_FILE, options = {}) =>
  applyClinicFile(clinic.db, readClinicFile(source), {
    now: clinic.clock.now(),
    ...options,
  });
const catalog = async () =>
  (await (await clinic.member()).get('/catalog')).body;

test('members are offered what the file lists, and nothing else', async () => {
  await apply();

  expect(await catalog()).toMatchObject({
    clinic: { name: 'Fernhill Health', phone: '+15185550100' },
    services: [{ id: 'birth-control', priceCents: 7500, durationMin: 45 }],
    locations: [{ name: 'Alder House' }],
    providers: [
      {
        name: 'Dr. Amara Okafor',
        locationIds: [ALDER_HOUSE],
        licensedStates: ['NY'],
      },
    ],
  });
});

test('applying the same file again changes nothing', async () => {
  await apply();

  expect(await apply()).toEqual([]);
});

test('a change is described', async () => {
  await apply();

  expect(await apply(CLINIC_FILE.replace('$75', '$80'))).toEqual([
    'Change service Birth control: price cents from 7500 to 8000',
  ]);
});

test('a dry run describes the same changes and makes none', async () => {
  const planned = await apply(CLINIC_FILE, { dryRun: true });

  expect(await apply()).toEqual(planned);
});

test('new staff get one mail each', async () => {
  await apply();
  await apply();

  await clinic.runJobs();

  expect(clinic.mailbox.sent.map(mail => mail.to).sort()).toEqual([
    'okafor@clinic.invalid',
    'tess@clinic.invalid',
  ]);
});

test('a member’s address is refused', async () => {
  await clinic.member({ email: 'tess@clinic.invalid' });

  await expect(apply()).rejects.toThrow(
    'tess@clinic.invalid is a member’s address',
  );
});

test('a refusal leaves everything as it was', async () => {
  await clinic.member({ email: 'okafor@clinic.invalid' });
  const before = await catalog();

  await Promise.allSettled([apply()]);

  expect(await catalog()).toEqual(before);
});

test('someone who is left out loses access at once', async () => {
  const editor = await clinic.editor();

  await apply();

  expect((await editor.get('/me')).status).toBe(401);
});

test('someone who is left out loses their socket', async () => {
  const closed = nextEvent(
    await (await clinic.editor()).connect(),
    'disconnect',
  );

  await apply();
  await closeSignedOutSockets(clinic.context);

  expect(await closed).toBe('io server disconnect');
});

test('a provider with a visit to come can’t be removed', async () => {
  await clinic.bookedVisit({
    provider: await clinic.provider({ preferredName: 'Sam Reyes' }),
  });

  await expect(apply()).rejects.toThrow('Sam Reyes can’t be removed yet');
});

test('a deleted member’s unfinished visit doesn’t keep its provider', async () => {
  const { member } = await clinic.bookedVisit({
    provider: await clinic.provider({ preferredName: 'Sam Reyes' }),
    startsInHours: -48,
    status: 'in_progress',
  });
  await member.delete('/me');

  expect(await apply()).toContain('Remove provider Sam Reyes');
});

test('a location with a visit to come can’t be removed', async () => {
  await clinic.bookedVisit({ locationId: MILLPOND });

  await expect(apply()).rejects.toThrow('Millpond can’t be removed yet');
});

test('a renamed location is still the same one', async () => {
  await apply(CLINIC_FILE.replaceAll('Alder House', 'The Alders'));

  expect((await catalog()).locations).toMatchObject([
    { id: ALDER_HOUSE, name: 'The Alders' },
  ]);
});

test('a provider’s own bio is kept', async () => {
  await clinic.provider({
    email: 'okafor@clinic.invalid',
    bio: 'In my own words',
  });

  await apply(`${CLINIC_FILE}    bio: From the file`);

  expect((await catalog()).providers[0].bio).toBe('In my own words');
});

test('a provider who becomes a coordinator leaves the catalog', async () => {
  await clinic.provider({ email: 'tess@clinic.invalid' });

  await apply();

  expect((await catalog()).providers.map(provider => provider.name)).toEqual([
    'Dr. Amara Okafor',
  ]);
});

describe('a thread that Omar holds', () => {
  const withOmarAs = (role: string) =>
    `${CLINIC_FILE}  - { name: Omar, email: omar@clinic.invalid, role: ${role} }`;

  test.each([
    ['is unassigned when he leaves', CLINIC_FILE, null],
    ['is unassigned when he becomes an editor', withOmarAs('editor'), null],
    [
      'stays his while he coordinates',
      withOmarAs('coordinator'),
      { name: 'Omar' },
    ],
  ])('%s', async (_outcome, file, coordinator) => {
    const tess = await clinic.coordinator({ email: 'tess@clinic.invalid' });
    const omar = await clinic.coordinator({ email: 'omar@clinic.invalid' });
    await reply(omar, await clinic.member(), 'Hello');

    await apply(file);

    expect((await tess.get('/inbox')).body.items).toMatchObject([
      { coordinator },
    ]);
  });
});

describe('a refill that was sent to Dr. Okafor', () => {
  const [WITHOUT_HER] = CLINIC_FILE.split('  - name: Dr. Amara Okafor');
  let member, okafor, refill;

  beforeEach(async () => {
    const tess = await clinic.coordinator({ email: 'tess@clinic.invalid' });
    okafor = await clinic.provider({ email: 'okafor@clinic.invalid' });
    member = await clinic.member();
    refill = await requestRefill(member);
    await forward(tess, refill, okafor);
  });

  const refillNow = async () => (await member.get('/thread')).body.refills[0];

  test.each([
    ['leaves', WITHOUT_HER],
    [
      'becomes an editor',
      `${WITHOUT_HER}  - { name: Amara, email: okafor@clinic.invalid, role: editor }`,
    ],
    [
      'stops prescribing',
      CLINIC_FILE.replace('prescribes: yes', 'prescribes: no'),
    ],
    [
      'is no longer licensed in the member’s state',
      CLINIC_FILE.replace('licensed in: NY', 'licensed in: NJ'),
    ],
  ])('is new again when she %s', async (_change, file) => {
    await apply(file);

    expect(await refillNow()).toMatchObject({ status: 'new', provider: null });
  });

  test('is named among the changes when it goes back', async () => {
    expect(await apply(WITHOUT_HER)).toContain(
      'Return refills to the coordinators (1)',
    );
  });

  test('stays with her while she can decide it', async () => {
    await apply();

    expect((await refillNow()).status).toBe('sent_to_provider');
  });

  test('stays decided when she leaves', async () => {
    await decide(okafor, refill, 'approved');

    await apply(WITHOUT_HER);

    expect((await refillNow()).status).toBe('approved');
  });
});
