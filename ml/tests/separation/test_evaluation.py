import numpy as np
import pytest

from harbour_jam_ml.separation.evaluation import calculate_sdr


def test_sdr_of_a_ten_percent_error_is_20_db():
    reference = np.ones((2, 100))

    assert calculate_sdr(reference, 0.9 * reference) == pytest.approx(20)


def test_sdr_of_a_silent_reference_is_undefined():
    assert np.isnan(calculate_sdr(np.zeros((2, 100)), np.ones((2, 100))))
