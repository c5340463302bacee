from alembic import context
from sqlalchemy import NullPool, create_engine

# Importing the routers imports every model, which registers its table in Base.metadata.
import harbour_jam.api.routers  # noqa: F401
from harbour_jam.core.database import Base
from harbour_jam.core.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
