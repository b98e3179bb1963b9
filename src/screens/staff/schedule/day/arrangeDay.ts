import { isUpcoming, isWaiting } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';

/** In the waiting room now, or at the location and not yet seen. */
export const isMemberWaiting = (visit: Visit, inWaitingRoom: string[]) =>
  inWaitingRoom.includes(visit.id) ||
  (visit.mode === 'in_person' && isWaiting(visit) && visit.arrivedAt !== null);

/** Today's visits: whoever is waiting comes first, then a visit under way, then the next to start. */
export const arrangeDay = <DayVisit extends Visit>(
  visits: DayVisit[],
  inWaitingRoom: string[],
  now: Date,
) => {
  const open = visits.filter(visit => isUpcoming(visit, now));
  const first =
    open.find(visit => isMemberWaiting(visit, inWaitingRoom)) ??
    open.filter(visit => visit.status === 'in_progress').at(-1) ??
    open.at(0);

  const others = visits.filter(visit => visit !== first);
  const isLater = (visit: Visit) =>
    isWaiting(visit) && new Date(visit.start) > now;

  return {
    first,
    later: others.filter(isLater),
    earlier: others.filter(visit => !isLater(visit)).reverse(),
  };
};
