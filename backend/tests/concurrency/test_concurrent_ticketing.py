from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

import httpx2
import pytest

from tests.support.live_server import serve_app
from tests.support.ticketing import (
    VenueDriver,
    buy_tickets,
    confirm_order,
    hold_tickets,
    list_ticket_statuses,
    request_order,
    transfer_ticket,
)

RACE_COUNT = 10


@pytest.fixture
def venue(factory, create_client):
    return VenueDriver(factory, create_client)


def run_concurrently(*functions):
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def test_500_buyers_get_exactly_150_tickets_and_nobody_else_is_charged(
    api, create_token, factory, gateways, venue
):
    event = venue.create_event(capacity=150)
    tokens = [create_token(factory.create_user()) for _ in range(500)]

    def attempt_purchase(token):
        # Under this load the server may close an idle connection between the two requests.
        headers = {"Authorization": f"Bearer {token}", "Connection": "close"}
        with httpx2.Client(base_url=url, headers=headers, timeout=300, verify=False) as client:
            response = request_order(client, event)
            if response.is_success:
                response = confirm_order(client, response.json())
            return response.status_code

    with serve_app(api) as url:
        status_codes = run_concurrently(*(partial(attempt_purchase, token) for token in tokens))

    assert Counter(status_codes) == {200: 150, 409: 350}
    assert venue.get_event(event)["soldCount"] == 150
    assert len(gateways.payments.state.authorizations) == 150
    assert gateways.payments.get_charged_hkd() == 150 * 200


def test_concurrent_confirmations_of_one_order_charge_once(client, gateways, venue):
    order = hold_tickets(client, venue.create_event())

    responses = run_concurrently(*[partial(confirm_order, client, order)] * 10)

    assert {response.status_code for response in responses} == {200}
    assert gateways.payments.get_charged_hkd() == 200
    assert list_ticket_statuses(client) == ["valid"]


def test_two_scanners_on_one_code_admit_once(client, venue):
    event = venue.create_event()

    for ticket in buy_tickets(client, event, RACE_COUNT):
        results = run_concurrently(*[partial(venue.scan_code, event, ticket["code"])] * 2)

        assert sorted(result["outcome"] for result in results) == ["admitted", "already_used"]


def test_transfer_racing_a_scan_leaves_one_live_ticket(client, factory, venue):
    event = venue.create_event()

    for ticket in buy_tickets(client, event, RACE_COUNT):
        transfer, scan = run_concurrently(
            partial(transfer_ticket, client, ticket, factory.create_user().handle),
            partial(venue.scan_code, event, ticket["code"]),
        )

        assert (transfer.status_code, scan["outcome"]) in [(200, "transferred"), (409, "admitted")]
    assert venue.get_event(event)["soldCount"] == RACE_COUNT


def test_transfer_racing_another_transfer_leaves_one_live_ticket(client, factory, venue):
    event = venue.create_event()
    handles = [factory.create_user().handle for _ in range(2)]

    for ticket in buy_tickets(client, event, RACE_COUNT):
        responses = run_concurrently(
            *(partial(transfer_ticket, client, ticket, handle) for handle in handles)
        )

        assert sorted(response.status_code for response in responses) == [200, 409]
    assert venue.get_event(event)["soldCount"] == RACE_COUNT


def test_transfer_racing_a_cancellation_leaves_no_live_ticket(client, factory, venue):
    handle = factory.create_user().handle

    for _ in range(RACE_COUNT):
        event = venue.create_event()
        [ticket] = buy_tickets(client, event)

        run_concurrently(
            partial(transfer_ticket, client, ticket, handle), partial(venue.cancel_event, event)
        )

        assert venue.get_event(event)["soldCount"] == 0
