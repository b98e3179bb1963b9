import { needsOnboarding, type Role } from '@andante/contract/account';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useOutboxSender } from '../network/outbox/useOutboxSender';
import { useFreshUser } from '../network/profile';
import { SocketProvider } from '../network/SocketProvider';
import { UserContext } from '../shared/hooks/useUser';
import { useAppSelector } from '../shared/redux/store';
import { type BookingRoutes, bookingScreens } from './areas/bookingRoutes';
import { type CallRoutes, callScreens } from './areas/callRoutes';
import { type ChatRoutes, chatScreens } from './areas/chatRoutes';
import {
  type CommunityRoutes,
  communityScreens,
} from './areas/communityRoutes';
import {
  type GuidanceRoutes,
  guidanceScreens,
  urgentHelpScreens,
} from './areas/guidanceRoutes';
import { type HealthRoutes, healthScreens } from './areas/healthRoutes';
import { type ProfileRoutes, profileScreens } from './areas/profileRoutes';
import { type ScheduleRoutes, scheduleScreens } from './areas/scheduleRoutes';
import {
  accountDeletedScreen,
  onboardingScreen,
  type SignInRoutes,
  signInScreens,
  termsScreen,
} from './areas/signInRoutes';
import { type VisitRoutes, visitScreens } from './areas/visitRoutes';
import { ChatListener } from './ChatListener';
import { Navigation } from './Navigation';
import { NoticeListener } from './NoticeListener';
import { PinGate } from './PinGate';
import { SavedCopiesListener } from './SavedCopiesListener';
import { screenLayout } from './screenLayout';
import { type TabRoutes, Tabs } from './Tabs';

type AllRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & SignInRoutes &
  BookingRoutes &
  GuidanceRoutes &
  VisitRoutes &
  CallRoutes &
  ChatRoutes &
  HealthRoutes &
  CommunityRoutes &
  ScheduleRoutes &
  ProfileRoutes;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllRoutes {}
  }
}

const Stack = createNativeStackNavigator<AllRoutes>();

/** The terms and urgent help are within reach whether or not anyone is signed in. */
const RootStack = ({ children }: { children: ReactNode }) => (
  <Navigation>
    <Stack.Navigator
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {children}
      {termsScreen}
      {urgentHelpScreens}
    </Stack.Navigator>
  </Navigation>
);

/** Each area gives only the screens that the role may open. */
const SignedInRoutes = ({ role }: { role: Role }) => {
  useFreshUser();
  useOutboxSender();

  return (
    <PinGate>
      <RootStack>
        <Stack.Screen name="Tabs" component={Tabs} />
        {bookingScreens(role)}
        {guidanceScreens(role)}
        {visitScreens(role)}
        {callScreens(role)}
        {chatScreens(role)}
        {healthScreens(role)}
        {communityScreens(role)}
        {scheduleScreens(role)}
        {profileScreens(role)}
      </RootStack>
      <NoticeListener />
      <ChatListener />
      {role === 'member' && <SavedCopiesListener />}
    </PinGate>
  );
};

export const Routes = () => {
  const user = useAppSelector(state => state.session.user);
  const wasJustDeleted = useAppSelector(state => state.session.wasJustDeleted);

  if (wasJustDeleted) {
    return <RootStack key="deleted">{accountDeletedScreen}</RootStack>;
  }
  if (!user) {
    return <RootStack key="signed out">{signInScreens}</RootStack>;
  }
  if (needsOnboarding(user)) {
    return <RootStack key="onboarding">{onboardingScreen}</RootStack>;
  }
  return (
    <UserContext key={user.id} value={user}>
      <SocketProvider>
        <SignedInRoutes role={user.role} />
      </SocketProvider>
    </UserContext>
  );
};
