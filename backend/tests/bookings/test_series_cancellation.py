import pytest

from tests.support.bookings import cancel_booking, list_notification_kinds
from tests.support.checkout import request_hold
from tests.support.series import book_series, cancel_with_following, list_statuses
from tests.support.times import parse_time


@pytest.fixture
def series(client, service):
    return book_series(client, service, "01-12 12:00", 3)


def test_cancelling_one_occurrence_keeps_the_others(client, series):
    cancel_booking(client, series[1]).raise_for_status()

    assert list_statuses(client, series[0]) == ["confirmed", "cancelled", "confirmed"]


def test_cancelling_an_unauthorised_occurrence_promises_no_refund(client, series):
    cancel_booking(client, series[1]).raise_for_status()

    notification = client.get("/notifications").json()["items"][0]

    assert notification["body"]["en"].endswith("You haven’t been charged.")


def test_cancelled_unauthorised_occurrence_reports_no_refund(client, series):
    booking = cancel_booking(client, series[1]).json()

    assert booking["refundHKD"] == 0


def test_cancelled_authorised_occurrence_reports_its_price_as_refund(client, series):
    booking = cancel_booking(client, series[0]).json()

    assert booking["refundHKD"] == 400


def test_cancelling_the_following_keeps_the_earlier_ones(client, series):
    cancel_with_following(client, series[1], refund_hkd=800).raise_for_status()

    assert list_statuses(client, series[0]) == ["confirmed", "cancelled", "cancelled"]


def test_cancelled_occurrences_are_never_authorised(client, gateways, series, run_jobs_at):
    cancel_with_following(client, series[1], refund_hkd=800)

    run_jobs_at("01-11 12:00")
    run_jobs_at("01-25 12:00")

    assert len(gateways.payments.state.authorizations) == 1


def test_cancelled_dates_are_free(client, create_client, service, series):
    cancel_with_following(client, series[1], refund_hkd=800)

    assert request_hold(create_client(), service, "01-26 12:00").status_code == 201


@pytest.mark.parametrize(
    ("now", "expected_hkd"),
    [("01-10 12:00", 0), ("01-10 12:01", 200), ("01-11 12:00", 200), ("01-11 12:01", 400)],
)
def test_each_occurrence_is_refunded_by_its_own_start(
    client, clock, gateways, series, now, expected_hkd
):
    clock.now = parse_time(now)

    quote = client.get(f"/bookings/{series[0]['id']}/series/refund-quote").json()
    cancel_with_following(client, series[0], refund_hkd=quote["refundHKD"]).raise_for_status()

    assert (quote["bookingCount"], quote["retainedHKD"]) == (3, expected_hkd)
    assert gateways.payments.get_charged_hkd() == expected_hkd


def test_changed_refund_cancels_nothing(client, clock, series):
    clock.now = parse_time("01-10 12:01")

    response = cancel_with_following(client, series[0], refund_hkd=1_200)

    assert response.json()["code"] == "refund_changed"
    assert list_statuses(client, series[0]) == ["confirmed"] * 3


def test_provider_cancellation_refunds_in_full(owner_client, gateways, series, run_jobs_at):
    run_jobs_at("01-12 09:00")

    cancel_with_following(owner_client, series[0], refund_hkd=1_200).raise_for_status()

    assert gateways.payments.get_charged_hkd() == 0


def test_repeated_cancellation_notifies_once(client, gateways, owner, series):
    for _ in range(2):
        cancel_with_following(client, series[0], refund_hkd=1_200).raise_for_status()

    assert list_notification_kinds(gateways, owner) == ["booking_confirmed", "booking_cancelled"]
