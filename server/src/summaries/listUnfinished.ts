import { type Page, PAGE_SIZE, toPage } from '@andante/contract/paging';
import type { UnfinishedSummary } from '@andante/contract/summaries';
import { sql, type SqlBool } from 'kysely';
import { canSeeBooking } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import { selectVisits, toVisit } from '../visits/selectVisits';

/** A provider's past visits whose summary, or a correction to it, is yet to be sent. Oldest first. */
export const listUnfinished = async (
  { db, clock }: Context,
  provider: Caller,
  after?: string,
): Promise<Page<UnfinishedSummary>> => {
  const now = clock.now();

  const rows = await selectVisits(db)
    .select(
      sql<boolean>`exists (select from visit_notes where appointment_id = appointments.id)`.as(
        'hasDraft',
      ),
    )
    .where(canSeeBooking(provider))
    .where(
      sql<SqlBool>`(status = 'completed' or (status = 'in_progress' and ends_at < ${now}))`,
    )
    .where('isSummarySent', '=', false)
    .$if(after !== undefined, query =>
      query.where(
        sql`(starts_at, id)`,
        '>',
        sql`(select starts_at, id from appointments where id = ${after} and provider_id = ${provider.id})`,
      ),
    )
    .orderBy('startsAt')
    .orderBy('appointments.id')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = toPage(
    rows.map(row => ({ ...toVisit(row), hasDraft: row.hasDraft })),
  );

  await audit(db, provider, {
    action: 'read',
    subject: 'bookings',
    memberIds: page.items.map(visit => visit.member.id),
    at: now,
  });
  return page;
};
