"""The HTTP calls that the app makes for a weekly series."""

from tests.support.bookings import get_booking
from tests.support.checkout import confirm_hold, hold_slot


def request_series(client, hold, week_count):
    return client.put(f"/bookings/{hold['id']}/series", json={"weekCount": week_count})


def hold_series(client, hold, week_count):
    return request_series(client, hold, week_count).raise_for_status().json()


def confirm_series(client, hold, preview, payment_method=None, **fields):
    starts = [week["start"] for week in preview["weeks"][1:] if week["conflict"] is None]
    return confirm_hold(client, hold, payment_method, laterStarts=starts, **fields)


def book_series(client, offering, start, week_count, *, payment_method=None):
    """Return every booking of the series, in order."""
    hold = hold_slot(client, offering, start)
    preview = hold_series(client, hold, week_count)
    booking = confirm_series(client, hold, preview, payment_method).raise_for_status().json()
    return [get_booking(client, occurrence) for occurrence in booking["occurrences"]]


def list_statuses(client, booking):
    return [occurrence["status"] for occurrence in get_booking(client, booking)["occurrences"]]


def cancel_with_following(client, booking, *, refund_hkd):
    return client.post(f"/bookings/{booking['id']}/series/cancel", json={"refundHKD": refund_hkd})
