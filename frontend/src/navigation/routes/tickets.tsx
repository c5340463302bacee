import type { TicketQuantities } from '../../queries/events';
import OrderResultScreen from '../../screens/events/checkout/OrderResultScreen';
import TicketCheckoutScreen from '../../screens/events/checkout/TicketCheckoutScreen';
import CheckInScreen from '../../screens/events/door/CheckInScreen';
import EventEditorScreen from '../../screens/events/editor/EventEditorScreen';
import EventScreen from '../../screens/events/EventScreen';
import VenueEventScreen from '../../screens/events/venue/VenueEventScreen';
import VenueEventsScreen from '../../screens/events/venue/VenueEventsScreen';
import TicketScreen from '../../screens/tickets/TicketScreen';
import TicketsScreen, { type TicketsSegment } from '../../screens/tickets/TicketsScreen';
import RootStack from '../RootStack';

export type TicketRoutes = {
  Tickets: { segment: TicketsSegment } | undefined;
  Ticket: { ticketId: string };
  Event: { eventId: string };
  TicketCheckout: { eventId: string; quantities: TicketQuantities };
  OrderResult: { firstTicketId: string; ticketCount: number };
  VenueEvents: undefined;
  VenueEvent: { eventId: string };
  EventEditor: { eventId: string } | undefined;
  CheckIn: { eventId: string } | undefined;
};

export const ticketScreens = (
  <>
    <RootStack.Screen name="Tickets" component={TicketsScreen} />
    <RootStack.Screen name="Ticket" component={TicketScreen} />
    <RootStack.Screen name="Event" component={EventScreen} />
    <RootStack.Screen
      name="TicketCheckout"
      component={TicketCheckoutScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen
      name="OrderResult"
      component={OrderResultScreen}
      options={{ animation: 'fade' }}
    />
    <RootStack.Screen name="VenueEvents" component={VenueEventsScreen} />
    <RootStack.Screen name="VenueEvent" component={VenueEventScreen} />
    <RootStack.Screen name="EventEditor" component={EventEditorScreen} />
    <RootStack.Screen name="CheckIn" component={CheckInScreen} />
  </>
);
