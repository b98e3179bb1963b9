import { z } from 'zod';
import { addMinutes } from './time';
import { GRACE_MINUTES } from './visitRules';
import { type Visit, type VisitStatus, visitStatus } from './visits';

/** How long before its start a visit can be checked in or begun. */
const EARLY_START_MINUTES = 60;

export const markedStatus = visitStatus.extract([
  'checked_in',
  'in_progress',
  'completed',
  'no_show',
]);
export type MarkedStatus = z.infer<typeof markedStatus>;

export const statusInput = z.object({ status: markedStatus });

/** The legal order. Checking in may be skipped, and nothing goes back. */
const NEXT_STATUSES: Record<VisitStatus, MarkedStatus[]> = {
  held: [],
  booked: ['checked_in', 'in_progress', 'no_show'],
  checked_in: ['in_progress'],
  in_progress: ['completed'],
  completed: [],
  cancelled: [],
  no_show: [],
};

const OUT_OF_ORDER: Record<MarkedStatus, string> = {
  checked_in: 'Only a booked visit can be checked in.',
  in_progress: 'Only a booked or checked-in visit can be started.',
  completed: 'Only a visit in progress can be completed.',
  no_show: 'Only a booked visit can be marked a no-show.',
};

type Progress = Pick<Visit, 'status' | 'start' | 'delayMinutes' | 'arrivedAt'>;

export const earliestStart = (visit: Pick<Visit, 'start'>): Date =>
  addMinutes(visit.start, -EARLY_START_MINUTES);

/** A member who was told of a delay has that much longer to come. */
export const noShowAfter = (visit: Progress): Date =>
  addMinutes(visit.start, GRACE_MINUTES + visit.delayMinutes);

/** Why a provider can't give a visit this status now, if they can't. */
export const statusProblem = (
  visit: Progress,
  status: MarkedStatus,
  now: Date,
): string | null => {
  if (status === 'no_show' && visit.arrivedAt !== null) {
    return 'This member arrived, so they can’t be marked a no-show.';
  }
  if (!NEXT_STATUSES[visit.status].includes(status)) {
    return OUT_OF_ORDER[status];
  }
  if (status === 'no_show' && now <= noShowAfter(visit)) {
    return `Wait until ${GRACE_MINUTES + visit.delayMinutes} minutes after the start to mark a no-show.`;
  }
  if (status !== 'completed' && now < earliestStart(visit)) {
    return `A visit can be checked in or started up to ${EARLY_START_MINUTES} minutes early.`;
  }
  return null;
};
