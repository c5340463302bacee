import type { NavigatorScreenParams } from '@react-navigation/native';

import HomeTabs, { type HomeTabParamList } from '../HomeTabs';
import RootStack from '../RootStack';

export type HomeRoutes = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
};

export const homeScreen = <RootStack.Screen name="Home" component={HomeTabs} />;
