import {
  canWriteSummary,
  type Draft,
  draftInput,
  type SavedDraft,
  sendSummaryInput,
  withoutLeftovers,
} from '@andante/contract/summaries';
import { sql } from 'kysely';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Db, Tx } from '../database/connect';
import { afterCommit, transact } from '../database/transact';
import { conflict } from '../errors';
import { notify } from '../notices/notify';
import { topicsOf } from '../preparation/readTopics';
import { findOwnVisit, lockOwnVisit } from '../preparation/visitContent';
import { changeLockedStatus } from '../schedule/changeStatus';
import { announceVisit } from '../visits/announceVisit';

const savedDraftOf = async (db: Db, visitId: string): Promise<SavedDraft> => {
  const saved = await db
    .selectFrom('visitNotes')
    .leftJoin(
      'visitSummaries',
      'visitSummaries.appointmentId',
      'visitNotes.appointmentId',
    )
    .select(['note', 'draft', 'isSent', 'sentAt'])
    .where('visitNotes.appointmentId', '=', visitId)
    .executeTakeFirst();
  if (!saved) {
    return { draft: draftInput.parse({}), state: 'empty' };
  }

  const draft = { ...saved.draft, note: saved.note };
  if (saved.isSent) {
    return { draft, state: 'sent' };
  }
  return { draft, state: saved.sentAt ? 'changed' : 'unsent' };
};

export const readDraft = async (
  { db, clock }: Context,
  provider: Caller,
  visitId: string,
): Promise<SavedDraft> => {
  const visit = await findOwnVisit(db, provider, visitId);

  await audit(db, provider, {
    action: 'read',
    subject: 'visit_summary',
    memberIds: [visit.member.id],
    at: clock.now(),
  });
  return savedDraftOf(db, visitId);
};

const storeDraft = async (
  tx: Tx,
  provider: Caller,
  visitId: string,
  { note, ...written }: Draft,
  now: Date,
) => {
  const visit = await lockOwnVisit(tx, provider, visitId);
  if (!canWriteSummary(visit)) {
    throw conflict(
      'not_begun',
      'Only a visit that has begun can have a summary.',
    );
  }

  const topics = await topicsOf(tx, visitId);
  const draft = JSON.stringify(withoutLeftovers(written, topics));
  const stored = await tx
    .insertInto('visitNotes')
    .values({
      appointmentId: visitId,
      note,
      draft,
      savedAt: now,
      isSent: sql<boolean>`exists (select from visit_summaries where appointment_id = ${visitId} and content = ${draft})`,
    })
    .onConflict(saved =>
      saved.column('appointmentId').doUpdateSet(eb => ({
        note,
        draft,
        savedAt: now,
        isSent: eb.ref('excluded.isSent'),
      })),
    )
    .returning(['draft', 'isSent'])
    .executeTakeFirstOrThrow();

  await audit(tx, provider, {
    action: 'write',
    subject: 'visit_summary',
    memberIds: [visit.member.id],
    at: now,
  });
  return { visit, ...stored };
};

export const saveDraft = (
  { db, clock }: Context,
  provider: Caller,
  visitId: string,
  input: Draft,
): Promise<SavedDraft> =>
  transact(db, async tx => {
    await storeDraft(tx, provider, visitId, input, clock.now());
    return savedDraftOf(tx, visitId);
  });

const publish = async (
  tx: Tx,
  visitId: string,
  sent: { content: string; sentAt: Date },
) => {
  await tx
    .insertInto('replacedSummaries')
    .columns(['appointmentId', 'content', 'sentAt'])
    .expression(
      tx
        .selectFrom('visitSummaries')
        .select(['appointmentId', 'content', 'sentAt'])
        .where('appointmentId', '=', visitId),
    )
    .execute();
  await tx
    .insertInto('visitSummaries')
    .values({ ...sent, appointmentId: visitId })
    .onConflict(earlier =>
      earlier
        .column('appointmentId')
        .doUpdateSet({ ...sent, isCorrected: true }),
    )
    .execute();
  await tx
    .updateTable('visitNotes')
    .set({ isSent: true })
    .where('appointmentId', '=', visitId)
    .execute();
};

/** Sends the summary or a correction, and completes the visit. Safe to repeat. */
export const sendSummary = (
  context: Context,
  provider: Caller,
  visitId: string,
  input: Draft,
): Promise<SavedDraft> =>
  transact(context.db, async tx => {
    const now = context.clock.now();
    const { visit, draft, isSent } = await storeDraft(
      tx,
      provider,
      visitId,
      input,
      now,
    );
    // The member may have removed the only topic that was answered.
    sendSummaryInput.parse(draft);

    if (visit.status === 'in_progress') {
      await changeLockedStatus(context, tx, provider, visit, 'completed');
    }
    if (!isSent) {
      await publish(tx, visitId, {
        content: JSON.stringify(draft),
        sentAt: now,
      });
      await notify(
        tx,
        visit.member.id,
        { kind: 'summary_ready', visitId },
        now,
      );
      afterCommit(tx, () => announceVisit(context, visit));
    }
    return savedDraftOf(tx, visitId);
  });
