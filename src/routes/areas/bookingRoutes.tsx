import type { Role } from '@andante/contract/account';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { OpeningAlertsScreen } from '../../screens/booking/alerts/OpeningAlertsScreen';
import {
  type BookedParams,
  BookedScreen,
} from '../../screens/booking/BookedScreen';
import { ConfirmScreen } from '../../screens/booking/confirm/ConfirmScreen';
import { PaymentMethodsScreen } from '../../screens/booking/payments/PaymentMethodsScreen';
import { SlotsScreen } from '../../screens/booking/slots/SlotsScreen';
import type {
  ConfirmParams,
  SlotsParams,
} from '../../screens/common/booking/bookingParams';
import { VisitScreen } from '../../screens/visits/detail/VisitScreen';

export type BookingRoutes = {
  Slots: SlotsParams;
  Confirm: ConfirmParams;
  Booked: BookedParams;
  Visit: { visitId: string };
  PaymentMethods: undefined;
  OpeningAlerts: undefined;
};

const Stack = createNativeStackNavigator<BookingRoutes>();

export const bookingScreens = (role: Role) => (
  <>
    {(role === 'member' || role === 'coordinator') && (
      <>
        <Stack.Screen name="Slots" component={SlotsScreen} />
        <Stack.Screen name="Confirm" component={ConfirmScreen} />
        <Stack.Screen name="Booked" component={BookedScreen} />
        <Stack.Screen name="Visit" component={VisitScreen} />
      </>
    )}
    {role === 'member' && (
      <>
        <Stack.Screen name="PaymentMethods" component={PaymentMethodsScreen} />
        <Stack.Screen name="OpeningAlerts" component={OpeningAlertsScreen} />
      </>
    )}
  </>
);
