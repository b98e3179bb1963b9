import type { Role } from '@andante/contract/account';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type ActionItemFormParams,
  ActionItemFormScreen,
} from '../../screens/staff/chart/forms/ActionItemFormScreen';

export type HealthRoutes = {
  Members: undefined;
  Chart: { memberId: string };
  ActionItemForm: ActionItemFormParams;
};

const Stack = createNativeStackNavigator<HealthRoutes>();

export const healthScreens = (role: Role) =>
  role === 'provider' && (
    <Stack.Screen name="ActionItemForm" component={ActionItemFormScreen} />
  );
