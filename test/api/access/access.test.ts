import { sql } from 'kysely';
import { nextEvent } from '../../support/person';
import { routeOf, rowFor, TABLE } from './table';
import { detailsKeptFrom } from './table/details';
import {
  ANYONE,
  COORDINATOR,
  EDITOR,
  MEMBER,
  OTHER_MEMBER,
  OTHER_PROVIDER,
  PROVIDER,
  type Row,
  SIGNED_OUT,
  type Who,
} from './table/row';
import { type OpenWorld, openWorld } from './world/openWorld';

let world: OpenWorld;

beforeAll(async () => {
  world = await openWorld();
});
afterAll(() => world.clinic.stop());

const ruleFor = (row: Row, who: Who) => {
  if (row.allowed.includes(who)) {
    return {
      name: 'is allowed',
      status: 200,
      isShown: row.shows !== undefined,
    };
  }
  if (row.ownOnly?.includes(who)) {
    return { name: 'gets only their own', status: 200, isShown: false };
  }
  if (row.invalidFrom?.includes(who)) {
    return { name: 'is told why not', status: 400, isShown: false };
  }
  if (who === SIGNED_OUT) {
    return { name: 'is asked to sign in', status: 401, isShown: false };
  }
  return { name: 'finds nothing', status: 404, isShown: false };
};

const outcomeOf = async (row: Row, who: Who) => {
  const { status, body } = await world.tryOut(who, row);
  const answer = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);

  return {
    status,
    isShown:
      row.shows !== undefined && answer.includes(world.lookUp(row.shows)),
    leaks: detailsKeptFrom(who).filter(words => answer.includes(words)),
  };
};

describe.each(TABLE)('$call', row => {
  for (const who of ANYONE) {
    const { name, ...expected } = ruleFor(row, who);

    test(`${who} ${name}`, async () => {
      expect(await outcomeOf(row, who)).toEqual({ ...expected, leaks: [] });
    });
  }
});

describe('while the member is cared for, the socket', () => {
  const CARE = [
    'EVENT message:send with a refill',
    'EVENT thread:typing',
    'EVENT thread:read',
    'EVENT call:offer',
    'POST /refills/:refill/decision',
    'PUT /charts/:member/records/:record',
    'POST /journal',
    'POST /appointments/:visit/cancel',
  ].map(rowFor);

  afterEach(() => world.reset());

  test.each([OTHER_MEMBER, OTHER_PROVIDER, EDITOR])(
    'tells %s nothing',
    async who => {
      const socket = await world.callers[who].connect();
      const heard: string[] = [];
      socket.onAny(name => heard.push(name));

      for (const row of CARE) {
        await world.send(row.allowed[0], row);
      }
      world.clinic.context.io.emit('that was all');
      await nextEvent(socket, 'that was all');

      expect(heard).toEqual(['that was all']);
    },
  );
});

describe('the table', () => {
  const missingFromTable = (calls: string[]) =>
    calls.filter(
      call => !TABLE.some(row => routeOf(row.call) === routeOf(call)),
    );

  test('has a row for every route', () => {
    const { paths } = world.clinic.app.api.swagger();
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
    );

    expect(routes).toContain('GET /appointments/{id}');
    expect(missingFromTable(routes)).toEqual([]);
  });

  test('has a row for every socket event', async () => {
    const { id } = await world.people.member.connect();
    const events = world.clinic.context.io.sockets.sockets
      .get(id)
      .eventNames()
      .filter(name => name !== 'disconnect' && name !== 'error')
      .map(name => `EVENT ${String(name)}`);

    expect(events).toContain('EVENT message:send');
    expect(missingFromTable(events)).toEqual([]);
  });
});

describe('the audit log', () => {
  const entriesLeftBy = async (who: Who, row: Row) => {
    const trail = world.clinic.db
      .selectFrom('auditLog')
      .select(['id', 'actorId', sql`action || ' ' || subject`.as('what')])
      .where('memberId', '=', world.people.member.id);
    const earlier = (await trail.execute()).map(entry => entry.id);

    await world.send(who, row);

    return (await trail.execute()).filter(({ id }) => !earlier.includes(id));
  };

  const auditedFor = (who: Who) =>
    TABLE.filter(row => row.audit && row.allowed.includes(who));

  afterEach(() => world.reset());

  describe.each([PROVIDER, COORDINATOR])('for %s', who => {
    test.each(auditedFor(who))('$call is recorded as $audit', async row => {
      expect(await entriesLeftBy(who, row)).toContainEqual({
        id: expect.any(String),
        actorId: world.callers[who].id,
        what: expect.stringContaining(row.audit),
      });
    });
  });

  test('leaves out what members do with their own data', async () => {
    const row = { call: 'GET /charts/:member/records', allowed: [MEMBER] };

    expect(await entriesLeftBy(MEMBER, row)).toEqual([]);
  });

  test('has room for who, what and when, and none for content', async () => {
    const entry = await world.clinic.db
      .selectFrom('auditLog')
      .selectAll()
      .executeTakeFirstOrThrow();

    expect(Object.keys(entry).sort()).toEqual([
      'action',
      'actorId',
      'at',
      'id',
      'memberId',
      'subject',
    ]);
  });

  test.each([
    "update audit_log set subject = 'plan'",
    'delete from audit_log',
    'truncate audit_log',
  ])('refuses "%s"', async statement => {
    await expect(world.clinic.context.pool.query(statement)).rejects.toThrow(
      'append-only',
    );
  });
});
