import { PAGE_SIZE } from '@andante/contract/paging';
import { memberInCare } from '../../support/chart';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const PARTS = [
  '',
  '/visits',
  '/records',
  '/plan',
  '/cautions',
  '/journal',
  '/moods',
];

let care;

beforeEach(async () => {
  care = await memberInCare(clinic);
});

describe('who can open a chart', () => {
  const statusesFor = async person => {
    const replies = await Promise.all(
      PARTS.map(part => person.get(care.chart + part)),
    );
    return [...new Set(replies.map(reply => reply.status))];
  };

  test('a provider with a booked visit opens all of it', async () => {
    expect(await statusesFor(care.provider)).toEqual([200]);
  });

  test.each(['member', 'provider', 'coordinator', 'editor'])(
    'any other %s finds none of it',
    async role => {
      expect(await statusesFor(await clinic[role]())).toEqual([404]);
    },
  );

  test.each(['held', 'cancelled'])(
    'a %s visit opens none of it',
    async status => {
      const { provider } = await clinic.bookedVisit({
        member: care.member,
        startsInHours: 96,
        status,
      });

      expect(await statusesFor(provider)).toEqual([404]);
    },
  );
});

describe('the audit log', () => {
  const auditLog = () => clinic.db.selectFrom('auditLog').selectAll().execute();

  test('records a provider’s read', async () => {
    await care.journalSeenBy(care.provider);

    expect(await auditLog()).toMatchObject([
      { actorId: care.provider.id, action: 'read', subject: 'journal' },
    ]);
  });

  test('records a provider’s write', async () => {
    await care.provider.post(`${care.chart}/cautions`, { text: 'Go slowly' });

    expect(await auditLog()).toMatchObject([
      { memberId: care.member.id, action: 'write', subject: 'cautions' },
    ]);
  });
});

describe('a chart’s visits', () => {
  const servicesSeenBy = async person => {
    const { body } = await person.get(`${care.chart}/visits`);
    return body.items.map(visit => visit.service.id);
  };

  test('a medical provider sees no mental health visit', async () => {
    await care.addCounselor();

    expect(await servicesSeenBy(care.provider)).toEqual(['birth-control']);
  });

  test('a counselor sees both kinds, latest first', async () => {
    expect(await servicesSeenBy(await care.addCounselor())).toEqual([
      'anxiety-depression',
      'birth-control',
    ]);
  });

  test('they carry no payment', async () => {
    const { body } = await care.provider.get(`${care.chart}/visits`);

    expect(body.items[0]).not.toHaveProperty('payment');
  });

  test('the next visit is the provider’s own', async () => {
    const counselor = await care.addCounselor();

    const { body } = await counselor.get(care.chart);

    expect(body.nextVisit.provider.id).toBe(counselor.id);
  });

  test('a completed visit waits for its summary', async () => {
    const { visit } = await clinic.bookedVisit({
      member: care.member,
      provider: care.provider,
      startsInHours: -2,
      status: 'completed',
    });

    const { body } = await care.provider.get(care.chart);

    expect(body.visitToSummarize.id).toBe(visit.id);
  });
});

describe('a provider’s members', () => {
  const bookMembers = async names => {
    for (const [index, preferredName] of names.entries()) {
      await clinic.bookedVisit({
        member: await clinic.member({ preferredName }),
        provider: care.provider,
        startsInHours: 50 + index,
      });
    }
  };
  const namesFor = async query => {
    const { body } = await care.provider.get('/charts', query);
    return body.items.map(member => member.name);
  };

  test('are only their own, by name in any letter case', async () => {
    await bookMembers(['Zoë', 'ari']);
    await clinic.bookedVisit();

    expect(await namesFor({})).toEqual(['ari', 'Noa', 'Zoë']);
  });

  test.each([
    [' ZOE ', ['Zoë']],
    ['d’ar', ["D'Arcy"]],
    ['%', []],
  ])('a search for “%s” finds %j', async (search, names) => {
    await bookMembers(['Zoë', "D'Arcy"]);

    expect(await namesFor({ search })).toEqual(names);
  });

  test('the second page goes on where the first ended', async () => {
    await bookMembers(Array(PAGE_SIZE + 1).fill('Ari'));
    const { body } = await care.provider.get('/charts');

    expect(await namesFor({ after: body.next })).toEqual(['Ari', 'Noa']);
  });
});
