from tests.access.rule_types import Audience, Rule

RULES = {
    "GET /configuration": Rule(Audience.ANYONE),
    "GET /health": Rule(Audience.ANYONE),
    "GET /openapi.json": Rule(Audience.ANYONE),
    "GET /ready": Rule(Audience.ANYONE),
}
