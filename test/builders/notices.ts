import type { NoticeSubject } from '@andante/contract/notices';
import type { Context } from '../../server/src/context';
import { transact } from '../../server/src/database/transact';
import { notify } from '../../server/src/notices/notify';

/** Queues a notice, by default of a chat message. Running the jobs delivers it. */
export const queueNotice = (
  { db, clock }: Context,
  user: { id: string },
  subject: NoticeSubject = { kind: 'chat_message' },
) => transact(db, tx => notify(tx, user.id, subject, clock.now()));
