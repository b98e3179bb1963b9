import {
  type AfterVisit,
  type VisitOutline,
  visitOutlineSchema,
} from '@andante/contract/summaries';
import { canSeeVisitContent } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { notFound } from '../errors';
import { topicsOf } from '../preparation/readTopics';
import {
  selectReadableVisit,
  selectVisitContent,
} from '../preparation/visitContent';
import { selectVisits, toVisit } from '../visits/selectVisits';

const sentSummaryOf = async (db: Db, visitId: string) => {
  const row = await db
    .selectFrom('visitSummaries')
    .select(['content', 'sentAt', 'isCorrected'])
    .where('appointmentId', '=', visitId)
    .executeTakeFirst();
  if (!row) {
    return null;
  }

  const { content, sentAt, isCorrected } = row;
  return { ...content, sentAt: sentAt.toISOString(), isCorrected };
};

const bookedFollowUpOf = async (
  db: Db,
  caller: Caller,
  visit: VisitOutline,
) => {
  const row = await selectVisits(db)
    .where('memberId', '=', visit.member.id)
    .where('followUpOf', '=', visit.id)
    .where('status', 'in', ['booked', 'checked_in', 'in_progress', 'completed'])
    .where(canSeeVisitContent(caller))
    .orderBy('startsAt')
    .executeTakeFirst();

  return row ? visitOutlineSchema.parse(toVisit(row)) : null;
};

export const readAfterVisit = async (
  { db, clock }: Context,
  caller: Caller,
  visitId: string,
): Promise<AfterVisit> => {
  const row = await selectReadableVisit(
    db,
    caller,
    visitId,
  ).executeTakeFirstOrThrow(notFound);
  const visit = visitOutlineSchema.parse(toVisit(row));

  const [topics, summary, bookedFollowUp] = await Promise.all([
    topicsOf(db, visitId),
    sentSummaryOf(db, visitId),
    bookedFollowUpOf(db, caller, visit),
    audit(db, caller, {
      action: 'read',
      subject: 'visit_summary',
      memberIds: [visit.member.id],
      at: clock.now(),
    }),
  ]);
  return { visit, topics, summary, bookedFollowUp };
};

/** Empty until the summary has been sent, so that no colleague acts on half a note. */
export const readNote = async (
  { db, clock }: Context,
  provider: Caller,
  visitId: string,
): Promise<{ note: string }> => {
  const { memberId, note } = await selectVisitContent(db, provider, visitId)
    .leftJoin(
      'visitSummaries',
      'visitSummaries.appointmentId',
      'appointments.id',
    )
    .leftJoin(
      'visitNotes',
      'visitNotes.appointmentId',
      'visitSummaries.appointmentId',
    )
    .select(['memberId', 'note'])
    .executeTakeFirstOrThrow(notFound);

  await audit(db, provider, {
    action: 'read',
    subject: 'visit_summary',
    memberIds: [memberId],
    at: clock.now(),
  });
  return { note: note ?? '' };
};
