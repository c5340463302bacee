from datetime import date, timedelta

import pytest

from harbour_jam.availability.models import Blackout, Reservation, ReservationKind
from harbour_jam.bookings import checkout
from harbour_jam.bookings.errors import HoldExpiredError
from harbour_jam.bookings.schemas import ConfirmRequest
from tests.availability.test_pricing import LATE_NIGHT_RULE, build_rule
from tests.fakes.payment_gateway import FakePaymentGateway, Fault
from tests.support.bookings import get_booking, list_notification_kinds
from tests.support.checkout import (
    book_slot,
    confirm_hold,
    create_card_method,
    create_wallet_method,
    hold_slot,
    request_hold,
)
from tests.support.factory import TUESDAY
from tests.support.series import book_series, confirm_series, hold_series, request_series
from tests.support.times import format_time, parse_time


@pytest.fixture
def hold(client, service):
    return hold_slot(client, service, "01-12 12:00")


@pytest.fixture
def room_hold(client, create_client, factory):
    """Tuesday 12 January, 22:00 to 01:00. 26 January is taken and 9 February is blocked."""
    room = factory.create_room(
        rules=[(TUESDAY, "18:00", "02:00", 60)], price_hkd=200, price_rules=[LATE_NIGHT_RULE]
    )
    book_slot(create_client(), room, "01-26 22:00", hours=1)
    factory.insert_row(Blackout(offering_id=room.id, date=date(2027, 2, 9)))
    return hold_slot(client, room, "01-12 22:00", hours=3)


def get_conflicts(preview):
    weeks = preview["weeks"]
    return {format_time(week["start"]): week["conflict"] for week in weeks if week["conflict"]}


def list_booked_prices(client):
    return [booking["priceHKD"] for booking in client.get("/bookings").json()["items"]]


def test_preview_names_the_taken_and_the_blocked_date(client, room_hold):
    preview = hold_series(client, room_hold, 12)

    assert get_conflicts(preview) == {"01-26 22:00": "taken", "02-09 22:00": "blocked"}


def test_preview_totals_the_free_dates(client, room_hold):
    preview = hold_series(client, room_hold, 12)

    assert preview["bookingCount"] == 10
    assert preview["totalHKD"] == 4_800
    assert preview["authorizationHKD"] == 480


def test_checkout_books_ten_dates_and_authorises_the_first(client, gateways, room_hold):
    earlier_amounts = gateways.payments.list_live_amounts_hkd()

    confirm_series(client, room_hold, hold_series(client, room_hold, 12))

    assert list_booked_prices(client) == [480] * 10
    assert gateways.payments.list_live_amounts_hkd() == [*earlier_amounts, 480]


def test_each_date_has_its_own_price(client, factory):
    holiday_rule = build_rule("00:00", "00:00", 300, weekdays=(), on_public_holidays=True)
    hold = hold_slot(client, factory.create_room(price_rules=[holiday_rule]), "02-02 12:00")

    confirm_series(client, hold, hold_series(client, hold, 3))

    assert list_booked_prices(client) == [200, 300, 200]


def test_time_block_is_named_as_blocked(client, factory, service, hold):
    factory.insert_row(
        Reservation(
            resource_id=service.resource_id,
            kind=ReservationKind.TIME_BLOCK,
            starts_at=parse_time("01-19 12:30"),
            ends_at=parse_time("01-19 14:00"),
        )
    )

    assert get_conflicts(hold_series(client, hold, 3)) == {"01-19 12:00": "blocked"}


@pytest.mark.parametrize(("days_ahead", "expected_conflict"), [(533, None), (534, "too_far_ahead")])
def test_dates_are_offered_up_to_540_days_ahead(
    client, clock, service, days_ahead, expected_conflict
):
    start = clock.now + timedelta(days=days_ahead)
    body = {"serviceId": str(service.id), "start": start.isoformat()}
    hold = client.post("/bookings", json=body).json()

    assert hold_series(client, hold, 2)["weeks"][1]["conflict"] == expected_conflict


@pytest.mark.parametrize(
    ("week_count", "expected_status"), [(1, 422), (2, 200), (26, 200), (27, 422)]
)
def test_series_lasts_2_to_26_weeks(client, hold, week_count, expected_status):
    assert request_series(client, hold, week_count).status_code == expected_status


def test_series_counts_as_one_of_three_holds(client, service, hold):
    hold_series(client, hold, 26)

    responses = [request_hold(client, service, f"01-13 {hour}:00") for hour in (10, 11, 12)]

    assert [response.status_code for response in responses] == [201, 201, 409]


@pytest.mark.parametrize(("elapsed_sec", "expected_status"), [(599, 409), (600, 201)])
def test_later_dates_are_held_until_the_hold_expires(
    client, create_client, clock, service, hold, elapsed_sec, expected_status
):
    hold_series(client, hold, 3)
    clock.now += timedelta(seconds=elapsed_sec)

    assert request_hold(create_client(), service, "01-26 12:00").status_code == expected_status


