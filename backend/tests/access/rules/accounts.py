from tests.access.rule_types import Audience, Rule

RULES = {
    "POST /auth/request-code": Rule(Audience.ANYONE),
    "POST /auth/verify": Rule(Audience.ANYONE),
    "POST /auth/sign-out": Rule(Audience.SESSION),
    "GET /me": Rule(Audience.USER),
    # Also open to a first sign-in, which has no user yet.
    "POST /me": Rule(Audience.USER),
    "PATCH /me": Rule(Audience.USER),
    "DELETE /me": Rule(Audience.SESSION),
    "GET /me/deletion": Rule(Audience.SESSION),
}
