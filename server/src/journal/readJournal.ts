import {
  type JournalEntry,
  MOOD_TREND_DAYS,
  type MoodPoint,
} from '@andante/contract/journal';
import { type Page, PAGE_SIZE, toPage } from '@andante/contract/paging';
import { addHours } from '@andante/contract/time';
import { sql } from 'kysely';
import { canSeeChart } from '../access';
import { openChart } from '../chart/openChart';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';

const MAX_MOOD_POINTS = 600;

/** Latest first. Every read starts here, so a provider's holds no trace of an unshared entry. */
const selectEntries = (db: Db, caller: Caller, memberId: string) =>
  db
    .selectFrom('journalEntries')
    .select(['id', 'mood', 'createdAt'])
    .where('memberId', '=', memberId)
    .where(canSeeChart(caller, 'journalEntries.memberId'))
    .$if(caller.id !== memberId, query =>
      query.where('sharedWithCareTeam', '=', true),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');

const withIsoTime = <Row extends { createdAt: Date }>({
  createdAt,
  ...row
}: Row) => ({ ...row, createdAt: createdAt.toISOString() });

export const listJournal = async (
  context: Context,
  caller: Caller,
  memberId: string,
  after?: string,
): Promise<Page<JournalEntry>> => {
  await openChart(context, caller, memberId, 'journal');

  const rows = await selectEntries(context.db, caller, memberId)
    .select(['text', 'sharedWithCareTeam'])
    .$if(after !== undefined, query =>
      query.where(
        sql`(created_at, id)`,
        '<',
        sql`(select created_at, id from journal_entries where member_id = ${memberId} and id = ${after})`,
      ),
    )
    .limit(PAGE_SIZE + 1)
    .execute();

  return toPage(rows.map(withIsoTime));
};

export const listMoods = async (
  context: Context,
  caller: Caller,
  memberId: string,
): Promise<MoodPoint[]> => {
  await openChart(context, caller, memberId, 'journal');

  // A day to spare, since the trend's first day begins in the phone's zone.
  const since = addHours(context.clock.now(), -24 * (MOOD_TREND_DAYS + 1));
  const rows = await selectEntries(context.db, caller, memberId)
    .where('createdAt', '>=', since)
    .limit(MAX_MOOD_POINTS)
    .execute();

  return rows.map(withIsoTime);
};
