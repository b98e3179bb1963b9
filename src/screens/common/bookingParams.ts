import type { Opening } from '@andante/contract/booking';
import type { Mode, ServiceId } from '@andante/contract/services';

/** The member that a coordinator is booking for. */
export interface BookingFor {
  id: string;
  name: string;
  state: string;
}

interface BookingParams {
  serviceId: ServiceId;
  /** Where the member will be. Their profile's state by default. */
  state?: string;
  forMember?: BookingFor;
  /** Moves this visit rather than booking a new one. */
  movingVisitId?: string;
  /** The completed visit whose unanswered topics carry over. */
  followUpOf?: string;
}

export interface SlotsParams extends BookingParams {
  mode?: Mode;
  /** The member's answers ruled out video, so the mode can't be changed. */
  inPersonOnly?: boolean;
  providerId?: string;
  locationId?: string;
  /** The first day shown. */
  from?: string;
}

export interface ConfirmParams extends BookingParams {
  opening: Opening;
}
