import { requireChart } from '../access';
import { audit } from '../audit';
import type { AuditSubject } from '../auth/tables';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { afterCommit, transact } from '../database/transact';
import { announceChange, userRoom } from '../realtime/rooms';
import type { SocketServer } from '../realtime/socketServer';
import { lockMember } from '../visits/lockVisit';
import { careTeamRooms } from './careTeamRooms';

/** Comes before each read of a chart: 404 if it is out of reach, and otherwise a line in the audit log. */
export const openChart = async (
  { db, clock }: Context,
  caller: Caller,
  memberId: string,
  subject: AuditSubject,
): Promise<void> => {
  if (caller.role === 'member' && caller.id === memberId) {
    return;
  }

  await requireChart(db, caller, memberId);
  await audit(db, caller, {
    action: 'read',
    subject,
    memberIds: [memberId],
    at: clock.now(),
  });
};

type ChartPart = 'records' | 'plan' | 'cautions';

const announceChart = (
  io: SocketServer,
  memberId: string,
  part: ChartPart,
  team: string[],
) => {
  const readers = part === 'cautions' ? team : [userRoom(memberId), ...team];
  announceChange(io, [part, memberId], readers);

  // A visit's brief and a refill show allergies too.
  if (part === 'records') {
    announceChange(io, ['visits'], team);
    announceChange(io, ['refills'], team);
  }
};

/** Runs a provider's change to one part of a chart, one at a time, then audits and announces it. */
export const changeChart = (
  { db, clock, io }: Context,
  caller: Caller,
  memberId: string,
  subject: ChartPart,
  change: (tx: Tx, now: Date) => Promise<unknown>,
): Promise<void> =>
  transact(db, async tx => {
    const now = clock.now();
    await requireChart(tx, caller, memberId);
    await lockMember(tx, memberId);

    await change(tx, now);
    await audit(tx, caller, {
      action: 'write',
      subject,
      memberIds: [memberId],
      at: now,
    });

    const team = await careTeamRooms(tx, memberId);
    afterCommit(tx, () => announceChart(io, memberId, subject, team));
  });
