from tests.access.rule_types import Audience, Rule

RULES = {
    "GET /providers": Rule(Audience.USER),
    "GET /providers/{provider_id}": Rule(Audience.USER, is_shared=True),
    "GET /providers/{provider_id}/slots": Rule(Audience.USER, is_shared=True),
}
