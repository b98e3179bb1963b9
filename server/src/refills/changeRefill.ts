import {
  type DecisionInput,
  type Refill,
  UNDECIDED_STATUSES,
} from '@andante/contract/refills';
import { STATE_NAMES } from '@andante/contract/states';
import type { NotNull, Updateable } from 'kysely';
import { canSeeRefill } from '../access';
import { audit } from '../audit';
import { threadRooms } from '../chat/threadRooms';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import type { Tables } from '../database/tables';
import { afterCommit, transact } from '../database/transact';
import { conflict, invalidField, notFound } from '../errors';
import { notify } from '../notices/notify';
import { announceChange, userRoom } from '../realtime/rooms';
import { rereadRefill } from './selectRefills';

const lockRefill = (tx: Tx, caller: Caller, refillId: string) =>
  tx
    .selectFrom('refillRequests')
    .innerJoin('users', 'users.id', 'memberId')
    .select(['refillRequests.id', 'memberId', 'status', 'providerId', 'state'])
    .where('refillRequests.id', '=', refillId)
    .where(canSeeRefill(caller))
    .$narrowType<{ state: NotNull }>()
    .forNoKeyUpdate('refillRequests')
    .executeTakeFirstOrThrow(notFound);

type LockedRefill = Awaited<ReturnType<typeof lockRefill>>;

/** The contract's `canPrescribeIn`, as a query. */
const selectPrescribers = (tx: Tx, state: string) =>
  tx
    .selectFrom('providers')
    .innerJoin('users', 'users.id', 'userId')
    .select('userId')
    .where('deletedAt', 'is', null)
    .where('prescribes', '=', true)
    .where(eb => eb(eb.val(state), '=', eb.fn.any('licensedStates')));

const mayDecide = async (tx: Tx, providerId: string, state: string) => {
  const prescriber = await selectPrescribers(tx, state)
    .where('userId', '=', providerId)
    .executeTakeFirst();

  return prescriber !== undefined;
};

const saveChange = async (
  { io, clock }: Context,
  tx: Tx,
  caller: Caller,
  before: LockedRefill,
  change: Updateable<Tables['refillRequests']>,
): Promise<Refill> => {
  if (!UNDECIDED_STATUSES.includes(before.status)) {
    throw conflict(
      'already_decided',
      `This refill has already been ${before.status}.`,
    );
  }

  const now = clock.now();
  await tx
    .updateTable('refillRequests')
    .set({ ...change, updatedAt: now })
    .where('id', '=', before.id)
    .execute();
  await audit(tx, caller, {
    action: 'write',
    subject: 'refills',
    memberIds: [before.memberId],
    at: now,
  });
  await notify(tx, before.memberId, { kind: 'refill_update' }, now);

  const refill = await rereadRefill(tx, before.id);
  const providerRooms = [before.providerId, refill.provider?.id].flatMap(id =>
    id ? userRoom(id) : [],
  );
  afterCommit(tx, () => {
    io.to(threadRooms(refill.memberId)).emit('refill:update', refill);
    announceChange(io, ['refills'], providerRooms);
  });
  return refill;
};

/** Until it is decided, a refill can be sent on to someone else. Safe to repeat. */
export const forwardRefill = (
  context: Context,
  caller: Caller,
  refillId: string,
  providerId: string,
): Promise<Refill> =>
  transact(context.db, async tx => {
    const refill = await lockRefill(tx, caller, refillId);
    if (refill.providerId === providerId) {
      return rereadRefill(tx, refillId);
    }
    if (!(await mayDecide(tx, providerId, refill.state))) {
      throw invalidField(
        'providerId',
        'Choose a prescriber who is licensed in the member’s state.',
      );
    }

    await notify(
      tx,
      providerId,
      { kind: 'refill_update' },
      context.clock.now(),
    );
    return saveChange(context, tx, caller, refill, {
      status: 'sent_to_provider',
      providerId,
    });
  });

/** Safe to repeat. */
export const decideRefill = (
  context: Context,
  caller: Caller,
  refillId: string,
  decision: DecisionInput,
): Promise<Refill> =>
  transact(context.db, async tx => {
    const refill = await lockRefill(tx, caller, refillId);
    if (refill.status === decision.status) {
      return rereadRefill(tx, refillId);
    }
    // The member may have moved since it was forwarded.
    if (!(await mayDecide(tx, caller.id, refill.state))) {
      throw conflict(
        'not_licensed',
        'You can’t prescribe in this member’s state. Ask a coordinator to send it to someone who can.',
      );
    }

    return saveChange(context, tx, caller, refill, decision);
  });

/** Ends a request that nobody at the clinic may decide. Safe to repeat. */
export const closeRefill = (
  context: Context,
  caller: Caller,
  refillId: string,
): Promise<Refill> =>
  transact(context.db, async tx => {
    const refill = await lockRefill(tx, caller, refillId);
    if (refill.status === 'declined') {
      return rereadRefill(tx, refillId);
    }

    const stateName = STATE_NAMES[refill.state];
    if (await selectPrescribers(tx, refill.state).executeTakeFirst()) {
      throw conflict(
        'has_prescriber',
        `A prescriber here is licensed in ${stateName}. Send the request to them.`,
      );
    }

    return saveChange(context, tx, caller, refill, {
      status: 'declined',
      providerId: null,
      note: `No prescriber here is licensed in ${stateName}. Ask your pharmacy or a local clinic, or message us about other options.`,
    });
  });
