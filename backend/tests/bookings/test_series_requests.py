from datetime import timedelta

import pytest

from tests.support.bookings import answer_request, cancel_booking, list_notification_kinds
from tests.support.checkout import request_hold
from tests.support.series import book_series, list_statuses


@pytest.fixture
def service(factory):
    return factory.create_service(instant_booking=False)


@pytest.fixture
def series(client, service):
    return book_series(client, service, "01-12 12:00", 3)


def test_provider_sees_one_request_with_its_totals(owner_client, series):
    page = owner_client.get("/business/requests").json()

    [request] = page["items"]
    assert page["totalCount"] == 1
    assert (len(request["slots"]), request["totalHKD"], request["netHKD"]) == (3, 1_200, 1_080)


def test_request_stays_listed_after_its_first_date_is_cancelled(client, owner_client, series):
    cancel_booking(client, series[0])

    [request] = owner_client.get("/business/requests").json()["items"]

    assert (request["id"], request["totalHKD"]) == (series[1]["id"], 800)


@pytest.mark.parametrize(
    ("answer", "expected_status"), [("accept", "confirmed"), ("decline", "declined")]
)
@pytest.mark.parametrize("index", [0, 2])
def test_one_answer_covers_the_series(client, owner_client, series, index, answer, expected_status):
    answer_request(owner_client, series[index], answer).raise_for_status()

    assert list_statuses(client, series[0]) == [expected_status] * 3


def test_repeated_acceptance_notifies_once(gateways, user, owner_client, series):
    for _ in range(2):
        answer_request(owner_client, series[0], "accept").raise_for_status()

    assert list_notification_kinds(gateways, user) == ["booking_confirmed"]


def test_acceptance_leaves_a_cancelled_date_cancelled(client, owner_client, series):
    cancel_booking(client, series[1])

    answer_request(owner_client, series[0], "accept")

    assert list_statuses(client, series[0]) == ["confirmed", "cancelled", "confirmed"]


def test_accepted_dates_stay_taken_after_the_request_deadline(
    create_client, owner_client, service, series, run_jobs_at
):
    answer_request(owner_client, series[0], "accept")

    run_jobs_at("01-10 12:00")

    assert request_hold(create_client(), service, "01-26 12:00").json()["code"] == "slot_taken"


@pytest.mark.parametrize(
    ("elapsed_min", "expected_status"), [(24 * 60 - 1, "requested"), (24 * 60, "declined")]
)
def test_series_expires_after_24_hours(client, clock, series, elapsed_min, expected_status):
    clock.now += timedelta(minutes=elapsed_min)

    assert list_statuses(client, series[1]) == [expected_status] * 3


def test_expiry_voids_the_authorisation(gateways, series, run_jobs_at):
    run_jobs_at("01-10 12:00")

    assert gateways.payments.list_live_amounts_hkd() == []


def test_expiry_notifies_each_side_once(gateways, user, owner, series, run_jobs_at):
    run_jobs_at("01-10 12:00")

    assert list_notification_kinds(gateways, user) == ["booking_declined"]
    assert list_notification_kinds(gateways, owner) == [
        "booking_requested",
        "booking_request_expired",
    ]
