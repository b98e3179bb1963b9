import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountDeletedScreen } from '../../screens/signIn/AccountDeletedScreen';
import {
  type EmailCodeParams,
  EmailCodeScreen,
} from '../../screens/signIn/EmailCodeScreen';
import { ForgotPasswordScreen } from '../../screens/signIn/ForgotPasswordScreen';
import { OnboardingScreen } from '../../screens/signIn/OnboardingScreen';
import { PasswordScreen } from '../../screens/signIn/PasswordScreen';
import {
  type TermsParams,
  TermsScreen,
} from '../../screens/signIn/TermsScreen';
import { WelcomeScreen } from '../../screens/signIn/WelcomeScreen';

export type SignInRoutes = {
  Welcome: undefined;
  EmailCode: EmailCodeParams;
  Password: { email?: string };
  ForgotPassword: { email?: string };
  Onboarding: undefined;
  AccountDeleted: undefined;
  Terms: TermsParams;
};

const Stack = createNativeStackNavigator<SignInRoutes>();

export const signInScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
    <Stack.Screen name="Password" component={PasswordScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
  </>
);

export const onboardingScreen = (
  <Stack.Screen name="Onboarding" component={OnboardingScreen} />
);

export const accountDeletedScreen = (
  <Stack.Screen name="AccountDeleted" component={AccountDeletedScreen} />
);

export const termsScreen = (
  <Stack.Screen name="Terms" component={TermsScreen} />
);
