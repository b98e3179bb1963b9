import { addMinutes } from '@andante/contract/time';
import fc from 'fast-check';
import { at, cancel, hold, move, pay } from '../../support/booking';
import { moneyFaults } from '../../support/moneyFaults';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

const step = fc.record({
  act: fc.constantFrom(
    'hold',
    'book',
    'book',
    'pay',
    'release',
    'move',
    'cancel',
    'wait',
    'sweep',
    'gateway',
  ),
  member: fc.nat(3),
  provider: fc.nat(1),
  quarterHours: fc.nat(7),
  minutes: fc.constantFrom(1, 3, 11, 45),
  behavior: fc.constantFrom(
    'works',
    'works',
    'declines',
    'loses_reply',
    'is_down',
  ),
});

const openStage = async () => {
  // Free changes for the contested times end an hour from now, so steps fall on both sides.
  clinic.clock.set(at('09:00', '2027-01-07'));
  const members = await Promise.all(
    [0, 1, 2, 3].map(() => clinic.memberWithCard()),
  );
  const providers = await Promise.all(
    [0, 1].map(() => clinic.provider({ hours: {} })),
  );
  const latest = new Map();

  return async ({ act, quarterHours, minutes, behavior, ...who }) => {
    const [member, provider] = [members[who.member], providers[who.provider]];
    const start = addMinutes(at('10:00'), quarterHours * 15).toISOString();
    const visit = latest.get(member);
    const holdTime = async () => {
      const reply = await hold(member, provider, start);
      latest.set(member, reply.status === 200 ? reply.body : visit);
      return reply;
    };

    const acts = {
      hold: holdTime,
      book: () =>
        holdTime().then(held =>
          held.status === 200 ? pay(member, held.body) : held,
        ),
      pay: () => visit && pay(member, visit),
      release: () => visit && member.delete(`/holds/${visit.id}`),
      move: () => visit && move(member, visit, provider, start),
      cancel: () => visit && cancel(member, visit, { acceptsNoRefund: true }),
      wait: () => clinic.clock.advance({ minutes }),
      sweep: clinic.sweep,
      gateway: () => {
        clinic.gateway.behavior = behavior;
      },
    };
    return acts[act]();
  };
};

test('no mix of holds, payments, timeouts, moves and cancellations double-books or loses money', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), {
        minLength: 20,
        maxLength: 30,
      }),
      async rounds => {
        const play = await openStage();
        for (const racingSteps of rounds) {
          const replies = await Promise.all(racingSteps.map(play));
          expect(replies.map(reply => reply?.status)).not.toContain(500);
        }

        clinic.gateway.behavior = 'works';
        clinic.clock.advance({ minutes: 1 });
        await clinic.sweep();

        expect(await moneyFaults(clinic.db, clinic.gateway.ledger)).toEqual([]);
      },
    ),
    { seed: 20270107, numRuns: 12, endOnFailure: true },
  ));
