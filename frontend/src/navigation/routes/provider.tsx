import ProviderBookingsScreen from '../../screens/provider/bookings/ProviderBookingsScreen';
import ProviderReviewsScreen from '../../screens/provider/bookings/ProviderReviewsScreen';
import RequestsScreen from '../../screens/provider/bookings/RequestsScreen';
import CalendarScreen from '../../screens/provider/calendar/CalendarScreen';
import DashboardScreen from '../../screens/provider/dashboard/DashboardScreen';
import EarningsScreen from '../../screens/provider/earnings/EarningsScreen';
import PayoutAccountScreen from '../../screens/provider/earnings/PayoutAccountScreen';
import OfferingEditorScreen from '../../screens/provider/offerings/OfferingEditorScreen';
import OfferingsScreen from '../../screens/provider/offerings/OfferingsScreen';
import PriceRulesScreen from '../../screens/provider/prices/PriceRulesScreen';
import BecomeProviderScreen from '../../screens/provider/profile/BecomeProviderScreen';
import ProfileEditorScreen from '../../screens/provider/profile/ProfileEditorScreen';
import ScheduleScreen from '../../screens/provider/schedule/ScheduleScreen';
import RootStack from '../RootStack';

export type ProviderRoutes = {
  BecomeProvider: undefined;
  ProviderDashboard: undefined;
  ProviderRequests: undefined;
  ProviderBookings: undefined;
  ProviderReviews: undefined;
  ProviderCalendar: { offeringId: string } | undefined;
  ProviderSchedule: undefined;
  ProviderOfferings: undefined;
  /** Without parameters it adds a service or room. */
  OfferingEditor: { offeringId: string } | undefined;
  PriceRules: { offeringId: string };
  ProfileEditor: undefined;
  Earnings: { listName: 'payouts' } | undefined;
  PayoutAccount: undefined;
};

export const providerScreens = (
  <>
    <RootStack.Screen name="BecomeProvider" component={BecomeProviderScreen} />
    <RootStack.Screen name="ProviderDashboard" component={DashboardScreen} />
    <RootStack.Screen name="ProviderRequests" component={RequestsScreen} />
    <RootStack.Screen name="ProviderBookings" component={ProviderBookingsScreen} />
    <RootStack.Screen name="ProviderReviews" component={ProviderReviewsScreen} />
    <RootStack.Screen name="ProviderCalendar" component={CalendarScreen} />
    <RootStack.Screen name="ProviderSchedule" component={ScheduleScreen} />
    <RootStack.Screen name="ProviderOfferings" component={OfferingsScreen} />
    <RootStack.Screen name="OfferingEditor" component={OfferingEditorScreen} />
    <RootStack.Screen name="PriceRules" component={PriceRulesScreen} />
    <RootStack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
    <RootStack.Screen name="Earnings" component={EarningsScreen} />
    <RootStack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
  </>
);
