import { z } from 'zod';
import type { Context } from '../context';
import type { Db, Tx } from '../database/connect';
import { afterCommit, transact } from '../database/transact';
import { enqueue, type Job } from '../jobs/queue';
import { notify } from '../notices/notify';
import { announceChange, userRoom } from '../realtime/rooms';
import { findFirstOpening } from '../slots/findSlots';

const alertsFor = (db: Db, providerId: string, now: Date) =>
  db
    .selectFrom('openingAlerts')
    .innerJoin('services', 'services.id', 'serviceId')
    .innerJoin('providers', join => join.on('userId', '=', providerId))
    .selectAll('openingAlerts')
    .where('offered', '=', true)
    .where('lapsesAt', '>', now)
    .where(eb => eb('serviceId', '=', eb.fn.any('serviceIds')))
    .where(eb => eb('providerId', 'is', null).or('providerId', '=', providerId))
    .orderBy('createdAt')
    .execute();

type Alert = Awaited<ReturnType<typeof alertsFor>>[number];

const matchAlert = async (
  context: Context,
  alert: Alert,
  providerId: string,
) => {
  const { db, io, clock } = context;
  const now = clock.now();
  const { memberId, serviceId, mode, state, zone, movingVisitId } = alert;
  const search = {
    memberId,
    serviceId,
    mode,
    state,
    zone,
    providerId,
    from: alert.firstDay,
    to: alert.lastDay,
    locationId: alert.locationId ?? undefined,
    movingVisitId: movingVisitId ?? undefined,
  };

  const opening = await findFirstOpening(context, search);
  if (
    !opening ||
    (alert.earlierThan && new Date(opening.start) >= alert.earlierThan)
  ) {
    return;
  }

  await transact(db, async tx => {
    const spent = await tx
      .deleteFrom('openingAlerts')
      .where('id', '=', alert.id)
      .returning('id')
      .executeTakeFirst();
    if (spent) {
      await notify(
        tx,
        memberId,
        { kind: 'opening', serviceId, opening, state, movingVisitId },
        now,
      );
      afterCommit(tx, () =>
        announceChange(io, ['alerts'], [userRoom(memberId)]),
      );
    }
  });
};

export const matchAlerts: Job<{ providerId: string }> = {
  name: 'matchAlerts',
  payload: z.object({ providerId: z.string() }),
  run: async (context, { providerId }) => {
    for (const alert of await alertsFor(
      context.db,
      providerId,
      context.clock.now(),
    )) {
      await matchAlert(context, alert, providerId);
    }
  },
};

/** Call it in any transaction that may free some of a provider's time. */
export const lookForOpenings = (
  tx: Tx,
  providerId: string,
  now: Date,
): Promise<void> => enqueue(tx, matchAlerts, { providerId }, { runAt: now });
