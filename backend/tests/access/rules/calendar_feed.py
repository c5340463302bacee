from tests.access.rule_types import Audience, Rule

RULES = {
    "GET /calendar-feed": Rule(Audience.USER),
    "PUT /calendar-feed": Rule(Audience.USER),
    "DELETE /calendar-feed": Rule(Audience.USER),
    "GET /calendars/{token}.ics": Rule(Audience.ANYONE),
}
