from datetime import timedelta

from hypothesis import given
from hypothesis import strategies as st

from harbour_jam.availability.periods import Period, subtract_periods
from tests.support.times import parse_time

ORIGIN = parse_time("01-01 00:00")
HOUR = timedelta(hours=1)

period_lists = st.lists(
    st.builds(
        lambda offset, length: Period(ORIGIN + offset * HOUR, ORIGIN + (offset + length) * HOUR),
        st.integers(0, 40),
        st.integers(1, 12),
    ),
    max_size=6,
)


def collect_hours(periods):
    return {
        period.starts_at + index * HOUR
        for period in periods
        for index in range(period.duration // HOUR)
    }


@given(period_lists, period_lists)
def test_subtraction_equals_the_set_difference_of_hours(periods, removed):
    remainder = subtract_periods(periods, removed)

    assert collect_hours(remainder) == collect_hours(periods) - collect_hours(removed)
