import { errorSchema } from '@andante/contract/errors';
import fc from 'fast-check';
import { nextEvent } from '../../support/person';
import { malformedFor, placesIn, unexpectedFor } from './badInput';
import { routeOf, rowFor, TABLE } from './table';
import { MEMBER } from './table/row';
import { type OpenWorld, openWorld } from './world/openWorld';
import type { Answer } from './world/sender';

const SEED = 20270107;
const TRIES_FOR_EACH_PLACE = 3;

// Not 429, which would mean that the input was never looked at.
const REFUSALS = [400, 401, 404, 409, 413, 414];

const ROWS_WITH_INPUT = TABLE.filter(
  row => row.allowed.length > 0 && placesIn(row).length > 0,
);

let world: OpenWorld;

beforeAll(async () => {
  world = await openWorld();
});
afterAll(() => world.clinic.stop());

/** The deletion page gives its reason on the page. Everything else has the one error shape. */
const givesReason = (body: unknown) =>
  Buffer.isBuffer(body)
    ? body.includes('<p role="alert">')
    : Boolean(errorSchema.safeParse(body).data?.message);

const isClearRefusal = ({ status, body }: Answer) =>
  REFUSALS.includes(status) && givesReason(body);

describe.each(ROWS_WITH_INPUT)('$call', row => {
  const [who] = row.allowed;

  test('refuses malformed input clearly', async () => {
    for (const [index, place] of placesIn(row).entries()) {
      await fc.assert(
        fc.asyncProperty(
          fc.constant(place.name),
          malformedFor(place),
          async (_name, value) =>
            isClearRefusal(await world.tryOut(who, place.with(value))),
        ),
        // A seed for each place, so that together they try many more values.
        {
          seed: SEED + TABLE.indexOf(row) * 100 + index,
          numRuns: TRIES_FOR_EACH_PLACE,
          endOnFailure: true,
        },
      );
    }
  });

  test('takes or clearly refuses unknown ids, far dates, limits and nulls', async () => {
    const faults = [];

    for (const place of placesIn(row)) {
      for (const value of unexpectedFor(place)) {
        const answer = await world.tryOut(who, place.with(value));
        if (answer.status !== 200 && !isClearRefusal(answer)) {
          faults.push({ place: place.name, value, answer });
        }
      }
    }

    expect(faults).toEqual([]);
  });
});

describe('a page cursor', () => {
  const pagedRows = () => {
    const { paths } = world.clinic.app.api.swagger();
    const paged = Object.keys(paths)
      .filter(path =>
        paths[path].get?.parameters?.some(({ name }) => name === 'after'),
      )
      .map(path => routeOf(`GET ${path}`));
    return TABLE.filter(row => paged.includes(routeOf(row.call)));
  };

  const statusesFor = async (after: string) => {
    const answers = await Promise.all(
      pagedRows().map(row =>
        world.send(row.allowed[0], { ...row, query: { ...row.query, after } }),
      ),
    );
    return new Set(answers.map(answer => answer.status));
  };

  test.each(['\0', 'next', '-1', '2147483648'])(
    'of %j is refused by every list',
    async after => {
      expect(await statusesFor(after)).toEqual(new Set([400]));
    },
  );

  // Some lists page by id, and the others by position.
  test.each([':newId', '2147483647'])(
    'of %s, which names no row, breaks no list',
    async after => {
      expect(await statusesFor(after)).toEqual(new Set([200, 400]));
    },
  );
});

