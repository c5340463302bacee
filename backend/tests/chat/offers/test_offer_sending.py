from uuid import uuid4

import pytest

from tests.support.checkout import book_slot, list_start_times
from tests.support.offers import answer_offer, request_offer
from tests.support.times import format_time


@pytest.fixture
def post_offer(teacher, student, service):
    student.send_text(teacher, "Hello")
    return lambda **fields: request_offer(teacher, student, service, **fields)


def test_recipient_receives_the_terms_as_a_message(student, offer):
    message = student.list_events("message:new")[-1]

    assert (message["kind"], message["text"]) == ("offer", "Two sets and a first dance")
    assert (message["offer"]["id"], message["offer"]["priceHKD"]) == (offer["id"], 3800)
    assert [format_time(message["offer"][field]) for field in ("start", "end", "expiresAt")] == [
        "01-12 19:10",
        "01-12 21:40",
        "01-09 12:00",
    ]


def test_offer_needs_no_text(post_offer):
    assert post_offer(text=None).json()["state"] == "sent"


def test_resend_makes_one_offer(student, post_offer):
    client_id = str(uuid4())

    offer_ids = {post_offer(clientId=client_id).json()["offer"]["id"] for _ in range(2)}

    assert (len(offer_ids), student.count_unread()) == (1, 1)


def test_offer_expires_no_later_than_its_start(post_offer):
    offer = post_offer(start="01-08 13:00").json()["offer"]

    assert format_time(offer["expiresAt"]) == "01-08 13:00"


def test_open_offer_reserves_no_time(client, service, offer):
    assert "20:00" in list_start_times(client, service, "01-12")


@pytest.mark.parametrize(
    "fields",
    [
        {"start": "01-08 12:00"},
        {"durationMin": 14},
        {"durationMin": 1441},
        {"priceHKD": 0},
        {"validityHours": 0},
        {"validityHours": 337},
    ],
)
def test_terms_out_of_range_are_refused(post_offer, fields):
    assert post_offer(**fields).status_code == 422


@pytest.mark.parametrize(("start", "status_code"), [("01-12 19:29", 409), ("01-12 19:30", 201)])
def test_offer_must_clear_the_buffer_of_a_booking_for_another_service(
    client, factory, service, post_offer, start, status_code
):
    book_slot(client, factory.create_service(service.provider, buffer_min=30), "01-12 18:00")

    assert post_offer(start=start).status_code == status_code


def test_provider_cannot_send_an_offer_to_a_stranger(teacher, student, service):
    assert request_offer(teacher, student, service).json()["code"] == "messaging_not_allowed"


def test_offer_with_a_phone_number_is_not_delivered(student, teacher, post_offer):
    message = post_offer(text="Call me on 9123 4567").json()

    assert (message["state"], message["reason"]) == ("blocked", "contact_details")
    assert student.list_texts(teacher) == ["Hello"]


def test_blocked_offer_cannot_be_accepted(student, post_offer):
    offer = post_offer(text="block").json()["offer"]

    assert answer_offer(student, offer, "accept").status_code == 404


def test_pending_offer_can_be_accepted_only_after_screening(
    student, gateways, clock, run_jobs, post_offer
):
    gateways.moderator.is_available = False
    offer = post_offer().json()["offer"]
    assert answer_offer(student, offer, "accept").status_code == 404

    gateways.moderator.is_available = True
    clock.advance_time(minutes=1)
    run_jobs()

    assert answer_offer(student, offer, "accept").status_code == 201
