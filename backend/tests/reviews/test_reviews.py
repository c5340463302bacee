from uuid import UUID

import pytest

from harbour_jam.reviews.service import remove_review
from tests.support.bookings import list_notification_kinds, submit_review
from tests.support.checkout import book_slot
from tests.support.times import parse_time


@pytest.fixture
def service(factory):
    return factory.create_service()


@pytest.fixture
def owner_client(create_client, factory, service):
    return create_client(factory.get_owner(service))


@pytest.fixture
def booking(client, clock, service):
    """Completed at 14:00 on 12 January, which is the current time."""
    booking = book_slot(client, service, "01-12 12:00")
    clock.now = parse_time("01-12 14:00")
    return booking


def send_reply(client, review, text="Thank you!"):
    return client.post(f"/reviews/{review['id']}/reply", json={"text": text})


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("01-12 13:59", 409), ("01-12 14:00", 201), ("01-26 14:00", 201), ("01-26 14:01", 409)],
)
def test_reviewing_is_open_for_14_days_after_completion(
    client, clock, booking, now, expected_status
):
    clock.now = parse_time(now)

    assert submit_review(client, booking).status_code == expected_status


def test_only_the_client_reviews(create_client, owner_client, booking):
    assert submit_review(owner_client, booking).status_code == 409
    assert submit_review(create_client(), booking).status_code == 404


def test_review_text_is_screened(client, booking):
    response = submit_review(client, booking, text="WhatsApp me on 91234567")

    assert response.json()["code"] == "content_blocked"


def test_provider_replies_once(client, owner_client, booking):
    review = submit_review(client, booking).json()

    send_reply(owner_client, review, "Thank you!")

    assert send_reply(owner_client, review, "Thanks again!").status_code == 409
    assert client.get(f"/bookings/{booking['id']}/review").json()["review"]["reply"] == "Thank you!"


def test_retried_reply_succeeds_and_notifies_once(client, gateways, owner_client, user, booking):
    review = submit_review(client, booking).json()

    for _ in range(2):
        send_reply(owner_client, review).raise_for_status()

    assert list_notification_kinds(gateways, user).count("review_reply_received") == 1


@pytest.mark.parametrize("text", ["  ", "WhatsApp me on 91234567"])
def test_blank_or_blocked_reply_is_refused(client, owner_client, booking, text):
    review = submit_review(client, booking).json()

    assert send_reply(owner_client, review, text).status_code == 422


def test_client_cannot_reply(client, booking):
    assert send_reply(client, submit_review(client, booking).json()).status_code == 404


def test_removing_a_review_recomputes_the_rating(client, session_factory, service, booking):
    review = submit_review(client, booking).json()

    with session_factory.begin() as session:
        remove_review(session, review_id=UUID(review["id"]))

    assert client.get(f"/providers/{service.provider_id}").json()["ratingCount"] == 0
