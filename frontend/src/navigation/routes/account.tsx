import CalendarFeedScreen from '../../screens/me/CalendarFeedScreen';
import CardsScreen from '../../screens/me/CardsScreen';
import DeleteAccountScreen from '../../screens/me/DeleteAccountScreen';
import EditAccountScreen from '../../screens/me/EditAccountScreen';
import PaymentHistoryScreen from '../../screens/me/PaymentHistoryScreen';
import NotificationSettingsScreen from '../../screens/notifications/NotificationSettingsScreen';
import NotificationsScreen from '../../screens/notifications/NotificationsScreen';
import VerificationScreen from '../../screens/verification/VerificationScreen';
import RootStack from '../RootStack';

export type AccountRoutes = {
  CalendarFeed: undefined;
  Cards: undefined;
  DeleteAccount: undefined;
  EditAccount: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  PaymentHistory: undefined;
  Verification: undefined;
};

/** The only account screen that a suspended user can open. */
export const deleteAccountScreen = (
  <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
);

export const accountScreens = (
  <>
    <RootStack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
    <RootStack.Screen name="Cards" component={CardsScreen} />
    {deleteAccountScreen}
    <RootStack.Screen name="EditAccount" component={EditAccountScreen} />
    <RootStack.Screen name="Notifications" component={NotificationsScreen} />
    <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <RootStack.Screen name="PaymentHistory" component={PaymentHistoryScreen} />
    <RootStack.Screen name="Verification" component={VerificationScreen} />
  </>
);
