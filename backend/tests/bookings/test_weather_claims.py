import pytest

from tests.support.admin import AdminBrowser, list_audit_actions
from tests.support.bookings import (
    answer_request,
    cancel_booking,
    get_booking,
    report_problem,
    reschedule_booking,
    sum_ledger,
)
from tests.support.checkout import list_start_times
from tests.support.times import format_time, parse_time
from tests.support.weather import decide_claim, request_refund, save_period


@pytest.fixture(autouse=True)
def advance_past_affected_booking(api, admin, booking, run_jobs_at):
    """The options end at 18:00 on 14 January. The clock is at 15:00 on 12 January."""
    run_jobs_at("01-12 09:00")
    save_period(AdminBrowser(api).start_session(admin), "01-12 08:00", "01-12 18:00")
    run_jobs_at("01-12 15:00")


@pytest.fixture
def refund_claim(client, booking):
    return request_refund(client, booking).raise_for_status().json()


@pytest.fixture
def move_claim(client, booking):
    return reschedule_booking(client, booking, "01-19 12:00").raise_for_status().json()


@pytest.mark.parametrize(
    ("now", "expected_actions"),
    [
        ("01-12 11:59", {"cancel", "reschedule"}),
        ("01-12 12:00", {"request_refund", "reschedule"}),
        ("01-14 17:59", {"request_refund", "reschedule"}),
        ("01-14 18:00", {"review", "book_again"}),
        ("01-28 18:00", {"review", "book_again"}),
        ("01-28 18:01", {"book_again"}),
    ],
)
def test_client_actions_follow_the_start_and_the_deadline(
    client, clock, booking, now, expected_actions
):
    clock.now = parse_time(now)

    assert set(get_booking(client, booking)["allowedActions"]) == expected_actions


def test_refund_request_moves_no_money(refund_claim, gateways, run_jobs):
    run_jobs()

    assert refund_claim["weather"]["stage"] == "awaiting_provider"
    assert gateways.payments.get_charged_hkd() == 400


def test_repeated_refund_request_keeps_the_first_deadline(client, clock, refund_claim):
    clock.advance_time(minutes=1)

    repeated_claim = request_refund(client, refund_claim).json()

    assert repeated_claim["requestExpiresAt"] == refund_claim["requestExpiresAt"]


def test_provider_cannot_request_a_refund(owner_client, booking):
    assert request_refund(owner_client, booking).status_code == 409


def test_client_cannot_accept_their_own_claim(client, refund_claim):
    assert answer_request(client, refund_claim, "accept").status_code == 409


def test_provider_consent_refunds_in_full(owner_client, refund_claim, session_factory):
    booking = answer_request(owner_client, refund_claim, "accept").json()

    assert (booking["status"], booking["lastEvent"]) == ("cancelled", "cancelled_for_weather")
    assert sum_ledger(session_factory) == (0, 0, 0)


@pytest.mark.parametrize("answer", ["accept", "decline"])
def test_repeated_answer_changes_nothing(owner_client, refund_claim, answer):
    first_result = answer_request(owner_client, refund_claim, answer).json()

    assert answer_request(owner_client, refund_claim, answer).json() == first_result


def test_move_after_the_start_waits_for_consent_despite_instant_booking(move_claim):
    assert format_time(move_claim["start"]) == "01-12 12:00"
    assert move_claim["weather"]["stage"] == "awaiting_provider"


def test_provider_consent_moves_the_booking_without_using_a_reschedule(owner_client, move_claim):
    booking = answer_request(owner_client, move_claim, "accept").json()

    assert format_time(booking["completeAt"]) == "01-19 14:00"
    assert booking["remainingRescheduleCount"] == 2


def test_declined_move_releases_its_slot_and_goes_to_an_admin(
    client, owner_client, service, move_claim
):
    booking = answer_request(owner_client, move_claim, "decline").json()

    assert booking["weather"]["stage"] == "awaiting_admin"
    assert "12:00" in list_start_times(client, service, "01-19")


def test_client_can_propose_another_time_after_a_decline(client, owner_client, move_claim):
    answer_request(owner_client, move_claim, "decline")

    booking = reschedule_booking(client, move_claim, "01-20 12:00").json()

    assert booking["weather"]["stage"] == "awaiting_provider"


@pytest.mark.parametrize(
    ("now", "expected_stage"),
    [("01-13 14:59", "awaiting_provider"), ("01-13 15:00", "awaiting_admin")],
)
def test_claim_goes_to_an_admin_after_24_hours(client, clock, refund_claim, now, expected_stage):
    clock.now = parse_time(now)

    assert get_booking(client, refund_claim)["weather"]["stage"] == expected_stage


def test_open_claim_delays_completion_and_payout(owner_client, refund_claim, run_jobs_at):
    run_jobs_at("01-20 12:00")

    booking = get_booking(owner_client, refund_claim)
    assert (booking["status"], booking["earning"]["payableAt"]) == ("confirmed", None)


@pytest.mark.parametrize(
    ("fixture_name", "path"), [("refund_claim", "refund-request"), ("move_claim", "reschedule")]
)
def test_withdrawn_claim_restores_completion(client, request, fixture_name, path):
    claim = request.getfixturevalue(fixture_name)

    booking = client.delete(f"/bookings/{claim['id']}/{path}").json()

    assert format_time(booking["completeAt"]) == "01-14 18:00"


def test_admin_approval_refunds_in_full(
    admin_browser, owner_client, refund_claim, run_jobs, session_factory
):
    answer_request(owner_client, refund_claim, "decline")

    decide_claim(admin_browser, refund_claim, is_approved=True)
    run_jobs()

    assert sum_ledger(session_factory) == (0, 0, 0)


def test_admin_approval_moves_the_booking(admin_browser, client, move_claim):
    decide_claim(admin_browser, move_claim, is_approved=True)

    assert format_time(get_booking(client, move_claim)["start"]) == "01-19 12:00"


def test_admin_rejection_pays_the_provider(admin_browser, owner_client, refund_claim, run_jobs_at):
    decide_claim(admin_browser, refund_claim, is_approved=False)

    run_jobs_at("01-14 18:00")

    earning = get_booking(owner_client, refund_claim)["earning"]
    assert earning["netHKD"] == 360
    assert earning["payableAt"] is not None


def test_admin_rejection_is_final(admin_browser, client, refund_claim):
    decide_claim(admin_browser, refund_claim, is_approved=False)

    assert request_refund(client, refund_claim).status_code == 409


def test_admin_decision_is_audited(admin_browser, refund_claim, session_factory):
    decide_claim(admin_browser, refund_claim, is_approved=True)

    assert list_audit_actions(session_factory)[-1] == "claim_approved"


def test_decision_on_a_replaced_claim_is_refused(admin_browser, owner_client, move_claim):
    answer_request(owner_client, move_claim, "decline")

    assert "Already resolved" in decide_claim(admin_browser, move_claim, is_approved=True).text


def test_open_claim_is_in_the_admin_queue(admin_browser, move_claim):
    assert admin_browser.list_queue_ids("/claims") == [move_claim["id"]]


def test_provider_cancellation_removes_the_claim(admin_browser, owner_client, refund_claim):
    cancel_booking(owner_client, refund_claim).raise_for_status()

    assert admin_browser.list_queue_ids("/claims") == []


def test_admin_cannot_open_a_booking_without_a_claim(admin_browser, booking):
    response = admin_browser.client.get("/claims", params={"selected": booking["id"]})

    assert response.status_code == 409


def test_problem_report_replaces_the_weather_options(client, booking):
    report_problem(client, booking).raise_for_status()

    assert request_refund(client, booking).status_code == 409
