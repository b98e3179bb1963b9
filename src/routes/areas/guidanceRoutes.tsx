import type { Role } from '@andante/contract/account';
import type { ServiceId } from '@andante/contract/services';
import type { BookingFor } from '../../screens/common/bookingParams';
import type { BookingStart } from '../../screens/common/useStartBooking';

export type GuidanceRoutes = {
  Services: { forMember?: BookingFor } | undefined;
  Service: { serviceId: ServiceId; forMember?: BookingFor };
  ShortCheck: BookingStart;
  Finder: undefined;
  HelpNow: undefined;
};

export const guidanceScreens = (_role: Role) => null;

export const urgentHelpScreens = null;
