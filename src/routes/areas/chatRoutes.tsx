import type { Role } from '@andante/contract/account';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BookForMemberScreen } from '../../screens/staff/inbox/BookForMemberScreen';
import {
  type SavedReplyParams,
  SavedReplyScreen,
} from '../../screens/staff/inbox/SavedReplyScreen';
import {
  type ThreadParams,
  ThreadScreen,
} from '../../screens/staff/inbox/thread/ThreadScreen';
import {
  type ThreadsParams,
  ThreadsScreen,
} from '../../screens/staff/inbox/ThreadsScreen';
import { ToPhoneScreen } from '../../screens/staff/inbox/ToPhoneScreen';
import { RefillQueueScreen } from '../../screens/staff/refills/RefillQueueScreen';
import { RefillsScreen } from '../../screens/staff/refills/RefillsScreen';

export type ChatRoutes = {
  Threads: ThreadsParams;
  Thread: ThreadParams;
  SavedReply: SavedReplyParams;
  BookForMember: undefined;
  ToPhone: undefined;
  Refills: undefined;
  RefillQueue: undefined;
};

const Stack = createNativeStackNavigator<ChatRoutes>();

export const chatScreens = (role: Role) => (
  <>
    {role === 'coordinator' && (
      <>
        <Stack.Screen name="Threads" component={ThreadsScreen} />
        <Stack.Screen
          name="Thread"
          component={ThreadScreen}
          getId={({ params }) => params.memberId}
        />
        <Stack.Screen name="SavedReply" component={SavedReplyScreen} />
        <Stack.Screen name="BookForMember" component={BookForMemberScreen} />
        <Stack.Screen name="ToPhone" component={ToPhoneScreen} />
        <Stack.Screen name="Refills" component={RefillsScreen} />
      </>
    )}
    {role === 'provider' && (
      <Stack.Screen name="RefillQueue" component={RefillQueueScreen} />
    )}
  </>
);
