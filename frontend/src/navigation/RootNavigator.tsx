import { NavigationContainer } from '@react-navigation/native';

import { navigationTheme } from '../constants/libraryThemes';
import { useAccountLocaleSync } from '../queries/account';
import UpcomingBookingsPrefetcher from '../screens/bookings/UpcomingBookingsPrefetcher';
import ChatListener from '../screens/chat/ChatListener';
import NotificationListener from '../screens/notifications/NotificationListener';
import TicketsPrefetcher from '../screens/tickets/TicketsPrefetcher';
import { useSessionStore } from '../store/sessionStore';
import RootStack from './RootStack';
import { accountScreens, deleteAccountScreen } from './routes/account';
import { profileSetupScreen, signInScreens, termsScreen, welcomeScreen } from './routes/auth';
import { bookingScreens } from './routes/bookings';
import { chatScreens } from './routes/chat';
import { homeScreen } from './routes/home';
import { playerScreens } from './routes/player';
import { profileScreens } from './routes/profiles';
import { providerScreens } from './routes/provider';
import { ticketScreens } from './routes/tickets';

/** The session decides which screens exist. The first that exists is the one shown. */
export default function RootNavigator() {
  const status = useSessionStore((session) => session.status);
  const isSignedOut = status === 'signedOut' || status === 'expired';
  useAccountLocaleSync();

  return (
    <NavigationContainer theme={navigationTheme}>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedOut && welcomeScreen}
        {status === 'needsProfile' && profileSetupScreen}
        {(status === 'guest' || status === 'signedIn' || status === 'suspended') && (
          <>
            {homeScreen}
            {playerScreens}
          </>
        )}
        {(isSignedOut || status === 'guest') && signInScreens}
        {status === 'signedIn' && (
          <>
            {accountScreens}
            {bookingScreens}
            {chatScreens}
            {profileScreens}
            {providerScreens}
            {ticketScreens}
          </>
        )}
        {status === 'suspended' && deleteAccountScreen}
        {termsScreen}
      </RootStack.Navigator>
      {status === 'signedIn' && <NotificationListener />}
      {status === 'signedIn' && <UpcomingBookingsPrefetcher />}
      {status === 'signedIn' && <TicketsPrefetcher />}
      {status === 'signedIn' && <ChatListener />}
    </NavigationContainer>
  );
}
