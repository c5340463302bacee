"""Deleting an account neither ends its suspension nor hides an open flag."""

import pytest

from harbour_jam.accounts.policy import redact_identifiers
from tests.support.admin import AdminBrowser, list_audit_actions, report_content
from tests.support.ticketing import VenueDriver, buy_tickets


@pytest.fixture
def register_again(create_client, user):
    """Return a function that registers user's address again and returns the new client."""

    def create_successor():
        client = create_client(user)
        profile = {"displayName": "New", "handle": "successor", "acceptsTerms": True}
        client.post("/me", json=profile).raise_for_status()
        return client

    return create_successor


@pytest.fixture
def deleted_while_suspended(admin_browser, client, user):
    admin_browser.suspend_user(user)
    client.delete("/me").raise_for_status()


@pytest.fixture
def deleted_while_flagged(student, teacher):
    message = student.send_text(teacher, f"Rude words from {student.user.display_name}")
    report_content(teacher, "message", message["id"], note="It happens daily")
    student.client.delete("/me").raise_for_status()


def test_suspended_user_sees_the_deletion_preview(admin_browser, client, user):
    admin_browser.suspend_user(user)

    assert client.get("/me/deletion").json() == {"handle": user.handle, "blockers": []}


def test_ticket_does_not_block_a_suspended_user(
    admin_browser, client, create_client, factory, user
):
    buy_tickets(client, VenueDriver(factory, create_client).create_event())
    admin_browser.suspend_user(user)

    assert client.delete("/me").status_code == 204


def test_frozen_earnings_block_a_suspended_user(admin_browser, completed_booking, teacher):
    admin_browser.suspend_user(teacher)

    assert teacher.client.delete("/me").json()["code"] == "deletion_blocked"


def test_suspended_user_deletes_their_account(client, deleted_while_suspended):
    assert client.get("/me").status_code == 401


def test_new_account_of_a_suspended_address_is_suspended(deleted_while_suspended, register_again):
    error = register_again().get("/me").json()

    assert error["context"] == {"reason": "An earlier account with this email was suspended."}


def test_second_deletion_keeps_the_suspension(deleted_while_suspended, register_again):
    register_again().delete("/me").raise_for_status()

    assert register_again().get("/me").json()["code"] == "account_suspended"


def test_reinstatement_ends_the_suspension_of_the_address(
    admin_browser, deleted_while_suspended, register_again
):
    successor = register_again()
    [successor_id] = admin_browser.list_queue_ids("/users")
    admin_browser.submit_form(f"/users/{successor_id}/reinstate")
    successor.delete("/me").raise_for_status()

    assert register_again().get("/me").status_code == 200


@pytest.mark.parametrize(("days", "expected_status"), [(729, 403), (730, 200)])
def test_suspension_of_an_address_lasts_two_years(
    clock, deleted_while_suspended, register_again, run_jobs, days, expected_status
):
    clock.advance_time(days=days)
    run_jobs()

    assert register_again().get("/me").status_code == expected_status


def test_deletion_and_new_account_are_audited(
    deleted_while_suspended, register_again, session_factory
):
    register_again()

    assert list_audit_actions(session_factory)[1:] == ["account_deleted", "suspension_restored"]


def test_open_flag_keeps_the_redacted_text(admin_browser, deleted_while_flagged):
    assert "Rude words from ███" in admin_browser.read_page("/flags")


def test_profile_report_keeps_the_messages_to_the_reporter(admin_browser, student, teacher):
    student.send_text(teacher, "Rude words")
    report_content(teacher, "profile", student.id)

    student.client.delete("/me").raise_for_status()

    assert "Rude words" in admin_browser.read_page("/flags")


def test_recipient_no_longer_sees_the_retained_text(deleted_while_flagged, student, teacher):
    assert teacher.list_texts(student) == [None]


@pytest.mark.parametrize("text", ["Rude words", "It happens daily"])
@pytest.mark.parametrize(("days", "is_shown"), [(29, True), (30, False)])
def test_evidence_is_kept_for_30_days(
    admin, api, clock, deleted_while_flagged, run_jobs, text, days, is_shown
):
    clock.advance_time(days=days)
    run_jobs()

    assert (text in AdminBrowser(api).start_session(admin).read_page("/flags")) is is_shown


def test_own_review_request_is_resolved(admin_browser, student, teacher):
    message = student.send_text(teacher, "Which block is the studio in?")
    student.client.post(f"/messages/{message['id']}/review-request").raise_for_status()

    student.client.delete("/me").raise_for_status()

    assert admin_browser.list_queue_ids("/flags") == []


def test_flag_alone_does_not_suspend_the_new_account(deleted_while_flagged, register_again):
    assert register_again().get("/me").status_code == 200


def test_admin_suspends_the_address_of_a_flagged_account(
    admin_browser, deleted_while_flagged, register_again, user
):
    assert "Suspend the email" in admin_browser.read_page("/users", selected=user.id)

    admin_browser.suspend_user(user)

    assert register_again().get("/me").json()["code"] == "account_suspended"


def test_flag_links_to_the_suspension_of_the_new_account(
    admin_browser, deleted_while_flagged, register_again
):
    successor_id = register_again().get("/me").json()["id"]

    assert f"/admin/users?selected={successor_id}" in admin_browser.read_page("/flags")


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Ask AL or al@example.com", "Ask ███ or ███"),
        ("我係陳美玲呀", "我係███呀"),
        ("Call all day", "Call all day"),
    ],
)
def test_redaction_replaces_whole_identifiers(text, expected_text):
    assert redact_identifiers(text, identifiers=["Al", "al@example.com", "陳美玲"]) == expected_text
