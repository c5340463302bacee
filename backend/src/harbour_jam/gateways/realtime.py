from dataclasses import dataclass
from typing import Generic, Protocol, TypeVar
from uuid import UUID

from harbour_jam.core.schemas import ApiModel

Payload = TypeVar("Payload", bound=ApiModel)


@dataclass(frozen=True, kw_only=True)
class ServerEvent(Generic[Payload]):
    """A Socket.IO event that the server emits."""

    name: str
    payload_model: type[Payload]


class Realtime(Protocol):
    """Reaches the sockets of every API process.

    Delivery is best effort and never raises, so the app refetches after it reconnects.
    """

    def emit_event(self, event: ServerEvent[Payload], payload: Payload, *, user_id: UUID) -> None:
        """Send the event to every connected device of user_id."""

    def close_user_sockets(self, *, user_id: UUID) -> None: ...

    def close_session_sockets(self, *, session_id: UUID) -> None: ...
