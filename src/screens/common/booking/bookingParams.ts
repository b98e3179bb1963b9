import type { Opening } from '@andante/contract/booking';
import type { Mode, ServiceId } from '@andante/contract/services';

/** The member that a coordinator is booking for. */
export interface BookingFor {
  id: string;
  name: string;
  state: string;
}

type BookingParams = {
  serviceId: ServiceId;
  /** Where the member will be. Their profile's state by default. */
  state?: string;
  forMember?: BookingFor;
  /** Moves this visit rather than booking a new one. */
  movingVisitId?: string;
  /** The completed visit whose unanswered topics carry over. */
  followUpOf?: string;
  /** The member's answers ruled out video, so the mode can't be changed. */
  inPersonOnly?: boolean;
};

export type SlotsParams = BookingParams & {
  mode?: Mode;
  providerId?: string;
  locationId?: string;
  /** The first day shown. */
  from?: string;
  /** Starts with the first time shown already chosen. */
  choosesSoonest?: boolean;
};

export type ConfirmParams = BookingParams & {
  opening: Opening;
};
