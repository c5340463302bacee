from tests.access.rule_types import Audience, Rule
from tests.access.rules.bookings import allow_client

RULES = {
    "POST /bookings/{booking_id}/refund-request": allow_client(),
    "DELETE /bookings/{booking_id}/refund-request": allow_client(),
    "GET /admin/weather": Rule(Audience.ADMIN),
    "POST /admin/weather": Rule(Audience.ADMIN),
    "POST /admin/weather/{period_id}/withdraw": Rule(Audience.ADMIN),
    "GET /admin/claims": Rule(Audience.ADMIN),
    "POST /admin/claims/{booking_id}": Rule(Audience.ADMIN),
}
