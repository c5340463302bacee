import pytest

from tests.support.offers import send_offer


@pytest.fixture
def offer(teacher, student, service):
    """12 January, 19:10 to 21:40, for 3,800 HKD. It expires in 24 hours."""
    return send_offer(teacher, student, service)
