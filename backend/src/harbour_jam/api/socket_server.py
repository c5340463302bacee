import logging
from functools import partial
from typing import Any

import socketio
from fastapi import FastAPI
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import SQLAlchemyError
from starlette.concurrency import run_in_threadpool

from harbour_jam.api.errors import build_error_body, convert_validation_error
from harbour_jam.api.socket_events import CLIENT_EVENTS
from harbour_jam.auth.errors import UnauthenticatedError
from harbour_jam.auth.sessions import Caller, authenticate_token
from harbour_jam.auth.socket_events import ClientEvent, SocketContext
from harbour_jam.core.errors import DomainError
from harbour_jam.core.socket_rooms import get_channel_name, get_session_room, get_user_room
from harbour_jam.core.types import LongText

MAX_PACKET_BYTES = 64 * 1024

logger = logging.getLogger(__name__)


class SocketCredentials(BaseModel):
    token: LongText


class DisconnectingRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]
    """Disconnects the members of a room when any process closes that room."""

    def basic_close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in self.get_participants(namespace, room):
            self.server.start_background_task(self.server.disconnect, socket_id, ignore_queue=True)
        super().basic_close_room(room, namespace)


class SocketServer:
    """Serves CLIENT_EVENTS. Checks the token and account status on connect and on each event."""

    def __init__(self, api: FastAPI) -> None:
        self._state = api.state
        settings = api.state.settings
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=DisconnectingRedisManager(
                settings.redis_url, channel=get_channel_name(settings.database_url)
            ),
            # Polling would need every request of a socket to reach the same process.
            transports=["websocket"],
            # Keeps the events of one socket in order.
            async_handlers=False,
            # Sockets carry a token and no cookie, so another origin gains nothing.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_PACKET_BYTES,
        )
        self._server.on("connect", self._accept_socket)
        for event in CLIENT_EVENTS:
            self._server.on(event.name, partial(self._acknowledge_event, event))
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=None)

    async def _accept_socket(self, socket_id: str, environ: object, credentials: object) -> None:
        try:
            caller = await run_in_threadpool(self._authenticate_caller, credentials)
            user = caller.require_active_user()
        except DomainError as error:
            raise socketio.exceptions.ConnectionRefusedError(
                error.code, build_error_body(error)
            ) from error
        except SQLAlchemyError as error:
            logger.exception("the token of socket_id=%s could not be checked", socket_id)
            # The app retries after a refusal that has no error body.
            raise socketio.exceptions.ConnectionRefusedError from error
        await self._server.save_session(socket_id, {"credentials": credentials})
        await self._server.enter_room(socket_id, get_user_room(user.id))
        await self._server.enter_room(socket_id, get_session_room(caller.session_id))

    async def _acknowledge_event(
        self, event: ClientEvent[Any, Any], socket_id: str, data: object = None, *_: object
    ) -> dict[str, object]:
        credentials = (await self._server.get_session(socket_id))["credentials"]
        try:
            return {"data": await run_in_threadpool(self._run_handler, event, credentials, data)}
        except DomainError as error:
            return {"error": build_error_body(error)}

    def _run_handler(
        self, event: ClientEvent[Any, Any], credentials: object, data: object
    ) -> object:
        context = SocketContext(
            user=self._authenticate_caller(credentials).require_active_user(),
            session_factory=self._state.session_factory,
            gateways=self._state.gateways,
            now=self._state.gateways.get_current_time(),
        )
        try:
            payload = event.payload_model.model_validate(data)
        except ValidationError as error:
            first_error = error.errors()[0]
            raise convert_validation_error(
                location=("payload", *first_error["loc"]), problem=first_error["msg"]
            ) from error
        result = event.handler(context, payload)
        return None if result is None else result.model_dump(mode="json")

    def _authenticate_caller(self, credentials: object) -> Caller:
        try:
            token = SocketCredentials.model_validate(credentials).token
        except ValidationError as error:
            raise UnauthenticatedError from error
        with self._state.session_factory.begin() as session:
            return authenticate_token(
                session,
                token=token,
                token_secret=self._state.settings.token_secret,
                now=self._state.gateways.get_current_time(),
            )
