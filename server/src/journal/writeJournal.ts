import {
  canChangeEntry,
  JOURNAL_EDIT_HOURS,
  type JournalContent,
  type JournalEntry,
} from '@andante/contract/journal';
import { careTeamRooms } from '../chart/careTeamRooms';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { afterCommit, transact } from '../database/transact';
import { conflict, notFound } from '../errors';
import { countTry } from '../limits';
import { announceChange, userRoom } from '../realtime/rooms';
import { lockMember } from '../visits/lockVisit';

const NEW_ENTRIES = { name: 'journal', times: 60, minutes: 10 };

/** Runs a member's change. `change` says whether the care team can see it; if not, they hear nothing. */
const changeJournal = (
  { db, clock, io }: Context,
  caller: Caller,
  change: (tx: Tx, now: Date) => Promise<{ showsToTeam: boolean }>,
): Promise<void> =>
  transact(db, async tx => {
    await lockMember(tx, caller.id);
    const { showsToTeam } = await change(tx, clock.now());

    const team = showsToTeam ? await careTeamRooms(tx, caller.id) : [];
    const rooms = [userRoom(caller.id), ...team];
    afterCommit(tx, () => {
      announceChange(io, ['journal', 'entries', caller.id], rooms);
      announceChange(io, ['journal', 'moods', caller.id], rooms);
    });
  });

const findOwnEntry = (tx: Tx, caller: Caller, id: string) =>
  tx
    .selectFrom('journalEntries')
    .selectAll()
    .where('memberId', '=', caller.id)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

const requireChangeable = (createdAt: Date, now: Date) => {
  if (!canChangeEntry(createdAt, now)) {
    throw conflict(
      'entry_locked',
      `An entry can be edited or deleted only in its first ${JOURNAL_EDIT_HOURS} hours.`,
    );
  }
};

/** A repeat changes nothing, even after the entry was edited, unshared or deleted. */
export const addEntry = async (
  context: Context,
  caller: Caller,
  entry: JournalEntry,
): Promise<void> => {
  await countTry(context, NEW_ENTRIES, caller.id);

  await changeJournal(context, caller, async (tx, now) => {
    const wasDeleted = await tx
      .selectFrom('deletedJournalEntries')
      .select('id')
      .where('memberId', '=', caller.id)
      .where('id', '=', entry.id)
      .executeTakeFirst();
    if (wasDeleted) {
      return { showsToTeam: false };
    }

    // A phone's clock can run ahead.
    const createdAt = new Date(
      Math.min(Date.parse(entry.createdAt), now.getTime()),
    );
    const added = await tx
      .insertInto('journalEntries')
      .values({ ...entry, memberId: caller.id, createdAt, updatedAt: now })
      .onConflict(repeat => repeat.doNothing())
      .returning('sharedWithCareTeam')
      .executeTakeFirst();
    return { showsToTeam: added?.sharedWithCareTeam ?? false };
  });
};

export const editEntry = (
  context: Context,
  caller: Caller,
  id: string,
  { text, mood }: JournalContent,
): Promise<void> =>
  changeJournal(context, caller, async (tx, now) => {
    const entry = await findOwnEntry(tx, caller, id);
    const isRepeat = entry.text === text && entry.mood === mood;
    if (isRepeat) {
      return { showsToTeam: false };
    }

    requireChangeable(entry.createdAt, now);
    await tx
      .updateTable('journalEntries')
      .set({ text, mood, updatedAt: now })
      .where('memberId', '=', caller.id)
      .where('id', '=', id)
      .execute();
    return { showsToTeam: entry.sharedWithCareTeam };
  });

export const setSharing = (
  context: Context,
  caller: Caller,
  id: string,
  sharedWithCareTeam: boolean,
): Promise<void> =>
  changeJournal(context, caller, async tx => {
    const entry = await findOwnEntry(tx, caller, id);

    await tx
      .updateTable('journalEntries')
      .set({ sharedWithCareTeam })
      .where('memberId', '=', caller.id)
      .where('id', '=', id)
      .execute();
    return { showsToTeam: entry.sharedWithCareTeam !== sharedWithCareTeam };
  });

export const deleteEntry = (
  context: Context,
  caller: Caller,
  id: string,
): Promise<void> =>
  changeJournal(context, caller, async (tx, now) => {
    const entry = await findOwnEntry(tx, caller, id);
    requireChangeable(entry.createdAt, now);

    await tx
      .deleteFrom('journalEntries')
      .where('memberId', '=', caller.id)
      .where('id', '=', id)
      .execute();
    await tx
      .insertInto('deletedJournalEntries')
      .values({ memberId: caller.id, id })
      .execute();
    return { showsToTeam: entry.sharedWithCareTeam };
  });
