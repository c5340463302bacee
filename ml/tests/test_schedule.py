import pytest

from harbour_jam_ml.schedule import compute_schedule_factor


@pytest.mark.parametrize(("step_index", "expected"), [(19, 0.5), (39, 1), (250, 1), (625, 0.5)])
def test_learning_rate_warms_up_stays_constant_and_decays(step_index, expected):
    assert compute_schedule_factor(step_index, step_count=1000) == expected