describe('at the limits', () => {
  const DEEPEST_JSON = `${'['.repeat(90_000)}${']'.repeat(90_000)}`;

  test('a body nested as deeply as its size allows is refused', async () => {
    const answer = await world.people.member.request({
      method: 'POST',
      url: '/thread/messages',
      headers: { 'content-type': 'application/json' },
      body: `{"text":${DEEPEST_JSON}}`,
    });

    expect(answer).toMatchObject({ status: 400, body: { code: 'invalid' } });
  });

  test('an event nested as deeply as its size allows is refused', async () => {
    const { engine } = (await world.people.member.connect()).io;
    const acknowledgement = nextEvent(engine, 'message');

    // The client's own encoder can't go this deep. 2 is an event, and 1 asks for an answer.
    engine.write(`21["message:send",{"text":${DEEPEST_JSON}}]`);

    expect(await acknowledgement).toContain('"code":"invalid"');
  });

  test.each([
    ['PUT /me/comfort', { choices: Array(130_000).fill(0) }],
    ['PUT /appointments/:visit/answers', { ...Array(25_000).fill(0) }],
  ])(
    '%s with very many mistakes gets a short refusal',
    async (call, mistakes) => {
      const { status, body } = await world.send(MEMBER, {
        call,
        body: mistakes,
      });

      expect(status).toBe(400);
      expect(JSON.stringify(body).length).toBeLessThan(2000);
    },
  );

  test('an event far too long is told which field to shorten', async () => {
    const socket = await world.people.member.connect();
    const message = { clientId: world.things.newId, text: 'a'.repeat(900_000) };

    expect(await socket.emitWithAck('message:send', message)).toMatchObject({
      status: 400,
      error: { fields: { text: 'Use 4,000 characters or fewer.' } },
    });
  });

  test('an event over 1 MB closes its own socket and no other', async () => {
    const bystander = await world.people.otherMember.connect();
    const socket = await world.people.member.connect();
    const closed = nextEvent(socket, 'disconnect');

    socket.emit('message:send', { text: 'a'.repeat(1_000_000) });
    await closed;

    expect(await bystander.emitWithAck('thread:typing', {})).toEqual({
      ok: true,
    });
  });

  test('an event with no input at all is refused', async () => {
    const socket = await world.people.member.connect();

    expect(
      await socket.timeout(5000).emitWithAck('message:send'),
    ).toMatchObject({ ok: false, status: 400 });
  });
});

describe('text in any script comes back unchanged', () => {
  const MANY_SCRIPTS = 'Zoë e\u0301 سلام 月経 दर्द 👩🏽‍⚕️ <b>&\'"%_\\';
  const anyText = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 8 })
    .filter(text => !/\s/.test(text));

  const holds = (body: unknown, text: string) =>
    JSON.stringify(body).includes(JSON.stringify(text));

  test.each([
    ['preferredName', 'PUT /me/profile', 'GET /me'],
    ['bio', 'PUT /me/bio', 'GET /catalog'],
    ['reason', 'POST /holds/:hold/pay', 'GET /appointments/:hold/preparation'],
    ['reason', 'POST /appointments/:visit/cancel', 'GET /appointments/:visit'],
    [
      'text',
      'PUT /appointments/:visit/topics/:topic',
      'GET /appointments/:visit/topics',
    ],
    [
      'methodsUsed',
      'PUT /appointments/:visit/answers',
      'GET /appointments/:visit/preparation',
    ],
    ['history', 'PUT /me/story', 'GET /members/:member/words'],
    ['bodyWords', 'PUT /me/comfort', 'GET /members/:member/words'],
    [
      'overview',
      'PUT /appointments/:pastVisit/summary',
      'GET /appointments/:pastVisit/summary',
    ],
    [
      'note',
      'PUT /appointments/:pastVisit/draft',
      'GET /appointments/:pastVisit/draft',
    ],
    ['text', 'POST /thread/messages', 'GET /thread'],
    ['text', 'EVENT message:send', 'GET /thread'],
    ['text', 'POST /inbox/:member/notes', 'GET /inbox/:member/notes'],
    ['text', 'PUT /saved-replies/:savedReply', 'GET /saved-replies'],
    [
      'plainSummary',
      'PUT /charts/:member/records/:record',
      'GET /charts/:member/records',
    ],
    ['title', 'PUT /charts/:member/goals/:goal', 'GET /charts/:member/plan'],
    [
      'text',
      'PUT /charts/:member/action-items/:newId',
      'GET /charts/:member/plan',
    ],
    ['text', 'POST /charts/:member/cautions', 'GET /charts/:member/cautions'],
    ['text', 'POST /journal', 'GET /charts/:member/journal'],
    [
      'text',
      'POST /articles/:article/comments',
      'GET /articles/:article/comments',
    ],
    ['body', 'PUT /editor/articles/:draft', 'GET /articles/:draft'],
  ])('as the %s of %s', async (field, write, read) => {
    const row = rowFor(write);
    const [who] = row.allowed;

    const comesBack = fc.asyncProperty(anyText, async text => {
      await world.send(who, { ...row, body: { ...row.body, [field]: text } });

      return holds((await world.send(who, { call: read })).body, text);
    });

    await fc.assert(comesBack.afterEach(world.reset), {
      seed: SEED + TABLE.indexOf(row),
      numRuns: 2,
      examples: [[MANY_SCRIPTS]],
    });
  });
});
