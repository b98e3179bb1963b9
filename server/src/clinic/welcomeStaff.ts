import { z } from 'zod';
import type { Job } from '../jobs/queue';

/** The operator's commands have no mailer, so a running server sends this for them. */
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
