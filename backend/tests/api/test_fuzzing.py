"""Sends generated requests to every route, as each role, over the demo data.

Set FUZZ_EXAMPLE_COUNT for a longer run.
"""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from sqlalchemy import text

from dev.demo.seed import seed_demo_data
from dev.demo.users import get_demo_user
from tests.support.live_server import serve_app

ROLE_HANDLES = ("jasonwong", "carmenleung", "block9", "mandylau")
OWN_PROVIDERS = "SELECT id FROM providers WHERE user_id = :user_id"
# Generated ids match nothing, so these replace them with one of the caller's objects.
ID_QUERIES = {
    "booking_id": (
        f"SELECT id FROM bookings WHERE client_id = :user_id OR provider_id IN ({OWN_PROVIDERS}) "
        "ORDER BY starts_at DESC"
    ),
    "event_id": f"SELECT id FROM events ORDER BY venue_id IN ({OWN_PROVIDERS}) DESC, title",
    "offering_id": f"SELECT id FROM offerings WHERE provider_id IN ({OWN_PROVIDERS}) ORDER BY name",
    "peer_id": "SELECT peer_id FROM thread_members WHERE user_id = :user_id ORDER BY last_at",
    "provider_id": OWN_PROVIDERS,
    "ticket_id": "SELECT id FROM tickets WHERE holder_id = :user_id",
}


@pytest.fixture
def callers(session_factory, gateways):
    """Return each role's user with the ids of their objects."""
    seed_demo_data(session_factory, gateways)
    with session_factory.begin() as session:
        users = [get_demo_user(session, handle) for handle in ROLE_HANDLES]
        return [
            (
                user,
                {
                    name: session.scalar(text(query), {"user_id": user.id})
                    for name, query in ID_QUERIES.items()
                },
            )
            for user in users
        ]


def test_no_generated_request_causes_a_server_error(api, callers, create_token):
    schema = schemathesis.openapi.from_dict(api.openapi())
    server_errors = []

    def send_case(case):
        for user, ids in callers:
            case.path_parameters = {
                name: str(ids.get(name) or value) for name, value in case.path_parameters.items()
            }
            response = case.call(url, headers={"Authorization": f"Bearer {create_token(user)}"})
            if response.status_code >= 500:
                server_errors.append((user.handle, case.operation.label, case.query, case.body))

    fuzz_settings = settings(
        max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", 3)),
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    with serve_app(api) as url:
        for result in schema.get_all_operations():
            fuzz_settings(given(case=result.ok().as_strategy())(send_case))()

    assert server_errors == []
