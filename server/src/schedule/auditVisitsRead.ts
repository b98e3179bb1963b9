import type { Visit } from '@andante/contract/visits';
import { audit } from '../audit';
import type { AuditSubject } from '../auth/tables';
import type { Caller, Context } from '../context';

export const auditVisitsRead = (
  { db, clock }: Context,
  caller: Caller,
  visits: Visit[],
  subject: AuditSubject = 'bookings',
): Promise<void> =>
  audit(db, caller, {
    action: 'read',
    subject,
    memberIds: visits.map(visit => visit.member.id),
    at: clock.now(),
  });
