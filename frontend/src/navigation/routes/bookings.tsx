import type { OfferingSelection } from '../../queries/providers';
import BookingDetailScreen from '../../screens/bookings/BookingDetailScreen';
import BookingResultScreen from '../../screens/checkout/BookingResultScreen';
import CheckoutScreen from '../../screens/checkout/CheckoutScreen';
import RootStack from '../RootStack';

export type BookingRoutes = {
  Checkout: { providerId: string; offering: OfferingSelection; start: string };
  BookingResult: { bookingId: string };
  BookingDetail: { bookingId: string };
};

export const bookingScreens = (
  <>
    <RootStack.Screen
      name="Checkout"
      component={CheckoutScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen
      name="BookingResult"
      component={BookingResultScreen}
      options={{ animation: 'fade' }}
    />
    <RootStack.Screen name="BookingDetail" component={BookingDetailScreen} />
  </>
);
