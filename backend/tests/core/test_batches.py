import pytest
from sqlalchemy.exc import OperationalError

from harbour_jam.core.batches import process_items


def test_failing_item_does_not_block_later_items():
    results = []

    with pytest.RaisesGroup(ZeroDivisionError):
        process_items([0, 2, 4], lambda divisor: results.append(8 // divisor))

    assert results == [4, 2]


def test_database_outage_stops_at_the_first_item():
    attempted_items = []

    def lose_connection(item):
        attempted_items.append(item)
        raise OperationalError("SELECT 1", None, ConnectionError())

    with pytest.raises(OperationalError):
        process_items([1, 2], lose_connection)

    assert attempted_items == [1]
