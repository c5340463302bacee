from uuid import uuid4

from tests.access.rule_types import Audience, OwnerRequest, Rule

SERVICE = {"name": "Lesson", "durationMin": 60, "priceHKD": 400}
ROOM = {"name": "A", "type": "band", "capacity": 5, "hourlyHKD": 200, "minHours": 1, "maxHours": 4}
CALENDAR = {"rules": [], "blockedDates": []}


def allow_service_owner(**options):
    return Rule(
        Audience.PROVIDER,
        lambda objects: OwnerRequest(objects.teacher, [objects.service.id], **options),
    )


def build_room_request(objects):
    return OwnerRequest(objects.venue_owner, [objects.room.id], json=ROOM)


def build_time_block_request(objects):
    block_id = uuid4()
    body = {
        "resourceId": str(objects.room.id),
        "start": "2027-01-12T12:00:00+08:00",
        "end": "2027-01-12T13:00:00+08:00",
    }
    objects.venue_owner.client.put(
        f"/business/time-blocks/{block_id}", json=body
    ).raise_for_status()
    return OwnerRequest(objects.venue_owner, [block_id], json=body)


RULES = {
    "GET /business": Rule(Audience.USER),
    "POST /business": Rule(Audience.USER),
    "PUT /business/profile": Rule(Audience.PROVIDER),
    "PUT /business/services/{offering_id}": allow_service_owner(json=SERVICE),
    "PUT /business/rooms/{offering_id}": Rule(Audience.PROVIDER, build_room_request),
    "PATCH /business/offerings/{offering_id}": allow_service_owner(json={"active": False}),
    "DELETE /business/offerings/{offering_id}": allow_service_owner(),
    "GET /business/offerings/{offering_id}/calendar": allow_service_owner(),
    "PUT /business/offerings/{offering_id}/calendar": allow_service_owner(json=CALENDAR),
    "GET /business/schedule": Rule(Audience.PROVIDER),
    "PUT /business/time-blocks/{block_id}": Rule(Audience.PROVIDER, build_time_block_request),
    "DELETE /business/time-blocks/{block_id}": Rule(Audience.PROVIDER, build_time_block_request),
    "GET /business/requests": Rule(Audience.PROVIDER),
    "GET /business/bookings": Rule(Audience.PROVIDER),
    "GET /business/earnings": Rule(Audience.PROVIDER),
    "GET /business/sales": Rule(Audience.PROVIDER),
    "GET /business/balance": Rule(Audience.PROVIDER),
    "GET /business/payouts": Rule(Audience.PROVIDER),
    "PUT /business/payout-account": Rule(Audience.PROVIDER),
}
