import pytest

from harbour_jam.admin.jobs import flag_stalled_refunds
from harbour_jam.payments.stalled_refunds import STALLED_FAILURE_COUNT
from tests.fakes.payment_gateway import Fault
from tests.support.sales import SalesRecorder


@pytest.fixture(autouse=True)
def flag_declined_refund(clock, factory, gateways, session_factory, user):
    """HK$150 of a HK$400 sale is due to user."""
    sales = SalesRecorder(session_factory, gateways, payer=user, provider=factory.create_provider())
    payment = sales.capture_sale(400, payable_at=None)
    for _ in range(STALLED_FAILURE_COUNT):
        gateways.payments.faults.append(Fault.DECLINE)
        sales.settle_to_target(payment, target_hkd=250)
    flag_stalled_refunds(session_factory, gateways, clock.now)


def test_flag_shows_the_payer_and_the_amount_due(admin_browser, user):
    html = admin_browser.read_page("/flags")

    assert f"@{user.handle}" in html
    assert 'Refund due</dt><dd class="price">HK$150' in html


def test_resolved_flag_is_not_opened_again(admin_browser, run_jobs):
    [flag_id] = admin_browser.list_queue_ids("/flags")
    admin_browser.submit_form(f"/flags/{flag_id}", decision="dismiss")

    run_jobs()

    assert admin_browser.list_queue_ids("/flags") == []


def test_flag_reports_a_later_success(admin_browser, clock, run_jobs):
    clock.advance_time(hours=1)
    run_jobs()

    assert "Nothing is owed any more" in admin_browser.read_page("/flags")
