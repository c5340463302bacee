from datetime import timedelta

import pytest

from harbour_jam.bookings.policy import ChargePlan, plan_charge
from tests.support.times import parse_time

NOW = parse_time("01-08 12:00")
EXPIRY = NOW + timedelta(days=5)


def plan_for_start(start):
    return plan_charge(starts_at=parse_time(start), authorization_expires_at=EXPIRY, now=NOW)


def test_authorisation_lasting_until_12_hours_before_is_captured_24_hours_before():
    assert plan_for_start("01-14 00:00") == ChargePlan(capture_at=parse_time("01-13 00:00"))


def test_start_under_24_hours_away_is_captured_now():
    assert plan_for_start("01-09 11:00") == ChargePlan(capture_at=NOW)


@pytest.mark.parametrize("start", ["01-14 00:01", "01-15 11:59"])
def test_expiring_authorisation_under_7_days_ahead_is_captured_now(start):
    assert plan_for_start(start) == ChargePlan(capture_at=NOW)


def test_expiring_authorisation_7_days_ahead_is_renewed_96_hours_before():
    assert plan_for_start("01-15 12:00") == ChargePlan(
        capture_at=parse_time("01-14 12:00"), renew_authorization_at=parse_time("01-11 12:00")
    )
