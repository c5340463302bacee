import pytest

from tests.support.admin import list_audit_actions
from tests.support.bookings import get_booking, sum_ledger
from tests.support.checkout import book_slot


@pytest.mark.parametrize("search", [" @MeiLing ", "ＭＥＩ@example.com", "美玲"])
def test_search_finds_a_user_by_handle_email_or_name(admin_browser, factory, search):
    user = factory.create_user(handle="meiling", email="mei@example.com", display_name="陳美玲")

    assert admin_browser.list_queue_ids("/users", search=search) == [str(user.id)]


def test_preview_lists_the_bookings_to_cancel(admin_browser, client, service, teacher):
    book_slot(client, service, "01-12 12:00")

    html = admin_browser.read_page("/users", selected=teacher.id)

    assert "Tue 12 Jan, 12:00 · Private session · HK$400" in html


def test_suspended_user_is_told_the_reason(admin_browser, client, user):
    admin_browser.suspend_user(user, reason="Scam links")

    error = client.get("/me").json()

    assert (error["code"], error["context"]) == ("account_suspended", {"reason": "Scam links"})


def test_suspension_needs_a_reason(admin_browser, user):
    assert admin_browser.suspend_user(user, reason="  ").status_code == 422


def test_suspension_hides_the_profile(admin_browser, client, service, teacher):
    admin_browser.suspend_user(teacher)

    assert client.get(f"/providers/{service.provider_id}").status_code == 404


def test_suspension_closes_the_sockets(admin_browser, connect_socket, create_token, user):
    socket = connect_socket(create_token(user))

    admin_browser.suspend_user(user)

    assert socket.receive_event("disconnect") == "server disconnect"


def test_suspending_a_client_cancels_their_bookings(admin_browser, service, student, teacher):
    booking = book_slot(student.client, service, "01-12 12:00")

    admin_browser.suspend_user(student)

    assert get_booking(teacher.client, booking)["status"] == "cancelled"


def test_suspending_a_provider_refunds_a_captured_booking(
    admin_browser, client, run_jobs, service, session_factory, teacher
):
    book_slot(client, service, "01-08 18:00")
    assert sum_ledger(session_factory) == (400, 40, 360)

    admin_browser.suspend_user(teacher)
    run_jobs()

    assert sum_ledger(session_factory) == (0, 0, 0)


def test_suspension_keeps_a_booking_that_has_started(
    admin_browser, client, clock, service, teacher
):
    booking = book_slot(client, service, "01-08 15:00")
    clock.advance_time(hours=3)

    admin_browser.suspend_user(teacher)

    assert get_booking(client, booking)["status"] == "confirmed"


def test_reinstated_provider_is_active_and_listed(admin_browser, service, teacher):
    admin_browser.suspend_user(teacher)

    admin_browser.submit_form(f"/users/{teacher.id}/reinstate")

    assert teacher.client.get(f"/providers/{service.provider_id}").status_code == 200


def test_suspension_and_reinstatement_are_audited(admin_browser, session_factory, user):
    admin_browser.suspend_user(user)
    admin_browser.submit_form(f"/users/{user.id}/reinstate")

    assert list_audit_actions(session_factory) == ["user_suspended", "user_reinstated"]


def test_second_admin_is_told_that_it_is_resolved(admin_browser, second_admin_browser, user):
    admin_browser.suspend_user(user)

    assert "Already resolved" in second_admin_browser.suspend_user(user).text


def test_admin_cannot_suspend_their_own_account(admin, admin_browser):
    assert admin_browser.suspend_user(admin).status_code == 403


def test_deleted_account_cannot_be_reinstated(admin_browser, client, user):
    client.delete("/me").raise_for_status()

    assert admin_browser.submit_form(f"/users/{user.id}/reinstate").status_code == 409
