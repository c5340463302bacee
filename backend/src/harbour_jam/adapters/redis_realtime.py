from uuid import UUID

import socketio

from harbour_jam.core.settings import Settings
from harbour_jam.core.socket_rooms import get_channel_name, get_session_room, get_user_room
from harbour_jam.gateways.realtime import Payload, ServerEvent

REDIS_TIMEOUT_SEC = 1


class RedisRealtime:
    """Publishes to the channel that every API process subscribes to. Failures are only logged."""

    def __init__(self, settings: Settings) -> None:
        self._manager = socketio.RedisManager(
            settings.redis_url,
            channel=get_channel_name(settings.database_url),
            write_only=True,
            redis_options={
                "socket_timeout": REDIS_TIMEOUT_SEC,
                "socket_connect_timeout": REDIS_TIMEOUT_SEC,
            },
        )

    def emit_event(self, event: ServerEvent[Payload], payload: Payload, *, user_id: UUID) -> None:
        self._manager.emit(event.name, payload.model_dump(mode="json"), to=get_user_room(user_id))

    def close_user_sockets(self, *, user_id: UUID) -> None:
        self._manager.close_room(get_user_room(user_id), namespace="/")

    def close_session_sockets(self, *, session_id: UUID) -> None:
        self._manager.close_room(get_session_room(session_id), namespace="/")
