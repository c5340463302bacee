import BlockedUsersScreen from '../../screens/chat/BlockedUsersScreen';
import type { ThreadParams } from '../../screens/chat/threadParams';
import ThreadScreen from '../../screens/chat/ThreadScreen';
import OfferEditorScreen from '../../screens/offers/OfferEditorScreen';
import type { PreviousOffer } from '../../screens/offers/offerSchema';
import RootStack from '../RootStack';

export type ChatRoutes = {
  Thread: ThreadParams;
  OfferEditor: { userId: string; previousOffer?: PreviousOffer };
  BlockedUsers: undefined;
};

export const chatScreens = (
  <>
    <RootStack.Screen name="Thread" component={ThreadScreen} />
    <RootStack.Screen name="OfferEditor" component={OfferEditorScreen} />
    <RootStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
  </>
);
