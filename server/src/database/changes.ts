import { sql } from 'kysely';
import type { Db } from './connect';

export interface Changes {
  /** Names every transaction that had committed. Ids alone can't, as they commit out of order. */
  snapshot: string;
  isCatalogChanged: boolean;
  /** The providers whose calendars changed. */
  providerIds: string[];
}

/** What has been committed since an earlier snapshot. Triggers note it, so no writer can forget to. */
export const changesSince = async (
  db: Db,
  snapshot: string | null,
): Promise<Changes> => {
  const { rows } = await sql<{ snapshot: string; ids: (string | null)[] }>`
    select pg_current_snapshot() as snapshot, array(
      select distinct provider_id from changes
      where transaction_id between pg_snapshot_xmin(${snapshot}) and pg_snapshot_xmax(pg_current_snapshot())
        and not pg_visible_in_snapshot(transaction_id, ${snapshot})
    ) as ids`.execute(db);
  const [found] = rows;

  return {
    snapshot: found.snapshot,
    isCatalogChanged: found.ids.includes(null),
    providerIds: found.ids.filter(id => id !== null),
  };
};

/** No copy in memory lives long enough to need them. */
export const forgetOldChanges = async ({ db }: { db: Db }): Promise<void> => {
  await sql`delete from changes where made_at < now() - interval '1 day'`.execute(
    db,
  );
};
