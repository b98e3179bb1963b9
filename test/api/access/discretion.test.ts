import { SERVICES } from '@andante/contract/services';
import { codeIn } from '../../fakes/mailbox';
import { createFakePushSender } from '../../fakes/pushSender';
import { runJobs } from '../../support/setUpClinic';
import { placesIn } from './badInput';
import { rowFor, TABLE } from './table';
import { DETAILS } from './table/details';
import {
  COORDINATOR,
  MEMBER,
  PROVIDER,
  type Row,
  SIGNED_OUT,
} from './table/row';
import { type OpenWorld, openWorld } from './world/openWorld';

const HEALTH_DETAILS = [
  ...Object.values(DETAILS).map(detail => detail.words),
  ...Object.values(SERVICES).map(service => service.name),
  'birth-control',
  'Okafor',
  'Gynecologist',
  'Lindqvist',
];

const push = createFakePushSender();
const logLines: string[] = [];
let world: OpenWorld;

beforeAll(async () => {
  world = await openWorld({
    settings: { LOG_LEVEL: 'debug' },
    logStream: { write: line => logLines.push(line) },
    createPush: () => push,
  });
});
beforeEach(async () => {
  await world.reset();
  logLines.length = 0;
  push.sent.length = 0;
  world.clinic.mailbox.sent.length = 0;
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => world.clinic.stop());

const logs = () => logLines.join('');

const foundIn = (text: string, secrets: string[]) =>
  secrets.filter(secret => text.toLowerCase().includes(secret.toLowerCase()));

const phrasesTypedIn = (row: Row) =>
  placesIn(row)
    .map(place => place.valid)
    .filter(value => typeof value === 'string' && value.includes(' '));

const letMinutesPass = async (minutes: number) => {
  await runJobs(world.clinic);
  world.clinic.clock.advance({ minutes });
  await runJobs(world.clinic);
};

describe('the logs', () => {
  test('hold no health detail, address, code or token after every request', async () => {
    const { email, code, password } = world.things;
    const tokens = Object.values(world.people).flatMap(person =>
      Object.values(person.session.tokens),
    );

    for (const row of TABLE) {
      await world.tryOut(row.allowed[0] ?? MEMBER, row);
    }

    expect(logs()).toContain('"route":"/auth/verify"');
    expect(
      foundIn(logs(), [
        ...HEALTH_DETAILS,
        ...TABLE.flatMap(phrasesTypedIn),
        ...tokens,
        email,
        `"${code}"`,
        password,
        '127.0.0.1',
      ]),
    ).toEqual([]);
  });

  test.each(['/nowhere/chlamydia?email=noa', '/articles/chlamydia%E0%A4'])(
    'leave out the mistaken path %s',
    async url => {
      await world.people.member.get(url);

      expect(logs()).toContain('incoming request');
      expect(logs()).not.toContain('chlamydia');
    },
  );

  describe('of a failed query', () => {
    // Its second line looks like a frame of a stack.
    const text = 'I have chlamydia\n    at least I think so';

    /** PostgreSQL quotes the row that fails a check, and the value that it can't cast. */
    const whileChecking = async (
      table: string,
      check: string,
      act: () => Promise<unknown>,
    ) => {
      const { pool } = world.clinic.context;
      await pool.query(
        `alter table ${table} add constraint fault check (${check}) not valid`,
      );
      await act();
      await pool.query(`alter table ${table} drop constraint fault`);
    };

    test.each([
      ['POST /journal', 'journal_entries', 'false'],
      ['POST /journal', 'journal_entries', 'text::integer > 0'],
      ['EVENT message:send', 'chat_messages', 'text::integer > 0'],
    ])(
      'leave out the text of %s when %s checks %s',
      async (call, table, check) => {
        const body = { ...rowFor(call).body, text };

        await whileChecking(table, check, () =>
          world.send(MEMBER, { call, body }),
        );

        expect(logs()).toContain('request failed');
        expect(foundIn(logs(), ['chlamydia', 'I think so'])).toEqual([]);
      },
    );

    test('leave out the address that asked for a code', async () => {
      await whileChecking('sign_in_codes', 'false', () =>
        world.send(SIGNED_OUT, rowFor('POST /auth/code')),
      );

      expect(logs()).toContain('request failed');
      expect(logs()).not.toContain(world.things.email);
    });
  });

  describe('of a refused mail', () => {
    const refuseMail = () =>
      jest
        .spyOn(world.clinic.mailbox, 'send')
        .mockImplementation(async ({ to, text }) => {
          const response = `550 <${to}> rejected: ${text}`;
          throw Object.assign(new Error(response), {
            code: 'EENVELOPE',
            response,
            rejected: [to],
          });
        });

    test('leave out the address and the code', async () => {
      const send = refuseMail();

      await world.send(SIGNED_OUT, rowFor('POST /auth/code'));

      const [{ to, text }] = send.mock.lastCall;
      expect(logs()).toContain('EENVELOPE');
      expect(foundIn(logs(), [to, `is ${codeIn(text)}`])).toEqual([]);
    });

    test('leave out the address when a job sent it', async () => {
      refuseMail();

      await world.send(COORDINATOR, rowFor('POST /thread/messages'));
      await letMinutesPass(10);

      expect(logs()).toContain('job failed');
      expect(logs()).not.toContain(DETAILS.email.words);
    });
  });

  test('of a failed charge leave out the card', async () => {
    jest
      .spyOn(world.clinic.gateway, 'charge')
      .mockRejectedValue(new Error(`No such card: ${DETAILS.cardToken.words}`));

    await world.send(MEMBER, rowFor('POST /holds/:hold/pay'));

    expect(logs()).toContain('gateway outcome unknown');
    expect(logs()).not.toContain(DETAILS.cardToken.words);
  });
});

describe('notifications and mail', () => {
  beforeEach(() => world.send(MEMBER, rowFor('PUT /device-token')));

  const wordsSent = () =>
    JSON.stringify([
      push.sent,
      world.clinic.mailbox.sent.map(({ to, ...mail }) => mail),
    ]);

  test.each([
    [PROVIDER, 'POST /appointments/:visit/cancel'],
    [COORDINATOR, 'POST /appointments/:visit/reschedule'],
    [PROVIDER, 'POST /schedule/hours'],
    [PROVIDER, 'PUT /appointments/:pastVisit/summary'],
    [COORDINATOR, 'POST /thread/messages'],
    [PROVIDER, 'POST /refills/:refill/decision'],
    [PROVIDER, 'PUT /charts/:member/action-items/:newId'],
  ])('hold no health detail after %s sends %s', async (who, call) => {
    const row = rowFor(call);

    await world.send(who, row);
    await letMinutesPass(10);

    expect([push.sent.length, world.clinic.mailbox.sent.length]).toEqual([
      1, 1,
    ]);
    expect(
      foundIn(wordsSent(), [...HEALTH_DETAILS, ...phrasesTypedIn(row)]),
    ).toEqual([]);
  });

  test('hold no health detail in a reminder', async () => {
    const row = rowFor('POST /holds/:hold/pay');

    await world.send(MEMBER, row);
    await letMinutesPass(5.5 * 24 * 60);

    expect(wordsSent()).toContain('You have a visit on Wednesday');
    expect(
      foundIn(wordsSent(), [...HEALTH_DETAILS, ...phrasesTypedIn(row)]),
    ).toEqual([]);
  });
});
