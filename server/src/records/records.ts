import type { ChartEntryParams } from '@andante/contract/chart';
import {
  type HealthRecord,
  isOngoingKind,
  type RecordInput,
} from '@andante/contract/records';
import { sql } from 'kysely';
import { canSeeChart } from '../access';
import { changedBy, ENTRY_COLUMNS, writtenBy } from '../chart/authors';
import { checkSave, retractEntry, type SeenEntry } from '../chart/entries';
import { changeChart, openChart } from '../chart/openChart';
import type { Caller, Context } from '../context';

/** All of a member's records, latest first. */
export const listRecords = async (
  context: Context,
  caller: Caller,
  memberId: string,
): Promise<HealthRecord[]> => {
  await openChart(context, caller, memberId, 'records');

  const rows = await context.db
    .selectFrom('healthRecords')
    .select(ENTRY_COLUMNS)
    .select(['kind', 'title', 'plainSummary', 'date', 'severity', 'status'])
    .select(['createdAt', 'updatedAt'])
    .where('memberId', '=', memberId)
    .where('retractedAt', 'is', null)
    .where(canSeeChart(caller, 'healthRecords.memberId'))
    .orderBy(sql`coalesce(date, created_at::date)`, 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('title')
    .execute();

  return rows.map(row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
};

const fitToKind = (record: Omit<RecordInput, 'version'>) =>
  isOngoingKind(record.kind)
    ? { ...record, status: record.status ?? 'active' }
    : { ...record, severity: null, status: null };

export const saveRecord = (
  context: Context,
  caller: Caller,
  entry: ChartEntryParams,
  { version, ...record }: RecordInput,
): Promise<void> =>
  changeChart(context, caller, entry.memberId, 'records', async (tx, now) => {
    const content = fitToKind(record);
    const seen = { ...entry, version };
    const { isNew } = await checkSave(tx, caller, 'healthRecords', seen);

    if (isNew) {
      return tx
        .insertInto('healthRecords')
        .values({ ...entry, ...content, ...writtenBy(caller.id, now) })
        .execute();
    }
    return tx
      .updateTable('healthRecords')
      .set({ ...content, ...changedBy(caller.id, now) })
      .where('id', '=', entry.id)
      .execute();
  });

export const retractRecord = (
  context: Context,
  caller: Caller,
  seen: SeenEntry,
): Promise<void> =>
  changeChart(context, caller, seen.memberId, 'records', (tx, now) =>
    retractEntry(tx, caller, 'healthRecords', seen, now),
  );
