import type { AnyJob } from '../jobs/queue';

export const noticeJobs: AnyJob[] = [];
