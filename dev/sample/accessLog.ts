import { audit } from '../../server/src/audit';
import type { AuditSubject } from '../../server/src/auth/tables';
import type { Sample, SampleName } from './sample';

type Look = [
  who: SampleName,
  daysFromToday: number,
  time: string,
  action: 'read' | 'write',
  subject: AuditSubject,
];

const LOOKS_AT_NOA: Look[] = [
  ['okafor', -1, '16:40', 'read', 'visit_brief'],
  ['okafor', -1, '16:46', 'read', 'records'],
  ['tess', -1, '09:12', 'read', 'thread'],
  ['tess', -1, '09:15', 'write', 'refills'],
  ['haddad', -6, '11:02', 'read', 'journal'],
  ['haddad', -6, '11:09', 'write', 'plan'],
];

export const seedAccessLog = async ({ db, at, user, idOf }: Sample) => {
  const memberIds = [await idOf('noa')];

  for (const [who, days, time, action, subject] of LOOKS_AT_NOA) {
    await audit(db, await user(who), {
      action,
      subject,
      memberIds,
      at: at(days, time),
    });
  }
};
