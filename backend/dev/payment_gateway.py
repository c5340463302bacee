import pickle
import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager

from dev.settings import STATE_DIRECTORY
from tests.fakes.payment_gateway import FakePaymentGateway, ProcessorState

STATE_PATH = STATE_DIRECTORY / "payment-gateway.sqlite"


class SharedFakePaymentGateway(FakePaymentGateway):
    """Keeps the fake's state in a file that the API and the worker share. SQLite locks it."""

    @contextmanager
    def open_state(self) -> Iterator[ProcessorState]:
        with closing(sqlite3.connect(STATE_PATH)) as connection, connection:
            connection.execute("BEGIN IMMEDIATE")
            connection.execute("CREATE TABLE IF NOT EXISTS state (id PRIMARY KEY, content)")
            row = connection.execute("SELECT content FROM state").fetchone()
            state = pickle.loads(row[0]) if row else ProcessorState()
            yield state
            connection.execute("REPLACE INTO state VALUES (1, ?)", [pickle.dumps(state)])
