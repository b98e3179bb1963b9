import type { Role } from '@andante/contract/account';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { VideoVisitScreen } from '../../screens/videoVisit/VideoVisitScreen';

export type CallRoutes = { VideoVisit: { visitId: string } };

const Stack = createNativeStackNavigator<CallRoutes>();

// Dragging the self view from the edge must not swipe the call away.
const OPTIONS = { gestureEnabled: false };

export const callScreens = (role: Role) =>
  (role === 'member' || role === 'provider') && (
    <Stack.Screen
      name="VideoVisit"
      component={VideoVisitScreen}
      options={OPTIONS}
    />
  );
