import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './routes/account';
import type { AuthRoutes } from './routes/auth';
import type { BookingRoutes } from './routes/bookings';
import type { ChatRoutes } from './routes/chat';
import type { HomeRoutes } from './routes/home';
import type { PlayerRoutes } from './routes/player';
import type { ProfileRoutes } from './routes/profiles';
import type { ProviderRoutes } from './routes/provider';
import type { TicketRoutes } from './routes/tickets';

export type RootStackParamList = AccountRoutes &
  AuthRoutes &
  BookingRoutes &
  ChatRoutes &
  HomeRoutes &
  PlayerRoutes &
  ProfileRoutes &
  ProviderRoutes &
  TicketRoutes;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// Gives useNavigation the route names and their parameters.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
