from dataclasses import dataclass
from typing import Any
from uuid import UUID

from harbour_jam.gateways.realtime import Payload, ServerEvent


@dataclass(frozen=True, kw_only=True)
class EmittedEvent:
    name: str
    payload: dict[str, Any]
    user_id: UUID


class FakeRealtime:
    def __init__(self) -> None:
        self.emitted_events: list[EmittedEvent] = []
        self.closed_user_ids: list[UUID] = []
        self.closed_session_ids: list[UUID] = []

    def emit_event(self, event: ServerEvent[Payload], payload: Payload, *, user_id: UUID) -> None:
        self.emitted_events.append(
            EmittedEvent(name=event.name, payload=payload.model_dump(mode="json"), user_id=user_id)
        )

    def close_user_sockets(self, *, user_id: UUID) -> None:
        self.closed_user_ids.append(user_id)

    def close_session_sockets(self, *, session_id: UUID) -> None:
        self.closed_session_ids.append(session_id)

    def list_payloads(self, event_name: str, *, user_id: UUID) -> list[dict[str, Any]]:
        return [
            event.payload
            for event in self.emitted_events
            if event.name == event_name and event.user_id == user_id
        ]
