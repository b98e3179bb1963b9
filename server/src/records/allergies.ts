import { activeAllergies, type Allergy } from '@andante/contract/records';
import type { Db } from '../database/connect';

/** A member's active allergies, the most severe first. The caller has checked who may see them. */
export const allergiesOf = async (
  db: Db,
  memberId: string,
): Promise<Allergy[]> => {
  const records = await db
    .selectFrom('healthRecords')
    .select(['id', 'kind', 'status', 'title', 'plainSummary', 'severity'])
    .where('memberId', '=', memberId)
    .where('kind', '=', 'allergy')
    .where('retractedAt', 'is', null)
    .orderBy('title')
    .execute();

  return activeAllergies(records).map(
    ({ kind, status, ...allergy }) => allergy,
  );
};
