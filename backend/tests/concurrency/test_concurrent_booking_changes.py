from concurrent.futures import ThreadPoolExecutor

from tests.support.bookings import cancel_booking, reschedule_booking, sum_ledger
from tests.support.checkout import book_slot
from tests.support.times import parse_time


def run_concurrently(calls):
    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(lambda call: call(), calls))


def test_cancellations_racing_the_capture_job_leave_nothing_charged(
    client, create_client, clock, factory, gateways, session_factory, run_jobs
):
    service = factory.create_service()
    owner_client = create_client(factory.get_owner(service))
    booking = book_slot(client, service, "01-12 12:00")
    clock.now = parse_time("01-11 12:00")

    run_concurrently([run_jobs, lambda: cancel_booking(owner_client, booking, refund_hkd=400)] * 4)

    assert sum_ledger(session_factory) == (0, 0, 0)
    assert gateways.payments.get_charged_hkd() == 0
    assert gateways.payments.list_live_amounts_hkd() == []


def test_concurrent_retries_of_a_reschedule_authorise_once(client, factory, gateways):
    service = factory.create_service()
    booking = book_slot(client, service, "01-12 12:00")
    factory.update_row(service, price_hkd=460)

    responses = run_concurrently(
        [lambda: reschedule_booking(client, booking, "01-13 12:00", price_hkd=460)] * 8
    )

    assert {response.json()["rescheduleCount"] for response in responses} == {1}
    assert len(gateways.payments.state.authorizations) == 2


def test_one_of_several_bookings_moves_to_a_contested_slot(client, factory):
    service = factory.create_service()
    bookings = [book_slot(client, service, f"01-12 {hour}:00") for hour in range(12, 16)]

    with ThreadPoolExecutor(len(bookings)) as executor:
        responses = executor.map(
            lambda booking: reschedule_booking(client, booking, "01-13 12:00"), bookings
        )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
