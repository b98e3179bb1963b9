import { z } from 'zod';
import { disconnectSessions } from '../auth/sessions';
import type { Tx } from '../database/connect';
import { enqueue, type Job } from '../jobs/queue';

// The operator's commands have no mailer and no sockets, so a running server does these for them.

export const welcomeStaff: Job<{ userId: string }> = {
  name: 'welcomeStaff',
  payload: z.object({ userId: z.string() }),
  run: async ({ db, mailer }, { userId }) => {
    const user = await db
      .selectFrom('users')
      .select(['email', 'role'])
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .executeTakeFirst();

    if (user?.email) {
      await mailer.send({
        to: user.email,
        subject: 'Your Andante staff account',
        text: `Your clinic has set up your ${user.role} account.\n\nOpen the Andante app, enter this address and choose "Email me a code".`,
      });
    }
  },
};

export const closeSockets: Job<{ sessions: { id: string }[] }> = {
  name: 'closeSockets',
  payload: z.object({ sessions: z.array(z.object({ id: z.string() })) }),
  run: async (context, { sessions }) => disconnectSessions(context, sessions),
};

export const endSignIns = async (
  tx: Tx,
  userId: string,
  now: Date,
): Promise<void> => {
  const sessions = await tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .returning('id')
    .execute();

  await enqueue(tx, closeSockets, { sessions }, { runAt: now });
};
