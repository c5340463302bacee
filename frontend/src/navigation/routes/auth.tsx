import CodeScreen from '../../screens/auth/CodeScreen';
import ProfileSetupScreen from '../../screens/auth/ProfileSetupScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import TermsScreen from '../../screens/auth/TermsScreen';
import WelcomeScreen from '../../screens/auth/WelcomeScreen';
import RootStack from '../RootStack';

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  Code: { email: string; resendAfterSec: number };
  ProfileSetup: undefined;
  Terms: undefined;
};

export const welcomeScreen = <RootStack.Screen name="Welcome" component={WelcomeScreen} />;

export const signInScreens = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="Code" component={CodeScreen} />
  </>
);

export const profileSetupScreen = (
  <RootStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
);

export const termsScreen = <RootStack.Screen name="Terms" component={TermsScreen} />;
