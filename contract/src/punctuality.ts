import { z } from 'zod';
import { addHours, addMinutes } from './time';
import { isUpcoming, isWaiting } from './visitRules';
import type { Visit } from './visits';

const MAX_DELAY_MINUTES = 120;
export const DELAY_NOTICE_HOURS = 12;
export const ARRIVE_EARLY_MINUTES = 30;

const DELAY_RANGE = `Give a delay of 0 to ${MAX_DELAY_MINUTES} whole minutes.`;

export const delayInput = z.object({
  minutes: z
    .int(DELAY_RANGE)
    .min(0, DELAY_RANGE)
    .max(MAX_DELAY_MINUTES, DELAY_RANGE),
});

export const expectedStart = (
  visit: Pick<Visit, 'start' | 'delayMinutes'>,
): Date => addMinutes(visit.start, visit.delayMinutes);

const isYetToBegin = (visit: Visit, now: Date) =>
  isWaiting(visit) && isUpcoming(visit, now);

export const isDelayed = (visit: Visit, now: Date): boolean =>
  visit.delayMinutes > 0 && isYetToBegin(visit, now);

export const canAnnounceDelay = (visit: Visit, now: Date): boolean =>
  isYetToBegin(visit, now) && now >= addHours(visit.start, -DELAY_NOTICE_HOURS);

/** Whether the member can say "I'm here". On video, the waiting room says it for them. */
export const canArrive = (visit: Visit, now: Date): boolean =>
  visit.mode === 'in_person' &&
  isWaiting(visit) &&
  now >= addMinutes(visit.start, -ARRIVE_EARLY_MINUTES) &&
  now <= addMinutes(visit.end, visit.delayMinutes);
