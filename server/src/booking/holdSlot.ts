import { ageOn } from '@andante/contract/age';
import { HOLD_MINUTES, type HoldInput } from '@andante/contract/booking';
import { addMinutes, dayIn } from '@andante/contract/time';
import type { Visit } from '@andante/contract/visits';
import { memberActedFor } from '../access';
import { audit } from '../audit';
import { findService } from '../catalog/findService';
import type { Caller, Context } from '../context';
import { transact } from '../database/transact';
import { conflict } from '../errors';
import { lockMember } from '../visits/lockVisit';
import { findVisit } from '../visits/readVisits';
import { claimTime } from './claimTime';
import { findLiveHold, stillConfirming } from './liveHold';

/** Keeps a time for a member while they pay, in place of any hold that they had. */
export const holdSlot = async (
  { db, clock }: Context,
  caller: Caller,
  input: HoldInput,
): Promise<Visit> => {
  const now = clock.now();
  const memberId = await memberActedFor(db, caller, input.memberId);
  const service = await findService(db, input);

  return transact(db, async tx => {
    const member = await lockMember(tx, memberId);
    if (
      !member.dateOfBirth ||
      ageOn(member.dateOfBirth, dayIn(now, member.timezone)) < service.minAge
    ) {
      throw conflict(
        'too_young',
        `This visit is for ages ${service.minAge} and up. Your coordinator can help you find the right care.`,
      );
    }

    const earlier = await findLiveHold(tx, memberId, now);
    if (earlier?.clientKey === input.clientKey) {
      return findVisit(tx, caller, earlier.id);
    }
    if (earlier?.isBeingPaid) {
      throw stillConfirming();
    }

    const time = await claimTime(
      tx,
      { ...input, memberId, durationMin: service.durationMin },
      now,
    );
    const hold = await tx
      .insertInto('appointments')
      .values({
        ...time,
        memberId,
        serviceId: service.id,
        priceCents: service.priceCents,
        status: 'held',
        clientKey: input.clientKey,
        holdExpiresAt: addMinutes(now, HOLD_MINUTES),
        followUpOf:
          input.followUpOf &&
          tx
            .selectFrom('appointments')
            .select('id')
            .where('id', '=', input.followUpOf)
            .where('memberId', '=', memberId),
        createdBy: caller.id,
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();

    await audit(tx, caller, {
      action: 'write',
      subject: 'bookings',
      memberIds: [memberId],
      at: now,
    });
    return findVisit(tx, caller, hold.id);
  });
};
