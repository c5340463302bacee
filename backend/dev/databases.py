from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from harbour_jam.migrations.runner import upgrade_database


def connect_to_server(database_url: str) -> Connection:
    """Connect to the maintenance database on the server that hosts database_url."""
    server_url = make_url(database_url).set(database="postgres")
    return create_engine(
        server_url,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    ).connect()


def create_migrated_database(database_url: str) -> None:
    """Create the database unless it exists, then apply pending migrations."""
    name = make_url(database_url).database
    with connect_to_server(database_url) as connection:
        lookup = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(lookup, {"name": name}):
            connection.execute(text(f'CREATE DATABASE "{name}" ENCODING UTF8 TEMPLATE template0'))
    upgrade_database(database_url)


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        name = make_url(database_url).database
        connection.execute(text(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)'))


@contextmanager
def open_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the same server as server_url."""
    url = make_url(server_url).set(database=f"harbour_jam_test_{uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    try:
        create_migrated_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
