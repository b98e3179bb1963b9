import type { RescheduleInput } from '@andante/contract/booking';
import { minutesBetween } from '@andante/contract/time';
import {
  isAlreadyThere,
  isFreeChangeFor,
  isWaiting,
} from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { lookForOpenings } from '../alerts/matchAlerts';
import { findService } from '../catalog/findService';
import type { Caller, Context } from '../context';
import { afterCommit, transact } from '../database/transact';
import { conflict } from '../errors';
import { scheduleReminders } from '../notices/reminders';
import { announceVisit } from '../visits/announceVisit';
import { lockVisit } from '../visits/lockVisit';
import { claimTime } from './claimTime';
import { findLiveHold, stillConfirming } from './liveHold';
import { recordChange } from './recordChange';
import { recordWaiver } from './waiveFee';

/** Moves the same row with its payment, so the old time is kept unless the new one is had. Safe to repeat. */
export const rescheduleVisit = (
  context: Context,
  caller: Caller,
  visitId: string,
  input: RescheduleInput,
): Promise<Visit> =>
  transact(context.db, async tx => {
    const now = context.clock.now();
    const visit = await lockVisit(tx, caller, visitId);
    const memberId = visit.member.id;
    if (!isWaiting(visit)) {
      throw conflict('not_movable', 'This visit can’t be moved now.');
    }
    if (isAlreadyThere(visit, input)) {
      return visit;
    }

    const isFree = isFreeChangeFor(caller, visit, now);
    if (!isFree && caller.role === 'member') {
      throw conflict(
        'too_late_to_move',
        'Free changes have ended. Message your coordinator about moving this visit.',
      );
    }
    if ((await findLiveHold(tx, memberId, now))?.isBeingPaid) {
      throw stillConfirming();
    }

    const service = await findService(tx, {
      serviceId: visit.service.id,
      mode: input.mode,
    });
    const durationMin = minutesBetween(visit.start, visit.end);
    const time = await claimTime(
      tx,
      {
        ...input,
        memberId,
        serviceId: service.id,
        durationMin,
        movingVisitId: visitId,
      },
      now,
    );
    const isWaived =
      !isFree &&
      (await recordWaiver(tx, caller, visitId, input.waiveReason, now));

    await tx
      .updateTable('appointments')
      .set({
        ...time,
        status: 'booked',
        delayMinutes: 0,
        arrivedAt: null,
        nonRefundable: !isFree && !isWaived,
        changeUnseenSince: caller.role === 'member' ? null : now,
      })
      .where('id', '=', visitId)
      .execute();
    await tx
      .deleteFrom('openingAlerts')
      .where('movingVisitId', '=', visitId)
      .execute();

    await lookForOpenings(tx, visit.provider.id, now);
    await scheduleReminders(
      tx,
      { id: visitId, start: time.startsAt.toISOString() },
      now,
    );
    if (time.providerId !== visit.provider.id) {
      afterCommit(tx, () => announceVisit(context, visit));
    }
    return recordChange(context, tx, caller, visitId, 'moved');
  });
