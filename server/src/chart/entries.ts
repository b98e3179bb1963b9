import {
  type ChartEntryParams,
  UNSAVED_VERSION,
} from '@andante/contract/chart';
import { MAX_ACTION_ITEMS, MAX_GOALS } from '@andante/contract/plan';
import { MAX_RECORDS } from '@andante/contract/records';
import type { Caller } from '../context';
import type { Tx } from '../database/connect';
import { conflict, notFound } from '../errors';
import { providerIn, retractedBy } from './authors';

/* The checks that records, goals and action items share. Call them inside `changeChart`. */

const LIMITS = {
  healthRecords: { most: MAX_RECORDS, name: 'records' },
  goals: { most: MAX_GOALS, name: 'goals' },
  actionItems: { most: MAX_ACTION_ITEMS, name: 'action items' },
};
type EntryTable = keyof typeof LIMITS;

/** An entry, at the version that the provider was looking at. */
export type SeenEntry = ChartEntryParams & { version: number };

const findEntry = async (tx: Tx, table: EntryTable, seen: SeenEntry) => {
  const saved = await tx
    .selectFrom(table)
    .select(['memberId', 'version', 'retractedAt'])
    .select(providerIn('updatedBy').as('editor'))
    .where('id', '=', seen.id)
    .executeTakeFirst();

  if (saved && saved.memberId !== seen.memberId) {
    throw notFound();
  }
  return saved;
};

type SavedEntry = NonNullable<Awaited<ReturnType<typeof findEntry>>>;

const requireLatest = (caller: Caller, saved: SavedEntry, seen: SeenEntry) => {
  const isOwnChange = saved.editor.id === caller.id;
  const who = isOwnChange ? 'You' : saved.editor.shortName;
  if (saved.retractedAt) {
    throw conflict('entry_deleted', `${who} deleted this, so it can’t change.`);
  }

  // A save whose reply was lost comes again, one version behind.
  const isRepeat = isOwnChange && saved.version === seen.version + 1;
  if (saved.version !== seen.version && !isRepeat) {
    throw conflict(
      'entry_changed',
      `${who} changed this while you had it open. Nothing was overwritten.`,
    );
  }
};

const requireRoom = async (tx: Tx, table: EntryTable, memberId: string) => {
  const { most, name } = LIMITS[table];
  const entries = await tx
    .selectFrom(table)
    .select('id')
    .where('memberId', '=', memberId)
    .where('retractedAt', 'is', null)
    .execute();

  if (entries.length >= most) {
    throw conflict(
      'chart_full',
      `A chart holds up to ${most} ${name}. Delete one that is no longer needed.`,
    );
  }
};

/** Refuses a save that would overwrite a colleague's or overfill the chart, and says whether it adds an entry. */
export const checkSave = async (
  tx: Tx,
  caller: Caller,
  table: EntryTable,
  seen: SeenEntry,
): Promise<{ isNew: boolean }> => {
  const saved = await findEntry(tx, table, seen);
  if (saved) {
    requireLatest(caller, saved, seen);
    return { isNew: false };
  }

  if (seen.version !== UNSAVED_VERSION) {
    throw notFound();
  }
  await requireRoom(tx, table, seen.memberId);
  return { isNew: true };
};

/** Takes an entry out of the app and keeps it in the database. */
export const retractEntry = async (
  tx: Tx,
  caller: Caller,
  table: EntryTable,
  seen: SeenEntry,
  now: Date,
): Promise<void> => {
  const saved = await findEntry(tx, table, seen);
  if (!saved) {
    throw notFound();
  }
  if (saved.retractedAt) {
    return;
  }

  requireLatest(caller, saved, seen);
  await tx
    .updateTable(table)
    .set(retractedBy(caller.id, now))
    .where('id', '=', seen.id)
    .execute();
};
