import type { Role } from '@andante/contract/account';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type ShortCheckParams,
  ShortCheckScreen,
} from '../../screens/guidance/check/ShortCheckScreen';
import {
  type FinderCheckParams,
  FinderCheckScreen,
} from '../../screens/guidance/finder/FinderCheckScreen';
import {
  type FinderQuestionParams,
  FinderQuestionScreen,
} from '../../screens/guidance/finder/FinderQuestionScreen';
import {
  type FinderResultParams,
  FinderResultScreen,
} from '../../screens/guidance/finder/FinderResultScreen';
import { FinderScreen } from '../../screens/guidance/finder/FinderScreen';
import { ServiceScreen } from '../../screens/guidance/service/ServiceScreen';
import type { ServiceParams } from '../../screens/guidance/service/useServiceBooking';
import {
  type ServicesParams,
  ServicesScreen,
} from '../../screens/guidance/services/ServicesScreen';
import { HelpNowScreen } from '../../screens/guidance/urgent/HelpNowScreen';
import {
  type UrgentAdviceParams,
  UrgentAdviceScreen,
} from '../../screens/guidance/urgent/UrgentAdviceScreen';

export type GuidanceRoutes = {
  Services: ServicesParams | undefined;
  Service: ServiceParams;
  ShortCheck: ShortCheckParams;
  Finder: undefined;
  FinderQuestion: FinderQuestionParams;
  FinderCheck: FinderCheckParams;
  FinderResult: FinderResultParams;
  HelpNow: undefined;
  UrgentAdvice: UrgentAdviceParams;
};

const Stack = createNativeStackNavigator<GuidanceRoutes>();

const serviceScreens = (
  <>
    <Stack.Screen name="Services" component={ServicesScreen} />
    <Stack.Screen name="Service" component={ServiceScreen} />
    <Stack.Screen name="ShortCheck" component={ShortCheckScreen} />
  </>
);

const finderScreens = (
  <>
    <Stack.Screen name="Finder" component={FinderScreen} />
    <Stack.Screen
      name="FinderQuestion"
      component={FinderQuestionScreen}
      getId={({ params }) => String(params.number)}
    />
    <Stack.Screen name="FinderCheck" component={FinderCheckScreen} />
    <Stack.Screen name="FinderResult" component={FinderResultScreen} />
  </>
);

export const guidanceScreens = (role: Role) => (
  <>
    {(role === 'member' || role === 'coordinator') && serviceScreens}
    {role === 'member' && finderScreens}
  </>
);

export const urgentHelpScreens = (
  <>
    <Stack.Screen name="HelpNow" component={HelpNowScreen} />
    <Stack.Screen name="UrgentAdvice" component={UrgentAdviceScreen} />
  </>
);
