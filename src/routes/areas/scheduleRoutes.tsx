import type { Role } from '@andante/contract/account';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type HoursParams,
  HoursScreen,
} from '../../screens/staff/schedule/hours/HoursScreen';
import {
  type TimeOffParams,
  TimeOffScreen,
} from '../../screens/staff/schedule/hours/TimeOffScreen';

export type ScheduleRoutes = { Hours: HoursParams; TimeOff: TimeOffParams };

const Stack = createNativeStackNavigator<ScheduleRoutes>();

export const scheduleScreens = (role: Role) =>
  role === 'provider' && (
    <>
      <Stack.Screen name="Hours" component={HoursScreen} />
      <Stack.Screen name="TimeOff" component={TimeOffScreen} />
    </>
  );
