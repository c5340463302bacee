from tests.access.rule_types import Audience, OwnerRequest, Rule

RULES = {
    "PUT /business/rooms/{offering_id}/price-rules": Rule(
        Audience.PROVIDER,
        lambda objects: OwnerRequest(objects.venue_owner, [objects.room.id], json={"rules": []}),
    ),
}
