import type { Role } from '@andante/contract/account';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { VisitBriefScreen } from '../../screens/staff/visit/VisitBriefScreen';
import { WriteSummaryScreen } from '../../screens/staff/visit/WriteSummaryScreen';
import { ComfortScreen } from '../../screens/visits/preparation/ComfortScreen';
import { MyStoryScreen } from '../../screens/visits/preparation/MyStoryScreen';
import { TopicsScreen } from '../../screens/visits/preparation/TopicsScreen';
import { VisitQuestionsScreen } from '../../screens/visits/preparation/VisitQuestionsScreen';
import { SummaryScreen } from '../../screens/visits/summary/SummaryScreen';

export type VisitRoutes = {
  Topics: { visitId: string };
  VisitQuestions: { visitId: string };
  Summary: { visitId: string };
  MyStory: undefined;
  Comfort: { visitId?: string } | undefined;
  VisitBrief: { visitId: string };
  WriteSummary: { visitId: string };
};

const Stack = createNativeStackNavigator<VisitRoutes>();

const memberScreens = (
  <>
    <Stack.Screen name="Topics" component={TopicsScreen} />
    <Stack.Screen name="VisitQuestions" component={VisitQuestionsScreen} />
    <Stack.Screen name="MyStory" component={MyStoryScreen} />
    <Stack.Screen name="Comfort" component={ComfortScreen} />
    <Stack.Screen name="Summary" component={SummaryScreen} />
  </>
);

const providerScreens = (
  <>
    <Stack.Screen name="VisitBrief" component={VisitBriefScreen} />
    <Stack.Screen name="WriteSummary" component={WriteSummaryScreen} />
    <Stack.Screen name="Summary" component={SummaryScreen} />
  </>
);

export const visitScreens = (role: Role) => (
  <>
    {role === 'member' && memberScreens}
    {role === 'provider' && providerScreens}
  </>
);
