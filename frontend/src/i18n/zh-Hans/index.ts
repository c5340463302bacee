import type en from '../en';
import type { Translation } from '../types';
import auth, { authErrors } from './auth';
import bookings, { bookingsErrors } from './bookings';
import chat, { chatErrors } from './chat';
import checkout, { checkoutErrors } from './checkout';
import codes from './codes';
import common, { commonErrors } from './common';
import discover from './discover';
import earnings, { earningsErrors } from './earnings';
import form from './form';
import library from './library';
import me from './me';
import media, { mediaErrors } from './media';
import notifications from './notifications';
import payment, { paymentErrors } from './payment';
import profile from './profile';
import safety, { safetyErrors } from './safety';
import slots, { slotsErrors } from './slots';
import terms from './terms';

export default {
  auth,
  bookings,
  chat,
  checkout,
  codes,
  common,
  discover,
  earnings,
  form,
  library,
  me,
  media,
  notifications,
  payment,
  profile,
  safety,
  slots,
  terms,
  errors: {
    ...authErrors,
    ...bookingsErrors,
    ...chatErrors,
    ...checkoutErrors,
    ...commonErrors,
    ...earningsErrors,
    ...mediaErrors,
    ...paymentErrors,
    ...safetyErrors,
    ...slotsErrors,
  },
} satisfies Translation<typeof en>;
