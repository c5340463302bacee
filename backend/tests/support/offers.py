"""The HTTP calls that the app makes for an offer. Each party is a ChatUser."""

from uuid import uuid4

from tests.support.checkout import confirm_hold
from tests.support.times import parse_time

OFFER_START = "01-12 19:10"
OFFER_PRICE_HKD = 3800


def build_offer_body(recipient, offering, start=OFFER_START, **fields):
    return {
        "clientId": str(uuid4()),
        "recipientId": str(recipient.id),
        "offeringId": str(offering.id),
        "start": parse_time(start).isoformat(),
        "durationMin": 150,
        "priceHKD": OFFER_PRICE_HKD,
        "validityHours": 24,
        "text": "Two sets and a first dance",
    } | fields


def request_offer(sender, recipient, offering, **fields):
    return sender.client.post("/offers", json=build_offer_body(recipient, offering, **fields))


def send_offer(sender, recipient, offering, **fields):
    """Open the thread as recipient, which lets sender write, and return the new offer."""
    recipient.send_text(sender, "Could you quote for a wedding?")
    return request_offer(sender, recipient, offering, **fields).raise_for_status().json()["offer"]


def answer_offer(party, offer, action):
    """action is "accept", "decline" or "withdraw"."""
    return party.client.post(f"/offers/{offer['id']}/{action}")


def hold_offer(recipient, offer):
    return answer_offer(recipient, offer, "accept").raise_for_status().json()


def book_offer(recipient, offer):
    return confirm_hold(recipient.client, hold_offer(recipient, offer)).raise_for_status().json()


def get_newest_offer(viewer, peer):
    return viewer.get_message_page(peer)["items"][0]["offer"]
