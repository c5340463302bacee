import pytest

from harbour_jam.providers.codes import LocationType
from tests.support.bookings import (
    answer_request,
    cancel_booking,
    get_booking,
    get_refund_quote,
    list_notification_kinds,
    reschedule_booking,
    sum_ledger,
)
from tests.support.checkout import book_slot
from tests.support.times import format_time, parse_time
from tests.support.weather import save_period


@pytest.fixture(autouse=True)
def advance_to_three_hours_before_start(booking, run_jobs_at):
    run_jobs_at("01-12 09:00")


def get_refund_hkd(client, booking):
    return get_refund_quote(client, booking).raise_for_status().json()["refundHKD"]


def test_booking_three_hours_away_inside_a_period_is_refunded_in_full(
    admin_browser, client, booking, gateways, session_factory
):
    save_period(admin_browser, "01-12 08:00", "01-12 18:00")

    cancel_booking(client, booking, refund_hkd=400).raise_for_status()

    assert gateways.payments.get_charged_hkd() == 0
    assert sum_ledger(session_factory) == (0, 0, 0)


def test_booking_three_hours_after_a_period_follows_the_normal_policy(
    admin_browser, client, booking, session_factory
):
    save_period(admin_browser, "01-12 02:00", "01-12 09:00")

    cancel_booking(client, booking, refund_hkd=0).raise_for_status()

    assert sum_ledger(session_factory) == (400, 40, 360)


@pytest.mark.parametrize(
    ("start", "end", "expected_refund_hkd"),
    [
        ("01-12 02:00", "01-12 10:00", 0),
        ("01-12 02:00", "01-12 10:01", 400),
        ("01-12 14:59", "01-12 20:00", 400),
        ("01-12 15:00", "01-12 20:00", 0),
    ],
)
def test_period_extends_two_hours_on_either_side(
    admin_browser, client, booking, start, end, expected_refund_hkd
):
    save_period(admin_browser, start, end)

    assert get_refund_hkd(client, booking) == expected_refund_hkd


@pytest.mark.parametrize(("now", "expected_refund_hkd"), [("01-12 10:00", 0), ("01-12 10:01", 400)])
def test_period_without_an_end_reaches_two_hours_ahead(
    admin_browser, client, clock, booking, now, expected_refund_hkd
):
    save_period(admin_browser, "01-12 08:00")
    clock.now = parse_time(now)

    assert get_refund_hkd(client, booking) == expected_refund_hkd


def test_online_booking_is_not_affected(admin_browser, client, factory):
    service = factory.create_service(location_type=LocationType.ONLINE)
    online_booking = book_slot(client, service, "01-12 12:00")

    save_period(admin_browser, "01-12 08:00", "01-12 18:00")

    assert get_refund_hkd(client, online_booking) == 0


def test_both_parties_are_notified_once(admin_browser, gateways, user, owner, run_jobs):
    period_id = save_period(admin_browser, "01-12 08:00", "01-12 18:00")
    run_jobs()
    save_period(admin_browser, "01-12 08:00", "01-12 20:00", period_id=period_id)
    run_jobs()

    assert list_notification_kinds(gateways, user).count("weather_affected") == 1
    assert list_notification_kinds(gateways, owner).count("weather_affected") == 1


def test_provider_cancels_with_a_full_refund(admin_browser, owner_client, booking, gateways):
    save_period(admin_browser, "01-12 08:00", "01-12 18:00")

    cancel_booking(owner_client, booking)

    assert gateways.payments.get_charged_hkd() == 0


def test_move_uses_no_reschedule(admin_browser, client, booking):
    save_period(admin_browser, "01-12 08:00", "01-12 18:00")

    moved_booking = reschedule_booking(client, booking, "01-19 12:00").json()

    assert format_time(moved_booking["start"]) == "01-19 12:00"
    assert moved_booking["remainingRescheduleCount"] == 2


def test_move_is_allowed_after_both_reschedules_are_used(admin_browser, client, service):
    later_booking = book_slot(client, service, "01-15 12:00")
    reschedule_booking(client, later_booking, "01-14 12:00").raise_for_status()
    reschedule_booking(client, later_booking, "01-12 15:00").raise_for_status()
    save_period(admin_browser, "01-12 08:00", "01-12 18:00")

    assert reschedule_booking(client, later_booking, "01-19 12:00").status_code == 200


