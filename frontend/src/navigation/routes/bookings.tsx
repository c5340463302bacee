import type { Slot } from '../../api/generated';
import type { OfferingSelection } from '../../queries/providers';
import BookingDetailScreen from '../../screens/bookings/BookingDetailScreen';
import ReplacePaymentScreen from '../../screens/bookings/ReplacePaymentScreen';
import ReportProblemScreen from '../../screens/bookings/ReportProblemScreen';
import RescheduleScreen from '../../screens/bookings/RescheduleScreen';
import ReviewReplyScreen from '../../screens/bookings/ReviewReplyScreen';
import ReviewScreen from '../../screens/bookings/ReviewScreen';
import BookingResultScreen from '../../screens/checkout/BookingResultScreen';
import CheckoutScreen from '../../screens/checkout/CheckoutScreen';
import RootStack from '../RootStack';

export interface SlotSelection {
  providerId: string;
  offering: OfferingSelection;
  slot: Slot;
}

export type BookingRoutes = {
  Checkout: SlotSelection | { offerId: string };
  BookingResult: { bookingId: string };
  BookingDetail: { bookingId: string };
  Reschedule: { bookingId: string };
  ReplacePayment: { bookingId: string };
  Review: { bookingId: string };
  ReviewReply: { bookingId: string };
  ReportProblem: { bookingId: string };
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
    <RootStack.Screen name="Reschedule" component={RescheduleScreen} />
    <RootStack.Screen name="ReplacePayment" component={ReplacePaymentScreen} />
    <RootStack.Screen name="Review" component={ReviewScreen} />
    <RootStack.Screen name="ReviewReply" component={ReviewReplyScreen} />
    <RootStack.Screen name="ReportProblem" component={ReportProblemScreen} />
  </>
);
