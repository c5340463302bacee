import pytest

from tests.support.checkout import book_slot, get_slots, hold_slot
from tests.support.factory import TUESDAY
from tests.support.times import format_time, parse_time


def build_rule(start_time, end_time, hourly_hkd, *, weekdays=(TUESDAY,), on_public_holidays=False):
    return {
        "weekdays": weekdays,
        "onPublicHolidays": on_public_holidays,
        "startTime": start_time,
        "endTime": end_time,
        "hourlyHKD": hourly_hkd,
    }


LATE_NIGHT_RULE = build_rule("23:00", "02:00", 140)


@pytest.fixture
def room(factory):
    return factory.create_room(
        rules=[(TUESDAY, "18:00", "02:00", 60)], price_hkd=200, price_rules=[LATE_NIGHT_RULE]
    )


@pytest.fixture
def owner_client(create_client, factory, room):
    return create_client(factory.get_owner(room))


@pytest.fixture
def save_rules(owner_client, room):
    return lambda *rules: owner_client.put(
        f"/business/rooms/{room.id}/price-rules", json={"rules": rules}
    )


def list_prices_hkd(client, room, month_day, hours):
    [day] = get_slots(client, room, month_day, hours=hours).json()["days"]
    return [slot["priceHKD"] for slot in day["slots"]]


def test_each_slot_has_its_true_total(client, room):
    assert list_prices_hkd(client, room, "01-12", hours=3) == [600, 600, 600, 540, 480, 420]


def test_overnight_rule_prices_a_session_that_starts_after_midnight(client, room):
    assert list_prices_hkd(client, room, "01-13", hours=2) == [280]


def test_checkout_gives_the_breakdown(client, room):
    segments = hold_slot(client, room, "01-12 22:00", hours=3)["priceSegments"]

    assert [(format_time(segment["end"]), segment["hourlyHKD"]) for segment in segments] == [
        ("01-12 23:00", 200),
        ("01-13 01:00", 140),
    ]


def test_fee_is_taken_from_the_summed_price(client, owner_client, room):
    booking_id = book_slot(client, room, "01-12 22:00", hours=3)["id"]

    earning = owner_client.get(f"/bookings/{booking_id}").json()["earning"]

    assert (earning["grossHKD"], earning["feeHKD"], earning["netHKD"]) == (480, 48, 432)


def test_move_to_a_dearer_time_authorises_only_the_new_total(client, gateways, room):
    booking_id = book_slot(client, room, "01-12 22:00", hours=3)["id"]
    body = {"start": parse_time("01-12 21:00").isoformat(), "priceHKD": 540}

    booking = client.post(f"/bookings/{booking_id}/reschedule", json=body).json()

    assert booking["priceHKD"] == 540
    assert gateways.payments.list_live_amounts_hkd() == [540]


def test_session_is_rounded_once(client, room, save_rules):
    save_rules(build_rule("18:00", "18:30", 101), build_rule("18:30", "19:00", 103))

    assert list_prices_hkd(client, room, "01-12", hours=1)[0] == 102


def test_later_rule_wins_an_overlap(client, room, save_rules):
    save_rules(build_rule("18:00", "21:00", 300), build_rule("19:00", "20:00", 100))

    assert list_prices_hkd(client, room, "01-12", hours=1)[:4] == [300, 100, 300, 200]


@pytest.mark.parametrize(("month_day", "expected_hkd"), [("02-09", 500), ("02-16", 300)])
def test_holiday_rule_wins_on_the_lunar_new_year_holiday(
    client, room, save_rules, month_day, expected_hkd
):
    save_rules(
        build_rule("00:00", "00:00", 500, weekdays=(), on_public_holidays=True),
        build_rule("18:00", "21:00", 300),
    )

    assert list_prices_hkd(client, room, month_day, hours=1)[0] == expected_hkd


@pytest.mark.parametrize("changes", [{"weekdays": []}, {"hourlyHKD": 0}, {"startTime": "23:00Z"}])
def test_invalid_rule_is_refused(save_rules, changes):
    assert save_rules(LATE_NIGHT_RULE | changes).status_code == 422
