from dataclasses import replace
from uuid import UUID

import pytest

from harbour_jam.accounts.suspension import suspend_user
from harbour_jam.chat.administration import remove_message
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.support.bookings import list_notification_kinds
from tests.support.checkout import confirm_hold, create_wallet_method, list_start_times
from tests.support.offers import (
    answer_offer,
    book_offer,
    get_newest_offer,
    hold_offer,
    request_offer,
    send_offer,
)


@pytest.fixture
def suspend_party(session_factory, admin, clock):
    def suspend_in_transaction(party):
        with session_factory.begin() as session:
            user = session.merge(party.user)
            suspend_user(session, user, admin_id=admin.id, reason="Scam", now=clock.now)

    return suspend_in_transaction


@pytest.fixture
def delete_party():
    return lambda party: party.client.delete("/me").raise_for_status()


def list_emitted_states(party):
    return [change["state"] for change in party.list_events("offer:changed")]


def test_repeated_decline_is_emitted_once(student, teacher, offer):
    for _ in range(2):
        answer_offer(student, offer, "decline").raise_for_status()

    assert list_emitted_states(teacher) == list_emitted_states(student) == ["declined"]


def test_repeated_decline_notifies_the_sender_once(gateways, student, teacher, offer):
    for _ in range(2):
        answer_offer(student, offer, "decline").raise_for_status()

    assert list_notification_kinds(gateways, teacher) == ["offer_declined"]


def test_withdrawal_notification_opens_the_thread(student, teacher, offer):
    answer_offer(teacher, offer, "withdraw").raise_for_status()

    [notification] = student.list_events("notification:new")
    assert (notification["subjectType"], notification["subjectId"]) == ("thread", str(teacher.id))


def test_withdrawal_of_a_blocked_offer_notifies_nobody(student, teacher, service):
    offer = send_offer(teacher, student, service, text="block")

    answer_offer(teacher, offer, "withdraw").raise_for_status()

    assert student.list_events("notification:new") == []


def test_declined_offer_cannot_be_accepted(student, offer):
    answer_offer(student, offer, "decline")

    assert answer_offer(student, offer, "accept").json()["code"] == "offer_closed"


def test_withdrawn_offer_cannot_be_accepted(student, teacher, offer):
    answer_offer(teacher, offer, "withdraw")

    assert answer_offer(student, offer, "accept").json()["code"] == "offer_closed"


def test_accepted_offer_cannot_be_withdrawn(student, teacher, offer):
    book_offer(student, offer)

    assert answer_offer(teacher, offer, "withdraw").json()["code"] == "offer_closed"


def test_sender_cannot_accept_its_own_offer(teacher, offer):
    assert answer_offer(teacher, offer, "accept").status_code == 404


def test_withdrawal_frees_the_held_time(client, student, teacher, service, offer):
    hold_offer(student, offer)
    assert "20:00" not in list_start_times(client, service, "01-12")

    answer_offer(teacher, offer, "withdraw")

    assert "20:00" in list_start_times(client, service, "01-12")


def test_withdrawal_during_authorisation_voids_it(api, student, teacher, offer, clock, gateways):
    class WithdrawingGateway(FakePaymentGateway):
        def authorize(self, **arguments):
            answer_offer(teacher, offer, "withdraw").raise_for_status()
            return super().authorize(**arguments)

    payments = WithdrawingGateway(clock.get_current_time)
    api.state.gateways = replace(gateways, payments=payments)

    response = confirm_hold(student.client, hold_offer(student, offer), create_wallet_method())

    assert response.json()["code"] == "offer_closed"
    assert (len(payments.state.authorizations), payments.list_live_amounts_hkd()) == (1, [])


def test_offer_for_a_removed_service_cannot_be_accepted(student, teacher, service, offer):
    teacher.client.delete(f"/business/offerings/{service.id}").raise_for_status()

    assert answer_offer(student, offer, "accept").json()["code"] == "offer_closed"


def test_block_stops_new_offers(student, teacher, service, offer):
    student.client.put(f"/blocked-users/{teacher.id}")

    assert request_offer(teacher, student, service).json()["code"] == "user_blocked"


def test_block_stops_acceptance_until_it_is_lifted(student, teacher, offer):
    teacher.client.put(f"/blocked-users/{student.id}")
    assert answer_offer(student, offer, "accept").json()["code"] == "user_blocked"

    teacher.client.delete(f"/blocked-users/{student.id}")

    assert answer_offer(student, offer, "accept").status_code == 201


def test_suspending_the_provider_withdraws_its_offer(student, teacher, offer, suspend_party):
    suspend_party(teacher)

    assert get_newest_offer(student, teacher)["state"] == "withdrawn"


def test_suspending_the_client_declines_its_offer(student, teacher, offer, suspend_party):
    suspend_party(student)

    assert get_newest_offer(teacher, student)["state"] == "declined"


def test_deleting_the_provider_erases_its_offer_message(student, teacher, offer, delete_party):
    delete_party(teacher)

    message = student.get_message_page(teacher)["items"][0]
    assert (message["kind"], message["text"], message["offer"]) == ("removed", None, None)


def test_deleting_the_client_during_checkout_declines_its_offer(
    student, teacher, offer, delete_party
):
    hold_offer(student, offer)

    delete_party(student)

    assert get_newest_offer(teacher, student)["state"] == "declined"


def test_removing_the_message_stops_its_checkout(student, offer, session_factory, gateways):
    hold = hold_offer(student, offer)
    message_id = UUID(student.list_events("message:new")[-1]["id"])

    with session_factory.begin() as session:
        remove_message(session, gateways.storage, message_id=message_id)

    assert confirm_hold(student.client, hold).json()["code"] == "offer_closed"
