from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from dev.databases import open_temporary_database
from harbour_jam.core.database import Base
from harbour_jam.migrations.runner import create_alembic_config


def test_migrations_match_the_models(session_factory):
    with session_factory.begin() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table(settings):
    with open_temporary_database(settings.database_url) as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        table_names = inspect(create_engine(database_url, poolclass=NullPool)).get_table_names()

    assert table_names == ["alembic_version"]
