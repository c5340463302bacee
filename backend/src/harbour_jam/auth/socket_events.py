from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar

from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.core.schemas import ApiModel
from harbour_jam.gateways.container import Gateways
from harbour_jam.gateways.realtime import Payload
from harbour_jam.users.models import User

Result = TypeVar("Result", bound=ApiModel | None)


@dataclass(frozen=True, kw_only=True)
class SocketContext:
    """The dependencies of a socket handler. user is active, and detached from its session."""

    user: User
    session_factory: sessionmaker[Session]
    gateways: Gateways
    now: datetime


@dataclass(frozen=True, kw_only=True)
class ClientEvent(Generic[Payload, Result]):
    """A Socket.IO event that the app emits.

    handler runs on a thread, after the earlier events of the same socket. The acknowledgement is
    `{"data": result}`, or `{"error": ErrorResponse}` if handler raises a DomainError.
    """

    name: str
    payload_model: type[Payload]
    result_model: type[Result]
    handler: Callable[[SocketContext, Payload], Result]
