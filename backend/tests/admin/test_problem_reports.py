import pytest

from tests.support.admin import list_audit_actions
from tests.support.bookings import report_problem, sum_ledger


@pytest.fixture
def report_path(admin_browser, client, completed_booking):
    report_problem(client, completed_booking).raise_for_status()
    [report_id] = admin_browser.list_queue_ids("/reports")
    return f"/reports/{report_id}"


def decide_report(browser, report_path, *, refund_hkd=400, is_upheld=True):
    return browser.submit_form(report_path, refund_hkd=refund_hkd, is_upheld=is_upheld)


def test_report_shows_the_conversation(admin_browser, report_path, student, teacher):
    student.send_text(teacher, "I am at the door")

    assert "I am at the door" in admin_browser.read_page("/reports")


def test_decided_report_hides_later_messages(admin_browser, clock, report_path, student, teacher):
    decide_report(admin_browser, report_path)
    clock.advance_time(minutes=1)
    student.send_text(teacher, "A private matter")

    html = admin_browser.read_page("/reports", selected=report_path.removeprefix("/reports/"))

    assert "A private matter" not in html


@pytest.mark.parametrize(
    ("fields", "expected_totals"),
    [
        ({"refund_hkd": "400"}, (0, 0, 0)),
        ({"refund_hkd": "１５０"}, (250, 25, 225)),
        ({"is_upheld": False}, (400, 40, 360)),
    ],
)
def test_decision_sets_the_refund(
    admin_browser, report_path, run_jobs, session_factory, fields, expected_totals
):
    assert decide_report(admin_browser, report_path, **fields).status_code == 303
    run_jobs()

    assert sum_ledger(session_factory) == expected_totals


def test_refund_above_the_price_is_refused(admin_browser, report_path):
    assert decide_report(admin_browser, report_path, refund_hkd=401).status_code == 422


def test_decision_is_audited(admin_browser, report_path, session_factory):
    decide_report(admin_browser, report_path)

    assert list_audit_actions(session_factory) == ["report_upheld"]


def test_second_admin_is_told_that_it_is_resolved(admin_browser, second_admin_browser, report_path):
    decide_report(admin_browser, report_path, is_upheld=False)

    assert "Already resolved" in decide_report(second_admin_browser, report_path).text
