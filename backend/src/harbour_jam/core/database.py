from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, MetaData, Text, create_engine, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Mapped, Session, mapped_column, sessionmaker
from sqlalchemy.types import Uuid

_ADVISORY_LOCK_QUERY = text("SELECT pg_advisory_xact_lock(hashtextextended(:key, 0))")


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        # Stored as text, so that adding a member needs no migration.
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=_list_enum_values),
    }


class Entity(Base):
    """A table whose primary key is a random UUID."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


def create_session_factory(database_url: str) -> sessionmaker[Session]:
    engine = create_engine(
        database_url,
        pool_size=10,
        max_overflow=10,
        pool_pre_ping=True,
        # Keeps e-mail addresses and message text out of logged exceptions.
        hide_parameters=True,
    )
    return sessionmaker(engine, expire_on_commit=False)


def acquire_advisory_lock(session: Session, *, key: str) -> None:
    """Wait for an exclusive lock on key. The end of the transaction releases it."""
    session.execute(_ADVISORY_LOCK_QUERY, {"key": key})
