import type { Visit } from '@andante/contract/visits';

/** The filters that find other times for this visit. */
export const sameKindAs = (visit: Visit) => ({
  movingVisitId: visit.id,
  serviceId: visit.service.id,
  mode: visit.mode,
  locationId: visit.location?.id,
  state: visit.memberState ?? visit.member.state ?? '',
});
