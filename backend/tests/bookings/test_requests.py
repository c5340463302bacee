import pytest

from tests.support.bookings import answer_request, get_booking, list_notification_kinds
from tests.support.checkout import book_slot, request_hold
from tests.support.times import parse_time


@pytest.fixture
def service(factory):
    return factory.create_service(instant_booking=False)


def test_provider_is_told_of_a_request(gateways, owner, booking):
    assert list_notification_kinds(gateways, owner) == ["booking_requested"]


def test_repeated_acceptance_confirms_once(owner_client, gateways, user, booking):
    answer_request(owner_client, booking, "accept")

    assert answer_request(owner_client, booking, "accept").json()["status"] == "confirmed"
    assert list_notification_kinds(gateways, user) == ["booking_confirmed"]


def test_accepted_request_keeps_its_slot_past_the_deadline(
    owner_client, create_client, service, booking, run_jobs_at
):
    answer_request(owner_client, booking, "accept")
    run_jobs_at("01-10 12:00")

    assert request_hold(create_client(), service, "01-12 12:00").status_code == 409


def test_acceptance_under_24_hours_before_charges_at_once(client, owner_client, gateways, service):
    answer_request(owner_client, book_slot(client, service, "01-08 18:00"), "accept")

    assert gateways.payments.get_charged_hkd() == 400


def test_declining_voids_the_authorisation(owner_client, gateways, booking):
    assert answer_request(owner_client, booking, "decline").json()["status"] == "declined"
    assert gateways.payments.list_live_amounts_hkd() == []


def test_accepted_request_cannot_be_declined(owner_client, booking):
    answer_request(owner_client, booking, "accept")

    assert answer_request(owner_client, booking, "decline").status_code == 409


@pytest.mark.parametrize("answer", ["accept", "decline"])
def test_client_cannot_answer_their_own_request(client, booking, answer):
    assert answer_request(client, booking, answer).status_code == 409


@pytest.mark.parametrize(("now", "expected_status"), [("01-09 11:59", 200), ("01-09 12:00", 409)])
def test_acceptance_closes_at_the_deadline_without_a_job(
    owner_client, clock, booking, now, expected_status
):
    clock.now = parse_time(now)

    assert answer_request(owner_client, booking, "accept").status_code == expected_status


@pytest.mark.parametrize(("now", "expected_status"), [("01-09 11:59", 409), ("01-09 12:00", 201)])
def test_slot_is_free_at_the_deadline_without_a_job(
    create_client, clock, service, booking, now, expected_status
):
    clock.now = parse_time(now)

    assert request_hold(create_client(), service, "01-12 12:00").status_code == expected_status


def test_expired_request_reads_as_declined_without_a_job(client, clock, booking):
    clock.advance_time(hours=24)

    assert get_booking(client, booking)["status"] == "declined"


def test_expired_request_is_listed_as_past_without_a_job(client, clock, booking):
    clock.advance_time(hours=24)

    [summary] = client.get("/bookings", params={"scope": "past"}).json()["items"]

    assert summary["status"] == "declined"
