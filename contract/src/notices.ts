import { z } from 'zod';
import { openingSchema } from './booking';
import { requiredText } from './fields';
import { serviceId } from './services';

export const NOTICE_TITLE = 'Andante';
/** How long a notice waits unread before a mail follows it. */
export const MAIL_AFTER_MINUTES = 10;

/** What a notice is about, which decides its wording and the screen that it opens. */
const noticeSubject = z.discriminatedUnion('kind', [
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
export type NoticeKind = NoticeSubject['kind'];

export const noticeSchema = z.object({
  id: z.string(),
  subject: noticeSubject,
});
export type Notice = z.infer<typeof noticeSchema>;

/** All that leaves the server in a push: neutral words, and an id to look up after a tap. */
export interface PushMessage {
  noticeId: string;
  /** Set on a reminder, which the phone may have scheduled itself. */
  reminderId: string | null;
  title: string;
  body: string;
}

export const switchName = z.enum([
  'visit_reminder',
  'visit_changed',
  'opening',
  'summary_ready',
  'chat_message',
  'action_item',
  'refill_update',
  'mail',
]);
export type SwitchName = z.infer<typeof switchName>;

/** A kind that is off is neither pushed nor mailed. Its badge still shows. */
export const switchesSchema = z.record(switchName, z.boolean());
export type Switches = z.infer<typeof switchesSchema>;

export const switchChange = z.object({ name: switchName, isOn: z.boolean() });
export type SwitchChange = z.output<typeof switchChange>;

export const deviceTokenInput = z.object({
  token: requiredText(4096, 'Give the device’s token.'),
  platform: requiredText(40, 'Give the device’s platform.'),
});
export type DeviceTokenInput = z.output<typeof deviceTokenInput>;
