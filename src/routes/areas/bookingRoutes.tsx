import type { Role } from '@andante/contract/account';
import type {
  ConfirmParams,
  SlotsParams,
} from '../../screens/common/bookingParams';

export type BookingRoutes = {
  Slots: SlotsParams;
  Confirm: ConfirmParams;
  Visit: { visitId: string };
  PaymentMethods: undefined;
  OpeningAlerts: undefined;
};

export const bookingScreens = (_role: Role) => null;
