import type { Selectable } from 'kysely';
import { deleteSessionsOf } from '../auth/sessions';
import type { UsersTable } from '../auth/tables';
import type { Tx } from '../database/connect';
import { enqueue } from '../jobs/queue';
import { applyPractice, closePractice } from './applyPractice';
import type { ClinicFile } from './clinicFile';
import { describeChange } from './describeChange';
import { welcomeStaff } from './welcomeStaff';

type Person = ClinicFile['staff'][number];

/** Ends what someone could do in their present role. */
const leaveRole = async (tx: Tx, user: Selectable<UsersTable>, now: Date) => {
  if (user.role === 'provider') {
    await closePractice(tx, { id: user.id, name: user.preferredName }, now);
  }
  await deleteSessionsOf(tx, user.id).execute();
};

const applyPerson = async (
  tx: Tx,
  file: ClinicFile,
  person: Person,
  now: Date,
): Promise<string[]> => {
  const { email, role, name, pronouns } = person;
  const existing = await tx
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  if (existing?.role === 'member') {
    throw new Error(
      `${email} is a member’s address. Give ${name} another one for work.`,
    );
  }

  const before = existing?.deletedAt ? undefined : existing;
  if (before && before.role !== role) {
    await leaveRole(tx, before, now);
  }

  const wanted = { role, preferredName: name, pronouns, deletedAt: null };
  const user = await tx
    .insertInto('users')
    .values({ ...wanted, email, createdAt: now })
    .onConflict(conflict =>
      conflict
        .column('email')
        .doUpdateSet(wanted)
        .where('users.role', '!=', 'member'),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  const practiceChanges =
    role === 'provider' ? await applyPractice(tx, file, person, user.id) : [];

  if (!before) {
    await enqueue(tx, welcomeStaff, { userId: user.id }, { runAt: now });
    return [`Add ${role} ${name}, and mail ${email}`];
  }
  return [
    ...describeChange(`${role} ${name}`, before, wanted),
    ...practiceChanges,
  ];
};

/** Staff are known by their address. Whoever the file leaves out loses access; what they wrote stays. */
export const applyStaff = async (
  tx: Tx,
  file: ClinicFile,
  now: Date,
): Promise<string[]> => {
  const changes: string[] = [];
  for (const person of file.staff) {
    changes.push(...(await applyPerson(tx, file, person, now)));
  }

  const current = await tx
    .selectFrom('users')
    .selectAll()
    .where('role', '!=', 'member')
    .where('deletedAt', 'is', null)
    .execute();
  for (const user of current.filter(
    ({ email }) => !file.staff.some(person => person.email === email),
  )) {
    await leaveRole(tx, user, now);
    await tx
      .updateTable('users')
      .set({ deletedAt: now, passwordHash: null, passwordRequired: false })
      .where('id', '=', user.id)
      .execute();
    changes.push(`Remove ${user.role} ${user.preferredName}`);
  }
  return changes;
};
