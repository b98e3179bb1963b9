import type { AuditSubject } from './auth/tables';
import type { Caller } from './context';
import type { Db } from './database/connect';

interface AuditEntry {
  action: 'read' | 'write';
  subject: AuditSubject;
  memberIds: string[];
  at: Date;
}

/** Records that staff read or changed members' data: who, what and when, never the content. */
export const audit = async (
  db: Db,
  caller: Pick<Caller, 'id' | 'role'>,
  { memberIds, ...entry }: AuditEntry,
): Promise<void> => {
  if (caller.role === 'member' || memberIds.length === 0) {
    return;
  }

  await db
    .insertInto('auditLog')
    .values(
      [...new Set(memberIds)].map(memberId => ({
        ...entry,
        memberId,
        actorId: caller.id,
      })),
    )
    .execute();
};
