import BlockedUsersScreen from '../../screens/chat/BlockedUsersScreen';
import ThreadScreen from '../../screens/chat/ThreadScreen';
import RootStack from '../RootStack';

export type ChatRoutes = {
  Thread: { userId: string };
  BlockedUsers: undefined;
};

export const chatScreens = (
  <>
    <RootStack.Screen name="Thread" component={ThreadScreen} />
    <RootStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
  </>
);
