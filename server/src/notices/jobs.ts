import type { AnyJob } from '../jobs/queue';
import { mailUnread } from './mailUnread';
import { pushNotice } from './pushNotice';
import { sendReminder } from './reminders';

export const noticeJobs: AnyJob[] = [pushNotice, mailUnread, sendReminder];
