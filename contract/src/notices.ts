import { z } from 'zod';
import { openingSchema } from './booking';
import { serviceId } from './services';

/** What a notice is about, which decides its wording and the screen that it opens. */
export const noticeSubject = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['visit_reminder', 'visit_changed', 'summary_ready']),
    visitId: z.string(),
  }),
  z.object({
    kind: z.literal('opening'),
    serviceId,
    opening: openingSchema,
    state: z.string(),
    movingVisitId: z.string().nullable(),
  }),
  z.object({ kind: z.enum(['chat_message', 'refill_update', 'action_item']) }),
]);
export type NoticeSubject = z.infer<typeof noticeSubject>;

/** All that leaves the server in a push: neutral words, and an id to look up after a tap. */
export interface PushMessage {
  noticeId: string;
  title: string;
  body: string;
}
