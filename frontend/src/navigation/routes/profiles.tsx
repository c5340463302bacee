import type { ProviderProfile } from '../../api/generated';
import ProviderProfileScreen from '../../screens/profile/ProviderProfileScreen';
import RoomCompareScreen from '../../screens/profile/RoomCompareScreen';
import RoomScreen from '../../screens/profile/RoomScreen';
import RootStack from '../RootStack';

/** date and start preselect a day and a slot. draft previews the owner's unsaved edits. */
export type ProfileRoutes = {
  ProviderProfile: {
    providerId: string;
    serviceId?: string;
    date?: string;
    draft?: Partial<ProviderProfile>;
  };
  Room: { providerId: string; roomId: string; date?: string; start?: string };
  RoomCompare: { providerId: string; roomIds: string[]; date: string };
};

export const profileScreens = (
  <>
    <RootStack.Screen name="ProviderProfile" component={ProviderProfileScreen} />
    <RootStack.Screen name="Room" component={RoomScreen} />
    <RootStack.Screen name="RoomCompare" component={RoomCompareScreen} />
  </>
);
