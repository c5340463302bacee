"""The HTTP calls that the app makes between picking a slot and paying for it."""

from uuid import uuid4

from tests.support.times import format_time, parse_time


def get_slots(client, offering, month_day, **parameters):
    query = {f"{offering.kind}Id": str(offering.id), "date": f"2027-{month_day}"} | parameters
    return client.get(f"/providers/{offering.provider_id}/slots", params=query)


def list_start_times(client, offering, month_day, **parameters):
    """Return the HH:MM starts that the listing shows on one date."""
    [day] = get_slots(client, offering, month_day, **parameters).raise_for_status().json()["days"]
    return [format_time(slot["start"]).split()[1] for slot in day["slots"]]


def request_hold(client, offering, start, **fields):
    body = {f"{offering.kind}Id": str(offering.id), "start": parse_time(start).isoformat()}
    return client.post("/bookings", json=body | fields)


def hold_slot(client, offering, start, **fields):
    return request_hold(client, offering, start, **fields).raise_for_status().json()


def create_card_method(client, last4="4242"):
    response = client.post("/cards", json={"token": f"card:visa:{last4}:{uuid4()}"})
    return {"type": "card", "cardId": response.raise_for_status().json()["id"]}


def create_wallet_method():
    return {"type": "wallet", "token": f"wallet:visa:4242:{uuid4()}"}


def confirm_hold(client, hold, payment_method=None, **fields):
    body = {"paymentMethod": payment_method or create_card_method(client)} | fields
    return client.post(f"/bookings/{hold['id']}/confirm", json=body)


def book_slot(client, offering, start, *, payment_method=None, **hold_fields):
    hold = hold_slot(client, offering, start, **hold_fields)
    return confirm_hold(client, hold, payment_method).raise_for_status().json()
