import {
  ARRIVE_EARLY_MINUTES,
  canAnnounceDelay,
  canArrive,
  DELAY_NOTICE_HOURS,
} from '@andante/contract/punctuality';
import type { Visit } from '@andante/contract/visits';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import { transact } from '../database/transact';
import { conflict } from '../errors';
import { notify } from '../notices/notify';
import { lockVisit } from '../visits/lockVisit';
import { updateVisit } from '../visits/updateVisit';

/** Zero minutes means on time after all. Safe to repeat. */
export const announceDelay = (
  context: Context,
  provider: Caller,
  visitId: string,
  delayMinutes: number,
): Promise<Visit> =>
  transact(context.db, async tx => {
    const now = context.clock.now();
    const visit = await lockVisit(tx, provider, visitId);
    if (!canAnnounceDelay(visit, now)) {
      throw conflict(
        'not_delayable',
        `You can announce a delay from ${DELAY_NOTICE_HOURS} hours before a visit until it begins.`,
      );
    }
    if (visit.delayMinutes === delayMinutes) {
      return visit;
    }

    await updateVisit(context, tx, visit, { delayMinutes });
    await audit(tx, provider, {
      action: 'write',
      subject: 'bookings',
      memberIds: [visit.member.id],
      at: now,
    });
    await notify(tx, visit.member.id, { kind: 'visit_changed', visitId }, now);

    return { ...visit, delayMinutes };
  });

/** "I'm here". A repeat keeps the first time. */
export const arrive = (
  context: Context,
  member: Caller,
  visitId: string,
): Promise<Visit> =>
  transact(context.db, async tx => {
    const now = context.clock.now();
    const visit = await lockVisit(tx, member, visitId);
    if (!canArrive(visit, now)) {
      throw conflict(
        'not_arrivable',
        `You can say you’re here from ${ARRIVE_EARLY_MINUTES} minutes before an in-person visit until it begins.`,
      );
    }
    if (visit.arrivedAt) {
      return visit;
    }

    await updateVisit(context, tx, visit, { arrivedAt: now });

    return { ...visit, arrivedAt: now.toISOString() };
  });
