import type { Role } from '@andante/contract/account';
import type { Generated, GeneratedAlways } from 'kysely';

export interface UsersTable {
  id: Generated<string>;
  role: Role;
  email: string | null;
  billingEmail: string | null;
  passwordHash: string | null;
  passwordRequired: Generated<boolean>;
  preferredName: Generated<string>;
  dateOfBirth: string | null;
  pronouns: string | null;
  state: string | null;
  phone: string | null;
  timezone: Generated<string>;
  consentAt: Date | null;
  termsVersion: string | null;
  createdAt: Date;
  deletedAt: Date | null;
  plainName: GeneratedAlways<string>;
  plainNameAndEmail: GeneratedAlways<string | null>;
}

export type AuditSubject =
  | 'chart'
  | 'records'
  | 'plan'
  | 'journal'
  | 'cautions'
  | 'visit_brief'
  | 'visit_summary'
  | 'bookings'
  | 'payment_methods'
  | 'thread'
  | 'refills';

export interface AuthTables {
  users: UsersTable;
  signInCodes: {
    email: string;
    codeHash: string;
    tries: number;
    expiresAt: Date;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    refreshHash: string;
    deviceName: string;
    platform: string;
    createdAt: Date;
    lastUsedAt: Date;
    expiresAt: Date;
  };
  rateLimits: { key: string; points: number; expire: string | null };
  auditLog: {
    id: Generated<string>;
    actorId: string;
    memberId: string;
    action: 'read' | 'write';
    subject: AuditSubject;
    at: Date;
  };
}
