import pytest
from sqlalchemy import select

from harbour_jam.core.database import Base
from harbour_jam.users.models import UserRole
from tests.support.admin import AdminBrowser, report_content, submit_document
from tests.support.bookings import cancel_booking, get_booking, submit_review, sum_ledger
from tests.support.chat import ChatUser
from tests.support.checkout import book_slot, confirm_hold, hold_slot
from tests.support.images import upload_image
from tests.support.sales import BANK_ACCOUNT
from tests.support.times import parse_time

# Everything personal about a user contains their marker, so one search finds what is left.
STUDENT_MARKER = "quillon"
TEACHER_MARKER = "zephyrine"


@pytest.fixture
def create_marked_user(factory, create_client, session_factory, gateways):
    def build_chat_user(marker, **columns):
        user = factory.create_user(
            email=f"{marker}@example.com", handle=marker, display_name=marker.title(), **columns
        )
        return ChatUser(user, create_client(user), session_factory, gateways)

    return build_chat_user


@pytest.fixture
def student(create_marked_user):
    return create_marked_user(STUDENT_MARKER)


@pytest.fixture
def teacher(create_marked_user):
    return create_marked_user(TEACHER_MARKER, role=UserRole.MUSICIAN)


@pytest.fixture
def service(factory, teacher):
    texts = dict.fromkeys(["name", "bio", "address"], TEACHER_MARKER)
    provider = factory.create_provider(user=teacher.user, **texts)
    return factory.create_service(provider, name=TEACHER_MARKER, access_instructions=TEACHER_MARKER)


@pytest.fixture
def user_content(admin_browser, service, student, teacher):
    """Give both users photos, messages, a report and a lifted suspension."""
    for author, peer in [(student, teacher), (teacher, student)]:
        marker = author.user.handle
        upload_image(author.client)
        author.send_image(peer)
        author.send_text(peer, f"I am {marker}")
        author.send_text(peer, f"block {marker}")
        report_content(peer, "profile", author.id, note=marker)
        admin_browser.suspend_user(author, reason=marker)
        admin_browser.submit_form(f"/users/{author.id}/reinstate")


@pytest.fixture
def paid_out_booking(admin, admin_browser, api, clock, run_jobs, service, student, teacher):
    """A reviewed HK$400 booking whose earning the verified teacher has received."""
    submission_id = submit_document(teacher.client, service.provider_id)
    admin_browser.submit_form(f"/verifications/{submission_id}", decision="approve")
    account = BANK_ACCOUNT | {"holderName": TEACHER_MARKER}
    teacher.client.put("/business/payout-account", json=account).raise_for_status()
    hold = hold_slot(student.client, service, "01-08 15:00")
    booking = confirm_hold(student.client, hold, note=STUDENT_MARKER).json()
    clock.now = parse_time("01-11 12:00")
    run_jobs()
    run_jobs()
    submit_review(student.client, booking, text=f"{STUDENT_MARKER} thanks {TEACHER_MARKER}")
    browser = AdminBrowser(api).start_session(admin)
    [payout_id] = browser.list_queue_ids("/payouts")
    browser.submit_form(f"/payouts/{payout_id}/paid")
    return booking


def list_tables_containing(session_factory, text):
    with session_factory.begin() as session:
        return [
            table.name
            for table in Base.metadata.sorted_tables
            if any(text in str(tuple(row)).lower() for row in session.execute(select(table)))
        ]


def list_blockers(chat_user):
    blockers = chat_user.client.get("/me/deletion").json()["blockers"]
    return {blocker["kind"]: blocker["quantity"] for blocker in blockers}


@pytest.mark.parametrize("fixture_name", ["student", "teacher"])
def test_no_table_keeps_personal_text(
    user_content, paid_out_booking, session_factory, request, fixture_name
):
    chat_user = request.getfixturevalue(fixture_name)
    chat_user.client.post("/auth/request-code", json={"email": chat_user.user.email})
    assert len(list_tables_containing(session_factory, chat_user.user.handle)) >= 9

    chat_user.client.delete("/me").raise_for_status()

    assert list_tables_containing(session_factory, chat_user.user.handle) == []


def test_no_table_keeps_personal_text_of_a_suspended_user(
    admin_browser, user_content, session_factory, student, teacher
):
    message = student.send_text(teacher, f"Signed, {student.user.display_name}")
    report_content(teacher, "message", message["id"], note=student.user.email)
    admin_browser.suspend_user(student, reason=STUDENT_MARKER)

    student.client.delete("/me").raise_for_status()

    assert list_tables_containing(session_factory, STUDENT_MARKER) == []


def test_no_stored_file_remains(user_content, paid_out_booking, student, teacher, tmp_path):
    assert list(tmp_path.rglob("*.jpg"))

    for chat_user in (student, teacher):
        chat_user.client.delete("/me").raise_for_status()

    assert [path for path in tmp_path.rglob("*") if path.is_file()] == []


def test_no_table_keeps_the_card(paid_out_booking, session_factory, student):
    student.client.delete("/me").raise_for_status()

    assert list_tables_containing(session_factory, "visa") == []


def test_no_table_keeps_the_bank_account(paid_out_booking, session_factory, teacher):
    teacher.client.delete("/me").raise_for_status()

    assert list_tables_containing(session_factory, BANK_ACCOUNT["accountNumber"]) == []


def test_ledger_still_balances(paid_out_booking, run_jobs, session_factory, student, teacher):
    for chat_user in (student, teacher):
        chat_user.client.delete("/me").raise_for_status()
    run_jobs()

    assert sum_ledger(session_factory) == (400, 40, 360)


def test_other_party_still_opens_the_booking(paid_out_booking, student, teacher):
    teacher.client.delete("/me").raise_for_status()

    assert get_booking(student.client, paid_out_booking)["provider"]["name"] == "Anonymous 匿名"


def test_other_party_keeps_their_own_messages(user_content, student, teacher):
    teacher.client.delete("/me").raise_for_status()

    assert f"I am {STUDENT_MARKER}" in student.list_texts(teacher)


def test_every_token_is_revoked(client, create_client, user):
    other_device = create_client(user)

    client.delete("/me")

    assert other_device.get("/me").status_code == 401


def test_sockets_are_closed(client, gateways, user):
    client.delete("/me")

    assert gateways.realtime.closed_user_ids == [user.id]


def test_email_and_handle_can_register_again(client, create_client, user):
    client.delete("/me")

    profile = {"displayName": "New", "handle": user.handle, "acceptsTerms": True}
    account = create_client(user).post("/me", json=profile).raise_for_status().json()

    assert account["id"] != str(user.id)


def test_open_booking_is_listed_for_both_sides(service, student, teacher):
    book_slot(student.client, service, "01-12 12:00")

    assert list_blockers(student) == {"client_bookings": 1}
    assert list_blockers(teacher) == {"provider_bookings": 1}


def test_blocker_refuses_the_deletion(service, student):
    book_slot(student.client, service, "01-12 12:00")

    assert student.client.delete("/me").json()["code"] == "deletion_blocked"


def test_cancelling_the_booking_allows_the_deletion(service, student):
    cancel_booking(student.client, book_slot(student.client, service, "01-12 12:00"))

    assert student.client.delete("/me").status_code == 204


def test_unpaid_earnings_are_listed(service, student, teacher):
    cancel_booking(student.client, book_slot(student.client, service, "01-08 18:00"))

    assert list_blockers(teacher) == {"earnings": 360}
