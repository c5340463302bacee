import pytest

from harbour_jam.bookings.errors import ReportAlreadyDecidedError
from harbour_jam.bookings.problems import decide_report, list_open_reports
from harbour_jam.core.errors import InvalidInputError
from harbour_jam.core.pagination import PageRequest
from tests.support.bookings import get_booking, report_problem, sum_ledger
from tests.support.times import format_time, parse_time


@pytest.fixture
def decide_with_refund(client, clock, session_factory, booking, run_jobs, run_jobs_at):
    """Report a problem before the booking completes, and return a function that decides it."""
    run_jobs_at("01-12 13:30")
    report_problem(client, booking).raise_for_status()
    run_jobs_at("01-15 12:00")
    with session_factory.begin() as session:
        [report] = list_open_reports(session, page=PageRequest())

    def apply_decision(refund_hkd):
        with session_factory.begin() as session:
            decide_report(session, report_id=report.id, refund_hkd=refund_hkd, now=clock.now)
        run_jobs()

    return apply_decision


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("01-12 12:59", 409), ("01-12 13:00", 200), ("01-14 12:59", 200), ("01-14 13:00", 409)],
)
def test_reporting_is_open_for_48_hours_after_the_end(client, clock, booking, now, expected_status):
    clock.now = parse_time(now)

    assert report_problem(client, booking).status_code == expected_status


def test_report_freezes_a_completed_earning(client, owner_client, booking, run_jobs_at):
    run_jobs_at("01-13 12:00")

    report_problem(client, booking)

    assert get_booking(owner_client, booking)["earning"]["payableAt"] is None


def test_completion_leaves_a_reported_earning_frozen(owner_client, booking, decide_with_refund):
    assert get_booking(owner_client, booking)["earning"]["payableAt"] is None


def test_dismissal_releases_the_earning(owner_client, booking, decide_with_refund):
    decide_with_refund(0)

    assert format_time(get_booking(owner_client, booking)["earning"]["payableAt"]) == "01-14 13:00"


@pytest.mark.parametrize(
    ("refund_hkd", "expected_ledger"), [(400, (0, 0, 0)), (175, (225, 23, 202))]
)
def test_upheld_report_refunds_the_booking(
    client, session_factory, booking, decide_with_refund, refund_hkd, expected_ledger
):
    decide_with_refund(refund_hkd)

    assert get_booking(client, booking)["status"] == "refunded"
    assert sum_ledger(session_factory) == expected_ledger


def test_report_is_decided_once(decide_with_refund):
    decide_with_refund(0)

    with pytest.raises(ReportAlreadyDecidedError):
        decide_with_refund(400)


def test_refund_cannot_exceed_the_price(decide_with_refund):
    with pytest.raises(InvalidInputError):
        decide_with_refund(401)
