import { randomUUID } from 'node:crypto';
import { chartWriter } from '../../builders/chart';
import {
  decide,
  forward,
  ownThread,
  REFILL,
  reply,
  requestRefill,
  say,
} from '../../support/chat';
import { nextEvent, type Person } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let member: Person;
let tess: Person;
let prescriber: Person;

beforeEach(async () => {
  member = await clinic.member();
  tess = await clinic.coordinator();
  prescriber = await clinic.provider();
});

const forwardedRefill = async () => {
  const refill = await requestRefill(member);
  await forward(tess, refill, prescriber);
  return refill;
};

const moveToTexas = () =>
  clinic.db
    .updateTable('users')
    .set({ state: 'TX' })
    .where('id', '=', member.id)
    .execute();

const listed = async (status: string) =>
  (await tess.get('/refills', { status })).body.items;
const queueOf = async (provider: Person, status = 'sent_to_provider') =>
  (await provider.get('/refill-queue', { status })).body.items;

describe('requesting', () => {
  test('a repeated request makes one new refill', async () => {
    const clientId = randomUUID();

    await Promise.all([
      requestRefill(member, { clientId }),
      requestRefill(member, { clientId }),
    ]);

    expect(await listed('new')).toMatchObject([
      { ...REFILL, memberName: 'Noa' },
    ]);
  });

  test('a request needs a pharmacy', async () => {
    const answer = await say(member, '', {
      refill: { ...REFILL, pharmacy: ' ' },
    });

    expect(answer.body.message).toBe('Enter your pharmacy.');
  });

  test('a coordinator can’t request one in a member’s name', async () => {
    expect((await reply(tess, member, '', { refill: REFILL })).status).toBe(
      400,
    );
  });

  test('the usual prescriber is the latest of the member’s providers who prescribes', async () => {
    const counselor = await clinic.provider({ prescribes: false });
    await clinic.bookedVisit({
      member,
      provider: prescriber,
      startsInHours: 24,
    });
    await clinic.bookedVisit({
      member,
      provider: counselor,
      startsInHours: 48,
    });

    await requestRefill(member);

    expect(await listed('new')).toMatchObject([
      { usualPrescriberId: prescriber.id },
    ]);
  });
});

describe('forwarding', () => {
  test('moves the member’s card live', async () => {
    const update = nextEvent(await member.connect(), 'refill:update');

    await forwardedRefill();

    expect(await update).toMatchObject({
      status: 'sent_to_provider',
      provider: { shortName: 'Dr. Okafor' },
    });
  });

  test.each([
    ['doesn’t prescribe', { prescribes: false }],
    ['isn’t licensed in the member’s state', { licensedStates: ['CA'] }],
  ])('to a provider who %s is refused', async (_why, details) => {
    const answer = await forward(
      tess,
      await requestRefill(member),
      await clinic.provider(details),
    );

    expect(answer.body.message).toBe(
      'Choose a prescriber who is licensed in the member’s state.',
    );
  });

  test('shows the prescriber the member’s name, birth date and allergies', async () => {
    const chart = chartWriter(clinic.context, member.id, prescriber.id);
    await chart.record({ kind: 'allergy', title: 'Penicillin' });
    await chart.record({ kind: 'concern' });

    await forwardedRefill();

    expect(await queueOf(prescriber)).toMatchObject([
      {
        memberName: 'Noa',
        dateOfBirth: '2003-03-14',
        allergies: [{ title: 'Penicillin' }],
      },
    ]);
  });

  test('to someone else takes it from the first prescriber', async () => {
    const refill = await forwardedRefill();

    await forward(tess, refill, await clinic.provider());

    expect((await decide(prescriber, refill, 'approved')).status).toBe(404);
  });

  test('counts for that prescriber alone', async () => {
    await forwardedRefill();
    await forward(tess, await requestRefill(member), await clinic.provider());

    expect((await prescriber.get('/refill-queue/count')).body).toEqual({
      count: 1,
    });
  });
});

describe('deciding', () => {
  test('an approval shows on the member’s card', async () => {
    await decide(prescriber, await forwardedRefill(), 'approved');

    expect((await ownThread(member)).messages).toMatchObject([
      { refill: { status: 'approved' } },
    ]);
  });

  test('a decline needs a next step', async () => {
    const answer = await decide(
      prescriber,
      await forwardedRefill(),
      'declined',
      ' ',
    );

    expect(answer.body.fields).toEqual({
      note: 'Tell the member what to do next.',
    });
  });

  test('a decision can’t be reversed', async () => {
    const refill = await forwardedRefill();
    await decide(prescriber, refill, 'declined', 'Book a visit.');

    const answer = await decide(prescriber, refill, 'approved');

    expect(answer.body.message).toBe('This refill has already been declined.');
  });

  test('each change of status notifies the member once, even if repeated', async () => {
    const refill = await forwardedRefill();
    await forward(tess, refill, prescriber);

    await decide(prescriber, refill, 'approved');
    await decide(prescriber, refill, 'approved');

    expect(
      await clinic.db
        .selectFrom('notices')
        .select('subject')
        .where('userId', '=', member.id)
        .execute(),
    ).toEqual([
      { subject: { kind: 'refill_update' } },
      { subject: { kind: 'refill_update' } },
    ]);
  });

  test('is refused once the member has moved out of the prescriber’s states', async () => {
    const refill = await forwardedRefill();

    await moveToTexas();

    expect((await decide(prescriber, refill, 'approved')).body.code).toBe(
      'not_licensed',
    );
  });

  test('is not for coordinators', async () => {
    expect(
      (await decide(tess, await forwardedRefill(), 'approved')).status,
    ).toBe(404);
  });

  test('ends the prescriber’s sight of the member’s allergies', async () => {
    await decide(prescriber, await forwardedRefill(), 'approved');

    expect(await queueOf(prescriber, 'approved')).toMatchObject([
      { allergies: null },
    ]);
  });
});

describe('closing', () => {
  const close = refill => tess.post(`/refills/${refill.id}/close`);

  test('from a state with no prescriber tells the member where to turn', async () => {
    const texan = await clinic.member({ state: 'TX' });

    await close(await requestRefill(texan));

    expect((await ownThread(texan)).refills).toMatchObject([
      {
        status: 'declined',
        note: expect.stringContaining('Texas. Ask your pharmacy'),
      },
    ]);
  });

  test('after the member has moved away names no prescriber', async () => {
    const refill = await forwardedRefill();
    await moveToTexas();

    expect((await close(refill)).body).toMatchObject({
      status: 'declined',
      provider: null,
    });
  });

  test('is refused while a prescriber could decide', async () => {
    expect((await close(await requestRefill(member))).body.code).toBe(
      'has_prescriber',
    );
  });

  test('doesn’t undo an approval', async () => {
    const refill = await forwardedRefill();
    await decide(prescriber, refill, 'approved');
    await moveToTexas();

    expect((await close(refill)).body.code).toBe('already_decided');
  });
});
