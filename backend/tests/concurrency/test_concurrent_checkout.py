from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from threading import Barrier

import httpx2
from sqlalchemy import func, select

from harbour_jam.bookings.models import Booking
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.support.checkout import confirm_hold, create_wallet_method, hold_slot, request_hold
from tests.support.live_server import serve_app


def test_200_overlapping_checkouts_give_one_booking(
    api, factory, gateways, create_token, session_factory
):
    room = factory.create_room()
    tokens = [create_token(factory.create_user()) for _ in range(200)]
    barrier = Barrier(len(tokens))

    def attempt_checkout(index):
        headers = {"Authorization": f"Bearer {tokens[index]}"}
        with httpx2.Client(base_url=url, headers=headers, timeout=120, verify=False) as client:
            barrier.wait()
            response = request_hold(client, room, f"01-12 {18 + index % 3}:00", hours=3)
            if response.is_success:
                response = confirm_hold(client, response.json(), create_wallet_method())
            return response.status_code

    with serve_app(api) as url, ThreadPoolExecutor(len(tokens)) as executor:
        status_counts = Counter(executor.map(attempt_checkout, range(len(tokens))))

    assert status_counts == {200: 1, 409: 199}
    assert len(gateways.payments.state.authorizations) == 1
    with session_factory.begin() as session:
        assert session.scalar(select(func.count(Booking.id))) == 1


def test_concurrent_confirmations_of_one_hold_authorise_once(client, factory, gateways):
    hold = hold_slot(client, factory.create_service(), "01-12 18:00")

    with ThreadPoolExecutor(10) as executor:
        responses = executor.map(
            lambda _: confirm_hold(client, hold, create_wallet_method()), range(10)
        )

    assert {response.status_code for response in responses} == {200}
    assert len(gateways.payments.state.authorizations) == 1


def test_slot_lost_during_authorisation_is_voided(
    api, client, create_client, clock, factory, gateways
):
    service = factory.create_service()
    hold = hold_slot(client, service, "01-12 18:00")

    class SlowGateway(FakePaymentGateway):
        def authorize(self, **arguments):
            clock.advance_time(minutes=11)
            hold_slot(create_client(), service, "01-12 18:00")
            return super().authorize(**arguments)

    gateway = SlowGateway(clock.get_current_time)
    api.state.gateways = replace(gateways, payments=gateway)

    assert confirm_hold(client, hold).json()["code"] == "slot_taken"
    assert gateway.list_live_amounts_hkd() == []
