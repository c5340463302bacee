import pytest

from tests.support.admin import list_audit_actions
from tests.support.bookings import report_problem, sum_ledger


@pytest.fixture
def report_path(admin_browser, client, completed_booking):
    report_problem(client, completed_booking).raise_for_status()
    [report_id] = admin_browser.list_queue_ids("/reports")
    return f"/reports/{report_id}"


def test_report_shows_the_conversation(admin_browser, report_path, student, teacher):
    student.send_text(teacher, "I am at the door")

    assert "I am at the door" in admin_browser.read_page("/reports")


@pytest.mark.parametrize(
    ("refund_hkd", "expected_totals"),
    [("400", (0, 0, 0)), ("１５０", (250, 25, 225)), ("0", (400, 40, 360))],
)
def test_decision_refunds_the_entered_amount(
    admin_browser, report_path, run_jobs, session_factory, refund_hkd, expected_totals
):
    assert admin_browser.submit_form(report_path, refund_hkd=refund_hkd).status_code == 303
    run_jobs()

    assert sum_ledger(session_factory) == expected_totals


def test_refund_above_the_price_is_refused(admin_browser, report_path):
    assert admin_browser.submit_form(report_path, refund_hkd=401).status_code == 422


def test_decision_is_audited(admin_browser, report_path, session_factory):
    admin_browser.submit_form(report_path, refund_hkd=400)

    assert list_audit_actions(session_factory) == ["report_upheld"]


def test_second_admin_is_told_that_it_is_resolved(admin_browser, second_admin_browser, report_path):
    admin_browser.submit_form(report_path, refund_hkd=0)

    assert "Already resolved" in second_admin_browser.submit_form(report_path, refund_hkd=400).text
