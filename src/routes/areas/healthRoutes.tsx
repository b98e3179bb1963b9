import type { Role } from '@andante/contract/account';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type JournalEntryParams,
  JournalEntryScreen,
} from '../../screens/myHealth/journal/JournalEntryScreen';
import {
  type JournalFormParams,
  JournalFormScreen,
} from '../../screens/myHealth/journal/JournalFormScreen';
import { JournalScreen } from '../../screens/myHealth/journal/JournalScreen';
import {
  type RecordParams,
  RecordScreen,
} from '../../screens/myHealth/records/RecordScreen';
import { ChartScreen } from '../../screens/staff/chart/ChartScreen';
import {
  type ActionItemFormParams,
  ActionItemFormScreen,
} from '../../screens/staff/chart/forms/ActionItemFormScreen';
import { CautionFormScreen } from '../../screens/staff/chart/forms/CautionFormScreen';
import {
  type GoalFormParams,
  GoalFormScreen,
} from '../../screens/staff/chart/forms/GoalFormScreen';
import {
  type RecordFormParams,
  RecordFormScreen,
} from '../../screens/staff/chart/forms/RecordFormScreen';
import { MembersScreen } from '../../screens/staff/chart/MembersScreen';

export type HealthRoutes = {
  Record: RecordParams;
  Journal: undefined;
  JournalEntry: JournalEntryParams;
  JournalForm: JournalFormParams;
  Members: undefined;
  Chart: { memberId: string };
  RecordForm: RecordFormParams;
  GoalForm: GoalFormParams;
  ActionItemForm: ActionItemFormParams;
  CautionForm: { memberId: string };
};

const Stack = createNativeStackNavigator<HealthRoutes>();

const memberScreens = (
  <>
    <Stack.Screen name="Record" component={RecordScreen} />
    <Stack.Screen name="Journal" component={JournalScreen} />
    <Stack.Screen name="JournalEntry" component={JournalEntryScreen} />
    <Stack.Screen name="JournalForm" component={JournalFormScreen} />
  </>
);

const providerScreens = (
  <>
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="Chart" component={ChartScreen} />
    <Stack.Screen name="RecordForm" component={RecordFormScreen} />
    <Stack.Screen name="GoalForm" component={GoalFormScreen} />
    <Stack.Screen name="ActionItemForm" component={ActionItemFormScreen} />
    <Stack.Screen name="CautionForm" component={CautionFormScreen} />
  </>
);

export const healthScreens = (role: Role) => (
  <>
    {role === 'member' && memberScreens}
    {role === 'provider' && providerScreens}
  </>
);
