import type { ChartEntryParams } from '@andante/contract/chart';
import {
  type Caution,
  type CautionInput,
  MAX_CAUTIONS,
} from '@andante/contract/plan';
import { sql } from 'kysely';
import { canSeeChart } from '../access';
import { providerIn } from '../chart/authors';
import { changeChart, openChart } from '../chart/openChart';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { conflict, notFound } from '../errors';

const selectCautions = (db: Db, caller: Caller, memberId: string) =>
  db
    .selectFrom('cautions')
    .select([
      'id',
      'text',
      providerIn('createdBy').as('author'),
      sql<boolean>`created_by = ${caller.id} or exists (
        select from caution_acknowledgements where caution_id = cautions.id and provider_id = ${caller.id}
      )`.as('isAcknowledged'),
      // Only its author lifts a caution, until they are no longer a provider here.
      sql<boolean>`created_by = ${caller.id} or exists (
        select from users where users.id = created_by and (deleted_at is not null or role <> 'provider')
      )`.as('canLift'),
    ])
    .where('memberId', '=', memberId)
    .where('liftedAt', 'is', null)
    .where(canSeeChart(caller, 'cautions.memberId'))
    .orderBy('createdAt')
    .orderBy('text');

const findCaution = (db: Db, caller: Caller, caution: ChartEntryParams) =>
  selectCautions(db, caller, caution.memberId)
    .where('id', '=', caution.id)
    .executeTakeFirstOrThrow(notFound);

export const listCautions = async (
  context: Context,
  caller: Caller,
  memberId: string,
): Promise<Caution[]> => {
  await openChart(context, caller, memberId, 'cautions');
  return selectCautions(context.db, caller, memberId).execute();
};

export const requireCautionsAcknowledged = async (
  db: Db,
  caller: Caller,
  memberId: string,
): Promise<void> => {
  const cautions = await selectCautions(db, caller, memberId).execute();
  const unread = cautions.find(caution => !caution.isAcknowledged);

  if (unread) {
    throw conflict(
      'caution_unacknowledged',
      `First acknowledge ${unread.author.shortName}’s caution: “${unread.text}”`,
    );
  }
};

export const addCaution = (
  context: Context,
  caller: Caller,
  memberId: string,
  { text }: CautionInput,
): Promise<void> =>
  changeChart(context, caller, memberId, 'cautions', async (tx, now) => {
    const cautions = await selectCautions(tx, caller, memberId).execute();
    const isRepeat = cautions.some(
      caution => caution.text === text && caution.author.id === caller.id,
    );
    if (isRepeat) {
      return;
    }
    if (cautions.length >= MAX_CAUTIONS) {
      throw conflict(
        'chart_full',
        `A chart holds up to ${MAX_CAUTIONS} cautions. Lift one that is no longer needed.`,
      );
    }

    await tx
      .insertInto('cautions')
      .values({ memberId, text, createdBy: caller.id, createdAt: now })
      .execute();
  });

export const acknowledgeCaution = (
  context: Context,
  caller: Caller,
  caution: ChartEntryParams,
): Promise<void> =>
  changeChart(context, caller, caution.memberId, 'cautions', async (tx, at) => {
    const { id } = await findCaution(tx, caller, caution);

    await tx
      .insertInto('cautionAcknowledgements')
      .values({ cautionId: id, providerId: caller.id, at })
      .onConflict(repeat => repeat.doNothing())
      .execute();
  });

export const liftCaution = (
  context: Context,
  caller: Caller,
  caution: ChartEntryParams,
): Promise<void> =>
  changeChart(context, caller, caution.memberId, 'cautions', async (tx, at) => {
    const { id, canLift, author } = await findCaution(tx, caller, caution);
    if (!canLift) {
      throw conflict(
        'not_your_caution',
        `Only ${author.shortName} can lift this caution.`,
      );
    }

    await tx
      .updateTable('cautions')
      .set({ liftedAt: at })
      .where('id', '=', id)
      .execute();
  });
