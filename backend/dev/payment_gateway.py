import pickle
import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path

from harbour_jam.adapters.system_clock import get_system_time
from tests.fakes.payment_gateway import FakePaymentGateway, ProcessorState


class SharedFakePaymentGateway(FakePaymentGateway):
    """Keeps the fake's state in a file that the API and the worker share. SQLite locks it."""

    def __init__(self, state_path: Path) -> None:
        super().__init__(get_system_time)
        self._state_path = state_path

    @contextmanager
    def open_state(self) -> Iterator[ProcessorState]:
        with closing(sqlite3.connect(self._state_path)) as connection, connection:
            connection.execute("BEGIN IMMEDIATE")
            connection.execute("CREATE TABLE IF NOT EXISTS state (id PRIMARY KEY, content)")
            row = connection.execute("SELECT content FROM state").fetchone()
            state = pickle.loads(row[0]) if row else ProcessorState()
            yield state
            connection.execute("REPLACE INTO state VALUES (1, ?)", [pickle.dumps(state)])
