import EditAccountScreen from '../../screens/me/EditAccountScreen';
import NotificationSettingsScreen from '../../screens/notifications/NotificationSettingsScreen';
import NotificationsScreen from '../../screens/notifications/NotificationsScreen';
import RootStack from '../RootStack';

export type AccountRoutes = {
  Cards: undefined;
  EditAccount: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  PaymentHistory: undefined;
  Verification: undefined;
};

export const accountScreens = (
  <>
    <RootStack.Screen name="EditAccount" component={EditAccountScreen} />
    <RootStack.Screen name="Notifications" component={NotificationsScreen} />
    <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </>
);
