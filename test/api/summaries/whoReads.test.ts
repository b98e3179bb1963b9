import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const PARTS = ['topics', 'preparation', 'summary', 'brief', 'note', 'draft'];
let member, gynecology, counseling;

const summarizedVisit = async (serviceId, startsInHours) => {
  const held = await clinic.bookedVisit({
    member,
    serviceId,
    startsInHours,
    status: 'completed',
  });
  await held.provider.put(`/appointments/${held.visit.id}/summary`, {
    overview: `About ${serviceId}`,
    seekHelp: 'Any time.',
  });
  return held;
};

beforeEach(async () => {
  member = await clinic.member();
  gynecology = await summarizedVisit('uti', -48);
  counseling = await summarizedVisit('sexual-trauma', -24);
});

const nextVisit = (serviceId, details) =>
  clinic.bookedVisit({ member, serviceId, ...details });

const READERS = {
  'the member': async () => member,
  'another member': () => clinic.member(),
  'a coordinator': () => clinic.coordinator(),
  'an editor': () => clinic.editor(),
  'their dietitian': async () =>
    (await nextVisit('nutrition-education')).provider,
  'their psychiatrist': async () => (await nextVisit('adhd')).provider,
  'a provider they cancelled': async () =>
    (await nextVisit('adhd', { status: 'cancelled' })).provider,
};

const partsOpenTo = async (reader, { visit }) => {
  const replies = await Promise.all(
    PARTS.map(part => reader.get(`/appointments/${visit.id}/${part}`)),
  );
  return PARTS.filter((_part, index) => replies[index].status !== 404);
};

const FOR_MEMBERS = ['topics', 'preparation', 'summary'];
const FOR_COLLEAGUES = [...FOR_MEMBERS, 'brief', 'note'];

test.each([
  ['the member', FOR_MEMBERS],
  ['their dietitian', FOR_COLLEAGUES],
  ['a provider they cancelled', []],
  ['another member', []],
  ['a coordinator', []],
  ['an editor', []],
])('of a gynecology visit, %s reads %j', async (who, parts) => {
  expect(await partsOpenTo(await READERS[who](), gynecology)).toEqual(parts);
});

test.each([
  ['the member', FOR_MEMBERS],
  ['their psychiatrist', FOR_COLLEAGUES],
  ['their dietitian', []],
])('of a mental health visit, %s reads %j', async (who, parts) => {
  expect(await partsOpenTo(await READERS[who](), counseling)).toEqual(parts);
});

test.each([
  ['pcos', 'About uti'],
  ['adhd', 'About sexual-trauma'],
])(
  'the last summary on a brief for %s is “%s”',
  async (serviceId, overview) => {
    const { provider, visit } = await nextVisit(serviceId);

    const { body } = await provider.get(`/appointments/${visit.id}/brief`);

    expect(body.lastVisit.summary.overview).toBe(overview);
  },
);

test('a colleague gets a summary without the payment', async () => {
  const reader = await READERS['their dietitian']();

  const { body } = await reader.get(
    `/appointments/${gynecology.visit.id}/summary`,
  );

  expect(body.visit).not.toHaveProperty('payment');
});

test.each(FOR_COLLEAGUES)('reading the %s is audited', async part => {
  const reader = await READERS['their dietitian']();

  await reader.get(`/appointments/${gynecology.visit.id}/${part}`);

  expect(
    await clinic.db
      .selectFrom('auditLog')
      .selectAll()
      .where('actorId', '=', reader.id)
      .execute(),
  ).toMatchObject([{ action: 'read', memberId: member.id }]);
});