def test_expired_hold_cannot_be_repeated(client, clock, hold):
    clock.now += timedelta(minutes=10)

    assert request_series(client, hold, 3).json()["code"] == "hold_expired"


@pytest.mark.parametrize(
    "release_date",
    [
        lambda client, hold: request_series(client, hold, 2),
        lambda client, hold: client.delete(f"/bookings/{hold['id']}/series"),
        lambda client, hold: client.delete(f"/bookings/{hold['id']}/hold"),
        confirm_hold,
    ],
    ids=["fewer_weeks", "no_repeat", "released_hold", "single_booking"],
)
def test_date_that_leaves_the_series_is_free(client, create_client, service, hold, release_date):
    hold_series(client, hold, 3)

    release_date(client, hold).raise_for_status()

    assert request_hold(create_client(), service, "01-26 12:00").status_code == 201


def test_repeated_preview_keeps_the_quoted_prices(client, factory, service, hold):
    preview = hold_series(client, hold, 3)
    factory.update_row(service, price_hkd=900)

    assert hold_series(client, hold, 3) == preview


def test_date_blocked_after_the_preview_books_nothing(client, factory, gateways, service, hold):
    preview = hold_series(client, hold, 3)
    factory.insert_row(Blackout(offering_id=service.id, date=date(2027, 1, 26)))

    response = confirm_series(client, hold, preview)

    assert response.json()["code"] == "series_changed"
    assert list_booked_prices(client) == []
    assert gateways.payments.list_live_amounts_hkd() == []


def test_date_blocked_during_the_authorisation_books_nothing(
    client, factory, gateways, session_factory, clock, user, service, hold
):
    class BlockingGateway(FakePaymentGateway):
        def authorize(self, **arguments):
            factory.insert_row(Blackout(offering_id=service.id, date=date(2027, 1, 19)))
            return super().authorize(**arguments)

    gateway = BlockingGateway(get_current_time=gateways.get_current_time)
    later_start = hold_series(client, hold, 2)["weeks"][1]["start"]
    request = ConfirmRequest(payment_method=create_wallet_method(), later_starts=[later_start])

    with pytest.raises(HoldExpiredError):
        checkout.confirm_hold(
            session_factory,
            gateway,
            hold_id=hold["id"],
            client_id=user.id,
            request=request,
            now=clock.now,
        )

    assert list_booked_prices(client) == []
    assert gateway.list_live_amounts_hkd() == []


def test_date_replaced_by_the_clients_other_hold_books_nothing(client, service, hold):
    preview = hold_series(client, hold, 3)
    hold_slot(client, service, "01-19 12:00")

    assert confirm_series(client, hold, preview).json()["code"] == "series_changed"


def test_date_that_was_never_held_is_refused(client, hold):
    response = confirm_hold(client, hold, laterStarts=[parse_time("01-19 12:00").isoformat()])

    assert response.json()["code"] == "series_changed"


def test_declined_card_keeps_the_series_for_another_card(client, hold):
    preview = hold_series(client, hold, 3)

    declined_response = confirm_series(client, hold, preview, create_card_method(client, "0002"))
    confirm_series(client, hold, preview)

    assert declined_response.json()["code"] == "payment_declined"
    assert list_booked_prices(client) == [400] * 3


def test_retried_confirmation_books_and_authorises_once(client, gateways, hold):
    preview = hold_series(client, hold, 3)
    payment_method = create_card_method(client)
    gateways.payments.faults.append(Fault.TIMEOUT_AFTER_ACTING)

    responses = [confirm_series(client, hold, preview, payment_method) for _ in range(3)]

    assert [response.status_code for response in responses] == [504, 200, 200]
    assert list_booked_prices(client) == [400] * 3
    assert gateways.payments.list_live_amounts_hkd() == [400]


def test_booked_dates_stay_taken_after_the_hold_expires(
    client, create_client, service, run_jobs_at
):
    book_series(client, service, "01-12 12:00", 3)

    run_jobs_at("01-09 12:00")

    assert request_hold(create_client(), service, "01-26 12:00").json()["code"] == "slot_taken"


def test_every_occurrence_has_the_note(client, hold):
    booking = confirm_series(client, hold, hold_series(client, hold, 2), note="Grade 5").json()

    assert get_booking(client, booking["occurrences"][1])["note"] == "Grade 5"


def test_each_side_is_notified_once(client, gateways, service, user, owner):
    book_series(client, service, "01-12 12:00", 3)

    assert list_notification_kinds(gateways, user) == ["booking_confirmed"]
    assert list_notification_kinds(gateways, owner) == ["booking_confirmed"]