def test_moved_booking_follows_the_normal_policy(admin_browser, client, booking):
    save_period(admin_browser, "01-12 08:00", "01-12 18:00")

    reschedule_booking(client, booking, "01-13 15:00").raise_for_status()

    assert get_refund_hkd(client, booking) == 200


def test_move_requested_just_before_the_start_can_be_accepted_after_it(
    admin_browser, client, owner_client, clock, factory, service, booking
):
    factory.update_row(service, instant_booking=False)
    save_period(admin_browser, "01-12 08:00", "01-12 18:00")
    clock.now = parse_time("01-12 11:30")
    pending_booking = reschedule_booking(client, booking, "01-19 12:00").json()
    clock.now = parse_time("01-12 20:00")

    moved_booking = answer_request(owner_client, pending_booking, "accept").json()

    assert format_time(moved_booking["start"]) == "01-19 12:00"


@pytest.mark.parametrize(
    ("now", "expected_status", "is_payable"),
    [("01-14 17:59", "confirmed", False), ("01-14 18:00", "completed", True)],
)
def test_completion_and_payout_wait_until_48_hours_after_the_period(
    admin_browser, owner_client, booking, run_jobs_at, now, expected_status, is_payable
):
    save_period(admin_browser, "01-12 08:00", "01-12 18:00")
    run_jobs_at("01-12 15:00")

    run_jobs_at(now)

    current_booking = get_booking(owner_client, booking)
    assert current_booking["status"] == expected_status
    assert (current_booking["earning"]["payableAt"] is not None) == is_payable


def test_completion_waits_while_the_end_is_unknown(admin_browser, client, booking, run_jobs_at):
    save_period(admin_browser, "01-12 08:00")

    run_jobs_at("01-17 12:00")

    assert get_booking(client, booking)["status"] == "confirmed"


def test_recording_the_end_schedules_completion(admin_browser, client, booking, run_jobs_at):
    period_id = save_period(admin_browser, "01-12 08:00")
    run_jobs_at("01-12 16:00")

    save_period(admin_browser, "01-12 08:00", "01-12 15:40", period_id=period_id)

    assert format_time(get_booking(client, booking)["completeAt"]) == "01-14 15:40"


def test_later_of_two_periods_sets_the_deadline(admin_browser, client, booking, run_jobs):
    save_period(admin_browser, "01-12 08:00", "01-12 11:00", warning="black_rainstorm")
    run_jobs()

    save_period(admin_browser, "01-12 10:00", "01-12 22:00")

    assert format_time(get_booking(client, booking)["weather"]["optionsEndAt"]) == "01-14 22:00"


def test_period_recorded_late_reopens_a_completed_booking(
    admin_browser, owner_client, booking, run_jobs_at
):
    run_jobs_at("01-12 16:00")

    save_period(admin_browser, "01-12 11:00", "01-12 14:00")

    reopened_booking = get_booking(owner_client, booking)
    assert reopened_booking["status"] == "confirmed"
    assert reopened_booking["earning"]["payableAt"] is None


def test_earlier_end_restores_the_normal_policy(
    admin_browser, client, booking, gateways, user, run_jobs
):
    period_id = save_period(admin_browser, "01-12 02:00", "01-12 18:00")
    run_jobs()

    save_period(admin_browser, "01-12 02:00", "01-12 09:00", period_id=period_id)
    run_jobs()

    assert list_notification_kinds(gateways, user)[-1] == "weather_no_longer_affected"
    assert get_refund_hkd(client, booking) == 0


@pytest.mark.parametrize(("now", "is_affected"), [("01-12 11:59", False), ("01-12 12:00", True)])
def test_withdrawal_spares_a_booking_that_has_started(
    admin_browser, client, booking, run_jobs_at, now, is_affected
):
    period_id = save_period(admin_browser, "01-12 08:00", "01-12 18:00")
    run_jobs_at(now)

    admin_browser.submit_form(f"/weather/{period_id}/withdraw")

    assert get_booking(client, booking)["isWeatherAffected"] == is_affected
