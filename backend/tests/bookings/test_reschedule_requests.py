import pytest

from tests.support.bookings import answer_request, cancel_booking, get_booking, reschedule_booking
from tests.support.checkout import list_start_times
from tests.support.times import format_time, parse_time


@pytest.fixture
def pending_booking(client, clock, factory, service, booking):
    """At 18:00 on 10 January, asks to move from 12:00 at HK$400 to 15:00 at HK$460."""
    factory.update_row(service, instant_booking=False, price_hkd=460)
    clock.now = parse_time("01-10 18:00")
    return reschedule_booking(client, booking, "01-12 15:00", price_hkd=460).json()


def list_taken_times(client, service):
    return sorted({"12:00", "15:00"} - set(list_start_times(client, service, "01-12")))


def test_old_time_stands_until_the_provider_answers(pending_booking):
    assert format_time(pending_booking["start"]) == "01-12 12:00"
    assert format_time(pending_booking["pendingReschedule"]["start"]) == "01-12 15:00"


def test_both_times_are_reserved_meanwhile(client, clock, service, pending_booking):
    clock.advance_time(hours=23)

    assert list_taken_times(client, service) == ["12:00", "15:00"]


def test_acceptance_moves_the_booking(client, owner_client, gateways, service, pending_booking):
    answer_request(owner_client, pending_booking, "accept")

    assert list_taken_times(client, service) == ["15:00"]
    assert gateways.payments.list_live_amounts_hkd() == [460]


def test_refusal_restores_the_booking(client, owner_client, gateways, service, pending_booking):
    booking = answer_request(owner_client, pending_booking, "decline").json()

    assert (booking["status"], booking["rescheduleCount"]) == ("confirmed", 0)
    assert list_taken_times(client, service) == ["12:00"]
    assert gateways.payments.list_live_amounts_hkd() == [400]


def test_unanswered_request_lapses(client, gateways, pending_booking, run_jobs_at):
    run_jobs_at("01-11 18:00")

    booking = get_booking(client, pending_booking)
    assert (booking["status"], booking["pendingReschedule"]) == ("confirmed", None)
    assert gateways.payments.get_charged_hkd() == 400
    assert gateways.payments.list_live_amounts_hkd() == []


def test_acceptance_after_capture_charges_the_difference(
    owner_client, gateways, pending_booking, run_jobs_at
):
    run_jobs_at("01-11 12:00")

    answer_request(owner_client, pending_booking, "accept")

    assert gateways.payments.get_charged_hkd() == 460


def test_answer_to_a_replaced_request_is_refused(client, owner_client, pending_booking):
    client.delete(f"/bookings/{pending_booking['id']}/reschedule").raise_for_status()
    reschedule_booking(client, pending_booking, "01-12 20:00", price_hkd=460).raise_for_status()

    assert answer_request(owner_client, pending_booking, "accept").status_code == 409


def test_cancellation_releases_both_times_and_authorisations(
    client, gateways, service, pending_booking
):
    cancel_booking(client, pending_booking)

    assert list_taken_times(client, service) == []
    assert gateways.payments.list_live_amounts_hkd() == []
