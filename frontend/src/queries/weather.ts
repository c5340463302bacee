import { requestRefund, withdrawRefundRequest } from '../api/generated';
import { useBookingMutation } from './bookings';

export function useRequestRefundMutation(bookingId: string) {
  return useBookingMutation((client) => requestRefund({ client, path: { booking_id: bookingId } }));
}

export function useWithdrawRefundRequestMutation(bookingId: string) {
  return useBookingMutation((client) =>
    withdrawRefundRequest({ client, path: { booking_id: bookingId } }),
  );
}
