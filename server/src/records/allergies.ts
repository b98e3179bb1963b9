import { type Allergy, severity } from '@andante/contract/records';
import { sql } from 'kysely';
import type { Db } from '../database/connect';

/** A member's active allergies, the most severe first. The caller has checked who may see them. */
export const allergiesOf = (db: Db, memberId: string): Promise<Allergy[]> =>
  db
    .selectFrom('healthRecords')
    .select(['id', 'title', 'plainSummary', 'severity'])
    .where('memberId', '=', memberId)
    .where('kind', '=', 'allergy')
    .where('status', 'is distinct from', 'resolved')
    .where('retractedAt', 'is', null)
    .orderBy(
      sql`array_position(${severity.options}::text[], severity)`,
      order => order.desc().nullsLast(),
    )
    .orderBy('title')
    .execute();
