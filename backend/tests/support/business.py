"""The HTTP calls of the provider's editors."""

from uuid import uuid4

from tests.support.times import parse_time

MUSICIAN_PROFILE = {
    "kind": "musician",
    "name": "Mei Ling",
    "categories": ["teacher"],
    "district": "sha_tin",
}
VENUE_PROFILE = MUSICIAN_PROFILE | {"kind": "venue", "categories": ["band"], "address": "Fo Tan"}
SERVICE_FIELDS = {"name": "Erhu lesson", "durationMin": 60, "priceHKD": 450}
ROOM_FIELDS = {
    "name": "Garage",
    "type": "band",
    "capacity": 5,
    "hourlyHKD": 150,
    "minHours": 1,
    "maxHours": 4,
}


def get_business(client):
    return client.get("/business").json()["business"]


def save_service(client, service_id=None, **fields):
    return client.put(f"/business/services/{service_id or uuid4()}", json=SERVICE_FIELDS | fields)


def save_room(client, room_id=None, **fields):
    return client.put(f"/business/rooms/{room_id or uuid4()}", json=ROOM_FIELDS | fields)


def save_calendar(client, offering_id, rules, *, blocked_dates=(), **fields):
    """Each rule is (weekday, start, end, slot_min), and each blocked date is MM-DD."""
    body = {
        "rules": [
            {"weekday": weekday, "startTime": start, "endTime": end, "slotMin": slot_min}
            for weekday, start, end, slot_min in rules
        ],
        "blockedDates": [f"2027-{month_day}" for month_day in blocked_dates],
    }
    return client.put(f"/business/offerings/{offering_id}/calendar", json=body | fields)


def save_time_block(client, offering, start, end, *, block_id=None, **fields):
    body = {
        "resourceId": str(offering.resource_id),
        "start": parse_time(start).isoformat(),
        "end": parse_time(end).isoformat(),
    }
    return client.put(f"/business/time-blocks/{block_id or uuid4()}", json=body | fields)


def get_schedule(client, month_day):
    return client.get("/business/schedule", params={"date": f"2027-{month_day}"}).json()


def list_conflict_ids(response):
    return [booking["id"] for booking in response.raise_for_status().json()["conflicts"]]
