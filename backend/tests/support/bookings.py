"""The HTTP calls that the app makes on a saved booking, and readers for their effects."""

from sqlalchemy import func, select

from harbour_jam.payments.models import LedgerEntry
from tests.support.times import parse_time


def get_booking(client, booking):
    return client.get(f"/bookings/{booking['id']}").raise_for_status().json()


def answer_request(client, booking, answer):
    """answer is "accept" or "decline"."""
    start = (booking["pendingReschedule"] or booking)["start"]
    return client.post(f"/bookings/{booking['id']}/{answer}", json={"start": start})


def get_refund_quote(client, booking):
    return client.get(f"/bookings/{booking['id']}/refund-quote")


def cancel_booking(client, booking, *, refund_hkd=None):
    """refund_hkd defaults to the current quote."""
    if refund_hkd is None:
        refund_hkd = get_refund_quote(client, booking).raise_for_status().json()["refundHKD"]
    return client.post(f"/bookings/{booking['id']}/cancel", json={"refundHKD": refund_hkd})


def get_reschedule_quote(client, booking, start):
    parameters = {"start": parse_time(start).isoformat()}
    return client.get(f"/bookings/{booking['id']}/reschedule-quote", params=parameters)


def reschedule_booking(client, booking, start, *, price_hkd=400, payment_method=None):
    body = {
        "start": parse_time(start).isoformat(),
        "priceHKD": price_hkd,
        "paymentMethod": payment_method,
    }
    return client.post(f"/bookings/{booking['id']}/reschedule", json=body)


def replace_payment_method(client, booking, payment_method):
    body = {"paymentMethod": payment_method}
    return client.put(f"/bookings/{booking['id']}/payment-method", json=body)


def submit_review(client, booking, *, stars=5, text=""):
    return client.post("/reviews", json={"bookingId": booking["id"], "stars": stars, "text": text})


def report_problem(client, booking):
    body = {"reason": "no_show", "text": "Nobody was there."}
    return client.post(f"/bookings/{booking['id']}/problem-report", json=body)


def list_notification_kinds(gateways, user):
    payloads = gateways.realtime.list_payloads("notification:new", user_id=user.id)
    return [payload["kind"] for payload in payloads]


def sum_ledger(session_factory):
    """Return the total (gross_hkd, fee_hkd, net_hkd)."""
    columns = (LedgerEntry.gross_hkd, LedgerEntry.fee_hkd, LedgerEntry.net_hkd)
    with session_factory.begin() as session:
        return session.execute(
            select(*(func.coalesce(func.sum(column), 0) for column in columns))
        ).one()
