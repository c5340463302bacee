import csv

import pytest

from tests.support.admin import list_audit_actions
from tests.support.sales import BANK_ACCOUNT, SalesRecorder
from tests.support.times import parse_time


@pytest.fixture
def provider(factory, user):
    return factory.create_provider(user=user, verified=True)


@pytest.fixture
def payout_path(admin_browser, client, factory, gateways, provider, run_jobs, session_factory):
    client.put("/business/payout-account", json=BANK_ACCOUNT).raise_for_status()
    sales = SalesRecorder(session_factory, gateways, payer=factory.create_user(), provider=provider)
    sales.capture_sale(400, payable_at=parse_time("01-01 12:00"))
    run_jobs()
    [payout_id] = admin_browser.list_queue_ids("/payouts")
    return f"/payouts/{payout_id}"


def export_rows(admin_browser):
    content = admin_browser.client.get("/payouts/export").raise_for_status().content
    return list(csv.DictReader(content.decode("utf-8-sig").splitlines()))


def get_payout(client):
    return client.get("/business/payouts").json()["items"][0]


def test_export_has_the_bank_details_and_the_amount(admin_browser, payout_path):
    [row] = export_rows(admin_browser)

    assert (row["bank_code"], row["account"], row["amount_hkd"]) == ("004", "123456789001", "360")


def test_export_keeps_a_name_from_becoming_a_formula(admin_browser, factory, payout_path, provider):
    factory.update_row(provider, name='=1+1, "樂隊"')

    assert export_rows(admin_browser)[0]["provider"] == '\'=1+1, "樂隊"'


def test_export_omits_a_suspended_provider(admin_browser, payout_path, user):
    admin_browser.suspend_user(user)

    assert export_rows(admin_browser) == []


def test_payout_of_a_suspended_provider_cannot_be_paid(admin_browser, payout_path, user):
    admin_browser.suspend_user(user)

    assert "This payout is frozen" in admin_browser.submit_form(f"{payout_path}/paid").text


def test_provider_sees_a_paid_payout(admin_browser, client, payout_path):
    admin_browser.submit_form(f"{payout_path}/paid")

    assert get_payout(client)["state"] == "paid"


def test_provider_sees_why_a_payout_failed(admin_browser, client, payout_path):
    admin_browser.submit_form(f"{payout_path}/failed", reason="Account closed")

    assert get_payout(client)["failureReason"] == "Account closed"


def test_export_and_outcome_are_audited(admin_browser, payout_path, session_factory):
    export_rows(admin_browser)
    admin_browser.submit_form(f"{payout_path}/paid")

    assert list_audit_actions(session_factory) == ["payouts_exported", "payout_paid"]


def test_second_admin_is_told_that_it_is_resolved(admin_browser, second_admin_browser, payout_path):
    admin_browser.submit_form(f"{payout_path}/paid")

    assert "Already resolved" in second_admin_browser.submit_form(f"{payout_path}/paid").text
