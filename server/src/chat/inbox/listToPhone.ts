import type { VisitToPhone } from '@andante/contract/inbox';
import { type Page, PAGE_SIZE, toPage } from '@andante/contract/paging';
import { sql } from 'kysely';
import { canSeeBooking } from '../../access';
import { audit } from '../../audit';
import type { Caller, Context } from '../../context';
import { selectVisits, toVisit } from '../../visits/selectVisits';

/** Visits that staff changed and whose members haven't seen it, soonest first. */
export const listToPhone = async (
  { db, clock }: Context,
  caller: Caller,
  after?: string,
): Promise<Page<VisitToPhone>> => {
  const rows = await selectVisits(db)
    .select(eb =>
      eb
        .selectFrom('users')
        .select('phone')
        .whereRef('users.id', '=', 'appointments.memberId')
        .as('phone'),
    )
    .where('changeUnseenSince', 'is not', null)
    .where(canSeeBooking(caller))
    .$if(after !== undefined, query =>
      query.where(
        sql`(starts_at, id)`,
        '>',
        sql`(select starts_at, id from appointments where id = ${after})`,
      ),
    )
    .orderBy('startsAt')
    .orderBy('appointments.id')
    .limit(PAGE_SIZE + 1)
    .execute();

  const page = toPage(
    rows.map(row => ({
      ...toVisit(row),
      phone: row.phone,
    })),
  );
  await audit(db, caller, {
    action: 'read',
    subject: 'bookings',
    memberIds: page.items.map(visit => visit.member.id),
    at: clock.now(),
  });
  return page;
};
