import type en from '../en';
import type { Translation } from '../types';
import auth, { authErrors } from './auth';
import bookings, { bookingsErrors } from './bookings';
import calendar, { calendarErrors } from './calendar';
import calendarFeed from './calendarFeed';
import chat, { chatErrors } from './chat';
import checkout, { checkoutErrors } from './checkout';
import codes from './codes';
import common, { commonErrors } from './common';
import dashboard from './dashboard';
import discover from './discover';
import door from './door';
import earnings, { earningsErrors } from './earnings';
import events from './events';
import form from './form';
import library from './library';
import me, { meErrors } from './me';
import media, { mediaErrors } from './media';
import notifications from './notifications';
import offerings, { offeringsErrors } from './offerings';
import offers, { offersErrors } from './offers';
import payment, { paymentErrors } from './payment';
import player from './player';
import prices from './prices';
import profile from './profile';
import providerProfile from './providerProfile';
import safety, { safetyErrors } from './safety';
import series, { seriesErrors } from './series';
import slots, { slotsErrors } from './slots';
import terms from './terms';
import tickets, { ticketsErrors } from './tickets';
import tuner from './tuner';
import venueEvents from './venueEvents';
import verification, { verificationErrors } from './verification';
import weather from './weather';

export default {
  auth,
  bookings,
  calendar,
  calendarFeed,
  chat,
  checkout,
  codes,
  common,
  dashboard,
  discover,
  door,
  earnings,
  events,
  form,
  library,
  me,
  media,
  notifications,
  offerings,
  offers,
  payment,
  player,
  prices,
  profile,
  providerProfile,
  safety,
  series,
  slots,
  terms,
  tickets,
  tuner,
  venueEvents,
  verification,
  weather,
  errors: {
    ...authErrors,
    ...bookingsErrors,
    ...calendarErrors,
    ...chatErrors,
    ...checkoutErrors,
    ...commonErrors,
    ...earningsErrors,
    ...meErrors,
    ...mediaErrors,
    ...offeringsErrors,
    ...offersErrors,
    ...paymentErrors,
    ...safetyErrors,
    ...seriesErrors,
    ...slotsErrors,
    ...ticketsErrors,
    ...verificationErrors,
  },
} satisfies Translation<typeof en>;
